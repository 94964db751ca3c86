import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Action, ActionRow } from '@/components/Action';
import { Dialog } from '@/components/overlay/Dialog';
import { toQuarterTurn } from '@/domain/geometry';
import type { ScanPage } from '@/domain/scan';
import { useScan, useScanEdits } from '../hooks/use-scan';
import type { GoTo } from '../steps';

export function PageActions({ page, goTo }: { page: ScanPage; goTo: GoTo }): ReactNode {
  const { t } = useTranslation(['scanner', 'common']);
  const { mode, pages } = useScan();
  const { edit, editPages } = useScanEdits();
  const [isDeleting, setIsDeleting] = useState(false);
  const index = pages.indexOf(page);
  // A card always lies on its long side.
  const turn = mode === 'idCard' ? 180 : 90;

  function rotate(): void {
    editPages(({ id, rotation }) => id === page.id && { rotation: toQuarterTurn(rotation + turn) });
  }

  function remove(): void {
    const next: ScanPage | undefined = pages[index + 1] ?? pages[index - 1];
    setIsDeleting(false);
    goTo(next ? 'review' : 'capture', next?.id);
    edit({ pages: pages.filter(({ id }) => id !== page.id) });
  }

  return (
    <ActionRow>
      <Action icon="crop" label={t('review.crop')} onPress={() => goTo('crop')} />
      <Action icon="rotate-cw" label={t('review.rotate')} onPress={rotate} />
      <Action icon="camera" label={t('review.retake')} onPress={() => goTo('retake')} />
      {mode === 'document' && <Action icon="trash-2" label={t('common:delete')} onPress={() => setIsDeleting(true)} />}
      {isDeleting && (
        <Dialog
          title={t('review.deleteTitle', { page: index + 1 })}
          message={t('review.deleteMessage')}
          onCancel={() => setIsDeleting(false)}
          confirm={{ label: t('common:delete'), look: 'danger', onPress: remove }}
        />
      )}
    </ActionRow>
  );
}
