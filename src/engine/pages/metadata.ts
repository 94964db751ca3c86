import { PDFHexString, type PDFDocument } from 'pdf-lib';
import { splitKeywords, type PdfFacts } from '@/domain/document';
import { infoOf } from '../pdf/info';
import { setEntries, textAt } from '../pdf/objects';
import { openPdf } from '../pdf/open';
import { editPdf } from '../pdf/save';
import { editXmp, readXmp, removeFromXmp, setInXmp, xmpValues, type XmpProperty } from '../pdf/xmp';
import type { PdfSource, SavedPdf } from '../types';

export type Metadata = Pick<PdfFacts, 'title' | 'author' | 'keywords'>;

/** Other places where programs write the same three values. */
const ALIASES = (['pdf', 'pdfx', 'xmp', 'photoshop'] as const).flatMap((prefix) =>
  ['Title', 'Author', 'Authors', 'Keywords'].map((name): XmpProperty => `${prefix}:${name}`),
);

/** XML cannot hold control characters or half of a surrogate pair. */
function clean(text: string): string {
  return text.replace(/[\p{Cc}\p{Cs}\ufffe\uffff]+/gu, ' ').trim();
}

function writeInfo(doc: PDFDocument, { title, author, keywords }: Metadata): void {
  const { context } = doc;
  const info = infoOf(doc) ?? context.obj({});
  const text = (value: string): PDFHexString | undefined => (value ? PDFHexString.fromText(value) : undefined);
  setEntries(info, {
    Title: text(title),
    Author: text(author),
    Keywords: text(keywords.join(', ')),
    'AAPL:Keywords': [],
  });
  context.trailerInfo.Info = context.register(info);
}

function writeXmp(doc: PDFDocument, { title, author, keywords }: Metadata): void {
  editXmp(doc, (xmp) => {
    removeFromXmp(xmp, ALIASES);
    setInXmp(xmp, 'dc:title', 'Alt', [title]);
    setInXmp(xmp, 'dc:creator', 'Seq', [author]);
    setInXmp(xmp, 'dc:subject', 'Bag', keywords);
    setInXmp(xmp, 'pdf:Keywords', 'Text', [keywords.join(', ')]);
  });
}

/** From the Info dictionary or, for a value that it lacks, from the XMP. */
export async function readMetadata({ source }: { source: PdfSource }): Promise<Metadata> {
  const { doc } = await openPdf(source);
  const xmp = readXmp(doc);
  const inInfo = (key: string): string => clean(textAt(infoOf(doc), key));
  const inXmp = (property: XmpProperty): string[] => (xmp ? xmpValues(xmp, property).map(clean) : []);
  return {
    title: inInfo('Title') || (inXmp('dc:title')[0] ?? ''),
    author: inInfo('Author') || inXmp('dc:creator').join(', '),
    keywords: splitKeywords(inInfo('Keywords') || inXmp('pdf:Keywords').join() || inXmp('dc:subject').join()),
  };
}

export function writeMetadata({ source, ...typed }: Metadata & { source: PdfSource }): Promise<SavedPdf> {
  const keywords = [...new Set(typed.keywords.map(clean))].filter(Boolean);
  const metadata = { title: clean(typed.title), author: clean(typed.author), keywords };
  return editPdf(source, (doc) => {
    writeInfo(doc, metadata);
    writeXmp(doc, metadata);
  });
}
