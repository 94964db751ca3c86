import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ComponentType, ReactNode } from 'react';
import { PasswordPromptHost } from '@/components/document/Unlock';
import { LayerHost } from '@/components/overlay/layers';
import { ToastHost } from '@/components/overlay/Toast';
import { usePalette } from '@/components/palette';
import type { Routes } from '@/domain/routes';
import { LockGate } from '@/features/lock';
import { FEATURES } from './features';
import { Tabs } from './Tabs';

const Stack = createNativeStackNavigator<Routes>();
const SCREENS = FEATURES.flatMap(({ screens }) => Object.entries(screens)) as [keyof Routes, ComponentType][];
/** A stroke or a drag here can start at the left edge, which iOS would take for the swipe back. */
const DRAWN_ON: (keyof Routes)[] = ['scan', 'idCard', 'signaturePad', 'sign', 'redact'];

export function Navigation(): ReactNode {
  const { canvas, isDark } = usePalette();
  const theme = { ...DefaultTheme, dark: isDark, colors: { ...DefaultTheme.colors, background: canvas } };
  return (
    <NavigationContainer theme={theme} documentTitle={{ enabled: false }}>
      <LockGate>
        <LayerHost>
          <Stack.Navigator screenOptions={{ headerShown: false, fullScreenGestureEnabled: false }}>
            <Stack.Screen name="tabs" component={Tabs} />
            {SCREENS.map(([name, screen]) => (
              <Stack.Screen
                key={name}
                name={name}
                component={screen}
                options={{ gestureEnabled: !DRAWN_ON.includes(name) }}
              />
            ))}
          </Stack.Navigator>
        </LayerHost>
        {FEATURES.map(({ Resident }, index) => Resident && <Resident key={index} />)}
        <PasswordPromptHost />
        <ToastHost />
      </LockGate>
    </NavigationContainer>
  );
}
