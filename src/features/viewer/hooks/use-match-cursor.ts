import { useState } from 'react';
import type { OpenDocument } from '@/services/documents/open-documents';
import { useFind, type FindResult } from '@/services/search/use-find';

export interface Search {
  query: string;
  /** The first match shown is the first from this page on. */
  fromPage: number;
}

export interface MatchCursor extends FindResult {
  /** −1 while there is no match to show. */
  index: number;
  step(by: 1 | -1): void;
}

export function useMatchCursor(document: OpenDocument, search: Search | null): MatchCursor {
  const found = useFind(document, search?.query ?? '');
  const { matches, isSearching } = found;
  const [stepped, setStepped] = useState<{ search: Search | null; index: number }>();
  const ahead = matches.findIndex(({ page }) => page >= (search?.fromPage ?? 1));
  const first = isSearching ? ahead : Math.max(0, ahead);
  const index = Math.min(stepped?.search === search ? stepped.index : first, matches.length - 1);
  return {
    ...found,
    index,
    step: (by) => setStepped({ search, index: index + by < 0 ? matches.length - 1 : (index + by) % matches.length }),
  };
}
