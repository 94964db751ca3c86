import { usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useRoutes } from '@/services/navigation';
import { Dialog } from './Dialog';

/** Asks before the screen closes with unsaved work. */
export function LeaveGuard({ hasChanges }: { hasChanges: boolean }): ReactNode {
  const { t } = useTranslation();
  const routes = useRoutes();
  const [leaving, setLeaving] = useState<NavigationAction | null>(null);
  usePreventRemove(hasChanges, ({ data }) => setLeaving(data.action));
  if (!leaving) return null;
  return (
    <Dialog
      title={t('leave.title')}
      message={t('leave.message')}
      cancelLabel={t('leave.stay')}
      onCancel={() => setLeaving(null)}
      confirm={{ label: t('discard'), look: 'danger', onPress: () => routes.dispatch(leaving) }}
    />
  );
}
