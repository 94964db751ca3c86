export type TextRecognizer = unknown;
