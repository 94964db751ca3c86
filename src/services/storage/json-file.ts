import { fromBase64, toBase64 } from '@exodus/bytes/base64.js';
import type { FileStore } from '../contracts/file-store';
import { requireSize } from './checks';
import { newStagingPath } from './paths';

export async function readJson<T>(files: FileStore, path: string): Promise<T> {
  const base64 = await files.readBase64(path, 0, await requireSize(files, path));
  return JSON.parse(new TextDecoder().decode(fromBase64(base64)));
}

/** The file appears whole, or not at all. */
export async function writeJson(files: FileStore, newPath: string, value: unknown): Promise<void> {
  const staged = newStagingPath();
  await files.appendBase64(staged, toBase64(new TextEncoder().encode(JSON.stringify(value))));
  await files.move(staged, newPath);
}
