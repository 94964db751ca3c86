import { drawImage, degrees, PDFDocument, type PDFPage, type PDFRef } from 'pdf-lib';
import type { Rect } from '@/domain/geometry';
import type { Sheet } from '@/domain/scan-layout';
import { embedImage } from '../images/embed';
import { finishPdf } from '../pdf/save';
import type { SavedPdf } from '../types';
import type { BilevelImage } from './bilevel';

export type ScanImage = { jpeg: Uint8Array } | BilevelImage;

function embedBilevel({ context }: PDFDocument, { fax, width, height }: BilevelImage): PDFRef {
  const stream = context.stream(fax, {
    Type: 'XObject',
    Subtype: 'Image',
    Width: width,
    Height: height,
    BitsPerComponent: 1,
    ColorSpace: 'DeviceGray',
    Filter: 'CCITTFaxDecode',
    DecodeParms: { K: -1, Columns: width, Rows: height },
  });
  return context.register(stream);
}

function place(page: PDFPage, image: PDFRef, frame: Rect): void {
  const upright = { rotate: degrees(0), xSkew: degrees(0), ySkew: degrees(0) };
  const y = page.getHeight() - frame.y - frame.height;
  page.pushOperators(...drawImage(page.node.newXObject('Scan', image), { ...frame, y, ...upright }));
}

export async function writeScan({ sheets }: { sheets: Sheet<ScanImage>[] }): Promise<SavedPdf> {
  const doc = await PDFDocument.create({ updateMetadata: false });
  for (const { points, pictures } of sheets) {
    const page = doc.addPage([points.width, points.height]);
    for (const { image, frame } of pictures) {
      place(page, 'jpeg' in image ? (await embedImage(doc, image.jpeg)).ref : embedBilevel(doc, image), frame);
    }
  }
  return finishPdf({ doc, protection: null });
}
