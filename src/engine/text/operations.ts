export { nameLanguages } from './language';
export { drawPageForRecognition, readLanguage, readSentences, splitIntoSentences } from './script';
export { findInPages, indexPages } from './search';
