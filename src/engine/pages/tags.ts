import { PDFNumber, type PDFDict, type PDFObject } from 'pdf-lib';
import { dictAt, dictsAt, isDict, itemsAt, treeEntries, valueAt } from '../pdf/objects';
import { oncePerSource, type Source } from './source';

/** An element of the structure tree, which screen readers follow. */
export interface Tag {
  element: PDFDict;
  parent: Tag | undefined;
  kids: (Tag | Tagged)[];
}

/** Something on a page that a tag describes. An empty tag, such as a blank table cell, has one with no content. */
export interface Tagged {
  page: PDFDict | undefined;
  content: PDFObject | undefined;
}

export function structureOf({ doc }: Source): PDFDict | undefined {
  return dictAt(doc.catalog, 'StructTreeRoot');
}

const pagesOfAnnotations = oncePerSource(
  ({ pages }) =>
    new Map<unknown, PDFDict>(pages.flatMap((page) => dictsAt(page, 'Annots').map((each) => [each, page]))),
);

export const tagsOf = oncePerSource((source) => {
  const byPage = new Map<PDFDict | undefined, Tag[]>();
  const seen = new Set<PDFDict>();
  let latestPage: PDFDict | undefined = source.pages[0];

  function hold(tag: Tag, page: PDFDict | undefined, content?: PDFObject): void {
    tag.kids.push({ page, content });
    if (!byPage.get(page)?.push(tag)) byPage.set(page, [tag]);
    latestPage = page;
  }

  function read(element: PDFDict, parent?: Tag, outerPage?: PDFDict): Tag {
    seen.add(element);
    const tag: Tag = { element, parent, kids: [] };
    const page = dictAt(element, 'Pg') ?? outerPage;
    for (const kid of itemsAt(element, 'K')) {
      if (kid instanceof PDFNumber) hold(tag, page, kid);
      else if (!isDict(kid) || seen.has(kid)) continue;
      else if (valueAt(kid, 'S')) tag.kids.push(read(kid, tag, page));
      else hold(tag, pagesOfAnnotations(source).get(valueAt(kid, 'Obj')) ?? dictAt(kid, 'Pg') ?? page, kid);
    }
    if (tag.kids.length === 0) hold(tag, dictAt(element, 'Pg') ?? latestPage);
    return tag;
  }

  const roots = dictsAt(structureOf(source), 'K').flatMap((element) => (seen.has(element) ? [] : read(element)));
  return { roots, byPage };
});

/** Leads from a page's or a comment's structure key back to its tags. */
export const parentTreeOf = oncePerSource((source) => {
  const entries = treeEntries(dictAt(structureOf(source), 'ParentTree'), 'Nums');
  return new Map(entries.map(([key, value]) => [key instanceof PDFNumber ? key.asNumber() : -1, value]));
});
