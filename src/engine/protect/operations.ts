export { protectPdf, unprotectPdf } from './protect';
