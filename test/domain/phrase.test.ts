import fc from 'fast-check';
import { expect, test } from 'vitest';
import { findRanges, wordsKey } from '@/domain/phrase';

const found = (text, phrase) => findRanges(text, phrase).map(({ start, end }) => text.slice(start, end));

test.each([
  ['İSTANBUL, Istanbul, ıstanbul', 'istanbul', ['İSTANBUL', 'Istanbul', 'ıstanbul']],
  ['Die Größe', 'GROSSE', ['Größe']],
  ['Ёлка и ДОГОВОР', 'договор', ['ДОГОВОР']],
  ['the oﬃce of the sœur', 'office of the soeur', ['oﬃce of the sœur']],
  ['confi-\ndential and confi\r\ndential', 'confidential', ['confi-\ndential', 'confi\r\ndential']],
  ['Jean-\nLuc', 'jean-luc', ['Jean-\nLuc']],
  ['S M I T H', 'smith', ['S M I T H']],
  ['DE89 3704\u00a00044', '8937040', ['89 3704\u00a00']],
  ['JohnSmith', 'john  smith', ['JohnSmith']],
  ['M¨uller', 'Müller', ['M¨uller']],
  ['O’Brien', "o'brien", ['O’Brien']],
  ['😀 a.* (b)', '.* (', ['.* (']],
  ['on each of the stones', 'one', ['one']],
  ['anything', ' - ', []],
])('finds in %j the phrase %j', (text, phrase, expected) => {
  expect(found(text, phrase)).toEqual(expected);
});

test('any part of a text is found in it', () => {
  const text = fc.string({ unit: 'grapheme' });
  fc.assert(
    fc.property(text, text, text, (before, part, after) => {
      fc.pre(wordsKey(part) !== '');
      expect(found(`${before} ${part} ${after}`, part)).not.toEqual([]);
    }),
    { seed: 1, numRuns: 2000 },
  );
});

test('a key for the index parts words, and not the groups of a number', () => {
  expect(wordsKey(' On  each E-Mail: 12 345 ')).toBe('on each email:12345');
});
