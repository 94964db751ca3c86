export { readMetadata, writeMetadata } from './metadata';
export { mergePdfs, organizePdf, splitPdf } from './tools';
