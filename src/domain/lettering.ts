import type { Size } from './geometry';

/** Text is laid out once, at this font size, and then scaled. */
export const LAYOUT_FONT_SIZE = 1000;

export interface Wording {
  text: string;
  /** Plain text fills its lines' boxes. The others are bold and cut to their ink, and a stamp has a frame. */
  look: 'plain' | 'watermark' | 'stamp';
}

/** Text as the engine will write it, for previews to draw. */
export interface Outline extends Size {
  /** SVG path data. */
  path: string;
}

export function atFontSize({ width, height }: Size, fontSize: number): Size {
  return { width: (width * fontSize) / LAYOUT_FONT_SIZE, height: (height * fontSize) / LAYOUT_FONT_SIZE };
}
