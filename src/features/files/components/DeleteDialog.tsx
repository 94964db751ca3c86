import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Dialog } from '@/components/overlay/Dialog';
import { showFailure, showToast } from '@/components/overlay/Toast';
import type { DocumentRecord } from '@/domain/document';
import { DAYS_KEPT } from '@/domain/retention';
import { useRuntime } from '@/services/runtime-context';

interface DeleteDialogProps {
  documents: DocumentRecord[];
  onConfirmed(): void;
  onCancel(): void;
}

export function DeleteDialog({ documents, onConfirmed, onCancel }: DeleteDialogProps): ReactNode {
  const { t } = useTranslation(['files', 'common']);
  const { library } = useRuntime();

  function confirm(): void {
    onConfirmed();
    library.trash(documents.map(({ id }) => id)).then(() => showToast(t('deletion.done')), showFailure);
  }

  return (
    <Dialog
      title={
        documents.length === 1
          ? t('deletion.titleNamed', { name: documents[0].name })
          : t('deletion.title', { count: documents.length })
      }
      message={t('deletion.message', { count: DAYS_KEPT })}
      confirm={{ label: t('common:delete'), look: 'danger', onPress: confirm }}
      onCancel={onCancel}
    />
  );
}
