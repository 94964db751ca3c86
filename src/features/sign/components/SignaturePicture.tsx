import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { layout } from '@/components/layout';
import { usePalette } from '@/components/palette';
import { FIXED, RADIUS } from '@/constants/theme';

/** A signature on white paper, in both themes. */
export function SignaturePicture({ uri, label = '' }: { uri: string; label?: string }): ReactNode {
  return (
    <View style={[styles.paper, { borderColor: usePalette().line }]}>
      <Image
        source={{ uri }}
        accessible={label !== ''}
        accessibilityLabel={label}
        cachePolicy="memory"
        contentFit="contain"
        style={layout.fill}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  paper: { height: 104, padding: 14, borderRadius: RADIUS.field, borderWidth: 1, backgroundColor: FIXED.paper },
});
