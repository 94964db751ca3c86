import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS } from '@/constants/theme';
import type { DocumentRecord } from '@/domain/document';
import { useThumbnail } from '@/services/thumbnails/use-thumbnail';
import { Icon } from '../Icon';
import { layout } from '../layout';
import { usePalette } from '../palette';

interface DocumentThumbnailProps {
  document: DocumentRecord;
  /** The side of a square tile. Without one, it is a sheet of paper as wide as its parent. */
  size?: number;
}

/** The first page. An icon stands in until that is drawn, and for a document that needs a password. */
export function DocumentThumbnail({ document, size }: DocumentThumbnailProps): ReactNode {
  const { dangerWash, line, mutedWash } = usePalette();
  const { uri, version, noteMissing } = useThumbnail(document);
  const shape = size ? { width: size, height: size } : styles.sheet;
  return (
    <View aria-hidden style={[layout.centered, styles.tile, shape, { backgroundColor: dangerWash, borderColor: line }]}>
      <Icon name="file-text" size={size ? size / 2 : 36} color="danger" />
      {uri && (
        <Image
          key={version}
          source={{ uri }}
          accessibilityLabel=""
          cachePolicy="memory"
          contentFit={size ? 'cover' : 'contain'}
          contentPosition={size ? 'top' : 'center'}
          onError={noteMissing}
          style={[StyleSheet.absoluteFill, { backgroundColor: mutedWash }]}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { borderRadius: RADIUS.thumbnail, borderWidth: 1, overflow: 'hidden' },
  sheet: { width: '100%', aspectRatio: 3 / 4 },
});
