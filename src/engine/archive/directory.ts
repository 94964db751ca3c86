import { strFromU8 } from 'fflate';
import { AppError, failingAs } from '@/domain/errors';

// fflate and JSZip read a zip's directory only with the whole file in memory. fflate's streaming reader does without
// the directory, but ends an entry at the first bytes that look like a header, and PDFs do hold such bytes.

interface Span {
  start: number;
  length: number;
}

export interface ZipEntry {
  path: string;
  /** From its own header to the next one. */
  span: Span;
  isDeflated: boolean;
  packedBytes: number;
  sizeBytes: number;
  checksum: number;
}

const END = { signature: 0x06054b50, length: 22 };
const RECORD = { signature: 0x02014b50, length: 46 };

export function numbersOf(bytes: Uint8Array): Record<'u16' | 'u32', (offset: number) => number> {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
  return { u16: (offset) => view.getUint16(offset, true), u32: (offset) => view.getUint32(offset, true) };
}

/** `tail` is the end of a zip of `sizeBytes`. */
export async function locateZipDirectory({ tail, sizeBytes }: { tail: Uint8Array; sizeBytes: number }): Promise<Span> {
  const { u32 } = numbersOf(tail);
  for (let at = tail.length - END.length; at >= 0; at--) {
    if (u32(at) !== END.signature) continue;
    const directory = { length: u32(at + 12), start: u32(at + 16) };
    if (directory.start + directory.length <= sizeBytes) return directory;
  }
  throw new AppError('damagedArchive');
}

function readRecords(directory: Uint8Array): ZipEntry[] {
  const { u16, u32 } = numbersOf(directory);
  const entries: ZipEntry[] = [];
  for (let at = 0; at < directory.length; at += RECORD.length + u16(at + 28) + u16(at + 30) + u16(at + 32)) {
    if (u32(at) !== RECORD.signature) throw new AppError('damagedArchive');
    const path = strFromU8(directory.subarray(at + RECORD.length, at + RECORD.length + u16(at + 28)));
    entries.push({
      // As Windows and macOS write them, if the folder was unpacked and zipped again.
      path: path.replaceAll('\\', '/').normalize('NFC'),
      span: { start: u32(at + 42), length: 0 },
      isDeflated: u16(at + 10) !== 0,
      checksum: u32(at + 16),
      packedBytes: u32(at + 20),
      sizeBytes: u32(at + 24),
    });
  }
  return entries;
}

/** In the order of the file. No two spans overlap, so a small zip cannot name the same bytes many times. */
export function listZipEntries({ directory, start }: { directory: Uint8Array; start: number }): Promise<ZipEntry[]> {
  return failingAs('damagedArchive', () => {
    const entries = readRecords(directory).sort((a, b) => a.span.start - b.span.start);
    entries.forEach(({ span }, index) => {
      span.length = Math.max(0, Math.min(entries[index + 1]?.span.start ?? start, start) - span.start);
    });
    return entries;
  });
}
