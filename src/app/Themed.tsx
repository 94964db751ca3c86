import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { PaletteContext } from '@/components/palette';
import { PALETTES } from '@/constants/theme';
import { ignore } from '@/domain/ignore';
import { usePreferences } from '@/services/preferences';

export function Themed({ children }: { children: ReactNode }): ReactNode {
  const systemTheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const theme = usePreferences((preferences) => preferences.theme);
  const palette = PALETTES[theme === 'system' ? systemTheme : theme];
  useEffect(() => void setBackgroundColorAsync(palette.canvas).catch(ignore), [palette]);
  return (
    <PaletteContext value={palette}>
      <StatusBar style={palette.isDark ? 'light' : 'dark'} />
      {children}
    </PaletteContext>
  );
}
