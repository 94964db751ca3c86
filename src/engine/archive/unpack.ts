import { crc32 } from '@exodus/bytes/crc.js';
import { strFromU8 } from 'fflate';
import { NO_METADATA } from '@/domain/document';
import { AppError, failingAs, hasCode } from '@/domain/errors';
import { decodeImage, imageTypeOf } from '../images/codecs';
import { inflateWithin } from '../inflate';
import { includesAscii } from '../pdf/bytes';
import { inspectPdf } from '../pdf/inspect';
import type { SavedPdf } from '../types';
import { numbersOf, type ZipEntry } from './directory';
import { parseManifest } from './manifest';

interface Packed {
  entry: ZipEntry;
  /** The bytes of the entry's span. */
  bytes: Uint8Array;
}

const HEADER_LENGTH = 30;

/** An entry that holds more than it states is as damaged as any other. */
function inflated(packed: Uint8Array, { sizeBytes }: ZipEntry): Uint8Array {
  try {
    return inflateWithin(sizeBytes, packed);
  } catch {
    throw new AppError('damagedArchive');
  }
}

function unpack({ entry, bytes }: Packed): Promise<Uint8Array> {
  return failingAs('damagedArchive', () => {
    const { u16 } = numbersOf(bytes);
    const start = HEADER_LENGTH + u16(26) + u16(28);
    const packed = bytes.subarray(start, start + entry.packedBytes);
    const content = entry.isDeflated ? inflated(packed, entry) : packed;
    if (crc32(content) !== entry.checksum) throw new AppError('damagedArchive');
    return content;
  });
}

export function unpackManifest(packed: Packed): Promise<ReturnType<typeof parseManifest>> {
  return failingAs('damagedArchive', async () => parseManifest(strFromU8(await unpack(packed))));
}

/** `pageCount` is believed only of a file that needs a password, and so cannot be counted. */
export async function unpackPdf({ pageCount, ...packed }: Packed & { pageCount: number }): Promise<SavedPdf> {
  const bytes = await unpack(packed);
  try {
    return { bytes, facts: await inspectPdf({ source: { bytes } }) };
  } catch (error) {
    if (!hasCode(error, 'passwordRequired')) throw error;
    const isSigned = includesAscii(bytes, '/ByteRange');
    return { bytes, facts: { ...NO_METADATA, pageCount, isSigned, isEncrypted: true, needsPassword: true } };
  }
}

export async function unpackPng(packed: Packed): Promise<Uint8Array> {
  const bytes = await unpack(packed);
  if (imageTypeOf(bytes) !== 'png') throw new AppError('damagedImage');
  await decodeImage(bytes);
  return bytes;
}

/** The checksum that a zip would list for these bytes. */
export async function zipChecksum({ bytes }: { bytes: Uint8Array }): Promise<number> {
  return crc32(bytes);
}
