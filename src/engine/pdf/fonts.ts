import { create, type Font, type GlyphRun } from '@cantoo/fontkit';
import { PDFFont, type PDFDocument } from 'pdf-lib';
import { loadFont } from '../assets';

export type TextWeight = 'regular' | 'bold';

type PdfLibFontkit = Parameters<PDFDocument['registerFontkit']>[0];

interface ByteEmitter {
  on(event: string, listener: (bytes: Uint8Array) => void): ByteEmitter;
}

/** pdf-lib reads a subset as a stream of events. This fontkit gives its bytes at once. */
function emitterOf(bytes: Uint8Array): ByteEmitter {
  return {
    on(event, listener) {
      if (event !== 'error') listener(bytes);
      return this;
    },
  };
}

/** Inter's outlines and metrics. Its layout is one glyph a character, with no kerning. */
export async function openTypeface(weight: TextWeight): Promise<Font> {
  const typeface = create(await loadFont(weight)) as Font;
  const createSubset = typeface.createSubset.bind(typeface);
  typeface.createSubset = () => {
    const subset = createSubset();
    return Object.assign(subset, { encodeStream: () => emitterOf(subset.encode()) });
  };
  // pdf-lib takes only the glyphs from a layout. Shaping is slow, and turns "->" into an arrow that extracts as such.
  typeface.layout = (text) => ({ glyphs: typeface.glyphsForString(text) }) as GlyphRun;
  return typeface;
}

/** Embeds the letters that the document ends up using. */
export function embedTypeface(doc: PDFDocument, typeface: Font): Promise<PDFFont> {
  doc.registerFontkit({ create: () => typeface } as unknown as PdfLibFontkit);
  return doc.embedFont(new Uint8Array(), { subset: true });
}

export async function embedFont(doc: PDFDocument, weight: TextWeight): Promise<PDFFont> {
  return embedTypeface(doc, await openTypeface(weight));
}

/** The distinct characters of `text` that the font cannot draw. */
export function missingCharacters(font: PDFFont | Font, text: string): string[] {
  const embedded = new Set(font instanceof PDFFont ? font.getCharacterSet() : []);
  const draws = (code: number): boolean =>
    font instanceof PDFFont ? embedded.has(code) : font.hasGlyphForCodePoint(code);
  return [...new Set(text.replace(/\s/g, ''))].filter((character) => !draws(character.codePointAt(0) ?? 0));
}
