import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { layout } from '@/components/layout';
import { FIXED, RADIUS, TOUCH_TARGET } from '@/constants/theme';
import { frameAround, moveCorner, placeQuad } from '@/domain/crop';
import type { Point, Quad, Size } from '@/domain/geometry';
import { CropOutline } from './CropOutline';
import { Magnifier } from './Magnifier';

const CORNER_NAMES = ['topLeft', 'topRight', 'bottomRight', 'bottomLeft'] as const;
/** Keeps the handles clear of the system's edge gestures. */
const MARGIN = 36;
/** What a screen reader offers in place of a drag, in points. */
const NUDGES = { left: { x: -6, y: 0 }, right: { x: 6, y: 0 }, up: { x: 0, y: -6 }, down: { x: 0, y: 6 } };

type Nudge = keyof typeof NUDGES;

interface HandleProps extends Point {
  label: string;
  /** Both take the way that the finger has gone since it came down. */
  onDrag(shift: Point): void;
  onDrop(shift: Point): void;
}

function Handle({ x, y, label, onDrag, onDrop }: HandleProps): ReactNode {
  const { t } = useTranslation('scanner');
  const drag = Gesture.Pan()
    .runOnJS(true)
    .minDistance(0)
    .onBegin(() => onDrag({ x: 0, y: 0 }))
    .onUpdate(({ translationX, translationY }) => onDrag({ x: translationX, y: translationY }))
    .onFinalize(({ translationX, translationY }) => onDrop({ x: translationX, y: translationY }));
  return (
    <GestureDetector gesture={drag}>
      <View
        accessible
        role="button"
        aria-label={label}
        accessibilityActions={(Object.keys(NUDGES) as Nudge[]).map((name) => ({ name, label: t(`crop.move.${name}`) }))}
        onAccessibilityAction={({ nativeEvent }) => onDrop(NUDGES[nativeEvent.actionName as Nudge])}
        style={[layout.centered, styles.target, { left: x - TOUCH_TARGET / 2, top: y - TOUCH_TARGET / 2 }]}
      >
        <View style={styles.handle} />
      </View>
    </GestureDetector>
  );
}

interface CropEditorProps {
  uri: string;
  photoSize: Size;
  view: Size;
  corners: Quad;
  onChange(corners: Quad): void;
}

export function CropEditor({ uri, photoSize, view, corners, onChange }: CropEditorProps): ReactNode {
  const { t } = useTranslation('scanner');
  const [held, setHeld] = useState<{ index: number; shift: Point } | null>(null);
  // The frame follows the corners only when one is let go, so nothing moves under the finger.
  const frame = frameAround(photoSize, corners, view, MARGIN);
  const shifted = (index: number, { x, y }: Point): Quad =>
    moveCorner(corners, index, { x: corners[index].x + x / frame.width, y: corners[index].y + y / frame.height });
  const crop = { uri, view, frame, corners: held ? shifted(held.index, held.shift) : corners };
  return (
    <>
      <CropOutline {...crop} />
      {placeQuad(crop.corners, frame).map((point, index) => (
        <Handle
          key={CORNER_NAMES[index]}
          {...point}
          label={t(`crop.${CORNER_NAMES[index]}`)}
          onDrag={(shift) => setHeld({ index, shift })}
          onDrop={(shift) => {
            setHeld(null);
            onChange(shifted(index, shift));
          }}
        />
      ))}
      {held && <Magnifier {...crop} focus={crop.corners[held.index]} />}
    </>
  );
}

const styles = StyleSheet.create({
  target: { position: 'absolute', width: TOUCH_TARGET, height: TOUCH_TARGET },
  handle: {
    width: 24,
    height: 24,
    borderRadius: RADIUS.round,
    borderWidth: 3,
    borderColor: FIXED.paper,
    backgroundColor: FIXED.edge,
  },
});
