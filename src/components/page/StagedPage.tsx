import type { ReactNode } from 'react';
import { PixelRatio, StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { SHADOW } from '@/constants/theme';
import type { Rect, Size } from '@/domain/geometry';
import type { OpenDocument } from '@/services/documents/open-documents';
import { wholePageWidthPx } from '@/services/rendering/tiles';
import { areaInView } from './camera';
import { partWithin, type PageFrame } from './page-layout';
import { PageImage } from './PageImage';
import { SharpTiles } from './SharpTiles';
import type { CameraRig, Sight } from './use-camera';

/** A picture stretched by less than this still looks sharp. */
const UNNOTICED_STRETCH = 1.05;

/** A page's size on screen, at the zoom that last settled. */
export interface ShownPage extends Size {
  page: number;
  zoom: number;
  /** The part that is in view, in fractions of the page. */
  area: Rect;
}

export interface StagedPageProps {
  document: OpenDocument;
  frame: PageFrame;
  rig: CameraRig;
  sight: Sight;
  overlay?(shown: ShownPage): ReactNode;
}

/** Each page is placed by itself: the offsets of a long document are too large for a view's own arithmetic. */
export function StagedPage({ document, frame, rig, sight, overlay }: StagedPageProps): ReactNode {
  const { page, x: left, y: top, width, height } = frame;
  const { x, y, zoom: liveZoom, bounds } = rig;
  const density = PixelRatio.get();
  const placement = useAnimatedStyle(() => ({
    transform: [
      { translateX: Math.round((left * liveZoom.get() - x.get()) * density) / density },
      { translateY: Math.round((top * liveZoom.get() - y.get()) * density) / density },
      { scale: liveZoom.get() },
    ],
  }));

  const { zoom } = sight.settled;
  const size = { width: width * zoom, height: height * zoom };
  const view = areaInView(sight.latest, bounds.viewport);
  const isInView = top < view.y + view.height && top + height > view.y + 1;
  const isStretched = size.width * density > wholePageWidthPx(frame, width * density) * UNNOTICED_STRETCH;
  const area = partWithin(frame, areaInView(sight.settled, bounds.viewport));

  return (
    <Animated.View style={[styles.layer, SHADOW.page, { width, height }, placement]}>
      <PageImage document={document} page={page} width={width} isOutOfView={!isInView} />
      {/* Laid out at full size and scaled back, so that the two scales cancel at rest and no frame shows a jump. */}
      <View style={[styles.layer, size, { transform: [{ scale: 1 / zoom }] }]}>
        {isStretched && <SharpTiles document={document} page={page} width={size.width} area={area} />}
        {overlay?.({ ...size, page, zoom, area })}
      </View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({ layer: { position: 'absolute', left: 0, top: 0, transformOrigin: 'left top' } });
