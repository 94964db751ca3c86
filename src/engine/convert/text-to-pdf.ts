import { zlibSync } from 'fflate';
import { PDFDocument } from 'pdf-lib';
import { PAPER_POINTS } from '@/domain/geometry';
import { embedFont } from '../pdf/fonts';
import { finishPdf } from '../pdf/save';
import type { ReportProgress, SavedPdf } from '../types';
import { appendPage } from '../pdf/append-page';
import { glyphTableFor } from './glyph-table';
import { readPlainText, type TextSource } from './plain-text';
import { textContent } from './text-content';
import { paginate } from './text-layout';

export interface TextToPdfOptions {
  pageSize: keyof typeof PAPER_POINTS;
  /** In points. */
  fontSize: number;
}

interface TypesetText {
  pdf: SavedPdf;
  /** Characters that the font lacks. The PDF shows a box for each, so it is not to be saved unasked. */
  missing: string[];
}

/** 20 mm. */
const MARGIN = 57;
const LINE_HEIGHT = 1.4;
const PREVIEW_CHARACTERS = 600;

/** How a text file opens. It fails where `textToPdf` could not read the file. */
export async function previewText({ source }: { source: Uint8Array }): Promise<string> {
  const opening = (await readPlainText(source)).trimStart().slice(0, 2 * PREVIEW_CHARACTERS);
  return [...opening].slice(0, PREVIEW_CHARACTERS).join('');
}

export async function textToPdf(
  { source, pageSize, fontSize }: TextToPdfOptions & { source: TextSource },
  report?: ReportProgress,
): Promise<TypesetText> {
  const text = await readPlainText(source);
  const doc = await PDFDocument.create({ updateMetadata: false });
  const font = await embedFont(doc, 'regular');
  const glyphs = glyphTableFor(text, font);
  const paper = PAPER_POINTS[pageSize];
  const leading = Math.round(fontSize * LINE_HEIGHT);
  const pages = paginate(text, glyphs, {
    widthEms: (paper.width - 2 * MARGIN) / fontSize,
    linesPerPage: Math.floor((paper.height - 2 * MARGIN) / leading),
  });

  const resources = doc.context.register(doc.context.obj({ Font: { Text: font.ref } }));
  const setUp = `/Text ${fontSize} Tf ${leading} TL ${MARGIN} ${paper.height - MARGIN + leading - fontSize} Td`;
  pages.forEach((lines, index) => {
    const contents = zlibSync(textContent(text, lines, glyphs, setUp), { level: 1 });
    appendPage(doc, paper, resources, doc.context.stream(contents, { Filter: 'FlateDecode' }));
    report?.((index + 1) / pages.length);
  });
  return { pdf: await finishPdf({ doc, protection: null }), missing: glyphs.missing };
}
