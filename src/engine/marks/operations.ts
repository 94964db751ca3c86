export { hasForm, readForm } from './form/read';
export { outlineText } from './lettering';
export { previewLogo } from './logo-preview';
export { signPdf } from './sign';
export { watermarkPdf } from './watermark';
