import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { OpeningView } from '@/components/document/OpeningView';
import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/Screen';
import { toFailure } from '@/domain/errors';
import { useDocumentRecord } from '@/services/library/queries';
import { useRoutes, type ScreenProps } from '@/services/navigation';
import { DocumentViewer } from '../components/DocumentViewer';
import { TitleBar } from '../components/TitleBar';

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
  const { data: record, status, error, refetch: retry } = useDocumentRecord(params.documentId);
  return (
    <Screen background="card">
      {record && record.deletedAt === null ? (
        <DocumentViewer key={JSON.stringify(params)} record={record} params={params} />
      ) : (
        <>
          <TitleBar />
          {status === 'pending' && <OpeningView opening={{ phase: 'loading' }} />}
          {status === 'error' && (
            <OpeningView opening={{ phase: 'failed', failure: toFailure(error, 'storageFailed'), retry }} />
          )}
          {status === 'success' && <Deleted />}
        </>
      )}
    </Screen>
  );
}
