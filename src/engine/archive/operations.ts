export { listZipEntries, locateZipDirectory } from './directory';
export { addToArchive, finishArchive, startArchive } from './pack';
export { unpackManifest, unpackPdf, unpackPng, zipChecksum } from './unpack';
