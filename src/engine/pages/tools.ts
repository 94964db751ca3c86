import { AppError, failingAs } from '@/domain/errors';
import { LIMITS, MEGABYTE } from '@/domain/limits';
import { findMergeProblem } from '@/domain/merge';
import { countPagesIn, pagesIn, type PageRange } from '@/domain/page-ranges';
import { checkPageCount } from '../pdf/checks';
import { openPdf } from '../pdf/open';
import { finishPdf } from '../pdf/save';
import type { PdfSource, Protection, ReportProgress, SavedPdf } from '../types';
import { assemble, type PageChoice, type Selection } from './assemble';
import { toSource, type Source } from './source';

interface MergeInput {
  /** A failure names the one at fault. */
  sources: (PdfSource & { name: string })[];
}

interface SplitInput {
  source: PdfSource;
  /** The pages of each file to make. */
  files: PageRange[][];
}

interface OrganizeInput {
  source: PdfSource;
  order: PageChoice[];
}

/** Each file of a split repeats the fonts that it shares with the others, and all are held until they are saved. */
const SPLIT_BYTES = 2 * LIMITS.pdfBytes;

function select(source: Source, ranges: PageRange[]): Selection {
  const isWithin = ({ first, last }: PageRange): boolean => first >= 1 && first <= last && last <= source.pages.length;
  if (ranges.length === 0 || !ranges.every(isWithin)) throw new AppError('invalidPages');
  checkPageCount(countPagesIn(ranges));
  return { source, choices: pagesIn(ranges).map((page) => ({ page })) };
}

function checkMerge({ sources }: MergeInput, opened: Selection[]): void {
  const inputs = sources.map(({ bytes }, index) => ({
    sizeBytes: bytes.length,
    pageCount: opened[index]?.choices.length ?? 0,
  }));
  const problem = findMergeProblem(inputs);
  if (problem === 'tooLarge') throw new AppError('fileTooLarge', { limit: LIMITS.pdfBytes / MEGABYTE });
  if (problem) throw new AppError('mergeLimit');
}

export async function joinSources({ sources }: MergeInput, report?: ReportProgress): Promise<SavedPdf> {
  const selections: Selection[] = [];
  const protections: Protection[] = [];
  const add = async (input: PdfSource): Promise<void> => {
    const { doc, protection } = await openPdf(input);
    selections.push(select(toSource(doc), [{ first: 1, last: doc.getPageCount() }]));
    if (protection) protections.push(protection);
  };
  checkMerge({ sources }, selections);
  for (const input of sources) {
    await failingAs('damagedPdf', () => add(input), { name: input.name });
    checkMerge({ sources }, selections);
    report?.(selections.length / sources.length / 2);
  }
  const protection = protections.find(({ password }) => password) ?? protections.at(0) ?? null;
  return failingAs('damagedPdf', async () => {
    const doc = await assemble(selections, { keepsAttachments: true });
    return finishPdf({ doc, protection }, (fraction) => report?.((1 + fraction) / 2));
  });
}

export function divideSource({ source: input, files }: SplitInput, report?: ReportProgress): Promise<SavedPdf[]> {
  return failingAs('damagedPdf', async () => {
    if (files.length === 0) throw new AppError('invalidPages');
    const { doc: whole, protection } = await openPdf(input);
    const source = toSource(whole);
    const saved: SavedPdf[] = [];
    let totalBytes = 0;
    for (const ranges of files) {
      const doc = await assemble([select(source, ranges)], { keepsAttachments: false });
      const pdf = await finishPdf({ doc, protection }, (fraction) =>
        report?.((saved.length + fraction) / files.length),
      );
      totalBytes += pdf.bytes.length;
      if (totalBytes > SPLIT_BYTES) throw new AppError('splitTooLarge', { limit: SPLIT_BYTES / MEGABYTE });
      saved.push(pdf);
    }
    return saved;
  });
}

export function organizePdf({ source, order }: OrganizeInput, report?: ReportProgress): Promise<SavedPdf> {
  return failingAs('damagedPdf', async () => {
    const { doc: before, protection, shownPages } = await openPdf(source);
    // A page that the screen never showed was not deleted.
    const unseen = new Set(pagesIn([{ first: shownPages + 1, last: before.getPageCount() }]));
    order.forEach(({ page }) => unseen.delete(page));
    const choices = [...order, ...Array.from(unseen, (page) => ({ page }))];
    const doc = await assemble([{ source: toSource(before), choices }], { keepsAttachments: true });
    return finishPdf({ doc, protection }, report);
  });
}
