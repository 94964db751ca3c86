import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { OpeningView } from '@/components/document/OpeningView';
import { BackHeader } from '@/components/Headers';
import { Screen } from '@/components/Screen';
import type { DocumentToolProps } from '@/components/tool/document-tool';
import { toFailure } from '@/domain/errors';
import { loadBookmark } from '@/services/listen/bookmarks';
import { useRuntime } from '@/services/runtime-context';
import { Reader } from '../components/Reader';

export function ListenTool({ document }: DocumentToolProps): ReactNode {
  const { t, i18n } = useTranslation('tools');
  const { engine, library } = useRuntime();
  const { sessionId, record } = document;
  const { data: start, error } = useQuery({
    queryKey: ['listeningStart', sessionId],
    async queryFn() {
      const { language, ...place } = await loadBookmark(library.database, record);
      return { place, language: language ?? (await engine.run('readLanguage', { sessionId, page: place.page })) };
    },
    gcTime: 0,
  });

  return (
    <Screen>
      <BackHeader title={t('listen.name')} caption={record.name} />
      {start ? (
        <Reader
          key={sessionId}
          document={document}
          startPlace={start.place}
          startLanguage={start.language ?? i18n.language}
        />
      ) : (
        <OpeningView opening={error ? { phase: 'failed', failure: toFailure(error) } : { phase: 'loading' }} />
      )}
    </Screen>
  );
}
