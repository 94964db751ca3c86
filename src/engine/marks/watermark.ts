import type { PDFContext, PDFDict, PDFDocument } from 'pdf-lib';
import { AppError } from '@/domain/errors';
import { clamp } from '@/domain/geometry';
import { LAYOUT_FONT_SIZE, type Wording } from '@/domain/lettering';
import { chain, scaling } from '@/domain/matrix';
import { pagesIn, parseOptionalRanges } from '@/domain/page-ranges';
import { pageSpace, type PageSpace } from '@/domain/page-space';
import { layOutWatermark, logoBox, type WatermarkLayout, type WatermarkStyle } from '@/domain/watermark';
import { embedImage } from '../images/embed';
import { editPdf } from '../pdf/save';
import { remember } from '../remember';
import type { PdfSource, ReportProgress, SavedPdf } from '../types';
import { addXObject, markOf, operatorsOf, pictureArt, xObjectsOf, type Art, type Mark } from './drawing';
import { settleTintedFields } from './form/appearances';
import { openPen, textArt } from './lettering';
import { boxesOf } from './page-space';
import { createPainter } from './painter';
import { raiseOverAnnotations } from './raise';

export interface WatermarkInput {
  source: PdfSource;
  content: Wording | { logo: Uint8Array };
  style: WatermarkStyle;
  /** As typed. Every page, if there is none. */
  pageRange?: string;
}

/** Tells screen readers and Listen that the mark is no part of the page's text. */
const ARTIFACT = '/Artifact <</Type /Pagination /Subtype /Watermark>>';

async function artOf(doc: PDFDocument, { content, style }: WatermarkInput): Promise<Art> {
  if ('text' in content) return textArt(await openPen(doc, content.look), content, style.color);
  const image = await embedImage(doc, content.logo);
  return pictureArt(image.ref, logoBox(image));
}

function blockOf(context: PDFContext, art: Art, { block, copies }: WatermarkLayout, opacity: number): Art {
  const drawings = copies.map((copy) => markOf(art, copy));
  const operators = `/Opacity gs\n${operatorsOf(context, drawings)}`;
  const Resources = { XObject: xObjectsOf(context, [art]), ExtGState: { Opacity: { ca: opacity, CA: opacity } } };
  const bleed = LAYOUT_FONT_SIZE / 10;
  const clip = { x: -bleed, y: -bleed, width: block.width + 2 * bleed, height: block.height + 2 * bleed };
  return { ...block, ref: addXObject(context, operators, clip, { Resources }), matrix: scaling(1) };
}

/** Gives a page's marks. Pages of one shape get the same ones. */
function createMarker(context: PDFContext, art: Art, style: WatermarkStyle): (page: PDFDict) => Mark[] {
  const blocks = new Map<string, Art>();
  const marks = new Map<string, Mark[]>();

  function marksIn({ size, toPdf }: PageSpace): Mark[] {
    const layout = layOutWatermark(art, style, size);
    const shape = `${layout.block.width} ${layout.block.height}`;
    const block = remember(blocks, shape, () => blockOf(context, art, layout, clamp(style.opacity, 0, 1)));
    return [markOf(block, chain(layout.toPage, toPdf))];
  }

  return (page) => {
    const boxes = boxesOf(page);
    return remember(marks, JSON.stringify(boxes), () => marksIn(pageSpace(boxes)));
  };
}

/** The mark is stored once, and each page only says where it goes. */
export function watermarkPdf(input: WatermarkInput, report?: ReportProgress): Promise<SavedPdf> {
  const { source, style, pageRange = '' } = input;
  return editPdf(source, async (doc) => {
    const allPages = doc.getPages();
    const { ranges } = parseOptionalRanges(pageRange, allPages.length);
    if (!ranges) throw new AppError('invalidPages');
    const pages = [...new Set(pagesIn(ranges).map((page) => allPages[page - 1].node))];
    const art = await artOf(doc, input);
    await settleTintedFields(doc);

    const paint = createPainter(doc.context);
    const marksOn = createMarker(doc.context, art, style);
    pages.forEach((page, index) => {
      const marks = marksOn(page);
      paint(page, marks, ARTIFACT);
      raiseOverAnnotations(page, marks);
      report?.(index / pages.length);
    });
  });
}
