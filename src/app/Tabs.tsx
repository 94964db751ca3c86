import { createMaterialTopTabNavigator } from '@react-navigation/material-top-tabs';
import type { ReactNode } from 'react';
import { Screen } from '@/components/Screen';
import type { TabName } from '@/domain/routes';
import { FilesTab } from '@/features/files';
import { SettingsTab } from '@/features/settings';
import { SignaturesTab } from '@/features/sign';
import { ToolsTab } from '@/features/tools';
import { TabDock } from './TabDock';

const Tab = createMaterialTopTabNavigator<Record<TabName, undefined>>();

export function Tabs(): ReactNode {
  return (
    <Screen>
      <Tab.Navigator tabBar={(bar) => <TabDock {...bar} />} screenOptions={{ lazy: true, lazyPreloadDistance: 1 }}>
        <Tab.Screen name="files" component={FilesTab} />
        <Tab.Screen name="tools" component={ToolsTab} />
        <Tab.Screen name="signatures" component={SignaturesTab} />
        <Tab.Screen name="settings" component={SettingsTab} />
      </Tab.Navigator>
    </Screen>
  );
}
