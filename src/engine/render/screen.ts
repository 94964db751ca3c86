import { toBase64 } from '@exodus/bytes/base64.js';
import { toScreenUri } from '../images/screen-uri';
import { withPage } from '../pdfium/document';
import type { Pixels } from '../types';
import { lendDrawing, type Drawing } from './draw-page';
import { encodePaperPng } from './paper-png';
import { documentOf, keepPage, recoveryOf } from './sessions';

export interface PictureRequest extends Drawing {
  sessionId: number;
}

async function toQuickestUri(pixels: Pixels): Promise<string> {
  const png = encodePaperPng(pixels);
  return png ? `data:image/png;base64,${toBase64(png)}` : toScreenUri(pixels);
}

/** Gives a data URI, which is of a JPEG unless `allowsPng`. */
export async function drawPageForScreen(request: PictureRequest & { allowsPng?: boolean }): Promise<string> {
  const { sessionId, page, region, allowsPng } = request;
  await recoveryOf(sessionId);
  const document = documentOf(sessionId);
  const draw = (pageHandle: number): Promise<string> =>
    lendDrawing(document, pageHandle, request, allowsPng ? toQuickestUri : toScreenUri);
  return region ? draw(keepPage(sessionId, page)) : withPage(document, page, draw);
}
