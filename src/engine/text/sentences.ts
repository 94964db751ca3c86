import { once } from '@/domain/once';
import { endsInAbbreviation } from './abbreviations';
import { splitWhere } from './lists';

/** Android refuses an utterance of over 4,000 characters, and a pause goes back to an utterance's start. */
export const MAX_SENTENCE_LENGTH = 1000;

const SENTENCE_END = /[.!?…。！？؟][)\]"'”’»]*$/;
/** As "2." or "IV." is before a heading. */
const ONLY_NUMBERING = /^(?:[\d.]+|[ivx]+\.)\s*$/i;

const segmenter = once(() => new Intl.Segmenter('en', { granularity: 'sentence' }));

export function endsSentence(text: string): boolean {
  return SENTENCE_END.test(text.slice(-8)) && !endsInAbbreviation(text, '', null);
}

function capLength(sentence: string): string[] {
  const parts: string[] = [];
  let rest = sentence;
  while (rest.length > MAX_SENTENCE_LENGTH) {
    const breaks = ['; ', ', ', ' '].map((mark) => rest.lastIndexOf(mark, MAX_SENTENCE_LENGTH - 2) + mark.length);
    const end = breaks.find((at) => at > MAX_SENTENCE_LENGTH / 2) ?? MAX_SENTENCE_LENGTH;
    parts.push(rest.slice(0, end));
    rest = rest.slice(end);
  }
  return [...parts, rest];
}

export function splitSentences(paragraph: string, language: string | null): string[] {
  const segments = Array.from(segmenter().segment(paragraph), ({ segment }) => segment);
  const isEnd = (before: string, after: string): boolean =>
    !/^[\p{Ll}»]/u.test(after) &&
    !ONLY_NUMBERING.test(before) &&
    !endsInAbbreviation(before.trimEnd(), after, language);
  return splitWhere(segments, isEnd)
    .flatMap((parts) => capLength(parts.join('')))
    .map((sentence) => sentence.trim());
}
