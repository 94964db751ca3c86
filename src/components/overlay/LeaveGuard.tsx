import { usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useRoutes } from '@/services/navigation';
import { Dialog } from './Dialog';

export function DiscardDialog({ onStay, onDiscard }: { onStay(): void; onDiscard(): void }): ReactNode {
  const { t } = useTranslation();
  return (
    <Dialog
      title={t('leave.title')}
      message={t('leave.message')}
      cancelLabel={t('leave.stay')}
      onCancel={onStay}
      confirm={{ label: t('discard'), look: 'danger', onPress: onDiscard }}
    />
  );
}

/** Asks before the screen closes with unsaved work. */
export function LeaveGuard({ hasChanges }: { hasChanges: boolean }): ReactNode {
  const routes = useRoutes();
  const [leaving, setLeaving] = useState<NavigationAction | null>(null);
  usePreventRemove(hasChanges, ({ data }) => setLeaving(data.action));
  // A job can finish while the question is up, and then the work has been saved.
  if (leaving && !hasChanges) setLeaving(null);
  return leaving && <DiscardDialog onStay={() => setLeaving(null)} onDiscard={() => routes.dispatch(leaving)} />;
}
