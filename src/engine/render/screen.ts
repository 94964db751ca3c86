import { toScreenUri } from '../images/screen-uri';
import { withPage } from '../pdfium/document';
import { lendDrawing, type Drawing } from './draw-page';
import { documentOf, keepPage, recoveryOf } from './sessions';

export interface PictureRequest extends Drawing {
  sessionId: number;
}

export async function drawPageForScreen({ sessionId, ...drawing }: PictureRequest): Promise<string> {
  await recoveryOf(sessionId);
  const document = documentOf(sessionId);
  const draw = (pageHandle: number): Promise<string> => lendDrawing(document, pageHandle, drawing, toScreenUri);
  return drawing.region ? draw(keepPage(sessionId, drawing.page)) : withPage(document, drawing.page, draw);
}
