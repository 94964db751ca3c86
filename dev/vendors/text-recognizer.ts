export const textRecognizer = undefined;
