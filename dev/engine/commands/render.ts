import { POINTS_PER_INCH } from '@/domain/geometry';
import { encodePng } from '@/engine/images/codecs';
import { withPdfium } from '@/engine/pdfium/document';
import { drawPage } from '@/engine/render/draw-page';
import { displayedPageSize } from '@/engine/render/sessions';
import type { Command } from '../command';

export const render: Command<{ page: number; dpi: number }> = ([source], { page, dpi }) =>
  withPdfium(source, async (document) => {
    const widthPx = (displayedPageSize(document, page).width * dpi) / POINTS_PER_INCH;
    return { bytes: await encodePng(drawPage(document, page, widthPx)) };
  });
