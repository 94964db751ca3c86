import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { OpeningView } from '@/components/document/OpeningView';
import { BackHeader } from '@/components/Headers';
import { Screen } from '@/components/Screen';
import type { DocumentToolProps } from '@/components/tool/document-tool';
import { toFailure } from '@/domain/errors';
import { findStart } from '@/services/listen/start';
import { useRuntime } from '@/services/runtime-context';
import { Reader } from '../components/Reader';

export function ListenTool({ document }: DocumentToolProps): ReactNode {
  const { t } = useTranslation('tools');
  const runtime = useRuntime();
  const { sessionId, record } = document;
  const { data: start, error } = useQuery({
    queryKey: ['listeningStart', sessionId],
    queryFn: () => findStart(runtime, document),
    gcTime: 0,
  });

  return (
    <Screen>
      <BackHeader title={t('listen.name')} caption={record.name} />
      {start ? (
        <Reader key={sessionId} document={document} start={start} />
      ) : (
        <OpeningView opening={error ? { phase: 'failed', failure: toFailure(error) } : { phase: 'loading' }} />
      )}
    </Screen>
  );
}
