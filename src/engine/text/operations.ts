export { findInPages, indexPages } from './search';
