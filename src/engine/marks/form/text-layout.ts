import { breakTextIntoLines } from 'pdf-lib';
import type { Point, Size } from '@/domain/geometry';

export interface TextBox extends Size {
  borderWidth: number;
  /** 0 leaves it to the reader. */
  fontSize: number;
  /** The share of the spare width that goes on the left. */
  alignment: number;
  /** At font size 1. */
  widthOf(text: string): number;
}

/** Text shrinks until all of it shows. Each run's point is on its baseline, from the box's bottom left. */
export interface FieldText {
  fontSize: number;
  runs: (Point & { text: string })[];
}

const AUTO_FONT_SIZE = 12;
const SIDE_PADDING = 2;
const SHRINK_STEP = 0.94;
// Inter's, in ems. A line holds accented capitals and tails.
const CAP_HEIGHT = 0.727;
const LINE_HEIGHT = 1.18;
const ASCENT = (LINE_HEIGHT + CAP_HEIGHT) / 2;

function roomIn({ width, height, borderWidth }: TextBox): Size {
  return {
    width: Math.max(width / 2, width - 2 * (borderWidth + SIDE_PADDING)),
    height: Math.max(height / 2, height - 2 * borderWidth),
  };
}

function largestFontSize(box: TextBox): number {
  return Math.min(box.fontSize || AUTO_FONT_SIZE, roomIn(box).height / LINE_HEIGHT);
}

function lineStart(box: TextBox, text: string, fontSize: number): number {
  const { width } = roomIn(box);
  return (box.width - width) / 2 + (width - box.widthOf(text) * fontSize) * box.alignment;
}

function middleBaseline({ height }: TextBox, fontSize: number): number {
  return (height - CAP_HEIGHT * fontSize) / 2;
}

export function layOutLine(box: TextBox, text: string): FieldText {
  const fontSize = Math.min(largestFontSize(box), roomIn(box).width / box.widthOf(text));
  return { fontSize, runs: [{ text, x: lineStart(box, text, fontSize), y: middleBaseline(box, fontSize) }] };
}

/** One character to a cell. */
export function layOutComb(box: TextBox, value: string, cells: number): FieldText {
  const characters = Array.from(value);
  if (characters.length > cells) return layOutLine(box, value);
  const cell = box.width / cells;
  const fontSize = characters.reduce((size, text) => Math.min(size, cell / box.widthOf(text)), largestFontSize(box));
  const first = Math.floor((cells - characters.length) * box.alignment);
  const y = middleBaseline(box, fontSize);
  const runs = characters.map((text, index) => ({
    text,
    y,
    x: (first + index + 0.5) * cell - (box.widthOf(text) * fontSize) / 2,
  }));
  return { fontSize, runs };
}

function wrap({ widthOf }: TextBox, text: string, width: number): string[] {
  return text
    .split('\n')
    .flatMap((paragraph) => (paragraph ? breakTextIntoLines(paragraph, [' '], width, widthOf) : ['']))
    .map((line) => line.trimEnd());
}

export function layOutParagraphs(box: TextBox, value: string): FieldText {
  const room = roomIn(box);
  for (let fontSize = largestFontSize(box); ; fontSize *= SHRINK_STEP) {
    const lines = wrap(box, value.trimEnd(), room.width / fontSize);
    const spare = room.height - lines.length * LINE_HEIGHT * fontSize;
    if (spare < -0.01 || lines.some((line) => box.widthOf(line) * fontSize > room.width)) continue;
    const top = (box.height + room.height) / 2 - Math.min(SIDE_PADDING, spare / 2);
    const runs = lines.map((text, row) => ({
      text,
      x: lineStart(box, text, fontSize),
      y: top - (ASCENT + row * LINE_HEIGHT) * fontSize,
    }));
    return { fontSize, runs };
  }
}
