import { keepPreviousData, useInfiniteQuery, useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { DocumentOrder, DocumentRecord } from '@/domain/document';
import { useRuntime } from '../runtime-context';
import type { LibraryTotals } from './library';

/** Every query whose key starts with this is refreshed when the library changes. */
export const DOCUMENTS_KEY = 'documents';

const PAGE_LENGTH = 50;

export interface DocumentList {
  /** Undefined until the first page has loaded. */
  documents: DocumentRecord[] | undefined;
  hasFailed: boolean;
  loadMore(): void;
  reload(): void;
}

function flatten({ pages }: { pages: DocumentRecord[][] }): DocumentRecord[] {
  return pages.flat();
}

export function useDocumentList(order: DocumentOrder, nameHas = '', favouritesOnly = false): DocumentList {
  const { library } = useRuntime();
  const { data, isError, fetchNextPage, refetch } = useInfiniteQuery({
    queryKey: [DOCUMENTS_KEY, 'list', order, nameHas, favouritesOnly],
    queryFn: ({ pageParam }) => library.list({ order, nameHas, favouritesOnly, limit: PAGE_LENGTH, offset: pageParam }),
    initialPageParam: 0,
    getNextPageParam: (last, all) => (last.length === PAGE_LENGTH ? all.length * PAGE_LENGTH : undefined),
    placeholderData: keepPreviousData,
    select: flatten,
    // A list that was scrolled far would otherwise reload all of its pages when it is next shown.
    gcTime: 0,
  });
  return {
    documents: data,
    hasFailed: isError,
    loadMore: () => void fetchNextPage({ cancelRefetch: false }),
    reload: () => void refetch(),
  };
}

export function useLibraryTotals(): UseQueryResult<LibraryTotals> {
  const { library } = useRuntime();
  return useQuery({ queryKey: [DOCUMENTS_KEY, 'totals'], queryFn: library.totals });
}

export function useTrashedDocuments(): UseQueryResult<DocumentRecord[]> {
  const { library } = useRuntime();
  return useQuery({ queryKey: [DOCUMENTS_KEY, 'trashed'], queryFn: library.listTrashed, gcTime: 0 });
}

export function useDocumentRecord(id: string): UseQueryResult<DocumentRecord | null> {
  const { library } = useRuntime();
  return useQuery({ queryKey: [DOCUMENTS_KEY, 'one', id], queryFn: () => library.find(id), gcTime: 0 });
}
