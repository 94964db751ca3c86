import { PDFNumber, type PDFContext, type PDFDict, type PDFObject, type PDFRef } from 'pdf-lib';
import { dictAt, isDict, keyOf, setEntries, valueAt } from '../pdf/objects';
import { spellingOf } from './destinations';
import type { Excerpt, Output } from './excerpt';
import { toNameTree, type Names } from './name-trees';
import { parentTreeOf, structureOf, tagsOf, type Tag, type Tagged } from './tags';

interface Copied {
  entry: PDFObject | undefined;
  /** Of its first page, in the new order. */
  position: number;
  /** It lost nothing with a dropped page. */
  isIntact: boolean;
}

const FAMILY = ['K', 'P'].map(keyOf);

/** These describe all that is under a tag, so they go when some of that does. `A` holds a table's summary. */
const DESCRIPTIONS = ['Alt', 'ActualText', 'E', 'T', 'A', 'AF'].map(keyOf);

export function admitTags(excerpt: Excerpt): void {
  const { byPage } = tagsOf(excerpt.source);
  for (const holder of excerpt.pages.flatMap((page) => byPage.get(page) ?? [])) {
    let tag: Tag | undefined = holder;
    for (; tag && !excerpt.placeOf(tag.element); tag = tag.parent) excerpt.admit(tag.element);
  }
}

/** Gives the tags at the top. Reading order follows the pages' new order. */
function fillTags(excerpt: Excerpt, root: PDFRef, ids: Names): PDFObject[] {
  const positions = new Map<unknown, number>(excerpt.pages.map((page, index) => [page, index]));
  const isReordered = excerpt.source.pages
    .filter((page) => positions.has(page))
    .some((page, index) => positions.get(page) !== index);

  function inOrder(kids: Copied[]): PDFObject[] {
    if (isReordered) kids.sort((a, b) => a.position - b.position);
    return kids.flatMap(({ entry }) => entry ?? []);
  }

  function isKept(kid: Tag | Tagged): boolean {
    return 'element' in kid ? excerpt.placeOf(kid.element) !== undefined : positions.has(kid.page);
  }

  function copyContent({ page, content }: Tagged): Copied {
    const entry = excerpt.copy(content);
    const isOrphan = isDict(entry) && !entry.has(keyOf('MCID')) && !entry.has(keyOf('Obj'));
    return { entry: isOrphan ? undefined : entry, position: positions.get(page) ?? 0, isIntact: true };
  }

  function copyTag({ element, kids: allKids }: Tag, parent: PDFRef): Copied {
    const entry = excerpt.admit(element);
    const kids = allKids.filter(isKept).map((kid) => ('element' in kid ? copyTag(kid, entry) : copyContent(kid)));
    const isEmpty = allKids.every((kid) => 'content' in kid && !kid.content);
    const isIntact = kids.length === allKids.length && kids.every((kid) => kid.isIntact);
    // An empty tag that names no page may speak of a dropped one.
    const keepsWords = excerpt.isWhole || (isEmpty ? element.has(keyOf('Pg')) : isIntact);
    const copy = excerpt.fill(element, keepsWords ? FAMILY : [...FAMILY, ...DESCRIPTIONS]);
    setEntries(copy, { P: parent, K: inOrder(kids) });
    if (parent === root && !copy.has(keyOf('Lang'))) {
      setEntries(copy, { Lang: excerpt.copy(valueAt(excerpt.source.doc.catalog, 'Lang')) });
    }
    const id = spellingOf(valueAt(element, 'ID'));
    if (id && ids.has(id)) copy.delete(keyOf('ID'));
    else if (id) ids.set(id, entry);
    return { entry, position: kids[0]?.position ?? 0, isIntact };
  }

  return inOrder(
    tagsOf(excerpt.source)
      .roots.filter(isKept)
      .map((tag) => copyTag(tag, root)),
  );
}

/** Where two sources give one name different meanings, the first holds. */
function joinMaps(context: PDFContext, excerpts: Excerpt[], key: 'RoleMap' | 'ClassMap'): PDFDict {
  const joined = context.obj({});
  for (const excerpt of [...excerpts].reverse()) {
    const map = dictAt(structureOf(excerpt.source), key);
    if (map) for (const [name, value] of excerpt.copyDict(map).entries()) joined.set(name, value);
  }
  return joined;
}

/** Call it once the pages are copied, since that hands out the parent tree's keys. */
export function joinStructures({ context, structureKeys }: Output, allExcerpts: Excerpt[]): PDFRef | undefined {
  const excerpts = allExcerpts.filter(({ source }) => structureOf(source));
  const ref = context.nextRef();
  const ids: Names = new Map();
  const tops = excerpts.flatMap((excerpt) => fillTags(excerpt, ref, ids));
  if (tops.length === 0) return undefined;
  const numbered = structureKeys.flatMap(({ excerpt, key }, newKey) => {
    const parents = excerpt.copy(parentTreeOf(excerpt.source).get(key));
    return parents ? [PDFNumber.of(newKey), parents] : [];
  });
  const root = context.obj({
    Type: 'StructTreeRoot',
    K: tops,
    ParentTree: context.register(context.obj({ Nums: numbered })),
    ParentTreeNextKey: structureKeys.length,
    IDTree: toNameTree(context, ids),
    RoleMap: joinMaps(context, excerpts, 'RoleMap'),
    ClassMap: joinMaps(context, excerpts, 'ClassMap'),
  });
  context.assign(ref, root);
  return ref;
}
