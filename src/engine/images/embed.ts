import type { PDFContext, PDFDocument, PDFRef } from 'pdf-lib';
import { failingAs } from '@/domain/errors';
import type { Size } from '@/domain/geometry';
import { jpegStream } from './embed-jpeg';
import { pngStream } from './embed-png';
import type { Orientation } from './exif';
import { readImageHeader } from './header';
import { UPRIGHT_MATRIX } from './orientation';

/** An XObject that draws a picture upright in the unit square, and that picture's size in pixels. */
export interface EmbeddedImage extends Size {
  ref: PDFRef;
}

function drawnUpright(context: PDFContext, image: PDFRef, orientation: Orientation): PDFRef {
  if (orientation === 1) return image;
  const form = context.stream(`${UPRIGHT_MATRIX[orientation].join(' ')} cm /Image Do`, {
    Type: 'XObject',
    Subtype: 'Form',
    BBox: [0, 0, 1, 1],
    Resources: { XObject: { Image: image } },
  });
  return context.register(form);
}

/** Embeds a JPEG or PNG without loss, and with nothing of the file but its picture. */
export function embedImage({ context }: PDFDocument, bytes: Uint8Array): Promise<EmbeddedImage> {
  return failingAs('damagedImage', async () => {
    const header = readImageHeader(bytes);
    const ref =
      header.type === 'png'
        ? context.register(await pngStream(context, bytes, header))
        : drawnUpright(context, context.register(jpegStream(context, bytes, header)), header.orientation);
    return { ref, width: header.width, height: header.height };
  });
}
