import type { Character } from './characters';
import { splitWhere } from './lists';
import type { Run } from './runs';

const COMBINING_FORMS: Record<string, string | undefined> = {
  '`': '\u0300',
  '´': '\u0301',
  ˆ: '\u0302',
  '˜': '\u0303',
  '˘': '\u0306',
  '˙': '\u0307',
  '¨': '\u0308',
  '˚': '\u030a',
  ˇ: '\u030c',
  '¸': '\u0327',
};
/** Ligatures, Arabic letter forms and mathematical letters. Folding everything would also turn ² into 2. */
const STYLED_LETTERS = /[\ufb00-\ufdff\ufe70-\ufefc\u{1d400}-\u{1d7ff}]/gu;
const LEADERS = /(?: ?[.·_…]){5,}|(?: [.·]){3}/g;
export const BROKEN_WORD = /(\p{L}+)[-\u2010\u00ad]$/u;
/** As in "pre- and post-war". */
const AFTER_HANGING_HYPHEN = /^(and|und|oder|bzw|sowie|или)$/;

function isOver(accent: Character, letter: Character | undefined): boolean {
  const [x, y] = [(accent.left + accent.right) / 2, (accent.top + accent.bottom) / 2];
  return (
    !!letter && /\p{L}/u.test(letter.text) && x > letter.left && x < letter.right && y > letter.top && y < letter.bottom
  );
}

/** TeX's older fonts draw an accent as a character of its own, over its letter. */
export function joinAccents(characters: Character[]): Character[] {
  const joined: (Character | undefined)[] = [...characters];
  characters.forEach((accent, index) => {
    const mark = COMBINING_FORMS[accent.text];
    const at = mark ? [index + 1, index - 1].find((near) => isOver(accent, joined[near])) : undefined;
    if (at === undefined) return;
    const text = (characters[at].text.replace('ı', 'i') + mark).normalize();
    joined[at] = { ...characters[at], text, gapBefore: characters[Math.min(at, index)].gapBefore };
    joined[index] = undefined;
  });
  return joined.filter((character) => character !== undefined);
}

/** A run's text, less the small footnote numbers that follow its punctuation. */
export function withoutNoteMarks({ characters, size }: Run): string {
  const isSmall = ({ style }: Character): boolean => style.size < 0.85 * size && style.size > 0.4 * size;
  let text = '';
  for (const part of splitWhere(characters, (before, after) => isSmall(before) !== isSmall(after))) {
    const partText = part.map((one) => (one.gapBefore ? ` ${one.text}` : one.text)).join('');
    const isBracketed = /^( ?\[\w{1,3}\])+$/.test(partText);
    const isMark = isSmall(part[0]) && (isBracketed || (/^[\d,–*†]+$/.test(partText) && /\D[.,;:!?”»]$/.test(text)));
    if (!isMark) text += partText;
  }
  return text.trim();
}

export function toPlainText(text: string): string {
  return text
    .replace(STYLED_LETTERS, (letter) => letter.normalize('NFKC'))
    .replace(/^\p{Co}/u, '•')
    .replace(/[\p{Co}\ufffd\u200b\ufeff]|\u00ad(?!$)/gu, '')
    .replace(LEADERS, ' … ')
    .replace(/\s+/g, ' ')
    .trim()
    .normalize();
}

/** Joins two lines, and mends a word broken between them. `context` shows which words have a hyphen of their own. */
export function joinLines(before: string, after: string, context = ''): string {
  const end = before.slice(-40);
  const start = BROKEN_WORD.exec(end)?.[1];
  const rest = /^\p{L}+/u.exec(after)?.[0];
  if (start && rest && !AFTER_HANGING_HYPHEN.test(rest)) {
    const changesCase = /\p{Ll}$/u.test(start) ? /^\p{Lu}/u.test(rest) : /\p{Ll}/u.test(rest);
    const isCompound = !end.endsWith('\u00ad') && (changesCase || context.includes(`${start}-${rest}`));
    return (isCompound ? before : before.slice(0, -1)) + after;
  }
  const takesNoSpace = /[\u3000-\u9fff\uff00-\uffef]$|\S[—/]$/.test(end) || (/\S[-–]$/.test(end) && !(start && rest));
  return takesNoSpace ? before + after : `${before} ${after}`;
}
