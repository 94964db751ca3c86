import { useEffect, useMemo, useRef, useState } from 'react';
import { toFailure, type Failure } from '@/domain/errors';
import type { OpenDocument } from '@/services/documents/open-documents';
import { useRuntime } from '@/services/runtime-context';
import { openFilledPreview, type FilledPreview } from '../filled-preview';
import type { FormFilling } from './use-form';

interface FilledDocument {
  /** For drawing pages. */
  shown: OpenDocument;
  /** The last change does not show yet. */
  isBehind: boolean;
  failure?: Failure;
}

interface Outcome extends Pick<FormFilling, 'entries'>, Pick<OpenDocument, 'source'> {
  sessionId?: number;
  failure?: Failure;
}

export function useFilledDocument(document: OpenDocument, { hasForm, entries }: FormFilling): FilledDocument {
  const runtime = useRuntime();
  const { source } = document;
  const preview = useRef<FilledPreview>(undefined);
  const [latest, setLatest] = useState<Outcome>();

  useEffect(() => {
    preview.current = hasForm ? openFilledPreview(runtime, source) : undefined;
    return preview.current?.close;
  }, [runtime, source, hasForm]);

  useEffect(() => {
    let isCurrent = true;
    preview.current?.show(entries).then(
      (sessionId) => sessionId !== undefined && setLatest({ source, entries, sessionId }),
      (error: unknown) => isCurrent && setLatest({ source, entries, failure: toFailure(error) }),
    );
    return () => void (isCurrent = false);
  }, [source, hasForm, entries]);

  // A restarted engine has a new source, and none of the old sessions.
  const outcome = latest?.source === source ? latest : undefined;
  const sessionId = outcome?.sessionId ?? document.sessionId;
  const shown = useMemo(() => ({ ...document, sessionId }), [document, sessionId]);
  return { shown, isBehind: hasForm && outcome?.entries !== entries, failure: outcome?.failure };
}
