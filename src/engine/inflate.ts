import { Inflate } from 'fflate';
import { AppError } from '@/domain/errors';
import { joinBytes } from './pdf/bytes';

export const ZLIB_HEADER_BYTES = 2;

/** A byte inflates to at most 1,032, so one piece overshoots the limit by 17 MB at worst. */
const PIECE_BYTES = 16 * 1024;

/** Inflates raw deflate data, as far as it goes. A small file can stand for gigabytes, so this stops at a limit. */
export function inflateWithin(limitBytes: number, deflated: Uint8Array): Uint8Array {
  const chunks: Uint8Array[] = [];
  let sizeBytes = 0;
  const inflater = new Inflate((chunk) => {
    sizeBytes += chunk.length;
    if (sizeBytes > limitBytes) throw new AppError('outOfMemory');
    chunks.push(chunk);
  });
  for (let at = 0; at < deflated.length; at += PIECE_BYTES) inflater.push(deflated.subarray(at, at + PIECE_BYTES));
  return joinBytes(chunks);
}
