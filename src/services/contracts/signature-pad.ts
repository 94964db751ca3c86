export type SignaturePad = unknown;
