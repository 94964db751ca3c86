import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Badge } from '@/components/Badge';
import { usePalette } from '@/components/palette';
import { Tappable, type TappableProps } from '@/components/Tappable';
import { RADIUS } from '@/constants/theme';
import type { Size } from '@/domain/geometry';
import type { ScanPage } from '@/domain/scan';
import { PagePicture } from './PagePicture';

interface PageThumbnailProps extends Omit<TappableProps, 'label'> {
  page: ScanPage;
  number: number;
  size: Size;
  isCurrent: boolean;
}

export function PageThumbnail({ page, number, size, isCurrent, ...tappable }: PageThumbnailProps): ReactNode {
  const { t } = useTranslation(['common', 'scanner']);
  const { brand, line, card } = usePalette();
  const label = t('page', { page: number });
  return (
    <Tappable
      label={label}
      accessibilityHint={page.isBlurred ? t('scanner:review.blurred') : undefined}
      accessibilityState={{ selected: isCurrent }}
      {...tappable}
      style={[size, styles.tile, { backgroundColor: card, borderColor: isCurrent ? brand : line }]}
    >
      <PagePicture page={page} grade="thumbnail" label={label} />
      <View style={styles.number}>
        <Badge text={page.isBlurred ? `${number} !` : String(number)} tone={page.isBlurred ? 'caution' : 'muted'} />
      </View>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  tile: { borderRadius: RADIUS.thumbnail, borderWidth: 3, overflow: 'hidden' },
  number: { position: 'absolute', left: 2, bottom: 2 },
});
