import {
  PDFArray,
  PDFDict,
  PDFName,
  PDFNull,
  PDFNumber,
  PDFRawStream,
  PDFRef,
  PDFStream,
  type PDFContext,
  type PDFObject,
} from 'pdf-lib';
import { keyOf, valueAt } from '../pdf/objects';
import type { Drawing } from '../pdf/resources';
import { remember } from '../remember';
import { isJump, readDestination, type Destination } from './destinations';
import { isFramework } from './framework';
import type { Source } from './source';

export interface Output {
  context: PDFContext;
  /** For each key of the new structure's parent tree, where it came from. */
  structureKeys: { excerpt: Excerpt; key: number }[];
}

const [DEST, JUMP_TARGET, PIECE_INFO, ONE_TAG, MANY_TAGS] = [
  'Dest',
  'D',
  'PieceInfo',
  'StructParent',
  'StructParents',
].map(keyOf);

/**
 * Some pages of one source, on their way into a new file. Copying follows references, but never into the document's
 * framework: a page, a comment, a field or a tag gets there only by being admitted. So nothing drags another page along.
 */
export class Excerpt {
  readonly source: Source;
  readonly context: PDFContext;
  /** Each at most once, in their new order. */
  readonly pages: PDFDict[];
  /** No page of the source is left out of the new file. */
  readonly isWhole: boolean;
  readonly isRepeat: boolean;
  private readonly output: Output;
  private readonly original?: Excerpt;
  private readonly admitted = new Map<PDFObject, PDFRef>();
  private readonly copies: Map<PDFObject, PDFRef>;

  /** Pages that repeat those of `original` share its fonts and images, and have comments and fields of their own. */
  constructor(source: Source, pages: PDFDict[], output: Output, original?: Excerpt) {
    this.source = source;
    this.context = output.context;
    this.pages = pages;
    this.isWhole = original?.isWhole ?? pages.length === source.pages.length;
    this.isRepeat = original !== undefined;
    this.output = output;
    this.original = original;
    this.copies = original?.copies ?? new Map();
    pages.forEach((page) => this.admit(page));
  }

  /** Gives the object's place in the new file. Whoever admits it also fills that place. */
  admit(object: PDFDict): PDFRef {
    return remember(this.admitted, object, () => this.context.nextRef());
  }

  /** Admits the object and copies it, less the entries that the caller will set. */
  fill(object: PDFDict, except?: PDFName[]): PDFDict {
    const copy = this.copyDict(object, except);
    this.context.assign(this.admit(object), copy);
    return copy;
  }

  /** Where an object is in the new file, if it was admitted or has been copied. */
  placeOf(object: PDFObject | undefined): PDFRef | undefined {
    return object && (this.admitted.get(object) ?? this.copies.get(object));
  }

  /** The places of those that have one. */
  placesOf(objects: PDFObject[]): PDFRef[] {
    return objects.map((object) => this.placeOf(object)).filter((place) => place !== undefined);
  }

  /** Nothing, for what has no place in the new file. Takes an entry as it stands, not looked up. */
  copy(entry: PDFObject | undefined): PDFObject | undefined {
    if (entry instanceof PDFName || entry instanceof PDFNumber) return entry;
    if (entry instanceof PDFRef) return this.copyIndirect(this.source.doc.context.lookup(entry));
    if (entry instanceof PDFDict) return this.isDeadJump(entry) ? undefined : this.copyDict(entry);
    if (entry instanceof PDFArray) return this.copyArray(entry);
    return entry instanceof PDFStream ? this.copyStream(entry) : entry;
  }

  /** Always explicit, so that the names of two sources cannot clash. */
  copyDestination(destination: Destination | undefined): PDFArray | undefined {
    const page = (this.original ?? this).placeOf(destination?.page);
    if (!destination || !page) return undefined;
    const copy = this.copyItems(destination.view);
    copy.insert(0, page);
    return copy;
  }

  copyDict(dict: PDFDict, except?: PDFName[], drawing: Drawing = dict): PDFDict {
    const copy = PDFDict.withContext(this.context);
    for (const key of dict.keys()) {
      const value = except?.includes(key) ? undefined : this.copyEntry(dict, key, drawing);
      if (value) copy.set(key, value);
    }
    return copy;
  }

  private copyEntry(dict: PDFDict, key: PDFName, drawing: Drawing): PDFObject | undefined {
    if (key === DEST || (key === JUMP_TARGET && isJump(dict))) {
      return this.copyDestination(readDestination(this.source, valueAt(dict, key)));
    }
    if (key === ONE_TAG || key === MANY_TAGS) return this.newStructureKey(valueAt(dict, key));
    if (!this.isWhole && key === PDFName.Resources) return this.copy(this.source.pruneResources(drawing));
    // An editor's private data, in which Illustrator keeps every page.
    if (!this.isWhole && key === PIECE_INFO) return undefined;
    return this.copy(dict.get(key));
  }

  private copyIndirect(object: PDFObject | undefined): PDFRef | undefined {
    const place = this.placeOf(object) ?? this.original?.placeOf(object);
    if (place || !object) return place;
    if (object instanceof PDFDict && (isFramework(object) || this.isDeadJump(object))) return undefined;
    const ref = this.context.nextRef();
    this.copies.set(object, ref);
    this.context.assign(ref, this.copy(object) ?? PDFNull);
    return ref;
  }

  /** Boxes and widths, which are most of a file's arrays, need no copy. */
  private copyArray(array: PDFArray): PDFArray {
    const items = array.asArray();
    return items.every((item) => item instanceof PDFNumber) ? array : this.copyItems(items);
  }

  private copyItems(items: PDFObject[]): PDFArray {
    const copy = PDFArray.withContext(this.context);
    for (const item of items) copy.push(this.copy(item) ?? PDFNull);
    return copy;
  }

  private copyStream(stream: PDFStream): PDFStream {
    stream.updateDict();
    return PDFRawStream.of(this.copyDict(stream.dict, undefined, stream), stream.getContents());
  }

  private isDeadJump(dict: PDFDict): boolean {
    return (
      isJump(dict) && !(this.original ?? this).placeOf(readDestination(this.source, valueAt(dict, JUMP_TARGET))?.page)
    );
  }

  private newStructureKey(old: PDFObject | undefined): PDFNumber | undefined {
    if (!(old instanceof PDFNumber)) return undefined;
    return PDFNumber.of(this.output.structureKeys.push({ excerpt: this, key: old.asNumber() }) - 1);
  }
}
