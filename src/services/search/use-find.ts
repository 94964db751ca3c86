import { useEffect, useState } from 'react';
import { toFailure, type Failure } from '@/domain/errors';
import { searchKey } from '@/domain/phrase';
import type { FoundInPages, Match } from '@/engine/text/search';
import type { OpenDocument } from '../documents/open-documents';
import { useRuntime } from '../runtime-context';

export interface FindResult {
  /** In page order. The list only grows while the search goes on. */
  matches: Match[];
  isSearching: boolean;
  pagesWithoutText: number[];
  /** Why the search stopped short of the last page. */
  failure?: Failure;
}

const NOTHING: FindResult = { matches: [], isSearching: false, pagesWithoutText: [] };
const STARTING: FindResult = { ...NOTHING, isSearching: true };
/** After the first match, the screen hears of more only this often. */
const REPORT_MILLISECONDS = 200;

export function useFind({ sessionId }: OpenDocument, query: string): FindResult {
  const { engine } = useRuntime();
  const phrase = searchKey(query) ? query.trim() : '';
  const [latest, setLatest] = useState({ sessionId, phrase: '', result: NOTHING });

  useEffect(() => {
    let isCurrent = true;
    let result = STARTING;
    let reportedAt = 0;
    const report = (changes?: Partial<FindResult>): void =>
      isCurrent ? setLatest({ sessionId, phrase, result: { ...result, ...changes } }) : undefined;

    async function search(): Promise<void> {
      let fromPage: number | null = phrase ? 1 : null;
      while (isCurrent && fromPage !== null) {
        const found: FoundInPages = await engine.run('findInPages', { sessionId, phrase, fromPage });
        result = {
          isSearching: true,
          matches: result.matches.concat(found.matches),
          pagesWithoutText: result.pagesWithoutText.concat(found.pagesWithoutText),
        };
        fromPage = found.nextPage;
        if (result.matches.length === 0 || Date.now() - reportedAt < REPORT_MILLISECONDS) continue;
        reportedAt = Date.now();
        report();
      }
    }

    search().then(
      () => report({ isSearching: false }),
      (error: unknown) => report({ isSearching: false, failure: toFailure(error) }),
    );
    return () => void (isCurrent = false);
  }, [engine, sessionId, phrase]);

  if (!phrase) return NOTHING;
  return latest.sessionId === sessionId && latest.phrase === phrase ? latest.result : STARTING;
}
