import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { usePalette } from '@/components/palette';
import { FIXED, RADIUS } from '@/constants/theme';
import { clamp, type Point } from '@/domain/geometry';
import { CropOutline } from './CropOutline';

const LENS = { width: 112, height: 112 };
const POWER = 3;
/** From the corner to the lens's middle, which clears the finger. */
const DISTANCE = 104;

/** Shows the spot under the finger, above it where there is room, and else beside it. */
export function Magnifier({ focus, ...crop }: ComponentProps<typeof CropOutline> & { focus: Point }): ReactNode {
  const { t } = useTranslation('scanner');
  const { card } = usePalette();
  const { frame, view } = crop;
  const radius = LENS.width / 2;
  const [x, y] = [frame.x + focus.x * frame.width, frame.y + focus.y * frame.height];
  const aside = y < DISTANCE + radius ? Math.sign(view.width / 2 - x || 1) * DISTANCE : 0;
  const left = clamp(x + aside - radius, 0, view.width - LENS.width);
  const top = clamp(y - DISTANCE - radius, 0, view.height - LENS.height);
  const [width, height] = [frame.width * POWER, frame.height * POWER];
  const enlarged = { x: radius - focus.x * width, y: radius - focus.y * height, width, height };
  return (
    <View role="img" aria-label={t('crop.magnifier')} style={[styles.lens, { left, top, backgroundColor: card }]}>
      <CropOutline {...crop} view={LENS} frame={enlarged} />
      <View style={[StyleSheet.absoluteFill, styles.rim]} />
    </View>
  );
}

const styles = StyleSheet.create({
  lens: { ...LENS, position: 'absolute', borderRadius: RADIUS.round, overflow: 'hidden', pointerEvents: 'none' },
  rim: { borderRadius: RADIUS.round, borderWidth: 3, borderColor: FIXED.paper },
});
