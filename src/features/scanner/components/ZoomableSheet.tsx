import { useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { CameraGestures } from '@/components/page/CameraGestures';
import { Measured } from '@/components/page/Measured';
import { layOutPage } from '@/components/page/page-layout';
import { useCameraRig, useSight } from '@/components/page/use-camera';
import { ZoomButtons } from '@/components/page/ZoomButtons';
import { FIXED } from '@/constants/theme';
import type { Size } from '@/domain/geometry';
import type { Sheet } from '@/domain/scan-layout';

const DRAG_SLOP = 6;

function FittedSheet({ points, pictures, viewport }: Sheet<ReactNode> & { viewport: Size }): ReactNode {
  const { width, height } = points;
  const { frames, bounds } = useMemo(() => layOutPage([{ width, height }], 1, viewport), [width, height, viewport]);
  const [paper] = frames;
  const rig = useCameraRig(bounds, { x: 0, y: 0, zoom: 1 });
  const sight = useSight(rig);
  const { x, y, zoom } = rig;
  const placement = useAnimatedStyle(() => ({
    transform: [
      { translateX: paper.x * zoom.get() - x.get() },
      { translateY: paper.y * zoom.get() - y.get() },
      { scale: zoom.get() },
    ],
  }));
  const scale = paper.width / width;
  return (
    <>
      <CameraGestures rig={rig} dragSlop={DRAG_SLOP}>
        <Animated.View style={[styles.paper, { width: paper.width, height: paper.height }, placement]}>
          {pictures.map(({ image, frame }, index) => (
            <View
              key={index}
              style={[
                styles.picture,
                {
                  left: frame.x * scale,
                  top: frame.y * scale,
                  width: frame.width * scale,
                  height: frame.height * scale,
                },
              ]}
            >
              {image}
            </View>
          ))}
        </Animated.View>
      </CameraGestures>
      <ZoomButtons rig={rig} zoom={sight.settled.zoom} />
    </>
  );
}

/** Fills its parent with one page of the PDF to be. */
export function ZoomableSheet(sheet: Sheet<ReactNode>): ReactNode {
  return <Measured>{(viewport) => <FittedSheet {...sheet} viewport={viewport} />}</Measured>;
}

const styles = StyleSheet.create({
  paper: { position: 'absolute', left: 0, top: 0, transformOrigin: 'left top', backgroundColor: FIXED.paper },
  picture: { position: 'absolute', pointerEvents: 'none' },
});
