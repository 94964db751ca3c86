import { PDFRawStream, type PDFDict } from 'pdf-lib';
import { jpegHasGps, stripJpeg } from '../images/strip-jpeg';
import { infoOf } from '../pdf/info';
import {
  dictAt,
  dictsAt,
  entriesAt,
  isDict,
  itemsAt,
  keyOf,
  nameAt,
  setEntries,
  textAt,
  valueAt,
} from '../pdf/objects';
import type { Inventory } from './inventory';

interface HiddenKind {
  /** One entry for each thing found: what the user would know it by, or ''. */
  find(inventory: Inventory): string[];
  remove(inventory: Inventory): void;
}

const RUNNING_ACTIONS = ['JavaScript', 'Launch', 'SubmitForm', 'ImportData'];
const ATTACHING_ANNOTATIONS = ['FileAttachment', 'Sound', 'Movie', 'RichMedia'];
const NOT_COMMENTS = ['Link', 'Widget', 'Popup'];

function holding({ dicts }: Inventory, ...keys: string[]): PDFDict[] {
  return dicts.filter((dict) => keys.some((key) => valueAt(dict, key)));
}

function unnamed(found: unknown[]): string[] {
  return found.map(() => '');
}

function dropKeys(dicts: (PDFDict | undefined)[], ...keys: string[]): void {
  for (const dict of dicts) keys.forEach((key) => dict?.delete(keyOf(key)));
}

function isA(annotation: unknown, subtypes: string[]): boolean {
  return isDict(annotation) && subtypes.includes(nameAt(annotation, 'Subtype') ?? '');
}

/** Each is emptied too, since a tag or a reply may still point at it. */
function dropAnnotations(inventory: Inventory, subtypes: string[]): void {
  for (const page of holding(inventory, 'Annots')) {
    const dropped = dictsAt(page, 'Annots').filter(
      (each) => isA(each, subtypes) || isA(dictAt(each, 'Parent'), subtypes),
    );
    const kept = entriesAt(page, 'Annots').filter((entry) => !dropped.includes(page.context.lookup(entry) as PDFDict));
    setEntries(page, { Annots: kept });
    for (const annotation of dropped) annotation.keys().forEach((key) => annotation.delete(key));
  }
}

function comments(inventory: Inventory): PDFDict[] {
  return holding(inventory, 'Annots').flatMap((page) =>
    dictsAt(page, 'Annots').filter((each) => !isA(each, NOT_COMMENTS)),
  );
}

/** A text box shows its contents on the page, so those are not hidden. */
function unseenKeysOf(comment: PDFDict): string[] {
  return [...(isA(comment, ['FreeText']) ? [] : ['Contents', 'RC']), 'T', 'Subj', 'M', 'CreationDate', 'Popup', 'IRT'];
}

function runningActions({ dicts }: Inventory): PDFDict[] {
  return dicts.filter((dict) => valueAt(dict, 'JS') || RUNNING_ACTIONS.includes(nameAt(dict, 'S') ?? ''));
}

function photosWith({ streams }: Inventory, test: (jpeg: Uint8Array) => boolean): Inventory['streams'] {
  return streams.filter(({ stream }) => {
    try {
      return itemsAt(stream.dict, 'Filter')[0] === keyOf('DCTDecode') && test(stream.contents);
    } catch {
      // A damaged photo is left as readers find it.
      return false;
    }
  });
}

function hasCameraData(jpeg: Uint8Array): boolean {
  return stripJpeg(jpeg).length < jpeg.length;
}

function stripPhotos({ doc }: Inventory, photos: Inventory['streams']): void {
  for (const photo of photos) {
    photo.stream = PDFRawStream.of(photo.stream.dict, stripJpeg(photo.stream.contents));
    doc.context.assign(photo.ref, photo.stream);
  }
}

/** What a file can carry unseen. Removing any of it leaves the pages as they look, but for the icons of notes and attachments. */
export const HIDDEN_KINDS = {
  metadata: {
    find: (inventory) => [
      ...['Author', 'Title', 'Creator'].map((key) => textAt(infoOf(inventory.doc), key)).filter(Boolean),
      ...unnamed([
        ...(infoOf(inventory.doc)?.keys() ?? []),
        ...holding(inventory, 'Metadata', 'PieceInfo'),
        ...photosWith(inventory, hasCameraData),
      ]),
    ],
    remove(inventory) {
      inventory.doc.context.trailerInfo.Info = undefined;
      dropKeys(inventory.dicts, 'Metadata', 'PieceInfo');
      stripPhotos(inventory, photosWith(inventory, hasCameraData));
    },
  },
  attachments: {
    find: (inventory) => holding(inventory, 'EF').map((file) => textAt(file, 'UF') || textAt(file, 'F')),
    remove(inventory) {
      dropAnnotations(inventory, ATTACHING_ANNOTATIONS);
      dropKeys([dictAt(inventory.doc.catalog, 'Names'), inventory.doc.catalog], 'EmbeddedFiles', 'Collection');
      dropKeys(inventory.dicts, 'EF', 'RF', 'AF');
    },
  },
  scripts: {
    find: (inventory) => unnamed(runningActions(inventory)),
    remove(inventory) {
      const actions = new Set<unknown>(runningActions(inventory));
      dropKeys([dictAt(inventory.doc.catalog, 'Names')], 'JavaScript');
      for (const dict of inventory.dicts)
        dict.keys().forEach((key) => actions.has(valueAt(dict, key)) && dict.delete(key));
      for (const array of inventory.arrays) {
        for (let index = array.size() - 1; index >= 0; index--)
          if (actions.has(array.lookup(index))) array.remove(index);
      }
    },
  },
  xfa: {
    find: (inventory) => unnamed(holding(inventory, 'XFA')),
    remove: ({ dicts }) => dropKeys(dicts, 'XFA'),
  },
  comments: {
    find: (inventory) =>
      comments(inventory)
        .filter((comment) => unseenKeysOf(comment).some((key) => valueAt(comment, key)))
        .map((comment) => textAt(comment, unseenKeysOf(comment)[0])),
    remove(inventory) {
      dropAnnotations(inventory, ['Text', 'Popup']);
      for (const comment of comments(inventory)) dropKeys([comment], ...unseenKeysOf(comment));
    },
  },
  locations: {
    find: (inventory) => unnamed(photosWith(inventory, jpegHasGps)),
    remove: (inventory) => stripPhotos(inventory, photosWith(inventory, jpegHasGps)),
  },
  thumbnails: {
    find: (inventory) => unnamed(holding(inventory, 'Thumb')),
    remove: ({ dicts }) => dropKeys(dicts, 'Thumb'),
  },
} satisfies Record<string, HiddenKind>;

export type RemovableKind = keyof typeof HIDDEN_KINDS;
