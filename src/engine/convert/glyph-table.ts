import type { PDFFont } from 'pdf-lib';
import { missingCharacters } from '../pdf/fonts';

/** Both arrays are indexed by code point, so that layout never calls into the font. */
export interface GlyphTable {
  codes: Uint16Array;
  /** In ems. */
  widths: Float32Array;
  /** The characters that are drawn as an empty box. */
  missing: string[];
}

const CODE_POINTS = 0x110000;
const EMPTY_BOX = '□';

export function unitsOf(codePoint: number): number {
  return codePoint > 0xffff ? 2 : 1;
}

function distinctCharacters(text: string): string {
  const isSeen = new Uint8Array(CODE_POINTS);
  const found: string[] = [];
  for (let at = 0; at < text.length;) {
    const codePoint = text.codePointAt(at) ?? 0;
    if (!isSeen[codePoint]) found.push(String.fromCodePoint(codePoint));
    isSeen[codePoint] = 1;
    at += unitsOf(codePoint);
  }
  return found.join('');
}

export function glyphTableFor(text: string, font: PDFFont): GlyphTable {
  const characters = ` ${distinctCharacters(text)}`;
  const missing = new Set(missingCharacters(font, characters));
  const table = { codes: new Uint16Array(CODE_POINTS), widths: new Float32Array(CODE_POINTS), missing: [...missing] };
  for (const character of characters) {
    const drawn = missing.has(character) ? EMPTY_BOX : character.replace(/\s/, ' ');
    const codePoint = character.codePointAt(0) ?? 0;
    table.codes[codePoint] = parseInt(font.encodeText(drawn).asString(), 16);
    table.widths[codePoint] = font.widthOfTextAtSize(drawn, 1);
  }
  return table;
}
