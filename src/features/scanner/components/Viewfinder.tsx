import { CameraView } from 'expo-camera';
import { useEffect, useRef, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Label } from '@/components/Label';
import { layout } from '@/components/layout';
import { Measured } from '@/components/page/Measured';
import { usePalette } from '@/components/palette';
import { RADIUS } from '@/constants/theme';
import { fitWithin, type Quad } from '@/domain/geometry';
import type { Jpeg } from '@/services/contracts/imaging';
import { VIEW_SHAPE } from '../viewfinder';
import { CardGuide } from './CardGuide';
import { EdgeOverlay } from './EdgeOverlay';
import { Glimpse } from './Glimpse';

interface ViewfinderProps {
  outline: Quad | null;
  glimpse?: Jpeg;
  hint: string;
  hasCardGuide: boolean;
  hasTorch: boolean;
  /** Hears of the camera when it is ready, and of null when it has gone. */
  onCamera(camera: CameraView | null): void;
  onFailure(): void;
}

/** The camera runs for as long as this is mounted. */
export function Viewfinder(props: ViewfinderProps): ReactNode {
  const { outline, glimpse, hint, hasCardGuide, hasTorch, onCamera, onFailure } = props;
  const { card } = usePalette();
  const camera = useRef<CameraView>(null);
  useEffect(() => () => onCamera(null), [onCamera]);
  return (
    <Measured>
      {(room) => {
        const size = fitWithin(VIEW_SHAPE, room);
        return (
          <View style={[StyleSheet.absoluteFill, layout.centered]}>
            <View style={[size, styles.view, { backgroundColor: card }]}>
              <CameraView
                ref={camera}
                ratio="4:3"
                animateShutter={false}
                enableTorch={hasTorch}
                onCameraReady={() => onCamera(camera.current)}
                onMountError={onFailure}
                style={StyleSheet.absoluteFill}
              />
              {hasCardGuide && <CardGuide {...size} />}
              {outline && <EdgeOverlay outline={outline} {...size} />}
              <View style={[styles.hint, { backgroundColor: card }]}>
                <Label type="hint" centered aria-live="polite">
                  {hint}
                </Label>
              </View>
              {glimpse && <Glimpse picture={glimpse} {...size} />}
            </View>
          </View>
        );
      }}
    </Measured>
  );
}

const styles = StyleSheet.create({
  view: { alignItems: 'center', justifyContent: 'flex-end', overflow: 'hidden' },
  hint: { margin: 12, paddingHorizontal: 14, paddingVertical: 8, borderRadius: RADIUS.card },
});
