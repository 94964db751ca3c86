import { PDFDocument } from 'pdf-lib';
import { appendPage } from '../pdf/append-page';
import { finishPdf } from '../pdf/save';
import { withPdfium } from '../pdfium/document';
import { drawPage } from '../render/draw-page';
import type { Pixels } from '../types';
import { jpegStream } from './embed-jpeg';
import type { JpegHeader } from './header';

/** The JPEG decoder cannot turn inks into light. PDFium can, just as it will when the picture is on a page. */
export async function decodeCmykJpeg(bytes: Uint8Array, header: JpegHeader): Promise<Pixels> {
  const doc = await PDFDocument.create({ updateMetadata: false });
  const { context } = doc;
  const { width, height } = header.stored;
  const resources = context.obj({ XObject: { Image: context.register(jpegStream(context, bytes, header)) } });
  appendPage(doc, header.stored, resources, context.stream(`${width} 0 0 ${height} 0 0 cm /Image Do`));
  return withPdfium(await finishPdf({ doc, protection: null }), (document) => drawPage(document, 1, width));
}
