import fc from 'fast-check';
import { expect, test } from 'vitest';
import { findNameProblem, mendName, numberedName, withoutExtension, withSuffix } from '@/domain/names';

const SEEDED = { seed: 4, numRuns: 500 };
const anyText = fc.oneof(
  fc.string({ unit: 'binary', maxLength: 200, size: 'max' }),
  fc.string({ unit: fc.constantFrom(...'a İя📄/:\n.(2)', '\ud83d'), maxLength: 200, size: 'max' }),
);

test.each([
  [' ', 'empty'],
  ['a'.repeat(121), 'tooLong'],
  ['📄'.repeat(120), null],
  ...[...'/\\:*?"<>|'].map((character) => [`a${character}b`, 'forbiddenCharacter']),
])('the problem with "%s" is %s', (name, problem) => {
  expect(findNameProblem(name)).toBe(problem);
});

test('any text mends into a valid name that a file’s address can hold, and that needs no more mending', () => {
  const mends = fc.property(anyText, (text) => {
    const name = mendName(text);
    expect(findNameProblem(name)).toBeNull();
    expect(decodeURIComponent(encodeURIComponent(name))).toBe(name);
    expect(mendName(name)).toBe(name);
  });
  fc.assert(mends, SEEDED);
});

test('any name stays valid with a suffix or a number, and keeps that', () => {
  const staysValid = fc.property(anyText.map(mendName), fc.integer({ min: 2, max: 5000 }), (name, copy) => {
    for (const changed of [numberedName(name, copy), withSuffix(name, ` (${copy})`)]) {
      expect(findNameProblem(changed)).toBeNull();
      expect(changed.endsWith(` (${copy})`)).toBe(true);
    }
  });
  fc.assert(staysValid, SEEDED);
});

test('a copy’s number replaces an earlier one, but not a year', () => {
  expect(['Tax', 'Tax (2)', 'Tax (2026)'].map((name) => numberedName(name, 3))).toEqual([
    'Tax (3)',
    'Tax (3)',
    'Tax (2026) (3)',
  ]);
});

test('only a known ending is taken off', () => {
  expect(['a.PDF', 'a.pdf.jpeg', 'v1.2'].map(withoutExtension)).toEqual(['a', 'a.pdf', 'v1.2']);
});
