import { toScreenUri } from '../images/screen-uri';
import { drawPage } from './draw-page';
import { documentOf } from './sessions';

interface ScreenPageInput {
  sessionId: number;
  page: number;
  widthPx: number;
}

export async function drawPageForScreen({ sessionId, page, widthPx }: ScreenPageInput): Promise<string> {
  return toScreenUri(drawPage(documentOf(sessionId), page, widthPx));
}
