export { nameLanguages } from './language';
export { readLanguage, readSentences, splitIntoSentences } from './script';
export { findInPages, indexPages } from './search';
