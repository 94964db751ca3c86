import { LIMITS } from '@/domain/limits';
import { countPagesIn, parsePageRanges, rangesOfLength, type PageRange, type RangeProblem } from '@/domain/page-ranges';

export const SPLIT_MODES = ['extract', 'ranges', 'every'] as const;

export type SplitMode = (typeof SPLIT_MODES)[number];

interface SplitPlan {
  /** The pages of each file. None while there is a problem. */
  files: PageRange[][];
  rangeProblem?: RangeProblem;
  problem?: 'lengthProblem' | 'tooManyPages' | 'tooManyFiles';
}

function planEvery(typed: string, pageCount: number): SplitPlan {
  const length = /^\d+$/.test(typed.trim()) ? Number(typed) : 0;
  if (length < 1 || length > pageCount) return { files: [], problem: 'lengthProblem' };
  return { files: rangesOfLength(length, pageCount).map((range) => [range]) };
}

/** `typed` is a number of pages for 'every', and ranges for the other modes. */
export function planSplit(mode: SplitMode, typed: string, pageCount: number): SplitPlan {
  if (mode === 'every') return planEvery(typed, pageCount);
  const { ranges, problem } = parsePageRanges(typed, pageCount);
  if (problem) return { files: [], rangeProblem: problem };
  const files = mode === 'extract' ? [ranges] : ranges.map((range) => [range]);
  if (files.length > LIMITS.pdfPages) return { files: [], problem: 'tooManyFiles' };
  return countPagesIn(files[0]) > LIMITS.pdfPages ? { files: [], problem: 'tooManyPages' } : { files };
}
