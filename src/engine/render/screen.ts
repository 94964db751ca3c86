import type { Rect } from '@/domain/geometry';
import { toScreenUri } from '../images/screen-uri';
import { drawPage } from './draw-page';
import { documentOf } from './sessions';

export interface PictureRequest {
  sessionId: number;
  page: number;
  widthPx: number;
  region?: Rect;
}

export async function drawPageForScreen({ sessionId, page, widthPx, region }: PictureRequest): Promise<string> {
  return toScreenUri(drawPage(documentOf(sessionId), page, widthPx, region));
}
