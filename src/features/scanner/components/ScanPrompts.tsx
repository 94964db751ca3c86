import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Dialog } from '@/components/overlay/Dialog';
import { Sheet, SheetRow } from '@/components/overlay/Sheet';
import { useScan } from '../hooks/use-scan';

interface PromptProps {
  onDismiss(): void;
  onDiscard(): void;
}

export function ResumePrompt({ onDismiss, onDiscard }: PromptProps): ReactNode {
  const { t } = useTranslation('scanner');
  const { mode, pages } = useScan();
  return (
    <Dialog
      title={t('resume.title')}
      message={mode === 'idCard' ? t('resume.card') : t('resume.pages', { count: pages.length })}
      cancelLabel={t('resume.continue')}
      onCancel={onDismiss}
      confirm={{ label: t('resume.startOver'), look: 'danger', onPress: onDiscard }}
    />
  );
}

export function ClosePrompt({ onDismiss, onDiscard, onKeep }: PromptProps & { onKeep(): void }): ReactNode {
  const { t } = useTranslation('scanner');
  return (
    <Sheet title={t('close.title')} onClose={onDismiss}>
      <SheetRow icon="clock" label={t('close.keep')} hint={t('close.keepHint')} onPress={onKeep} />
      <SheetRow
        icon="trash-2"
        color="danger"
        label={t('close.discard')}
        hint={t('close.discardHint')}
        onPress={onDiscard}
      />
    </Sheet>
  );
}
