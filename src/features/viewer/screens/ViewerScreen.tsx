import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { OpeningView } from '@/components/document/OpeningView';
import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/Screen';
import type { DocumentRecord } from '@/domain/document';
import { toFailure } from '@/domain/errors';
import { clamp } from '@/domain/geometry';
import type { Routes } from '@/domain/routes';
import { useOpenDocument } from '@/services/documents/use-open-document';
import { useDocumentRecord } from '@/services/library/queries';
import { useRoutes, type ScreenProps } from '@/services/navigation';
import { Reader } from '../components/Reader';
import { TitleBar } from '../components/TitleBar';
import type { Search } from '../hooks/use-match-cursor';

function DocumentViewer({ record, params }: { record: DocumentRecord; params: Routes['viewer'] }): ReactNode {
  const opening = useOpenDocument(record);
  // Kept here, so that they outlast a tool's replacing the file.
  const [page, setPage] = useState(params.page ?? record.lastPage);
  const [search, setSearch] = useState<Search | null>(params.find ? { query: params.find, fromPage: page } : null);
  if (opening.phase !== 'open') {
    return (
      <>
        <TitleBar record={record} />
        <OpeningView opening={opening} />
      </>
    );
  }
  const { document } = opening;
  return (
    <Reader
      record={record}
      document={document}
      page={clamp(page, 1, document.pageSizes.length)}
      onPage={setPage}
      search={search}
      onSearch={setSearch}
    />
  );
}

function Deleted(): ReactNode {
  const { t } = useTranslation(['viewer', 'common']);
  const routes = useRoutes();
  return (
    <EmptyState icon="trash-2" title={t('gone.title')} message={t('gone.message')}>
      <Button label={t('common:back')} onPress={() => routes.goBack()} />
    </EmptyState>
  );
}

export function ViewerScreen({ route: { params } }: ScreenProps<'viewer'>): ReactNode {
  const { data: record, status, error } = useDocumentRecord(params.documentId);
  return (
    <Screen background="card">
      {record && record.deletedAt === null ? (
        <DocumentViewer key={JSON.stringify(params)} record={record} params={params} />
      ) : (
        <>
          <TitleBar />
          {status === 'pending' && <OpeningView opening={{ phase: 'loading' }} />}
          {status === 'error' && (
            <OpeningView opening={{ phase: 'failed', failure: toFailure(error, 'storageFailed') }} />
          )}
          {status === 'success' && <Deleted />}
        </>
      )}
    </Screen>
  );
}
