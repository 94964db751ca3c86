import { useMemo } from 'react';
import type { DocumentOrder } from '@/domain/document';
import { useDocumentList, type DocumentList } from '@/services/library/queries';
import { useLibrarySearch } from '@/services/search/queries';
import type { SearchHit } from '@/services/search/search-library';

export interface ShownFiles extends Omit<DocumentList, 'documents'> {
  /** Undefined while they load. */
  hits: SearchHit[] | undefined;
}

/** The library in the chosen order, or what a search finds in it. */
export function useShownFiles(query: string, order: DocumentOrder, favouritesOnly: boolean): ShownFiles {
  const { documents, ...list } = useDocumentList(order, '', favouritesOnly);
  const search = useLibrarySearch(query, order);
  const listed = useMemo(() => documents?.map((document) => ({ document })), [documents]);
  return query === '' ? { ...list, hits: listed } : { ...list, ...search };
}
