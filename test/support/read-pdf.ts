import * as mupdf from 'mupdf';

// MuPDF shares no code with pdf-lib or PDFium, so it judges what they write. Pages count from 1.

export function readPdf(bytes, password) {
  const pdf = mupdf.Document.openDocument(bytes, 'application/pdf');
  if (pdf.needsPassword() && !pdf.authenticatePassword(password ?? '')) throw new Error('The password is wrong');
  return pdf;
}

export function pageTexts(bytes, password) {
  const pdf = readPdf(bytes, password);
  return Array.from({ length: pdf.countPages() }, (_, index) => pdf.loadPage(index).toStructuredText().asText().trim());
}

/** The page as displayed, as RGB rows. */
export function pagePixels(bytes, page = 1, { dpi = 72, password } = {}) {
  const scale = mupdf.Matrix.scale(dpi / 72, dpi / 72);
  const pixmap = readPdf(bytes, password)
    .loadPage(page - 1)
    .toPixmap(scale, mupdf.ColorSpace.DeviceRGB, false, true);
  return { width: pixmap.getWidth(), height: pixmap.getHeight(), data: Buffer.from(pixmap.getPixels()) };
}

/** Every object of the file, used or not, with its stream decoded, as Latin-1 text. */
export function decodedObjects(bytes, password) {
  const pdf = readPdf(bytes, password);
  const texts = [];
  for (let number = 1; number < pdf.countObjects(); number++) {
    const object = pdf.newIndirect(number);
    texts.push(object.resolve().toString());
    if (object.isStream()) texts.push(Buffer.from(object.readStream().asUint8Array()).toString('latin1'));
  }
  return texts.join('\n');
}

/** Whether any object holds `text`: as it is, in UTF-16, or either of them in hex. */
export function holdsText(bytes, text, password) {
  const objects = decodedObjects(bytes, password).toLowerCase();
  const encodings = [Buffer.from(text), Buffer.from(text, 'utf16le').swap16()];
  return encodings.some((encoded) =>
    ['latin1', 'hex'].some((form) => objects.includes(encoded.toString(form).toLowerCase())),
  );
}
