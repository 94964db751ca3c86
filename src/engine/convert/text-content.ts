import { unitsOf, type GlyphTable } from './glyph-table';
import { SPACE, TAB, tabStopAfter, type Line } from './text-layout';

const [CARRIAGE_RETURN, OPEN, CLOSE, BACKSLASH] = [0x0d, 0x28, 0x29, 0x5c];
/** More than a line's operators take, or a tab with its shift. */
const MAX_BYTES_PER_ITEM = 16;

/** Writes bytes directly: ten megabytes of text would be millions of pdf-lib objects. */
class ContentWriter {
  private readonly buffer: Uint8Array;
  private length = 0;

  constructor(capacity: number) {
    this.buffer = new Uint8Array(capacity);
  }

  get bytes(): Uint8Array {
    return this.buffer.subarray(0, this.length);
  }

  addAscii(text: string): void {
    for (let at = 0; at < text.length; at++) this.buffer[this.length++] = text.charCodeAt(at);
  }

  addGlyph(code: number): void {
    this.addStringByte(code >> 8);
    this.addStringByte(code & 0xff);
  }

  private addStringByte(byte: number): void {
    if (byte === CARRIAGE_RETURN) return this.addAscii('\\r');
    if (byte === OPEN || byte === CLOSE || byte === BACKSLASH) this.buffer[this.length++] = BACKSLASH;
    this.buffer[this.length++] = byte;
  }
}

function writeLine(writer: ContentWriter, text: string, { start, end }: Line, glyphs: GlyphTable): void {
  writer.addAscii('T*[(');
  for (let at = start, x = 0; at < end;) {
    const codePoint = text.codePointAt(at) ?? 0;
    const nextX = codePoint === TAB ? tabStopAfter(x, glyphs) : x + glyphs.widths[codePoint];
    writer.addGlyph(glyphs.codes[codePoint]);
    // A tab is drawn as a space, and then a shift in thousandths of an em.
    if (codePoint === TAB) writer.addAscii(`)${Math.round((x + glyphs.widths[SPACE] - nextX) * 1000)}(`);
    x = nextX;
    at += unitsOf(codePoint);
  }
  writer.addAscii(')]TJ\n');
}

/** A page's content stream. `setUp` chooses the font and the leading, and moves to one line above the first. */
export function textContent(text: string, lines: Line[], glyphs: GlyphTable, setUp: string): Uint8Array {
  const items = lines.reduce((count, { start, end }) => count + 1 + end - start, 1);
  const writer = new ContentWriter(setUp.length + items * MAX_BYTES_PER_ITEM);
  writer.addAscii(`BT ${setUp}\n`);
  for (const line of lines) writeLine(writer, text, line, glyphs);
  writer.addAscii('ET');
  return writer.bytes;
}
