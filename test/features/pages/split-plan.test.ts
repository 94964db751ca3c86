import { expect, test } from 'vitest';
import { formatRanges } from '@/domain/page-ranges';
import { planSplit } from '@/features/pages/split-plan';

test.each([
  ['extract', '1-3, 2', ['1-3, 2']],
  ['ranges', '1-3, 2', ['1-3', '2']],
  ['every', ' 3', ['1-3', '4-6', '7']],
])('%s "%s" of 7 pages makes %j', (mode, typed, files) => {
  expect(planSplit(mode, typed, 7).files.map(formatRanges)).toEqual(files);
});

test.each(['', '0', '8', '1.5', '-1'])('"%s" pages in each file is refused', (typed) => {
  expect(planSplit('every', typed, 7)).toEqual({ files: [], problem: 'lengthProblem' });
});

test('overlaps may not pass the limits', () => {
  expect(planSplit('extract', '1-, 1', 5000).problem).toBe('tooManyPages');
  expect(planSplit('ranges', '1,'.repeat(5001), 1).problem).toBe('tooManyFiles');
});
