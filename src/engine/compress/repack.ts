import { Unzlib, zlibSync } from 'fflate';
import { PDFName, PDFRawStream } from 'pdf-lib';
import { ignore } from '@/domain/ignore';
import { itemsAt, nameAt, setEntries, valueAt } from '../pdf/objects';
import { decodeStream } from '../pdf/streams';

const WEAK_FILTERS = ['ASCIIHexDecode', 'ASCII85Decode', 'RunLengthDecode', 'LZWDecode'];
const INFLATE_CHUNK_BYTES = 64 * 1024;

export function filtersOf({ dict }: PDFRawStream): string[] {
  return itemsAt(dict, 'Filter').map((name) => String(name).slice(1));
}

/** PDFium would fill in what is lost with black, where other readers leave the paper bare. */
export function isBadlyDeflated(stream: PDFRawStream): boolean {
  if (filtersOf(stream)[0] !== 'FlateDecode') return false;
  const inflater = new Unzlib(ignore);
  try {
    for (let at = 0; at < stream.contents.length; at += INFLATE_CHUNK_BYTES) {
      inflater.push(stream.contents.subarray(at, at + INFLATE_CHUNK_BYTES));
    }
    return false;
  } catch {
    return true;
  }
}

function isLooselyPacked(stream: PDFRawStream): boolean {
  // Archival formats want their XMP readable as it lies.
  if (valueAt(stream.dict, 'DecodeParms') || nameAt(stream.dict, 'Type') === 'Metadata') return false;
  const filters = filtersOf(stream);
  const others = filters.filter((filter) => filter !== 'FlateDecode');
  return filters.length === 0 || (others.length > 0 && others.every((filter) => WEAK_FILTERS.includes(filter)));
}

function deflated(stream: PDFRawStream): Uint8Array {
  try {
    return zlibSync(decodeStream(stream));
  } catch {
    // What pdf-lib cannot decode, a reader still may.
    return stream.contents;
  }
}

/** The stream deflated, if it was stored plain or weakly packed and that makes it smaller. */
export function repacked(stream: PDFRawStream): PDFRawStream {
  const contents = isLooselyPacked(stream) ? deflated(stream) : stream.contents;
  if (contents.length >= stream.contents.length) return stream;
  const dict = stream.dict.clone();
  setEntries(dict, { Filter: PDFName.FlateDecode });
  return PDFRawStream.of(dict, contents);
}
