import { POINTS_PER_INCH, type Size } from '@/domain/geometry';
import { encodeJpeg, encodePng, type JpegOptions } from '../images/codecs';
import { jpegWithDpi, pngWithDpi } from '../images/resolution';
import { drawPage } from '../render/draw-page';
import { encodePaperPng } from '../render/paper-png';
import { displayedPageSize, documentOf } from '../render/sessions';

export interface PageImageOptions {
  format: 'jpg' | 'png';
  dpi: number;
}

interface PageImageInput extends PageImageOptions {
  sessionId: number;
  page: number;
}

interface PageImage {
  bytes: Uint8Array;
  /** The page is too large for the resolution that was asked for. */
  isReduced: boolean;
}

/** A3 at 300 DPI fits. A page is held three times over while it is encoded, at four bytes a pixel. */
const MAX_PIXELS = 18_000_000;
const MAX_SIDE = 16_000;

/** Without optimised coding the encoder is several times as fast, for a file about a seventh larger. */
const JPEG: JpegOptions = { quality: 90, baseline: true, optimize_coding: false, auto_subsample: false };

function highestDpi({ width, height }: Size): number {
  return POINTS_PER_INCH * Math.min(Math.sqrt(MAX_PIXELS / (width * height)), MAX_SIDE / Math.max(width, height));
}

export async function pageToImage({ sessionId, page, format, dpi: wantedDpi }: PageImageInput): Promise<PageImage> {
  const document = documentOf(sessionId);
  const size = displayedPageSize(document, page);
  const dpi = Math.min(wantedDpi, highestDpi(size));
  const pixels = drawPage(document, page, (size.width * dpi) / POINTS_PER_INCH);
  const bytes =
    format === 'png'
      ? pngWithDpi(encodePaperPng(pixels) ?? (await encodePng(pixels)), dpi)
      : jpegWithDpi(await encodeJpeg(pixels, JPEG), dpi);
  return { bytes, isReduced: dpi < wantedDpi };
}
