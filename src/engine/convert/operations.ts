export { checkImageType, imagesToPdf } from './images-to-pdf';
export { pageToImage } from './page-to-image';
export { previewText, textToPdf } from './text-to-pdf';
