import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Badge } from '@/components/Badge';
import { IconButton } from '@/components/Button';
import { Label } from '@/components/Label';
import { layout } from '@/components/layout';
import { usePalette } from '@/components/palette';
import { Card } from '@/components/Surfaces';
import { FIXED, TOUCH_TARGET } from '@/constants/theme';
import type { ImageList } from '../hooks/use-image-list';

const PICTURE_HEIGHT = 124;
const NAME_HEIGHT = 16;

export function imageCellHeight(fontScale: number): number {
  return PICTURE_HEIGHT + TOUCH_TARGET + NAME_HEIGHT * Math.min(fontScale, 2);
}

export function ImageCell({ list, index }: { list: ImageList; index: number }): ReactNode {
  const { t } = useTranslation('convert');
  const { line } = usePalette();
  const image = list.images[index];
  const { name, uri } = image;
  return (
    <Card style={styles.cell}>
      <View style={[styles.picture, { borderColor: line }]}>
        <Image
          source={{ uri }}
          accessibilityLabel={name}
          contentFit="contain"
          cachePolicy="memory"
          style={layout.fill}
        />
        <View style={styles.number}>
          <Badge text={String(index + 1)} tone="brand" />
        </View>
      </View>
      <Label type="caption" color="muted" centered numberOfLines={1} ellipsizeMode="middle" style={styles.name}>
        {name}
      </Label>
      <View style={styles.actions}>
        <IconButton
          icon="arrow-left"
          label={t('images.moveEarlier', { name })}
          disabled={index === 0}
          onPress={() => list.move(index, index - 1)}
          style={layout.fill}
        />
        <IconButton
          icon="arrow-right"
          label={t('images.moveLater', { name })}
          disabled={index === list.images.length - 1}
          onPress={() => list.move(index, index + 1)}
          style={layout.fill}
        />
        <IconButton
          icon="x-circle"
          color="danger"
          label={t('images.remove', { name })}
          onPress={() => list.remove(image)}
          style={layout.fill}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  cell: { flex: 1, gap: 0, padding: 0, overflow: 'hidden' },
  // On paper, as a transparent picture will be.
  picture: { flex: 1, backgroundColor: FIXED.paper, borderBottomWidth: 1, pointerEvents: 'none' },
  number: { position: 'absolute', top: 8, left: 8 },
  name: { flexShrink: 0, paddingHorizontal: 8, paddingTop: 8 },
  actions: { flexDirection: 'row' },
});
