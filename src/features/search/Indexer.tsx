import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useRuntime } from '@/services/runtime-context';
import { startIndexer } from '@/services/search/indexer';
import { SEARCH_KEY } from '@/services/search/queries';

export function Indexer(): null {
  const runtime = useRuntime();
  const queries = useQueryClient();
  useEffect(
    () => startIndexer(runtime, () => void queries.invalidateQueries({ queryKey: SEARCH_KEY })),
    [runtime, queries],
  );
  return null;
}
