import { once } from '@/domain/once';
import { endsInAbbreviation } from './abbreviations';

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

function goesOn(sentence: string, next: string, language: string | null): boolean {
  return (
    /^\p{Ll}/u.test(next) || ONLY_NUMBERING.test(sentence) || endsInAbbreviation(sentence.trimEnd(), next, language)
  );
}

export function splitSentences(paragraph: string, language: string | null): string[] {
  const sentences: string[] = [];
  for (const { segment } of segmenter().segment(paragraph)) {
    // French sets a space before its closing quote.
    const closing = /^»\s+|^»$/.exec(segment)?.[0] ?? '';
    const [before, next] = [(sentences.pop() ?? '') + closing, segment.slice(closing.length)];
    sentences.push(...(goesOn(before, next, language) ? [before + next] : [before, next].filter(Boolean)));
  }
  return sentences.flatMap(capLength).map((sentence) => sentence.trim());
}
