import { degrees, PDFName, rgb } from 'pdf-lib';
import { describe, expect, test } from 'vitest';
import { withPdfium } from '@/engine/pdfium/document';
import { drawPage } from '@/engine/render/draw-page';
import { makePdf } from '../../support/make-pdf';
import { pagePixels } from '../../support/read-pdf';

const draw = (bytes, widthPx) => withPdfium({ bytes }, (document) => drawPage(document, 1, widthPx));

function count({ data }, isWanted) {
  let total = 0;
  for (let at = 0; at < data.length; at += 4) total += isWanted(data[at], data[at + 1], data[at + 2], data[at + 3]);
  return total;
}

test.each([0, 90, 180, 270])('a cropped page turned by %i° looks as another reader draws it', async (turn) => {
  const bytes = await makePdf({
    change(doc) {
      const page = doc.getPage(0);
      page.drawRectangle({ x: 120, y: 220, width: 60, height: 90, color: rgb(1, 0.5, 0) });
      page.setCropBox(100, 200, 200, 300);
      page.setRotation(degrees(turn));
    },
  });
  const wanted = pagePixels(bytes);
  const drawn = await draw(bytes, wanted.width);
  const colors = drawn.data.filter((_, index) => index % 4 < 3);
  expect(drawn.height).toBe(wanted.height);
  expect(colors.filter((value, index) => Math.abs(value - wanted.data[index]) > 2)).toHaveLength(0);
  expect(count(drawn, (_r, _g, _b, alpha) => alpha !== 255)).toBe(0);
});

test('a form value is drawn in its own colours, each time', async () => {
  const bytes = await makePdf({
    change(doc) {
      const field = doc.getForm().createTextField('name');
      field.setText('MMMM');
      field.addToPage(doc.getPage(0), {
        width: 200,
        height: 50,
        textColor: rgb(1, 0, 0),
        backgroundColor: rgb(1, 1, 0),
      });
    },
  });
  for (const drawn of await withPdfium({ bytes }, (pdf) => [drawPage(pdf, 1, 595), drawPage(pdf, 1, 595)])) {
    expect(count(drawn, (r, g, b) => r === 255 && g === 0 && b === 0)).toBeGreaterThan(300);
    expect(count(drawn, (r, g, b) => r === 255 && g === 255 && b === 0)).toBeGreaterThan(5000);
  }
});

describe.each(['Type1', 'TrueType'])('a %s font that is not embedded', (Subtype) => {
  function pdfOfGlyph(BaseFont, glyph) {
    const font = {
      Type: 'Font',
      Subtype,
      BaseFont,
      Encoding: { BaseEncoding: 'WinAnsiEncoding', Differences: [200, glyph] },
    };
    return makePdf({
      size: [60, 60],
      change(doc) {
        const [{ context }, { node }] = [doc, doc.getPage(0)];
        node.set(PDFName.of('Resources'), context.obj({ Font: { F: font } }));
        node.set(PDFName.of('Contents'), context.register(context.stream('BT /F 40 Tf 5 15 Td <C8> Tj ET')));
      },
    });
  }

  test.each(['Helvetica', 'Arial-BoldMT', 'Times-Roman', 'Times-Italic', 'Courier', 'Calibri'])(
    '%s draws Turkish and Cyrillic letters',
    async (name) => {
      const ink = async (glyph) => count(await draw(await pdfOfGlyph(name, glyph), 120), (red) => red < 128);
      for (const [letter, simpler] of Object.entries({
        gbreve: 'g',
        Scedilla: 'S',
        Idotaccent: 'I',
        afii10023: 'E',
        afii10048: 'O',
      })) {
        expect(await ink(letter), letter).toBeGreaterThan(await ink(simpler));
      }
    },
  );
});

test('a picture too large to hold is refused', async () => {
  await expect(draw(await makePdf({ size: [100, 14_000] }), 2000)).rejects.toMatchObject({ code: 'outOfMemory' });
});
