import { createMaterialTopTabNavigator } from '@react-navigation/material-top-tabs';
import type { ReactNode } from 'react';
import { Screen } from '@/components/Screen';
import type { ColorName } from '@/constants/theme';
import type { TabName } from '@/domain/routes';
import { FilesTab } from '@/features/files';
import { SettingsTab } from '@/features/settings';
import { SignaturesTab } from '@/features/sign';
import { ToolsTab } from '@/features/tools';
import { TabDock } from './TabDock';

const Tab = createMaterialTopTabNavigator<Record<TabName, undefined>>();
const GROUNDS: Record<TabName, ColorName> = { files: 'canvas', tools: 'well', signatures: 'canvas', settings: 'well' };

export function Tabs(): ReactNode {
  return (
    <Tab.Navigator
      layout={({ state, children }) => <Screen background={GROUNDS[state.routes[state.index].name]}>{children}</Screen>}
      tabBar={(bar) => <TabDock {...bar} />}
      screenOptions={{ lazy: true, lazyPreloadDistance: 1, sceneStyle: { backgroundColor: 'transparent' } }}
    >
      <Tab.Screen name="files" component={FilesTab} />
      <Tab.Screen name="tools" component={ToolsTab} />
      <Tab.Screen name="signatures" component={SignaturesTab} />
      <Tab.Screen name="settings" component={SettingsTab} />
    </Tab.Navigator>
  );
}
