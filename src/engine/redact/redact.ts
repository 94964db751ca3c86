import type { PDFDocument } from 'pdf-lib';
import { AppError, failingAs } from '@/domain/errors';
import { assemble } from '../pages/assemble';
import { toSource } from '../pages/source';
import { tagsOf } from '../pages/tags';
import { keyOf } from '../pdf/objects';
import { openPdf } from '../pdf/open';
import { finishPdf } from '../pdf/save';
import { withPdfium, type PdfiumDocument } from '../pdfium/document';
import type { Match } from '../text/search';
import type { PdfSource, ReportProgress, SavedPdf } from '../types';
import { createCensor } from './censor';
import { findToRedact } from './find-marks';
import { HIDDEN_KINDS } from './hidden-kinds';
import { takeInventory } from './inventory';
import { picturePage } from './picture-page';
import { scrubInlineTags, scrubXmp } from './scrub-streams';
import { scrubStrings } from './scrub-strings';

interface RedactInput {
  source: PdfSource;
  /** Drawn by hand, as fractions of the displayed page. */
  boxes: Match[];
  phrases: string[];
}

/** Each marked page becomes a dropped one, so that assembly leaves nothing of it: no resource, field, comment or tag. */
async function replacePages(
  doc: PDFDocument,
  shown: PdfiumDocument,
  marks: Match[],
  report: ReportProgress,
): Promise<PDFDocument> {
  const source = toSource(doc);
  // A file that counts too few pages hides the rest from the viewer, so the user has not checked those.
  const choices = source.pages.slice(0, shown.pageCount).map((_, index) => ({ page: index + 1 }));
  // Read before the swap, the tags stay with the originals. Bookmarks and links are read after it, and lead to the pictures.
  tagsOf(source);
  const pages = [...new Set(marks.map(({ page }) => page))];
  for (const [index, page] of pages.entries()) {
    const original = source.pages[page - 1];
    if (!original) throw new AppError('invalidPages');
    const rects = marks.flatMap((mark) => (mark.page === page ? mark.rects : []));
    source.pages[page - 1] = await picturePage(doc, original, shown, page, rects);
    source.pages.push(original);
    doc.context.assign(doc.getPage(page - 1).ref, source.pages[page - 1]);
    report((index + 1) / pages.length);
  }
  return assemble([{ source, choices }], { keepsAttachments: false });
}

function dropWhatCannotBeSearched(doc: PDFDocument): void {
  const inventory = takeInventory(doc);
  for (const kind of ['attachments', 'xfa', 'scripts', 'thumbnails'] as const) HIDDEN_KINDS[kind].remove(inventory);
  inventory.dicts.forEach((dict) => dict.delete(keyOf('PieceInfo')));
}

/** Whether it found any of the phrases. */
function scrub(doc: PDFDocument, phrases: string[]): boolean {
  if (phrases.length === 0) return false;
  const censor = createCensor(phrases);
  const inventory = takeInventory(doc);
  for (const scrubPart of [scrubStrings, scrubXmp, scrubInlineTags]) scrubPart(censor, inventory);
  return censor.hasStruck;
}

async function searchAgain(source: PdfSource, phrases: string[], report: ReportProgress): Promise<void> {
  const { matches } = await findToRedact({ source, phrases }, report);
  if (matches.length > 0 || scrub((await openPdf(source)).doc, phrases)) throw new AppError('redactionIncomplete');
}

export function redactPdf({ source, boxes, phrases }: RedactInput, report?: ReportProgress): Promise<SavedPdf> {
  const stage = (from: number, to: number) => (fraction: number) => report?.(from + (to - from) * fraction);
  return failingAs('damagedPdf', async () => {
    const { doc: original, protection } = await openPdf(source);
    const marks = [...boxes, ...(await findToRedact({ source, phrases }, stage(0, 0.2))).matches];
    const doc = await withPdfium(source, (shown) => replacePages(original, shown, marks, stage(0.2, 0.85)));
    dropWhatCannotBeSearched(doc);
    if (!scrub(doc, phrases) && marks.length === 0) throw new AppError('nothingToRedact');
    const saved = await finishPdf({ doc, protection });
    await searchAgain({ bytes: saved.bytes, password: protection?.password }, phrases, stage(0.85, 1));
    return saved;
  });
}
