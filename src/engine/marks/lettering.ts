import type { Font, Glyph } from '@cantoo/fontkit';
import { drawSvgPath, rgb, setFillingColor, type PDFDocument, type PDFFont } from 'pdf-lib';
import { AppError } from '@/domain/errors';
import type { Point, Rect, Size } from '@/domain/geometry';
import { LAYOUT_FONT_SIZE, type Outline, type Wording } from '@/domain/lettering';
import { embedTypeface, missingCharacters, openTypeface, type TextWeight } from '../pdf/fonts';
import { addXObject, operands, type Art } from './drawing';

/** Inter, for measuring and for writing into one document. */
export interface Pen {
  typeface: Font;
  font: PDFFont;
}

/** Its point is on the baseline. */
interface Letter extends Point {
  glyph: Glyph;
}

interface Lettering extends Size {
  lines: string[];
  /** Where the first line's baseline starts. Letters are placed from here. */
  origin: Point;
  letters: Letter[];
  /** SVG path data. */
  frame: string;
}

const WEIGHTS: Record<Wording['look'], TextWeight> = { plain: 'regular', watermark: 'bold', stamp: 'bold' };
const LINE_HEIGHT = 1.25 * LAYOUT_FONT_SIZE;
const FRAME = { padding: 420, thickness: 90, radius: 260 };

export async function openPen(doc: PDFDocument, look: Wording['look']): Promise<Pen> {
  const typeface = await openTypeface(WEIGHTS[look]);
  return { typeface, font: await embedTypeface(doc, typeface) };
}

/** Text as it is drawn: composed, with plain spaces and line ends, and without invisible characters. */
export function tidy(text: string): string {
  return text
    .replace(/\p{Default_Ignorable_Code_Point}/gu, '')
    .normalize('NFC')
    .replace(/\r\n?|[\u2028\u2029]/g, '\n')
    .replace(/[^\S\n]/g, ' ');
}

export function requireLetters(typeface: Font, text: string): void {
  const missing = missingCharacters(typeface, text);
  if (missing.length > 0) throw new AppError('missingCharacters', { characters: missing.slice(0, 20).join(' ') });
}

/** At font size 1. */
export function textWidth(typeface: Font, text: string): number {
  return typeface.glyphsForString(text).reduce((sum, glyph) => sum + glyph.advanceWidth, 0) / typeface.unitsPerEm;
}

function lettersOf(typeface: Font, lines: string[]): Letter[] {
  return lines.flatMap((line, row) => {
    let advance = 0;
    return typeface.glyphsForString(line).map((glyph) => {
      const x = (advance * LAYOUT_FONT_SIZE) / typeface.unitsPerEm;
      advance += glyph.advanceWidth;
      return { glyph, x, y: row * LINE_HEIGHT };
    });
  });
}

function linesBox(typeface: Font, lines: string[]): Rect {
  const width = Math.max(0.25, ...lines.map((line) => textWidth(typeface, line))) * LAYOUT_FONT_SIZE;
  return { x: 0, y: -LAYOUT_FONT_SIZE, width, height: lines.length * LINE_HEIGHT };
}

function inkBox({ unitsPerEm }: Font, letters: Letter[], padding: number): Rect {
  const scale = LAYOUT_FONT_SIZE / unitsPerEm;
  const xs = letters.flatMap(({ glyph: { bbox }, x }) => [x + bbox.minX * scale, x + bbox.maxX * scale]);
  const ys = letters.flatMap(({ glyph: { bbox }, y }) => [y - bbox.minY * scale, y - bbox.maxY * scale]);
  const [x, y] = [Math.min(...xs) - padding, Math.min(...ys) - padding];
  return { x, y, width: Math.max(...xs) + padding - x, height: Math.max(...ys) + padding - y };
}

/** The inner edge runs the other way round, which leaves the middle empty. */
function framePath({ width, height }: Size): string {
  const { radius: outer, thickness } = FRAME;
  const inner = outer - thickness;
  const [across, down] = [width - 2 * outer, height - 2 * outer].map((side) => side.toFixed(2));
  const corner = (radius: number, sweep: number, x: number, y: number): string =>
    `a${radius} ${radius} 0 0 ${sweep} ${x * radius} ${y * radius}`;
  return [
    `M${outer} 0h${across}${corner(outer, 1, 1, 1)}v${down}${corner(outer, 1, -1, 1)}`,
    `h-${across}${corner(outer, 1, -1, -1)}v-${down}${corner(outer, 1, 1, -1)}Z`,
    `M${thickness} ${outer}v${down}${corner(inner, 0, 1, 1)}h${across}${corner(inner, 0, 1, -1)}`,
    `v-${down}${corner(inner, 0, -1, -1)}h-${across}${corner(inner, 0, -1, 1)}Z`,
  ].join('');
}

/** The one layout of text, for its outline in a preview and for its letters in the saved file. */
function layOut(typeface: Font, { text, look }: Wording): Lettering {
  const lines = tidy(text).trim().split('\n');
  requireLetters(typeface, lines.join(''));
  const letters = lettersOf(typeface, lines).filter(({ glyph }) => glyph.path.commands.length > 0);
  if (letters.length === 0) throw new AppError('emptyText');
  const isStamp = look === 'stamp';
  const { x, y, ...size } =
    look === 'plain' ? linesBox(typeface, lines) : inkBox(typeface, letters, isStamp ? FRAME.padding : 0);
  return { ...size, lines, letters, origin: { x: -x, y: -y }, frame: isStamp ? framePath(size) : '' };
}

export async function outlineText(wording: Wording): Promise<Outline> {
  const typeface = await openTypeface(WEIGHTS[wording.look]);
  const { width, height, origin, letters, frame } = layOut(typeface, wording);
  const scale = LAYOUT_FONT_SIZE / typeface.unitsPerEm;
  const paths = letters.map(({ glyph, x, y }) =>
    glyph.path.transform(scale, 0, 0, -scale, origin.x + x, origin.y + y).toSVG(),
  );
  return { width, height, path: frame + paths.join('') };
}

/** Real text, which readers can search and copy. `color` is #RRGGBB. */
export function textArt({ typeface, font }: Pen, wording: Wording, color: string): Art {
  const { width, height, origin, lines, frame } = layOut(typeface, wording);
  const [red, green, blue] = [1, 3, 5].map((at) => parseInt(color.slice(at, at + 2), 16) / 255);
  const ink = rgb(red, green, blue);
  const frameOptions = { x: 0, y: height, scale: 1, color: ink, borderColor: undefined, borderWidth: 0 };
  const operators = [
    ...(frame ? drawSvgPath(frame, frameOptions) : []),
    setFillingColor(ink),
    `BT /Inter ${LAYOUT_FONT_SIZE} Tf ${LINE_HEIGHT} TL ${operands(origin.x, height - origin.y)} Td`,
    ...lines.map((line) => `${font.encodeText(line)} Tj T*`),
    'ET',
  ];
  // Accents and tails may reach outside the text's box.
  const clip = { x: -LINE_HEIGHT, y: -LINE_HEIGHT, width: width + 2 * LINE_HEIGHT, height: height + 2 * LINE_HEIGHT };
  const ref = addXObject(font.doc.context, operators.join('\n'), clip, { Resources: { Font: { Inter: font.ref } } });
  return { ref, width, height, matrix: [1, 0, 0, -1, 0, height] };
}
