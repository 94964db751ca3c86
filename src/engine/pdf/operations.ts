export { inspectPdf } from './inspect';
export { parseAhead } from './open';
