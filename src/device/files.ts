// Only the legacy API reads and appends base64 without blocking the screen's thread.
import * as FileSystem from 'expo-file-system/legacy';
import type { FileStore } from '@/services/contracts/file-store';

const ROOTS: Record<string, string | null | undefined> = {
  data: FileSystem.documentDirectory,
  cache: FileSystem.cacheDirectory,
};

export function toUri(location: string): string {
  const [root, ...segments] = location.split('/');
  const base = ROOTS[root];
  return base ? base + segments.map(encodeURIComponent).join('/') : location;
}

async function inItsFolder(path: string): Promise<string> {
  await FileSystem.makeDirectoryAsync(toUri(path.slice(0, path.lastIndexOf('/'))), { intermediates: true });
  return toUri(path);
}

export const files: FileStore = {
  async size(location) {
    const info = await FileSystem.getInfoAsync(toUri(location));
    return info.exists ? info.size : null;
  },
  readBase64: (location, position, length) =>
    FileSystem.readAsStringAsync(toUri(location), { encoding: 'base64', position, length }),
  appendBase64: async (path, base64) =>
    FileSystem.writeAsStringAsync(await inItsFolder(path), base64, { encoding: 'base64', append: true }),
  copy: async (location, newPath) => FileSystem.copyAsync({ from: toUri(location), to: await inItsFolder(newPath) }),
  move: async (path, newPath) => FileSystem.moveAsync({ from: toUri(path), to: await inItsFolder(newPath) }),
  remove: (location) => FileSystem.deleteAsync(toUri(location), { idempotent: true }),
  async list(folder) {
    const { exists } = await FileSystem.getInfoAsync(toUri(folder));
    return exists ? FileSystem.readDirectoryAsync(toUri(folder)) : [];
  },
  freeBytes: FileSystem.getFreeDiskStorageAsync,
  uriOf: async (path) => toUri(path),
};
