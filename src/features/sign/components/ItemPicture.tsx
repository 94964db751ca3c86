import { Image } from 'expo-image';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import type { Rect } from '@/domain/geometry';
import { INKS } from '@/domain/signature';
import type { PlacedItem } from '../hooks/use-placements';

/** Android keeps a bitmap as large as an Svg, so a larger one is drawn at this size and enlarged. */
const MAX_SIDE = 900;

export const ItemPicture = memo(function ItemPicture(props: Rect & Pick<PlacedItem, 'content'>): ReactNode {
  const { content, x, y, width, height } = props;
  const drawn = { width: Math.min(MAX_SIDE, Math.ceil(width)), height: Math.min(MAX_SIDE, Math.ceil(height)) };
  // A layout is rounded to whole pixels, each of which can be a point of the page. A transform is exact.
  const transform = [
    { translateX: x },
    { translateY: y },
    { scaleX: width / drawn.width },
    { scaleY: height / drawn.height },
  ];
  return (
    <View aria-hidden style={[styles.picture, drawn, { transform }]}>
      {'uri' in content ? (
        <Image
          source={{ uri: content.uri }}
          cachePolicy="memory"
          contentFit="fill"
          allowDownscaling={false}
          style={drawn}
        />
      ) : (
        <Svg {...drawn} viewBox={`0 0 ${content.outline.width} ${content.outline.height}`} preserveAspectRatio="none">
          <Path d={content.outline.path} fill={INKS.black} />
        </Svg>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  picture: { position: 'absolute', left: 0, top: 0, transformOrigin: 'left top', pointerEvents: 'none' },
});
