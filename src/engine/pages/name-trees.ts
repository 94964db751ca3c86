import { PDFHexString, type PDFContext, type PDFDict, type PDFObject, type PDFRef } from 'pdf-lib';
import { dictAt, entriesAt, isDict, nameAt, treeEntries } from '../pdf/objects';
import { textOf } from '../pdf/strings';
import { namedDestinations, spellingOf, type Destination } from './destinations';
import type { Excerpt } from './excerpt';
import { oncePerSource } from './source';

/** By spelling. */
export type Names = Map<string, PDFObject>;

/** Attachments that say of themselves that they are this document in another form. */
const SAME_CONTENT = ['Source', 'Alternative'];

const destinationsByPage = oncePerSource((source) => {
  const byPage = new Map(source.pages.map((page) => [page, new Map<string, Destination>()]));
  namedDestinations(source).forEach((destination, name) => byPage.get(destination.page)?.set(name, destination));
  return byPage;
});

export function toNameTree(context: PDFContext, names: Names): PDFRef | undefined {
  const sorted = [...names].sort(([a], [b]) => (a < b ? -1 : 1));
  const pairs = sorted.flatMap(([spelling, value]) => [PDFHexString.of(spelling), value]);
  return names.size > 0 ? context.register(context.obj({ Names: pairs })) : undefined;
}

/** For links from other files. Those within this one no longer go by name. */
export function joinDestinations(excerpts: Excerpt[]): Names {
  const names: Names = new Map();
  for (const excerpt of excerpts) {
    for (const page of excerpt.pages) {
      for (const [name, destination] of destinationsByPage(excerpt.source).get(page) ?? []) {
        const copy = !names.has(name) && excerpt.copyDestination(destination);
        if (copy) names.set(name, copy);
      }
    }
  }
  return names;
}

function copyUnlessItHoldsDroppedPages(excerpt: Excerpt, entry: PDFObject): PDFObject | undefined {
  const file = excerpt.source.doc.context.lookup(entry);
  const holdsEveryPage = isDict(file) && SAME_CONTENT.includes(nameAt(file, 'AFRelationship') ?? '');
  return holdsEveryPage && !excerpt.isWhole ? undefined : excerpt.copy(entry);
}

/** Every source's entries, under new names where they clash. */
export function joinNamed(excerpts: Excerpt[], kind: 'EmbeddedFiles' | 'JavaScript'): Names {
  const names: Names = new Map();
  for (const excerpt of excerpts) {
    const tree: PDFDict | undefined = dictAt(dictAt(excerpt.source.doc.catalog, 'Names'), kind);
    for (const [name, entry] of treeEntries(tree, 'Names')) {
      let free = spellingOf(name) ?? '';
      for (let copy = 2; names.has(free); copy++)
        free = spellingOf(PDFHexString.fromText(`${textOf(name)} (${copy})`)) ?? '';
      const value = copyUnlessItHoldsDroppedPages(excerpt, entry);
      if (value) names.set(free, value);
    }
  }
  return names;
}

export function joinAssociatedFiles(excerpts: Excerpt[]): PDFObject[] {
  return excerpts.flatMap((excerpt) =>
    entriesAt(excerpt.source.doc.catalog, 'AF').flatMap((entry) => copyUnlessItHoldsDroppedPages(excerpt, entry) ?? []),
  );
}
