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

export interface ShownSignature extends Signature {
  uri: string;
}

export async function listShownSignatures(runtime: Runtime): Promise<ShownSignature[]> {
  const signatures = await listSignatures(runtime);
  // One whose file is gone is still listed, so that it can be deleted.
  const uriOf = ({ pngPath }: Signature): Promise<string> => runtime.files.uriOf(pngPath).catch(() => '');
  return Promise.all(signatures.map(async (signature) => ({ ...signature, uri: await uriOf(signature) })));
}

export function useSignatures(): UseQueryResult<ShownSignature[]> {
  const runtime = useRuntime();
  return useQuery({ queryKey: [SIGNATURES_KEY], queryFn: () => listShownSignatures(runtime) });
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
