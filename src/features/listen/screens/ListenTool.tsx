import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { OpeningView } from '@/components/document/OpeningView';
import type { DocumentToolProps } from '@/components/tool/document-tool';
import { ToolFrame } from '@/components/tool/ToolFrame';
import { toFailure } from '@/domain/errors';
import { findStart } from '@/services/listen/start';
import { useRuntime } from '@/services/runtime-context';
import { Reader } from '../components/Reader';

export function ListenTool({ document }: DocumentToolProps): ReactNode {
  const runtime = useRuntime();
  const { sessionId, record } = document;
  const {
    data: start,
    error,
    refetch: retry,
  } = useQuery({
    queryKey: ['listeningStart', sessionId],
    queryFn: () => findStart(runtime, document),
    gcTime: 0,
  });

  return (
    <ToolFrame tool="listen" caption={record.name}>
      {start ? (
        <Reader key={sessionId} document={document} start={start} />
      ) : (
        <OpeningView opening={error ? { phase: 'failed', failure: toFailure(error), retry } : { phase: 'loading' }} />
      )}
    </ToolFrame>
  );
}
