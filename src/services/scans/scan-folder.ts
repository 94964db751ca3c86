import { fromBase64, toBase64 } from '@exodus/bytes/base64.js';
import { failingAs } from '@/domain/errors';
import type { Scan } from '@/domain/scan';
import type { FileStore } from '../contracts/file-store';
import { requireSize } from '../storage/checks';
import { newStagingPath } from '../storage/paths';

export const SCAN_FOLDER = 'data/scan';

/** Where the photo picker and the system's camera leave their copies. */
export const PHOTO_PICKER_FOLDER = 'cache/ImagePicker';

/** The scan in progress, as it is stored beside its photos. */
export interface Manifest {
  version: 1;
  scan: Scan;
  /** Set just before the PDF enters the library, so that a launch after a crash can tell whether it did. */
  saving?: { since: string; sizeBytes: number };
}

export function rawPhotoPath(pageId: string): string {
  return `${SCAN_FOLDER}/${pageId}.raw`;
}

export function smallPhotoPath(pageId: string): string {
  return `${SCAN_FOLDER}/${pageId}.jpg`;
}

export function photoPaths(pageId: string): string[] {
  return [rawPhotoPath(pageId), smallPhotoPath(pageId)];
}

function manifestPath(revision: number): string {
  return `${SCAN_FOLDER}/${revision}.json`;
}

/** Oldest first. There are two only between the steps of a write. */
async function revisions(files: FileStore): Promise<number[]> {
  const names = (await files.list(SCAN_FOLDER)).filter((name) => /^\d+\.json$/.test(name));
  return names.map((name) => parseInt(name, 10)).sort((a, b) => a - b);
}

export async function readManifest(files: FileStore): Promise<Manifest | null> {
  const latest = (await revisions(files)).pop();
  if (latest === undefined) return null;
  const path = manifestPath(latest);
  const base64 = await files.readBase64(path, 0, await requireSize(files, path));
  return JSON.parse(new TextDecoder().decode(fromBase64(base64)));
}

/** A crash leaves the old manifest or the new one. Null removes it. */
export function writeManifest(files: FileStore, manifest: Manifest | null): Promise<void> {
  return failingAs('storageFailed', async () => {
    const old = await revisions(files);
    if (manifest) {
      const staged = newStagingPath();
      await files.appendBase64(staged, toBase64(new TextEncoder().encode(JSON.stringify(manifest))));
      await files.move(staged, manifestPath(Math.max(0, ...old) + 1));
    }
    for (const revision of old) await files.remove(manifestPath(revision));
  });
}

/** Oldest first. */
export async function listRawPhotos(files: FileStore): Promise<string[]> {
  const names = (await files.list(SCAN_FOLDER)).filter((name) => name.endsWith('.raw'));
  return names.sort().map((name) => `${SCAN_FOLDER}/${name}`);
}

/** Removes the photos that a crash left without a page. */
export async function removeStrayPhotos(files: FileStore, { pages }: Scan): Promise<void> {
  const kept = new Set(pages.flatMap(({ id }) => photoPaths(id)));
  const paths = (await files.list(SCAN_FOLDER)).map((name) => `${SCAN_FOLDER}/${name}`);
  await Promise.all(
    paths.filter((path) => !path.endsWith('.json') && !kept.has(path)).map((path) => files.remove(path)),
  );
}
