import { fold } from './fold';

/** Indices into a string. `end` is just past the last character. */
export interface TextRange {
  start: number;
  end: number;
}

/** Spaces, dashes, invisible characters, accents that are drawn apart from their letter, and Semitic vowel marks. */
const IGNORED = /[\s\p{Pd}\p{Cc}\p{Cf}\p{Sk}−ˆˇ\u0591-\u05c7\u0640\u064b-\u065f]/gu;
const PLAIN_FORMS: Record<string, string> = {
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ς: 'σ',
  '‘': "'",
  '’': "'",
  '“': '"',
  '”': '"',
  '„': '"',
};
const HAS_PLAIN_FORM = new RegExp(`[${Object.keys(PLAIN_FORMS).join('')}]`, 'g');
const TWO_LETTERS = /^[\p{Ll}\p{Lu}]{2}$/u;
const GAPS = /[\s\p{Pd}]+/gu;
/** A phrase this long is not spelled by the ends of two other words by chance. */
const DISTINCTIVE_LENGTH = 8;

/** What a search compares: the text without its case, accents, ligatures, spacing and hyphens. */
export function searchKey(text: string): string {
  return fold(text)
    .replace(IGNORED, '')
    .replace(HAS_PLAIN_FORM, (character) => PLAIN_FORMS[character]);
}

export function joinKeys(before: string, after: string): string {
  return TWO_LETTERS.test(before.slice(-1) + after.charAt(0)) ? `${before} ${after}` : before + after;
}

/** A `searchKey` that keeps the spaces between letters, so that a plain comparison finds nothing by chance. */
export function wordsKey(text: string): string {
  return text.split(/\s+/).map(searchKey).reduce(joinKeys);
}

/** The text's key, and for each character of that, where it came from. */
function traceKey(text: string): { key: string; sources: TextRange[] } {
  const known = new Map<string, string>();
  const sources: TextRange[] = [];
  let key = '';
  let start = 0;
  for (const character of text) {
    let part = known.get(character);
    if (part === undefined) known.set(character, (part = searchKey(character)));
    const source = { start, end: start + character.length };
    for (let count = 0; count < part.length; count++) sources.push(source);
    key += part;
    start = source.end;
  }
  return { key, sources };
}

function gapsWithinLines(text: string): number {
  return (text.match(GAPS) ?? []).filter((gap) => !/[\r\n]/.test(gap)).length;
}

/** As "one" is in "on each". */
function isAccidental(text: string, { start, end }: TextRange, phrase: string): boolean {
  const cutsWord = [start, end].some((edge) => edge > 0 && TWO_LETTERS.test(text.slice(edge - 1, edge + 1)));
  return cutsWord && gapsWithinLines(text.slice(start, end)) > gapsWithinLines(phrase.trim());
}

/** Each place where `phrase` stands in `text`, compared by `searchKey`. The ranges are in order. */
export function findRanges(text: string, phrase: string): TextRange[] {
  const wanted = searchKey(phrase);
  if (!wanted || !searchKey(text).includes(wanted)) return [];
  const { key, sources } = traceKey(text);
  const ranges: TextRange[] = [];
  let at = key.indexOf(wanted);
  while (at >= 0) {
    const range = { start: sources[at].start, end: sources[at + wanted.length - 1].end };
    const isMatch = wanted.length >= DISTINCTIVE_LENGTH || !isAccidental(text, range, phrase);
    if (isMatch) ranges.push(range);
    at = key.indexOf(wanted, at + (isMatch ? wanted.length : 1));
  }
  return ranges;
}
