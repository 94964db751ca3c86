import { PDFName, PDFPageLeaf, PDFPageTree, PDFRef, type PDFDict, type PDFDocument, type PDFObject } from 'pdf-lib';
import { AppError } from '@/domain/errors';
import { PAPER_POINTS, type Size } from '@/domain/geometry';
import { dictAt, entriesAt, isDict, itemsAt, keyOf, nameAt, numberAt, valueAt } from './objects';
import { inherited, lineageOf } from './relatives';

function boxOf({ width, height }: Size): number[] {
  return [0, 0, width, height];
}

/** Gives the page its own entry for whatever it inherits, so that it can leave its tree. */
export function settleInheritance(page: PDFDict): void {
  const lineage = lineageOf(page);
  for (const key of PDFPageLeaf.InheritableEntries) {
    const entry = inherited((node) => node?.get(keyOf(key)), lineage, key);
    if (entry) page.set(keyOf(key), entry);
  }
  // What readers assume.
  if (!valueAt(page, PDFName.MediaBox)) page.set(PDFName.MediaBox, page.context.obj(boxOf(PAPER_POINTS.letter)));
}

/** Whether every node is typed, reached once, names its parent and counts its pages truly. */
export function hasSoundPageTree({ catalog }: PDFDocument): boolean {
  const seen = new Set<unknown>();
  const countPages = (node: unknown, parent?: PDFDict): number => {
    if (!isDict(node) || seen.has(node) || dictAt(node, PDFName.Parent) !== parent) return NaN;
    seen.add(node);
    if (!(node instanceof PDFPageTree))
      return parent && node instanceof PDFPageLeaf && !valueAt(node, 'Kids') ? 1 : NaN;
    const count = itemsAt(node, 'Kids').reduce((sum, kid) => sum + countPages(kid, node), 0);
    return count === numberAt(node, 'Count') ? count : NaN;
  };
  return countPages(dictAt(catalog, 'Pages')) > 0;
}

/** Makes these the document's pages. pdf-lib caches its list of them, so call this before asking for that. */
export function setPages({ context, catalog }: PDFDocument, pages: PDFRef[]): void {
  const tree = PDFPageTree.withContext(context);
  const treeRef = context.register(tree);
  tree.set(keyOf('Kids'), context.obj(pages));
  tree.set(keyOf('Count'), context.obj(pages.length));
  for (const ref of pages) {
    const page = context.lookup(ref);
    const leaf =
      page instanceof PDFPageLeaf ? page : PDFPageLeaf.fromMapWithContext((page as PDFDict).asMap(), context);
    leaf.set(PDFName.Type, PDFName.Page);
    leaf.setParent(treeRef);
    context.assign(ref, leaf);
  }
  catalog.set(keyOf('Pages'), treeRef);
}

/** Every page that the tree leads to, whatever its counts say. */
function listedPages({ context, catalog }: PDFDocument): PDFRef[] {
  const seen = new Set<PDFDict>();
  const pagesUnder = (entry: PDFObject | undefined): PDFRef[] => {
    const node = context.lookup(entry);
    if (!isDict(node) || seen.has(node)) return [];
    seen.add(node);
    if (valueAt(node, 'Kids')) return entriesAt(node, 'Kids').flatMap(pagesUnder);
    if (nameAt(node, 'Type') !== 'Page' && !valueAt(node, 'Contents')) return [];
    return [entry instanceof PDFRef ? entry : context.register(node)];
  };
  return pagesUnder(catalog.get(keyOf('Pages')));
}

/**
 * Replaces an unsound tree with the pages that the viewer found in it. One that it could not read was shown blank.
 * It stops at the tree's count, so the pages past a count that is too low follow.
 */
export function rebuildPageTree(doc: PDFDocument, shownObjectNumbers: number[]): void {
  const { context } = doc;
  const shown = shownObjectNumbers.map((number) => PDFRef.of(number));
  const unseen = new Set(listedPages(doc));
  shown.forEach((ref) => unseen.delete(ref));
  const used = new Set<PDFRef>();
  const pages = [...shown, ...unseen].map((ref) => {
    const page = context.lookup(ref);
    if (!isDict(page)) return context.register(context.obj({ MediaBox: boxOf(PAPER_POINTS.a4), Resources: {} }));
    if (page === doc.catalog) throw new AppError('damagedPdf');
    settleInheritance(page);
    if (used.has(ref)) return context.register(page.clone());
    used.add(ref);
    return ref;
  });
  setPages(doc, pages);
}
