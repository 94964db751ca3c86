import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { layout } from '@/components/layout';
import { usePalette } from '@/components/palette';
import { GUTTER, RADIUS } from '@/constants/theme';

const NAME_WIDTHS = ['70%', '55%', '80%', '60%', '45%'] as const;

export function SkeletonRows(): ReactNode {
  const { t } = useTranslation('files');
  const grey = { backgroundColor: usePalette().line };
  return (
    <View accessible role="img" aria-label={t('loading')}>
      {NAME_WIDTHS.map((width) => (
        <View key={width} style={[layout.row, styles.row]}>
          <View style={[styles.tile, grey]} />
          <View style={[layout.fill, layout.tightStack]}>
            <View style={[styles.line, grey, { width }]} />
            <View style={[styles.line, grey]} />
          </View>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { height: 72, paddingHorizontal: GUTTER },
  tile: { width: 44, height: 44, borderRadius: RADIUS.thumbnail },
  line: { width: '40%', height: 12, borderRadius: RADIUS.page },
});
