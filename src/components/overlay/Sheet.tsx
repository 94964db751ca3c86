import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { IconName } from '@/constants/icons';
import { GUTTER, RADIUS, type ColorName } from '@/constants/theme';
import { IconButton } from '../Button';
import { IconTile } from '../Icon';
import { Label } from '../Label';
import { layout } from '../layout';
import { usePalette } from '../palette';
import { MenuRow } from '../Rows';
import { Tappable, type TappableProps } from '../Tappable';
import { useArrival } from '../use-arrival';
import { Layer } from './layers';
import { Scrim } from './Scrim';

interface SheetProps {
  title: string;
  onClose(): void;
  /** For a list that scrolls by itself: the sheet takes its full height, and adds no padding. */
  holdsList?: boolean;
  children: ReactNode;
}

function SheetPanel({ title, onClose, holdsList, children }: SheetProps): ReactNode {
  const { t } = useTranslation();
  const { card, line } = usePalette();
  const colors = { backgroundColor: card, borderColor: line, paddingBottom: useSafeAreaInsets().bottom };
  const arrival = useArrival(300);
  const slide = useAnimatedStyle(() => ({ transform: [{ translateY: (1 - arrival.get()) * 320 }] }));
  return (
    <Animated.View
      role="dialog"
      aria-modal
      aria-label={title}
      style={[styles.panel, holdsList && layout.fill, colors, slide]}
    >
      <View style={[styles.handle, { backgroundColor: line }]} />
      <View style={[layout.row, styles.titleRow]}>
        <Label type="button" role="heading" numberOfLines={2} style={layout.fill}>
          {title}
        </Label>
        <IconButton icon="x" color="muted" label={t('close')} onPress={onClose} />
      </View>
      {holdsList ? (
        children
      ) : (
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
          {children}
        </ScrollView>
      )}
    </Animated.View>
  );
}

/** Open for as long as it is mounted. */
export function Sheet(sheet: SheetProps): ReactNode {
  return (
    <Layer>
      <Scrim placement="flex-end" onDismiss={sheet.onClose}>
        <SheetPanel {...sheet} />
      </Scrim>
    </Layer>
  );
}

export function SheetRow(row: ComponentProps<typeof MenuRow>): ReactNode {
  return <MenuRow {...row} style={{ borderTopWidth: StyleSheet.hairlineWidth, borderColor: usePalette().line }} />;
}

/** Three SheetTiles to a row, or two when the text is large. */
export function SheetGrid({ children }: { children: ReactNode }): ReactNode {
  return <View style={styles.grid}>{children}</View>;
}

export function SheetTile({
  icon,
  fill,
  color,
  ...tappable
}: TappableProps & { icon: IconName; fill: string; color?: ColorName }): ReactNode {
  const width = useWindowDimensions().fontScale > 1.15 ? '50%' : '33.33%';
  return (
    <Tappable {...tappable} style={[styles.tile, { width }]}>
      <IconTile name={icon} size={40} fill={fill} color={color} />
      <Label type="caption" centered maxFontSizeMultiplier={1.7}>
        {tappable.label}
      </Label>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  panel: {
    width: '100%',
    maxHeight: '86%',
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    borderWidth: 1,
    borderBottomWidth: 0,
  },
  handle: { alignSelf: 'center', width: 40, height: 4, marginTop: 8, borderRadius: RADIUS.round },
  titleRow: { paddingLeft: GUTTER, paddingRight: 4 },
  content: { paddingHorizontal: GUTTER, paddingBottom: GUTTER },
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  tile: { alignItems: 'center', gap: 6, paddingVertical: 10, paddingHorizontal: 2 },
});
