import { boxAround, type Box } from './boxes';
import { groupBy, lastOf, quantile, splitWhere } from './lists';
import type { Block } from './reading-order';
import { areInOtherCells, longestOf, textOfRow, type Run } from './runs';
import { endsSentence } from './sentences';
import { joinLines, toPlainText, withoutNoteMarks } from './spelling';

export interface Paragraph {
  text: string;
  size: number;
  /** Its last line reaches the column's edge. */
  endsFull: boolean;
  /** A heading, a list item or a caption, which goes on from nothing. */
  standsAlone: boolean;
}

interface Line extends Box {
  text: string;
  baseline: number;
  size: number;
  /** Null if its characters differ in weight. */
  weight: number | null;
  isTableRow: boolean;
}

export const BULLET = /^[•◦▪■●○□➢►❒✓]/;
const NUMBERING = /^(?:[-–*] |\(?(?:\d{1,2}|\p{Ll})\) |\d{1,2}(?:\.\d{1,2})*\. \p{Lu}|\[\d+\] \p{Lu})/u;
const LIST_LABEL = /^(?:\S|[\d.]{1,8}|\S{1,4}[.)])$/u;
const CONTENTS_ENTRY = /… [\divx]+$/;
const CAPTION = /^(?:fig|tab|abb|şekil|рис|табл)\p{L}*\.? ?\d[\d.]*[.:]/iu;
const STARTS_LOWER = /^[(“"«]?\p{Ll}/u;
/** How many captions and footnotes may lie between the two halves of a sentence. */
const MAX_ASIDES = 8;

/** In mid-sentence, "3. Oktober" or a dash may come first on a line by chance. */
function startsItem(text: string, isMidSentence = false): boolean {
  return BULLET.test(text) || (!isMidSentence && NUMBERING.test(text));
}

function toLine(runs: Run[]): Line {
  const { baseline, size, characters } = longestOf(runs);
  const { weight } = characters[0].style;
  const gaps = splitWhere(runs, (before, after) => areInOtherCells(before, after, 2)).length - 1;
  const text = toPlainText(textOfRow(runs.map((run) => ({ ...run, text: withoutNoteMarks(run) }))));
  return {
    ...boxAround(runs),
    text,
    baseline,
    size,
    weight: runs.every((run) => run.characters.every(({ style }) => style.weight === weight)) ? weight : null,
    isTableRow: gaps > (LIST_LABEL.test(runs[0].text) ? 1 : 0) || CONTENTS_ENTRY.test(text),
  };
}

function haveOneSize(a: { size: number }, b: { size: number }): boolean {
  return Math.abs(a.size - b.size) < 0.13 * a.size;
}

/** The space that a line leaves unused, next to the lines around it. */
function slackOf(lines: Line[], index: number): number {
  const line = lines[index];
  const column = boxAround(lines.slice(Math.max(0, index - 4), index + 5));
  const [before, after] = [line.left - column.left, column.right - line.right];
  // An indent is not slack, but the space before a centred or right-aligned line is.
  return after + (before > 6 * line.size ? before : 0);
}

function isFull(lines: Line[], index: number): boolean {
  const { left, right, size } = lines[index];
  const nextWordLength = Math.min(lines[index + 1]?.text.split(' ')[0].length ?? 8, 20);
  return right - left > 8 * size && slackOf(lines, index) < (2 + 0.6 * nextWordLength) * size;
}

/** The block's line spacing in ems, with its doubt capped so that a list of spaced lines stays a list. */
function usualPitch(lines: Line[]): number {
  const pitches = lines.slice(1).map((line, index) => (line.baseline - lines[index].baseline) / line.size);
  const plausible = pitches.filter((pitch) => pitch > 0.9);
  return plausible.length < 3 ? 1.3 : Math.min(quantile(plausible, 0.25), 2.4);
}

/** By its type, or by its indent. */
function isSetApart(upper: Line, lower: Line): boolean {
  const changesWeight = upper.weight !== null && lower.weight !== null && Math.abs(upper.weight - lower.weight) > 100;
  if (changesWeight || !haveOneSize(upper, lower)) return true;
  const isIndented = lower.left - upper.left > 0.8 * lower.size;
  return upper.isTableRow ? !isIndented : isIndented && endsSentence(upper.text);
}

function toParagraphs(lines: Line[], context: string): Paragraph[] {
  const usual = usualPitch(lines);
  const full = new Set(lines.filter((_, index) => isFull(lines, index)));

  function startsParagraph(upper: Line, lower: Line): boolean {
    const pitch = (lower.baseline - upper.baseline) / Math.max(upper.size, lower.size);
    const isMidSentence = full.has(upper) && /\p{Ll}$/u.test(upper.text) && !startsItem(upper.text);
    if (pitch < 0 || pitch > 2.6 || startsItem(lower.text, isMidSentence) || (upper.isTableRow && lower.isTableRow))
      return true;
    if (STARTS_LOWER.test(lower.text) && !endsSentence(upper.text)) return pitch > 1.25 * usual && !full.has(upper);
    return pitch > 1.25 * usual || !full.has(upper) || isSetApart(upper, lower);
  }

  return splitWhere(lines, startsParagraph).map((own) => ({
    text: own.map(({ text }) => text).reduce((text, next) => joinLines(text, next, context)),
    size: own[0].size,
    endsFull: full.has(lastOf(own)) && !lastOf(own).isTableRow && lines.length > 1,
    standsAlone: startsItem(own[0].text) || own[0].isTableRow || !(full.has(own[0]) || endsSentence(own[0].text)),
  }));
}

/** The size of most of the text. */
function bodySize(paragraphs: Paragraph[]): number {
  const words = paragraphs.flatMap(({ text, size }) => Array<number>(Math.ceil(text.length / 20)).fill(size));
  return groupBy(words, Math.round)[0][0];
}

/**
 * Where a sentence runs from one column or page into the next: the paragraphs that hold its two halves.
 * Footnotes and captions between them are stepped over.
 */
export function findRunOn(before: Paragraph[], after: Paragraph[]): { end: Paragraph; start: Paragraph } | null {
  if (before.length === 0 || after.length === 0) return null;
  const body = bodySize([...before, ...after]);
  const isInFlow = ({ size, text }: Paragraph): boolean => size > 0.92 * body && !CAPTION.test(text);
  const end = before.slice(-MAX_ASIDES).reverse().find(isInFlow);
  const start = after.find(isInFlow);
  if (!end || !start || endsSentence(end.text) || !haveOneSize(end, start)) return null;
  const goesOn = STARTS_LOWER.test(start.text) ? !startsItem(start.text) : end.endsFull && !start.standsAlone;
  return goesOn ? { end, start } : null;
}

export function paragraphsOf(blocks: Block[]): Paragraph[] {
  const columns = blocks.map((block) => block.map(toLine).filter(({ text }) => text));
  const context = columns.flatMap((lines) => lines.map(({ text }) => text)).join('\n');
  const paragraphs: Paragraph[] = [];
  for (const lines of columns) {
    const next = toParagraphs(lines, context);
    const runOn = findRunOn(paragraphs, next);
    if (runOn) {
      runOn.end.text = joinLines(runOn.end.text, runOn.start.text, context);
      runOn.end.endsFull = runOn.start.endsFull;
    }
    paragraphs.push(...next.filter((paragraph) => paragraph !== runOn?.start));
  }
  return paragraphs;
}
