export const SignaturePad = undefined;
