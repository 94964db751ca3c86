import { expect } from '@playwright/test';

function readDataUrls(page) {
  return page.evaluate(async () => {
    const settled = (request) => new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
    const blobs = {};

    const store = (await settled(indexedDB.open('files'))).transaction('parts').objectStore('parts');
    const [keys, parts] = await Promise.all([settled(store.getAllKeys()), settled(store.getAll())]);
    keys.forEach(([path], index) => (blobs[path] ??= []).push(parts[index]));

    const folders = [await navigator.storage.getDirectory()];
    for (const folder of folders) {
      for await (const entry of folder.values()) {
        if (entry.kind === 'directory') folders.push(entry);
        else blobs[`sqlite/${entry.name}`] = [await (await entry.getFile()).arrayBuffer()];
      }
    }
    for (const [key, value] of Object.entries(localStorage)) blobs[`entries/${key}`] = [value];

    const asDataUrl = (blob) =>
      new Promise((resolve) => {
        const reader = Object.assign(new FileReader(), { onload: () => resolve(reader.result) });
        reader.readAsDataURL(blob);
      });
    return Promise.all(Object.entries(blobs).map(async ([name, pieces]) => [name, await asDataUrl(new Blob(pieces))]));
  });
}

/** Everything that the app has stored, by name: its files, its database (under `sqlite/`) and its key-value entries. */
export async function readStorage(page) {
  let entries;
  // A read fails if the app changes the file meanwhile.
  await expect(async () => (entries = await readDataUrls(page))).toPass({ timeout: 60_000 });
  return Object.fromEntries(entries.map(([name, url]) => [name, Buffer.from(url.split(',')[1] ?? '', 'base64')]));
}
