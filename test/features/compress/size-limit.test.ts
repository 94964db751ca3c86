import { expect, test } from 'vitest';
import { bytesOf, firstChoiceFor, roundedUp } from '@/features/compress/size-limit';

const typed = (text, unit = 'megabytes') => bytesOf({ preset: 'typed', typed: text, unit });

test('a typed size takes either decimal sign, and a megabyte is a million bytes', () => {
  expect(['2', ' 1.5', '1,5', '.25', '２'].map((text) => typed(text))).toEqual([2e6, 1.5e6, 1.5e6, 250_000, 2e6]);
  expect(typed('750', 'kilobytes')).toBe(750_000);
});

test.each(['', '.', '0', '-1', '1e3', 'two', '1,500', '1.2.3'])('"%s" is no size', (text) => {
  expect(typed(text)).toBeNull();
});

test('the first choice is a limit that the document is over', () => {
  expect([9e6, 2e6, 600_000, 80_000].map((size) => firstChoiceFor(size).preset)).toEqual([2e6, 1e6, 500_000, 'typed']);
});

test('a size just over a limit does not read as that limit', () => {
  expect(roundedUp(2_000_001)).toEqual({ unit: 'megabytes', size: 2.01 });
  expect(roundedUp(500_001)).toEqual({ unit: 'kilobytes', size: 501 });
});
