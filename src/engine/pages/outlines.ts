import { PDFNumber, type PDFContext, type PDFDict, type PDFRef } from 'pdf-lib';
import { dictAt, keyOf, numberAt, setEntries, valueAt } from '../pdf/objects';
import { isJump, readDestination } from './destinations';
import type { Excerpt } from './excerpt';
import { oncePerSource } from './source';

interface Bookmark {
  item: PDFDict;
  page: PDFDict | undefined;
  children: Bookmark[];
}

interface KeptBookmark {
  copy: PDFDict;
  isOpen: boolean;
  children: KeptBookmark[];
}

const LINKS = ['Parent', 'Prev', 'Next', 'First', 'Last', 'Count'].map(keyOf);

const bookmarksOf = oncePerSource((source) => {
  const seen = new Set<PDFDict>();
  const childrenOf = (parent: PDFDict | undefined): Bookmark[] => {
    const bookmarks: Bookmark[] = [];
    for (let item = dictAt(parent, 'First'); item && !seen.has(item); item = dictAt(item, 'Next')) {
      seen.add(item);
      const action = dictAt(item, 'A');
      const target = valueAt(item, 'Dest') ?? (isJump(action) ? valueAt(action, 'D') : undefined);
      bookmarks.push({ item, page: readDestination(source, target)?.page, children: childrenOf(item) });
    }
    return bookmarks;
  };
  return childrenOf(dictAt(source.doc.catalog, 'Outlines'));
});

/** A dropped page's bookmark goes, since it quotes that page. Its children that stay move up. */
function keep(excerpt: Excerpt, bookmarks: Bookmark[], isUnderKeptPage: boolean): KeptBookmark[] {
  return bookmarks.flatMap(({ item, page, children: allChildren }) => {
    const isOnKeptPage = page ? excerpt.placeOf(page) !== undefined : isUnderKeptPage;
    const children = keep(excerpt, allChildren, isOnKeptPage);
    const leadsOutside = (): boolean => item.has(keyOf('A')) && !isJump(dictAt(item, 'A'));
    const stays = excerpt.isWhole || (page ? isOnKeptPage : children.length > 0 || (isOnKeptPage && leadsOutside()));
    if (!stays) return children;
    return { copy: excerpt.copyDict(item, LINKS), isOpen: (numberAt(item, 'Count') ?? 0) > 0, children };
  });
}

/** Links the children to their parent, and gives how many rows they fill when it is open. */
function link(context: PDFContext, { copy, isOpen, children }: KeptBookmark, ref: PDFRef): number {
  if (children.length === 0) return 0;
  const refs = children.map((child) => context.register(child.copy));
  let rows = children.length;
  children.forEach((child, index) => {
    setEntries(child.copy, { Parent: ref, Prev: refs[index - 1], Next: refs[index + 1] });
    const below = link(context, child, refs[index]);
    if (child.isOpen) rows += below;
  });
  setEntries(copy, { First: refs[0], Last: refs.at(-1), Count: PDFNumber.of(isOpen ? rows : -rows) });
  return rows;
}

export function joinOutlines(context: PDFContext, excerpts: Excerpt[]): PDFRef | undefined {
  const children = excerpts.flatMap((excerpt) => keep(excerpt, bookmarksOf(excerpt.source), true));
  if (children.length === 0) return undefined;
  const copy = context.obj({ Type: 'Outlines' });
  const ref = context.register(copy);
  link(context, { copy, isOpen: true, children }, ref);
  return ref;
}
