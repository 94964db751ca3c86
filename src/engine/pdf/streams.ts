import { inflateSync } from 'fflate';
import { decodePDFRawStream, PDFName, PDFRawStream, type PDFDict, type PDFStream } from 'pdf-lib';
import { AppError, hasCode } from '@/domain/errors';
import { LIMITS } from '@/domain/limits';
import { once } from '@/domain/once';
import { inflateWithin, ZLIB_HEADER_BYTES } from '../inflate';
import { dictsAt, itemsAt, keyOf, numberAt, setEntries } from './objects';

/** fflate runs on after its buffer is full, so that is tried only with this little. */
const SMALL_BYTES = 64 * 1024;

const scratch = once(() => new Uint8Array(1 << 20));

/** Null unless the stream is sound and fits. Left to itself, fflate allocates 128 KB for each page. */
function inflateSmall(bytes: Uint8Array): Uint8Array | null {
  if (bytes.length > SMALL_BYTES) return null;
  try {
    const inflated = inflateSync(bytes.subarray(ZLIB_HEADER_BYTES), { out: scratch() });
    return inflated.length < scratch().length ? inflated.slice() : null;
  } catch {
    return null;
  }
}

function inflateUpTo(bytes: Uint8Array, end: number): Uint8Array | null {
  try {
    return inflateWithin(LIMITS.pdfBytes, bytes.subarray(ZLIB_HEADER_BYTES, end));
  } catch (error) {
    if (error instanceof RangeError || hasCode(error, 'outOfMemory')) throw error;
    return null;
  }
}

/** Readers draw a stream that is cut short or damaged as far as it goes. */
function inflateAsFarAsItGoes(bytes: Uint8Array): Uint8Array {
  let inflated: Uint8Array = new Uint8Array();
  let [good, bad] = [0, bytes.length + 1];
  for (let end = bytes.length; bad - good > 1; end = (good + bad) >> 1) {
    const attempt = inflateUpTo(bytes, end);
    if (attempt) [inflated, good] = [attempt, end];
    else bad = end;
  }
  return inflated;
}

function decodeFilters(stream: PDFRawStream): Uint8Array {
  const decoder = decodePDFRawStream(stream);
  for (let sizeBytes = 0; ; sizeBytes += SMALL_BYTES) {
    if (decoder.getBytes(SMALL_BYTES).length < SMALL_BYTES) return decoder.decode();
    if (sizeBytes > LIMITS.pdfBytes) throw new AppError('outOfMemory');
  }
}

/** The bytes of a content or metadata stream. Not for images. */
export function decodeStream(stream: PDFStream): Uint8Array {
  stream.updateDict();
  const contents = stream.getContents();
  const filters = itemsAt(stream.dict, 'Filter');
  if (filters.length === 0 || contents.length === 0) return contents;
  // pdf-lib would ignore a predictor, and give the wrong bytes.
  const hasPredictor = dictsAt(stream.dict, 'DecodeParms').some((each) => (numberAt(each, 'Predictor') ?? 1) > 1);
  if (hasPredictor) throw new AppError('damagedPdf');
  if (filters.length === 1 && filters[0] === PDFName.FlateDecode) {
    return inflateSmall(contents) ?? inflateAsFarAsItGoes(contents);
  }
  return decodeFilters(PDFRawStream.of(stream.dict, contents));
}

/** Left in place, it would tell a reader not to decrypt a stream that we go on to encrypt. */
export function dropCryptFilter(dict: PDFDict): void {
  const filters = itemsAt(dict, 'Filter');
  if (filters[0] !== keyOf('Crypt')) return;
  setEntries(dict, { Filter: filters.slice(1), DecodeParms: itemsAt(dict, 'DecodeParms').slice(1) });
}
