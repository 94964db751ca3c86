import { crc32 } from '@exodus/bytes/crc.js';
import { strToU8, Zip, ZipDeflate, type ZipInputFile } from 'fflate';
import { ARCHIVE_NAMES, type FileDetails, type Manifest } from '@/domain/archive';
import { AppError } from '@/domain/errors';
import { joinBytes } from '../pdf/bytes';

// A zip is made piece by piece: each call gives the bytes that follow those of the call before.

interface PackedFile {
  path: string;
  bytes: Uint8Array<ArrayBuffer>;
  details: FileDetails;
}

interface OpenArchive {
  zip: Zip;
  manifest: Manifest;
  unsent: Uint8Array[];
}

/** A zip cannot date a file outside these. */
const ZIP_ERA = { from: Date.UTC(1980, 0, 2), to: Date.UTC(2099, 11, 30) };

const archives = new Map<number, OpenArchive>();
let lastId = 0;

function archiveOf(archiveId: number): OpenArchive {
  const archive = archives.get(archiveId);
  if (!archive) throw new AppError('engineStopped');
  return archive;
}

export async function startArchive(_: null): Promise<number> {
  const unsent: Uint8Array[] = [];
  const zip = new Zip((error, chunk) => {
    if (error) throw error;
    unsent.push(chunk);
  });
  archives.set(++lastId, { zip, unsent, manifest: { format: 1, files: {} } });
  return lastId;
}

export async function addToArchive(input: { archiveId: number; files: PackedFile[] }): Promise<Uint8Array> {
  const { zip, manifest, unsent } = archiveOf(input.archiveId);
  for (const { path, bytes, details } of input.files) {
    const changedAt = Date.parse(details.updatedAt ?? details.createdAt ?? '') || Date.now();
    const mtime = Math.min(Math.max(changedAt, ZIP_ERA.from), ZIP_ERA.to);
    // PDFs and PNGs are compressed already.
    const entry: ZipInputFile = { filename: path, mtime, compression: 0, size: bytes.length, crc: crc32(bytes) };
    zip.add(entry);
    entry.ondata?.(null, bytes, true);
    manifest.files[path] = details;
  }
  return joinBytes(unsent.splice(0));
}

export async function finishArchive({ archiveId }: { archiveId: number }): Promise<Uint8Array> {
  const { zip, manifest, unsent } = archiveOf(archiveId);
  archives.delete(archiveId);
  const entry = new ZipDeflate(ARCHIVE_NAMES.manifest);
  zip.add(entry);
  entry.push(strToU8(JSON.stringify(manifest)), true);
  zip.end();
  return joinBytes(unsent);
}
