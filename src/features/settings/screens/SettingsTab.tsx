import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { HeaderCard } from '@/components/Headers';

export function SettingsTab(): ReactNode {
  const { t } = useTranslation();
  return <HeaderCard title={t('tabs.settings')} />;
}
