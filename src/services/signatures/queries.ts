import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import type { Signature } from '@/domain/signature';
import type { Runtime } from '../runtime';
import { useRuntime } from '../runtime-context';
import { listSignatures } from './store';

export const SIGNATURES_KEY = 'signatures';

export function useSignatures(): UseQueryResult<Signature[]> {
  const runtime = useRuntime();
  return useQuery({ queryKey: [SIGNATURES_KEY], queryFn: () => listSignatures(runtime) });
}

/** Runs one of the store's changes, and refreshes the list. */
export function useSignatureChange<Input, Result>(
  change: (runtime: Runtime, input: Input) => Promise<Result>,
): UseMutationResult<Result, Error, Input> {
  const runtime = useRuntime();
  const queries = useQueryClient();
  return useMutation({
    mutationFn: (input: Input) => change(runtime, input),
    onSuccess: () => queries.invalidateQueries({ queryKey: [SIGNATURES_KEY] }),
  });
}
