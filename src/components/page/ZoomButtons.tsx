import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SHADOW } from '@/constants/theme';
import { IconButton } from '../Button';
import { usePalette } from '../palette';
import { BUTTONS_CLEARANCE, zoomAround } from './camera';
import { PAGE_GAP } from './page-layout';
import type { CameraRig } from './use-camera';

const STEP = 1.6;

export const ZoomButtons = memo(function ZoomButtons({ rig, zoom }: { rig: CameraRig; zoom: number }): ReactNode {
  const { t } = useTranslation('viewer');
  const { card, line } = usePalette();
  const { viewport, maxZoom } = rig.bounds;

  function zoomBy(steps: number): void {
    const camera = rig.read();
    const middle = { x: viewport.width / 2, y: (viewport.height - BUTTONS_CLEARANCE) / 2 };
    const step = Math.round(Math.log(camera.zoom) / Math.log(STEP)) + steps;
    rig.glideTo(zoomAround(camera, middle, STEP ** step, rig.bounds));
  }

  return (
    <View style={[styles.capsule, SHADOW.dock, { backgroundColor: card, borderColor: line }]}>
      <IconButton
        icon="minus"
        label={t('zoomOut')}
        disabled={zoom <= 1}
        onPress={() => zoomBy(-1)}
        style={styles.button}
      />
      <IconButton
        icon="plus"
        label={t('zoomIn')}
        disabled={zoom >= maxZoom}
        onPress={() => zoomBy(1)}
        style={styles.button}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  capsule: {
    position: 'absolute',
    right: PAGE_GAP,
    bottom: 8,
    flexDirection: 'row',
    borderRadius: RADIUS.round,
    borderWidth: 1,
  },
  button: { height: 44 },
});
