import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { DocumentRow } from '@/components/document/DocumentRow';
import { EmptyState } from '@/components/EmptyState';
import { HeaderButton, HeaderCard } from '@/components/Headers';
import { importPdfs } from '@/services/documents/import-pdfs';
import { useJob } from '@/services/jobs/use-job';
import { useDocumentList } from '@/services/library/queries';
import { useRoutes } from '@/services/navigation';
import { MIME_TYPES, pickFiles } from '@/services/pickers';

export function FilesTab(): ReactNode {
  const { t } = useTranslation(['files', 'common']);
  const routes = useRoutes();
  const { documents, loadMore } = useDocumentList('date');
  const { start } = useJob();
  const isEmpty = documents?.length === 0;

  async function importFiles(): Promise<void> {
    const picked = await pickFiles(MIME_TYPES.pdf, { multiple: true });
    await start((job) => importPdfs(job, picked));
  }

  return (
    <>
      <HeaderCard
        title={t('common:tabs.files')}
        actions={documents && !isEmpty && <HeaderButton icon="download" label={t('import')} onPress={importFiles} />}
      />
      {isEmpty ? (
        <EmptyState icon="folder" title={t('empty.title')} message={t('empty.message')}>
          <Button icon="maximize" label={t('scan')} onPress={() => routes.navigate('scan')} />
          <Button look="raised" icon="download" label={t('import')} onPress={importFiles} />
        </EmptyState>
      ) : (
        <FlashList
          data={documents}
          onEndReached={loadMore}
          maintainVisibleContentPosition={{ disabled: true }}
          renderItem={({ item }) => (
            <DocumentRow document={item} onPress={() => routes.navigate('viewer', { documentId: item.id })} />
          )}
        />
      )}
    </>
  );
}
