export { findToRedact } from './find-marks';
export { findHiddenData, removeHiddenData } from './hidden-data';
export { redactPdf } from './redact';
