import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useStore } from 'zustand';
import type { DocumentRecord } from '@/domain/document';
import { hasCode, toFailure, type Failure } from '@/domain/errors';
import { ignore } from '@/domain/ignore';
import { useRuntime } from '../runtime-context';
import type { DocumentLease, OpenDocument } from './open-documents';

export type Opening =
  | { phase: 'loading' }
  /** `unlock` resolves to false for a wrong password. */
  | { phase: 'locked'; unlock(password: string): Promise<boolean> }
  | { phase: 'failed'; failure: Failure; retry?(): void }
  | { phase: 'open'; document: OpenDocument };

const LOADING: Opening = { phase: 'loading' };

/**
 * Keeps a document open while the screen is mounted. It opens again for a new revision or a restarted engine.
 * A screen that `startsAtTop` gets it before its later pages are measured.
 */
export function useOpenDocument(record: DocumentRecord, { startsAtTop = false } = {}): Opening {
  const { engine, openDocuments } = useRuntime();
  const life = useStore(engine.lives, (state) => state.life);
  const { filePath } = record;
  const knownPassword = useRef<string>(undefined);
  const [latest, setLatest] = useState({ filePath, opening: LOADING });
  const acquire = useEffectEvent((password?: string) => openDocuments.acquire(record, password));
  const showsEarly = useEffectEvent(() => startsAtTop && latest.opening.phase !== 'open');

  useEffect(() => {
    let isCurrent = true;
    let lease: Promise<DocumentLease>;
    const show = (opening: Opening): void => (isCurrent ? setLatest({ filePath, opening }) : undefined);
    const giveUp = (): void => void lease.then(({ release }) => release(), ignore);

    async function unlock(password?: string): Promise<boolean> {
      try {
        lease = acquire(password);
        const { document, measure } = await lease;
        knownPassword.current = document.source.password;
        if (showsEarly()) show({ phase: 'open', document });
        show({ phase: 'open', document: await measure() });
        return true;
      } catch (error) {
        const isLocked = hasCode(error, 'passwordRequired', 'wrongPassword');
        const retry = (): void => reopen(password);
        show(isLocked ? { phase: 'locked', unlock } : { phase: 'failed', failure: toFailure(error), retry });
        return !isLocked;
      }
    }

    function reopen(password?: string): void {
      giveUp();
      show(LOADING);
      void unlock(password);
    }

    void unlock(knownPassword.current);
    return () => {
      isCurrent = false;
      giveUp();
    };
  }, [filePath, life]);

  return latest.filePath === filePath ? latest.opening : LOADING;
}
