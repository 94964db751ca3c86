import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  countPagesIn,
  formatRanges,
  pagesIn,
  parseOptionalRanges,
  parsePageRanges,
  rangesOfLength,
} from '@/domain/page-ranges';

const SEEDED = { seed: 4 };
const page = fc.integer({ min: 1, max: 30 });
const ranges = fc.array(
  fc.tuple(page, page).map((ends) => ({ first: Math.min(...ends), last: Math.max(...ends) })),
  { minLength: 1 },
);

test.each([
  ['1 - 3; 5', '1-3, 5'],
  ['2–4', '2-4'],
  ['7-', '7-10'],
  ['-2', '1-2'],
  [' 1, ', '1'],
  ['１，３', '1, 3'],
  ['3, 1-3', '3, 1-3'],
])('"%s" of 10 pages is %s', (typed, meant) => {
  expect(formatRanges(parsePageRanges(typed, 10).ranges)).toBe(meant);
});

test.each([
  ['', 'empty', ''],
  ['1,,2', 'empty', ''],
  ['1, 9-11', 'outOfRange', '9-11'],
  ['0', 'outOfRange', '0'],
  ['5 - 3', 'backwards', '5 - 3'],
  ['1 3', 'unreadable', '1 3'],
  ['1-2-3', 'unreadable', '1-2-3'],
  ['2; 1e1', 'unreadable', '1e1'],
])('"%s" is %s', (typed, kind, entry) => {
  expect(parsePageRanges(typed, 10)).toEqual({ problem: { kind, entry } });
});

test('an optional field that is left empty means every page', () => {
  expect(parseOptionalRanges(' ', 3).ranges).toEqual([{ first: 1, last: 3 }]);
});

test('any ranges are read back, whatever dashes, separators and spaces they are typed with', () => {
  const dashes = fc.constantFrom('-', ' - ', '–', ' — ', '−');
  const separators = fc.constantFrom(',', ';', ' , ', ';\u00a0');
  const readsBack = fc.property(ranges, dashes, separators, fc.boolean(), (meant, dash, separator, trails) => {
    const typed = formatRanges(meant).replaceAll('-', dash).replaceAll(', ', separator) + (trails ? separator : '');
    expect(parsePageRanges(typed, 30).ranges).toEqual(meant);
    expect(pagesIn(meant)).toHaveLength(countPagesIn(meant));
  });
  fc.assert(readsBack, SEEDED);
});

test('any text gives pages of the document, or names an entry that was typed', () => {
  const isSafe = fc.property(fc.string({ unit: fc.constantFrom(...'0123,;-– .x') }), (typed) => {
    const { ranges: read, problem } = parsePageRanges(typed, 12);
    if (problem) expect(typed).toContain(problem.entry);
    else expect(read.length > 0 && pagesIn(read).every((each) => each >= 1 && each <= 12)).toBe(true);
  });
  fc.assert(isSafe, { ...SEEDED, numRuns: 1000 });
});

test('ranges of any length cover each page once', () => {
  const covers = fc.property(page, page, (length, pageCount) => {
    const parts = rangesOfLength(length, pageCount);
    expect(pagesIn(parts)).toEqual(pagesIn([{ first: 1, last: pageCount }]));
    expect(parts.slice(0, -1).every((part) => countPagesIn([part]) === length)).toBe(true);
  });
  fc.assert(covers, SEEDED);
});
