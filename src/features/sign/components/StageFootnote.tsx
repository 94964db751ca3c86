import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Chip } from '@/components/Choices';
import { Label } from '@/components/Label';
import { layout } from '@/components/layout';
import { usePalette } from '@/components/palette';
import { RADIUS, TAB_GUTTER, TOUCH_TARGET } from '@/constants/theme';
import type { Placements } from '../hooks/use-placements';

interface StageFootnoteProps {
  placements: Placements;
  /** What to do first. */
  hint?: string;
  isUpdating: boolean;
}

/** Floats under the page, beside the zoom buttons. */
export function StageFootnote({ placements: { selected, change }, hint, isUpdating }: StageFootnoteProps): ReactNode {
  const { t } = useTranslation('sign');
  const { brand, well } = usePalette();
  return (
    <View style={[layout.tightRow, styles.corner]}>
      {isUpdating && <ActivityIndicator color={brand} accessible accessibilityLabel={t('form.updating')} />}
      {selected && (
        <Chip
          icon="copy"
          label={t('placed.repeat')}
          isChosen={selected.repeats ?? false}
          onPress={() => change(selected.id, ({ repeats }) => ({ repeats: !repeats }))}
        />
      )}
      {hint !== undefined && (
        <Label
          type="caption"
          color="muted"
          maxFontSizeMultiplier={1.3}
          style={[styles.hint, { backgroundColor: well }]}
        >
          {hint}
        </Label>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  corner: {
    position: 'absolute',
    left: TAB_GUTTER,
    right: 2 * (TOUCH_TARGET + TAB_GUTTER),
    bottom: 6,
    minHeight: TOUCH_TARGET,
    pointerEvents: 'box-none',
  },
  hint: { paddingHorizontal: 6, paddingVertical: 4, borderRadius: RADIUS.thumbnail },
});
