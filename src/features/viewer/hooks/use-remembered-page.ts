import { useEffect, useEffectEvent, useRef } from 'react';
import type { DocumentRecord } from '@/domain/document';
import { ignore } from '@/domain/ignore';
import { useRuntime } from '@/services/runtime-context';

const DWELL_MS = 300;

/** Stores the page once the reader stays on it, and when the viewer closes. */
export function useRememberedPage({ id, lastPage }: DocumentRecord, page: number): void {
  const { library } = useRuntime();
  const stored = useRef(lastPage);
  const remember = useEffectEvent(() => {
    if (page !== stored.current) library.rememberPage(id, page).catch(ignore);
    stored.current = page;
  });
  useEffect(() => {
    const timer = setTimeout(remember, DWELL_MS);
    return () => clearTimeout(timer);
  }, [page]);
  useEffect(() => () => remember(), []);
}
