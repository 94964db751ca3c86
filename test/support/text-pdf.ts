import { PDFDocument, PDFName, StandardFonts } from 'pdf-lib';

/** Lines set one under another. `top` is the first one's distance from the top of the page. */
export function column(lines, { x = 60, top = 180, size = 11, pitch = size * 1.25, ...look } = {}) {
  return lines.map((text, index) => ({ text, x, y: 842 - top - index * pitch, size, ...look }));
}

/** An A4 document. Each page is a list of texts, drawn in that order. `change(doc)` may add anything else. */
export async function textPdf(pages, change) {
  const doc = await PDFDocument.create();
  const font = await doc.embedFont(StandardFonts.Helvetica);
  for (const texts of pages) {
    const drawn = texts.map(({ text, x, y, size, degrees = 0, mark }) => {
      const [cos, sin] = [Math.cos, Math.sin].map((of) => of((degrees * Math.PI) / 180).toFixed(4));
      const shown = `BT /F ${size} Tf ${cos} ${sin} ${-sin} ${cos} ${x} ${y} Tm ${font.encodeText(text)} Tj ET`;
      return mark ? `/Artifact <</Type /Pagination /Subtype /${mark}>> BDC ${shown} EMC` : shown;
    });
    const { node } = doc.addPage([595, 842]);
    node.setFontDictionary(PDFName.of('F'), font.ref);
    node.addContentStream(doc.context.register(doc.context.flateStream(drawn.join('\n'))));
  }
  await change?.(doc);
  return doc.save();
}

/** Each page is a list of lines. */
export function linesPdf(pages, change) {
  return textPdf(
    pages.map((lines) => column(lines)),
    change,
  );
}
