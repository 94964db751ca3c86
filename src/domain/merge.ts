import type { DocumentRecord } from './document';
import { LIMITS } from './limits';

export type MergeProblem = 'tooFew' | 'tooMany' | 'tooLong' | 'tooLarge';

type MergeInput = Pick<DocumentRecord, 'pageCount' | 'sizeBytes'>;

export function totalOf(inputs: MergeInput[], measure: keyof MergeInput): number {
  return inputs.reduce((total, input) => total + input[measure], 0);
}

export function findMergeProblem(inputs: MergeInput[]): MergeProblem | null {
  if (inputs.length > LIMITS.mergeDocuments) return 'tooMany';
  if (totalOf(inputs, 'pageCount') > LIMITS.mergePages) return 'tooLong';
  if (totalOf(inputs, 'sizeBytes') > LIMITS.pdfBytes) return 'tooLarge';
  return inputs.length < 2 ? 'tooFew' : null;
}
