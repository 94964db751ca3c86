import { keepPreviousData, useInfiniteQuery } from '@tanstack/react-query';
import type { DocumentOrder } from '@/domain/document';
import { DOCUMENTS_KEY } from '../library/queries';
import { useRuntime } from '../runtime-context';
import { searchLibrary, type SearchHit } from './search-library';

export const SEARCH_KEY = [DOCUMENTS_KEY, 'search'];

const BATCH_LENGTH = 50;

export interface LibrarySearch {
  /** Undefined for a blank query, and until the first answer. */
  hits: SearchHit[] | undefined;
  hasFailed: boolean;
  loadMore(): void;
  reload(): void;
}

function joinBatches({ pages }: { pages: SearchHit[][] }): SearchHit[] {
  return pages.flat();
}

export function useLibrarySearch(typed: string, order: DocumentOrder): LibrarySearch {
  const { library } = useRuntime();
  const query = typed.trim();
  const { data, isError, fetchNextPage, refetch } = useInfiniteQuery({
    queryKey: [...SEARCH_KEY, order, query],
    queryFn: ({ pageParam }) =>
      searchLibrary(library.database, { query, order, limit: BATCH_LENGTH, offset: pageParam }),
    enabled: query !== '',
    initialPageParam: 0,
    getNextPageParam: (last, all) => (last.length === BATCH_LENGTH ? all.length * BATCH_LENGTH : undefined),
    placeholderData: keepPreviousData,
    select: joinBatches,
    gcTime: 0,
  });
  return {
    hits: query ? data : undefined,
    hasFailed: isError,
    reload: () => void refetch(),
    loadMore: () => void (query && fetchNextPage({ cancelRefetch: false })),
  };
}
