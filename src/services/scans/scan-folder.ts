import { failingAs } from '@/domain/errors';
import { ignore } from '@/domain/ignore';
import type { Scan } from '@/domain/scan';
import type { FileStore } from '../contracts/file-store';
import { readJson, writeJson } from '../storage/json-file';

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
  return latest === undefined ? null : readJson(files, manifestPath(latest));
}

/** A crash leaves the old manifest or the new one. Null removes it. */
export function writeManifest(files: FileStore, manifest: Manifest | null): Promise<void> {
  return failingAs('storageFailed', async () => {
    const old = await revisions(files);
    const removeOld = async (): Promise<void> => {
      for (const revision of old) await files.remove(manifestPath(revision));
    };
    if (!manifest) return removeOld();
    await writeJson(files, manifestPath(Math.max(0, ...old) + 1), manifest);
    await removeOld().catch(ignore);
  });
}

/** Oldest first. */
export async function listPhotoIds(files: FileStore): Promise<string[]> {
  const names = (await files.list(SCAN_FOLDER)).filter((name) => name.endsWith('.raw'));
  return names.sort().map((name) => name.slice(0, -'.raw'.length));
}

/** Removes what a crash left: photos without a page, and an earlier manifest. */
export async function removeStrays(files: FileStore, { pages }: Scan): Promise<void> {
  const latest = manifestPath(Math.max(...(await revisions(files))));
  const kept = new Set([latest, ...pages.flatMap(({ id }) => photoPaths(id))]);
  const paths = (await files.list(SCAN_FOLDER)).map((name) => `${SCAN_FOLDER}/${name}`);
  await Promise.all(paths.filter((path) => !kept.has(path)).map((path) => files.remove(path)));
}
