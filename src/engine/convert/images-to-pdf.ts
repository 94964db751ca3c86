import { fromBase64 } from '@exodus/bytes/base64.js';
import { concatTransformationMatrix, PDFDocument } from 'pdf-lib';
import { failingAs } from '@/domain/errors';
import { fitWithin, PAPER_POINTS, type PageSizeName, type Size } from '@/domain/geometry';
import { checkFileSize, LIMITS } from '@/domain/limits';
import { embedImage } from '../images/embed';
import { imageTypeOf } from '../images/header';
import { checkPageCount } from '../pdf/checks';
import { finishPdf } from '../pdf/save';
import type { ReportProgress, SavedPdf } from '../types';
import { appendPage } from '../pdf/append-page';

export interface ImagesToPdfOptions {
  pageSize: PageSizeName;
  /** In points, on every side. */
  margin: number;
}

interface ImagesToPdfInput extends ImagesToPdfOptions {
  images: { name: string; bytes: Uint8Array }[];
}

/** Acrobat opens no page with a longer side. */
const MAX_PAGE_POINTS = 14_400;

/** Paper turns to suit the picture. A fitted page is as wide as A4, so that it prints and merges at a sane size. */
function pageFor(image: Size, { pageSize, margin }: ImagesToPdfOptions): Size {
  const paper = pageSize === 'fit' ? { width: PAPER_POINTS.a4.width, height: MAX_PAGE_POINTS } : PAPER_POINTS[pageSize];
  const turned = image.width > image.height ? { width: paper.height, height: paper.width } : paper;
  return pageSize === 'fit' ? inset(fitWithin(image, inset(turned, margin)), -margin) : turned;
}

function inset({ width, height }: Size, margin: number): Size {
  return { width: width - 2 * margin, height: height - 2 * margin };
}

/** Refuses a file that is no JPEG or PNG, given only its first bytes. */
export async function checkImageType({ startBase64 }: { startBase64: string }): Promise<void> {
  imageTypeOf(fromBase64(startBase64));
}

export async function imagesToPdf(
  { images, ...options }: ImagesToPdfInput,
  report?: ReportProgress,
): Promise<SavedPdf> {
  checkPageCount(images.length);
  const doc = await PDFDocument.create({ updateMetadata: false });
  for (const [index, { name, bytes }] of images.entries()) {
    const image = await failingAs('damagedImage', () => embedImage(doc, bytes), { name });
    const page = pageFor(image, options);
    const { width, height } = fitWithin(image, inset(page, options.margin));
    const place = concatTransformationMatrix(width, 0, 0, height, (page.width - width) / 2, (page.height - height) / 2);
    appendPage(
      doc,
      page,
      doc.context.obj({ XObject: { Image: image.ref } }),
      doc.context.stream(`q ${place} /Image Do Q`),
    );
    report?.((index + 1) / images.length);
  }
  const saved = await finishPdf({ doc, protection: null });
  checkFileSize(saved.bytes.length, LIMITS.pdfBytes);
  return saved;
}
