import { create, type Font, type GlyphRun } from '@cantoo/fontkit';
import type { PDFDocument, PDFFont } from 'pdf-lib';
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

const fontkit = {
  create(bytes: Uint8Array): Font {
    const font = create(bytes) as Font;
    const createSubset = font.createSubset.bind(font);
    font.createSubset = () => {
      const subset = createSubset();
      return Object.assign(subset, { encodeStream: () => emitterOf(subset.encode()) });
    };
    // pdf-lib takes only the glyphs from a layout. Shaping is slow, and turns "->" into an arrow that extracts as such.
    font.layout = (text) => ({ glyphs: font.glyphsForString(text) }) as GlyphRun;
    return font;
  },
};

/** Inter's outlines and metrics. It lays text out as a font from `embedFont` does. */
export async function openTypeface(weight: TextWeight): Promise<Font> {
  return fontkit.create(await loadFont(weight));
}

/** Embeds the letters of Inter that the document ends up using: one glyph a character, with no kerning. */
export async function embedFont(doc: PDFDocument, weight: TextWeight): Promise<PDFFont> {
  doc.registerFontkit(fontkit as unknown as PdfLibFontkit);
  return doc.embedFont(await loadFont(weight), { subset: true });
}

/** The distinct characters of `text` that the font cannot draw. */
export function missingCharacters(font: PDFFont, text: string): string[] {
  const drawable = new Set(font.getCharacterSet());
  return [...new Set(text.replace(/\s/g, ''))].filter((character) => !drawable.has(character.codePointAt(0) ?? 0));
}
