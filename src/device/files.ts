import { File } from 'expo-file-system';
// Only the legacy API reads and appends base64 without blocking the screen's thread.
import * as FileSystem from 'expo-file-system/legacy';
import type { FileStore } from '@/services/contracts/file-store';

const ROOTS: Record<string, string | null | undefined> = {
  data: FileSystem.documentDirectory,
  cache: FileSystem.cacheDirectory,
};

/** Android takes a file's type from its address's ending, and finds none in a name that holds one of these marks. */
function encodeName(name: string): string {
  return encodeURIComponent(name).replace(/[!'~]/g, (mark) => `%${mark.charCodeAt(0).toString(16)}`);
}

export function toUri(location: string): string {
  const [root, ...segments] = location.split('/');
  const base = ROOTS[root];
  return base ? base + segments.map(encodeName).join('/') : location;
}

async function inItsFolder(path: string): Promise<string> {
  await FileSystem.makeDirectoryAsync(toUri(path.slice(0, path.lastIndexOf('/'))), { intermediates: true });
  return toUri(path);
}

async function remove(location: string): Promise<void> {
  const uri = toUri(location);
  if (Object.values(ROOTS).some((root) => root && uri.startsWith(root))) {
    return FileSystem.deleteAsync(uri, { idempotent: true });
  }
  // iOS hands files over under /private, where the legacy API refuses to delete.
  const file = new File(uri);
  if (file.exists) file.delete();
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
  remove,
  async list(folder) {
    const { exists } = await FileSystem.getInfoAsync(toUri(folder));
    return exists ? FileSystem.readDirectoryAsync(toUri(folder)) : [];
  },
  freeBytes: FileSystem.getFreeDiskStorageAsync,
  uriOf: async (path) => toUri(path),
};
