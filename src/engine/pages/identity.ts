import type { PDFDocument, PDFObject } from 'pdf-lib';
import { infoOf } from '../pdf/info';
import { dictAt, isDict, keyOf, setEntries, valueAt } from '../pdf/objects';
import { editXmp, removeFromXmp, type XmpProperty } from '../pdf/xmp';
import { readDestination } from './destinations';
import type { Excerpt } from './excerpt';

const FROM_FIRST_SOURCE = ['Metadata', 'ViewerPreferences', 'PageLayout', 'PageMode', 'AA'];
const FROM_ANY_SOURCE = ['Lang', 'MarkInfo', 'OutputIntents', 'URI', 'Extensions'];

/** Design programs keep pictures of the first pages here. */
const PAGE_PICTURES: XmpProperty[] = ['xmp:Thumbnails', 'xmp:PageInfo'];

/** That one input met a standard says nothing of the others. */
const CLAIMS: XmpProperty[] = ['pdfaid:part', 'pdfaid:conformance', 'pdfuaid:part'];

function copyOpening(excerpt: Excerpt): PDFObject | undefined {
  const opening = valueAt(excerpt.source.doc.catalog, 'OpenAction');
  const isAction = isDict(opening) && opening.has(keyOf('S'));
  return isAction ? excerpt.copy(opening) : excerpt.copyDestination(readDestination(excerpt.source, opening));
}

/** The new file is titled, and opens, as its first source does. */
export function copyIdentity(doc: PDFDocument, excerpts: Excerpt[]): void {
  const { context, catalog } = doc;
  const [first] = excerpts;
  for (const key of [...FROM_FIRST_SOURCE, ...FROM_ANY_SOURCE]) {
    const giver = FROM_FIRST_SOURCE.includes(key)
      ? first
      : excerpts.find(({ source }) => valueAt(source.doc.catalog, key));
    setEntries(catalog, { [key]: giver?.copy(giver.source.doc.catalog.get(keyOf(key))) });
  }
  setEntries(catalog, { OpenAction: copyOpening(first) });
  dictAt(catalog, 'ViewerPreferences')?.delete(keyOf('PrintPageRange'));

  const info = infoOf(first.source.doc);
  if (info) context.trailerInfo.Info = context.register(first.copyDict(info));
  const headers = excerpts.map(({ source }) => source.doc.context.header);
  context.header = headers.reduce((newest, header) => (header.toString() > newest.toString() ? header : newest));

  const untrue = [...(first.isWhole ? [] : PAGE_PICTURES), ...(excerpts.length > 1 ? CLAIMS : [])];
  if (untrue.length > 0) editXmp(doc, (xmp) => removeFromXmp(xmp, untrue));
}
