import { fromBase64, toBase64 } from '@exodus/bytes/base64.js';
import { openDB } from 'idb';
import type { FileStore } from '@/services/contracts/file-store';

/** A file is the run of blobs under the keys [path, 0], [path, 1] and so on, so that an append rewrites nothing. */
type PartKey = [path: string, index: number];

const STORE = 'parts';
const database = openDB('files', 1, { upgrade: (created) => void created.createObjectStore(STORE) });

function isUri(location: string): boolean {
  return /^(blob|data):/.test(location);
}

function fileRange(path: string): IDBKeyRange {
  return IDBKeyRange.bound([path, 0], [path, Infinity]);
}

function folderRange(path: string): IDBKeyRange {
  return IDBKeyRange.bound([`${path}/`], [`${path}/\uffff`]);
}

// Fetching a picked file copies all of it, so the last one is kept for its next chunk.
let lastPicked: { uri: string; blob: Promise<Blob> } | undefined;

export async function readBlob(location: string): Promise<Blob> {
  // The camera's photos. Fetching one would take ten times as long.
  if (location.startsWith('data:')) return new Blob([fromBase64(location.slice(location.indexOf(',') + 1))]);
  if (isUri(location)) {
    if (lastPicked?.uri !== location)
      lastPicked = { uri: location, blob: fetch(location).then((reply) => reply.blob()) };
    return lastPicked.blob;
  }
  const parts: Blob[] = await (await database).getAll(STORE, fileRange(location));
  if (parts.length === 0) throw new Error(`No file at ${location}`);
  return new Blob(parts);
}

export const files: FileStore = {
  size: (location) =>
    readBlob(location).then(
      ({ size }) => size,
      () => null,
    ),
  async readBase64(location, position, length) {
    const blob = await readBlob(location);
    return toBase64(new Uint8Array(await blob.slice(position, position + length).arrayBuffer()));
  },
  async appendBase64(path, base64) {
    const { store, done } = (await database).transaction(STORE, 'readwrite');
    await Promise.all([store.add(new Blob([fromBase64(base64)]), [path, await store.count(fileRange(path))]), done]);
  },
  async copy(location, newPath) {
    await (await database).add(STORE, await readBlob(location), [newPath, 0]);
  },
  async move(path, newPath) {
    const blob = await readBlob(path);
    const { store, done } = (await database).transaction(STORE, 'readwrite');
    await Promise.all([store.add(blob, [newPath, 0]), store.delete(fileRange(path)), done]);
  },
  async remove(location) {
    if (isUri(location)) {
      lastPicked = undefined;
      return URL.revokeObjectURL(location);
    }
    const { store, done } = (await database).transaction(STORE, 'readwrite');
    await Promise.all([store.delete(fileRange(location)), store.delete(folderRange(location)), done]);
  },
  async list(folder) {
    const keys = (await (await database).getAllKeys(STORE, folderRange(folder))) as PartKey[];
    return [...new Set(keys.map(([path]) => path.slice(folder.length + 1).split('/')[0]))];
  },
  async freeBytes() {
    const { quota = Infinity, usage = 0 } = await navigator.storage.estimate();
    return quota - usage;
  },
  uriOf: async (path) => URL.createObjectURL(await readBlob(path)),
};
