import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Icon } from '@/components/Icon';
import { layout } from '@/components/layout';
import { usePalette } from '@/components/palette';
import type { ScanPage } from '@/domain/scan';
import type { Grade } from '@/services/scans/recipe';
import { usePagePicture } from '../hooks/use-page-picture';

interface PagePictureProps {
  page: ScanPage;
  /** A print is the very picture that will be saved. */
  grade: Grade;
  label: string;
}

/** Fills its parent with the cropped and filtered page. */
export function PagePicture({ page, grade, label }: PagePictureProps): ReactNode {
  const { brand } = usePalette();
  const { uri, isCurrent } = usePagePicture(page, grade);
  return (
    <View aria-busy={!isCurrent} style={[layout.fill, layout.centered]}>
      {uri && (
        <Image
          source={{ uri }}
          cachePolicy="none"
          contentFit="contain"
          allowDownscaling={grade !== 'print'}
          accessibilityLabel={label}
          style={StyleSheet.absoluteFill}
        />
      )}
      {!isCurrent && <ActivityIndicator color={brand} aria-hidden />}
      {isCurrent && !uri && <Icon name="alert-circle" color="danger" />}
    </View>
  );
}
