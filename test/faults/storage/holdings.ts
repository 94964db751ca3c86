import { crc32 } from 'node:zlib';
import { photoPaths } from '@/services/scans/scan-folder';
import { listSignatures } from '@/services/signatures/store';
import { pageTexts } from '../../support/read-pdf';

export const PASSWORD = 'secret12';
export const THUMBNAIL = 'a picture of the first page';

const textsOfFiles = new WeakMap();

function textsOf(bytes) {
  if (!textsOfFiles.has(bytes)) textsOfFiles.set(bytes, pageTexts(bytes, PASSWORD));
  return textsOfFiles.get(bytes);
}

function describeDocument({ name, filePath, sizeBytes, deletedAt, ...record }, contents) {
  const bytes = contents.get(filePath);
  if (bytes?.length !== sizeBytes) return `${name}, without its whole file`;
  const flags = ['isFavourite', 'needsPassword'].filter((flag) => record[flag]);
  return [name, ...flags, deletedAt ? 'trashed' : 'listed', `at page ${record.lastPage}`, ...textsOf(bytes)].join(', ');
}

function thumbnailsOf({ id, needsPassword }, contents) {
  const isOwn = ([path, bytes]) => path.startsWith(`cache/derived/${id}/`) && String(bytes) === THUMBNAIL;
  return needsPassword
    ? []
    : [...contents]
        .filter(isOwn)
        .map(([path]) => path)
        .slice(0, 1);
}

/** All that the user has, a line for each thing, and a line for each file that belongs to none of them. */
export async function holdingsOf(runtime) {
  const { library, scanner, files } = runtime;
  const { contents } = files;
  const documents = [...(await library.list({ order: 'name' })), ...(await library.listTrashed())];
  const signatures = await listSignatures(runtime);
  const { pages } = scanner.state.getState();
  const checksum = (path) => contents.has(path) && crc32(contents.get(path));

  const owned = new Set([
    ...documents.flatMap((document) => [document.filePath, ...thumbnailsOf(document, contents)]),
    ...signatures.map(({ pngPath }) => pngPath),
    ...pages.flatMap(({ id }) => photoPaths(id)),
    pages.length > 0 && [...contents.keys()].findLast((path) => /^data\/scan\/\d+\.json$/.test(path)),
  ]);
  const things = [
    ...documents.map((document) => describeDocument(document, contents)),
    ...signatures.map(({ pngPath, strokeColor }) => `Signature ${checksum(pngPath)} in ${strokeColor}`),
    ...pages.map(({ id, rotation }, at) => `Scanned page ${at + 1}: ${photoPaths(id).map(checksum)} at ${rotation}°`),
  ];
  return { things: things.sort(), strays: [...contents.keys()].filter((path) => !owned.has(path)) };
}
