import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { HeaderCard } from '@/components/Headers';
import { Label } from '@/components/Label';
import { layout } from '@/components/layout';
import { SwitchRow } from '@/components/Rows';
import { useAppLockSetting } from '@/services/app-lock';
import { useRoutes } from '@/services/navigation';
import { useRuntime } from '@/services/runtime-context';
import { Group, LinkRow } from '../components/Group';
import { AppearanceGroup, DefaultsGroup } from '../components/PreferenceGroups';
import { ProGroup } from '../components/ProGroup';
import { StorageGroup } from '../components/StorageGroup';
import { APP_VERSION } from '../version';

export function SettingsTab(): ReactNode {
  const { t } = useTranslation(['settings', 'common']);
  const { subscription } = useRuntime();
  const routes = useRoutes();
  const appLock = useAppLockSetting();
  return (
    <>
      <HeaderCard title={t('common:tabs.settings')} />
      <ScrollView contentContainerStyle={layout.tabPage}>
        {subscription && <ProGroup />}
        <AppearanceGroup />
        <DefaultsGroup />
        <Group title={t('safety')} icon="shield">
          <SwitchRow
            label={t('appLock')}
            hint={t(appLock.isAvailable ? 'appLockHint' : 'appLockUnavailable')}
            disabled={!appLock.isAvailable && !appLock.isOn}
            value={appLock.isOn}
            onChange={appLock.setOn}
          />
          <LinkRow label={t('privacy.title')} onPress={() => routes.navigate('privacy')} />
        </Group>
        <StorageGroup />
        <Group title={t('help')} icon="life-buoy">
          <LinkRow label={t('support.title')} onPress={() => routes.navigate('support')} />
        </Group>
        <Label type="caption" color="muted" centered style={layout.page}>
          {t('version', { version: APP_VERSION })}
        </Label>
      </ScrollView>
    </>
  );
}
