export { readMetadata, writeMetadata } from './metadata';
export { joinSources, organizePdf, divideSource } from './tools';
