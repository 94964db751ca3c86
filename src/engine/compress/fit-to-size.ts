import { PDFName, PDFRawStream, type PDFDocument } from 'pdf-lib';
import { AppError, failingAs } from '@/domain/errors';
import { checkPixelCount, isDecodable } from '../images/limit';
import { inspectPdf } from '../pdf/inspect';
import { openPdf, type OpenedPdf } from '../pdf/open';
import { finishPdf } from '../pdf/save';
import { withPdfium } from '../pdfium/document';
import type { PdfSource, ReportProgress, SavedPdf } from '../types';
import { planFor, spend, type Plan } from './budget';
import { groupTwins, replaceStream } from './duplicates';
import { findReducible, pixelsOf, type Picture } from './picture';
import { repacked } from './repack';
import { imageKey, measureImages, readingSize } from './shown-sizes';
import { reachableStreams } from './reachable';

interface FitInput {
  source: PdfSource;
  /** Of the final file, with its protection. */
  maxBytes: number;
}

/** Room for an image's longer dictionary and for the cipher's padding. */
const SPARE_BYTES_PER_PICTURE = 100;
/** The share of the budget that each attempt aims at. The last one is the floor. */
const AIMS = [1, 0.97, 0];
const PLANNING_SHARE = 0.35;

/** Saves what can be saved without loss, and gives the pictures that could give more, largest first. */
async function tidy(doc: PDFDocument, source: PdfSource): Promise<Picture[]> {
  for (const { node } of doc.getPages()) node.delete(PDFName.of('Thumb'));
  const streams = groupTwins(reachableStreams(doc)).map((twins) => ({
    ...twins,
    key: imageKey(pixelsOf(twins.stream), twins.stream.contents.length),
    stream: repacked(twins.stream),
  }));
  for (const each of streams) replaceStream(each, each.stream);
  const reducible = findReducible(streams).sort((a, b) => b.stream.contents.length - a.stream.contents.length);
  if (reducible.length === 0) return [];
  const shown = await withPdfium(source, measureImages);
  return reducible.map(({ key, ...each }) => ({ ...each, inches: readingSize(pixelsOf(each.stream), shown.get(key)) }));
}

async function sizeWithout(pictures: Picture[], opened: OpenedPdf): Promise<number> {
  for (const picture of pictures) replaceStream(picture, PDFRawStream.of(picture.stream.dict, new Uint8Array()));
  const { bytes } = await finishPdf(opened);
  for (const picture of pictures) replaceStream(picture, picture.stream);
  return bytes.length + pictures.length * SPARE_BYTES_PER_PICTURE;
}

async function saveWithin(
  cap: number,
  opened: OpenedPdf,
  pictures: Picture[],
  report?: ReportProgress,
): Promise<SavedPdf> {
  if (pictures.length === 0) return finishPdf(opened);
  const budget = cap - (await sizeWithout(pictures, opened));
  if (pictures.reduce((sum, { stream }) => sum + stream.contents.length, 0) <= budget) return finishPdf(opened);

  const plans: Plan[] = [];
  for (const picture of pictures) {
    plans.push(await planFor(picture));
    report?.((PLANNING_SHARE * plans.length) / pictures.length);
  }
  for (let attempt = 0; ; attempt++) {
    await spend(budget * AIMS[attempt], plans, (share) => report?.(PLANNING_SHARE + (1 - PLANNING_SHARE) * share));
    const saved = await finishPdf(opened);
    const isAtFloor = AIMS[attempt] === 0 || plans.every(({ step }) => step === 0);
    if (saved.bytes.length <= cap || isAtFloor) return saved;
  }
}

/** The best copy within `maxBytes`, or else the smallest legible one, which is then larger than that. */
export function fitToSize({ source, maxBytes }: FitInput, report?: ReportProgress): Promise<SavedPdf> {
  return failingAs('damagedPdf', async () => {
    const size = source.bytes.length;
    if (size <= maxBytes && !source.dropProtection) return { bytes: source.bytes, facts: await inspectPdf({ source }) };
    const cap = Math.min(maxBytes, size);
    const opened = await openPdf(source);
    const pictures = await tidy(opened.doc, source);
    for (const { stream } of pictures) if (stream.contents.length > cap) checkPixelCount(pixelsOf(stream));
    const saved = await saveWithin(
      cap,
      opened,
      pictures.filter(({ stream }) => isDecodable(pixelsOf(stream))),
      report,
    );
    if (saved.bytes.length >= size) throw new AppError('cannotFit');
    return saved;
  });
}
