import type { PDFDict, PDFDocument } from 'pdf-lib';
import { isDict } from './objects';

export function infoOf({ context }: PDFDocument): PDFDict | undefined {
  const info = context.lookup(context.trailerInfo.Info);
  return isDict(info) ? info : undefined;
}
