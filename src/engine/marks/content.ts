import { PDFStream, type PDFDict, type PDFRef } from 'pdf-lib';
import { joinBytes } from '../pdf/bytes';
import { itemsAt } from '../pdf/objects';
import { decodeStream } from '../pdf/streams';
import { balanceOf } from './content-balance';

/** A page's content streams, and the operators after which the graphics state is as it was before them. */
export interface FinishedContent {
  parts: PDFRef[];
  closers: string;
}

const SPACE = 0x20;
const LINE_END = Uint8Array.of(0x0a);

/** Null for a stream that cannot be read, which is then left as it is. */
export function decodeContent(stream: PDFStream): Uint8Array | null {
  try {
    return decodeStream(stream);
  } catch {
    return null;
  }
}

export function finishedContent(page: PDFDict): FinishedContent {
  const { context } = page;
  const streams = itemsAt(page, 'Contents').filter((item) => item instanceof PDFStream);
  const parts = streams.map((stream) => context.register(stream));
  const decoded = streams.map(decodeContent).filter((bytes) => bytes !== null);
  if (decoded.length < streams.length) return { parts, closers: '' };
  const whole = decoded.length === 1 ? decoded[0] : joinBytes(decoded.flatMap((bytes) => [bytes, LINE_END]));
  const { closers, strayRestores } = balanceOf(whole);
  if (strayRestores.length === 0) return { parts, closers };
  // Readers skip a stray Q. It would no longer be stray after the q that goes before the content.
  const mended = new Uint8Array(whole);
  for (const offset of strayRestores) mended[offset] = SPACE;
  return { parts: [context.register(context.flateStream(mended))], closers };
}
