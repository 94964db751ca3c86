import type { PDFDocument } from 'pdf-lib';
import { AppError } from '@/domain/errors';
import { chain, rectToRect } from '@/domain/matrix';
import { once } from '@/domain/once';
import { rectOnPage, type Placement } from '@/domain/placement';
import { INKS } from '@/domain/signature';
import { embedImage } from '../images/embed';
import { editPdf } from '../pdf/save';
import { remember } from '../remember';
import type { PdfSource, ReportProgress, SavedPdf } from '../types';
import { markOf, pictureArt, type Art } from './drawing';
import { fillForm, type FieldEntry } from './form/fill';
import { flattenForm } from './form/flatten';
import { openPen, textArt } from './lettering';
import { pageSpaceOf } from './page-space';
import { createPainter } from './painter';
import { raiseOverAnnotations } from './raise';

export interface PlacedContent extends Placement {
  /** Text, or a signature's image. Either fills the placement. */
  content: string | Uint8Array;
}

export interface SignInput {
  source: PdfSource;
  placements: PlacedContent[];
  fields: FieldEntry[];
  /** Fields stay fields, instead of becoming part of the page. */
  keepsFields?: boolean;
}

/** The art of each placement. What is placed several times is stored once. */
function artsOf(doc: PDFDocument, placements: PlacedContent[]): Promise<Art[]> {
  const pen = once(() => openPen(doc, 'plain'));
  const made = new Map<PlacedContent['content'], Promise<Art>>();

  async function make(content: PlacedContent['content']): Promise<Art> {
    if (typeof content === 'string') return textArt(await pen(), { text: content, look: 'plain' }, INKS.black);
    const image = await embedImage(doc, content);
    return pictureArt(image.ref, image);
  }

  return Promise.all(placements.map(({ content }) => remember(made, content, () => make(content))));
}

export function signPdf(
  { source, placements, fields, keepsFields }: SignInput,
  report?: ReportProgress,
): Promise<SavedPdf> {
  return editPdf(source, async (doc) => {
    const pages = doc.getPages().map(({ node }) => node);
    if (placements.some(({ page }) => !pages[page - 1])) throw new AppError('invalidPages');
    const paint = createPainter(doc.context);
    await fillForm(doc, fields, { mustDrawAll: !keepsFields });
    if (!keepsFields) flattenForm(doc, paint);

    const arts = await artsOf(doc, placements);
    const spaces = pages.map(pageSpaceOf);
    const sizes = spaces.map(({ size }) => size);
    pages.forEach((page, index) => {
      const marks = arts.flatMap((art, at) => {
        const rect = rectOnPage(placements[at], index + 1, sizes);
        return rect ? markOf(art, chain(rectToRect({ ...art, x: 0, y: 0 }, rect), spaces[index].toPdf)) : [];
      });
      paint(page, marks);
      raiseOverAnnotations(page, marks);
      report?.(index / pages.length);
    });
  });
}
