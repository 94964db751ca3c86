import { PDFName, type PDFDict } from 'pdf-lib';
import { keyOf } from '../pdf/objects';

const TYPES = new Set<unknown>(
  ['Catalog', 'Pages', 'Page', 'Template', 'Annot', 'Outlines', 'StructTreeRoot', 'StructElem', 'Thread', 'Bead'].map(
    keyOf,
  ),
);

/** Most of these need not state their type, so they are also known by the keys that they must have. */
const SHAPES = Object.values({
  treeNode: ['Parent'],
  treeRoot: ['Kids'],
  field: ['FT'],
  annotation: ['Rect', 'Subtype'],
  tag: ['K', 'S', 'P'],
  bead: ['V', 'N', 'P'],
}).map((keys) => keys.map(keyOf));

/** Whether this is one of the objects that tie a document's pages together, as opposed to what a page draws with. */
export function isFramework(dict: PDFDict): boolean {
  return TYPES.has(dict.get(PDFName.Type)) || SHAPES.some((keys) => keys.every((key) => dict.has(key)));
}
