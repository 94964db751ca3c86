import type { ReactNode } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { ColorName } from '@/constants/theme';
import { layout } from './layout';
import { usePalette } from './palette';

/** The root of a screen of the stack: clear of the system's bars and of the keyboard. The tabs share one. */
export function Screen({
  background = 'canvas',
  children,
}: {
  background?: ColorName;
  children: ReactNode;
}): ReactNode {
  const { top, bottom } = useSafeAreaInsets();
  return (
    <View style={[layout.fill, { backgroundColor: usePalette()[background], paddingTop: top, paddingBottom: bottom }]}>
      <KeyboardAvoidingView behavior="padding" style={layout.fill}>
        <View style={layout.fill}>{children}</View>
      </KeyboardAvoidingView>
    </View>
  );
}
