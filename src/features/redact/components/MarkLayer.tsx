import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { Tappable } from '@/components/Tappable';
import { FIXED } from '@/constants/theme';
import { clamp, type Point, type Rect, type Size } from '@/domain/geometry';
import type { Marks } from '../hooks/use-marks';

interface MarkLayerProps {
  marks: Marks;
  page: number;
  /** Of the page on screen. */
  size: Size;
  /** Otherwise a drag moves the page. */
  isDrawing: boolean;
}

/** On screen. Anything smaller is a slip of the finger. */
const MIN_SIDE = 4;

function blackOut({ x, y, width, height }: Rect, size: Size): ViewStyle {
  return {
    position: 'absolute',
    left: x * size.width,
    top: y * size.height,
    width: width * size.width,
    height: height * size.height,
    backgroundColor: FIXED.redaction,
  };
}

function rectBetween(from: Point, to: Point, size: Size): Rect {
  const [x1, x2] = [from.x, to.x].map((x) => clamp(x / size.width, 0, 1));
  const [y1, y2] = [from.y, to.y].map((y) => clamp(y / size.height, 0, 1));
  return { x: Math.min(x1, x2), y: Math.min(y1, y2), width: Math.abs(x2 - x1), height: Math.abs(y2 - y1) };
}

/** Shows the marks as the copy will have them, and lets the user draw more. */
export function MarkLayer({ marks, page, size, isDrawing }: MarkLayerProps): ReactNode {
  const { t } = useTranslation('redact');
  const [drawn, setDrawn] = useState<Rect | null>(null);
  const anchor = useSharedValue<Point>({ x: 0, y: 0 });
  const matches = marks.phrases.flatMap((phrase) => phrase.matches).filter((match) => match.page === page);

  const draw = Gesture.Pan()
    .runOnJS(true)
    .enabled(isDrawing)
    .maxPointers(1)
    .minDistance(MIN_SIDE)
    .onBegin(({ x, y }) => anchor.set({ x, y }))
    .onUpdate((finger) => setDrawn(rectBetween(anchor.get(), finger, size)))
    .onEnd((finger, isComplete) => {
      const rect = rectBetween(anchor.get(), finger, size);
      const isLargeEnough = Math.min(rect.width * size.width, rect.height * size.height) >= MIN_SIDE;
      if (isComplete && isLargeEnough) marks.add({ page, rects: [rect] });
    })
    .onFinalize(() => setDrawn(null));

  return (
    <GestureDetector gesture={draw}>
      <View testID="marks" collapsable={false} style={StyleSheet.absoluteFill}>
        {[...matches.flatMap(({ rects }) => rects), ...(drawn ? [drawn] : [])].map((rect, index) => (
          <View key={index} style={[blackOut(rect, size), rect === drawn && { opacity: 0.6 }]} />
        ))}
        {marks.boxes
          .filter((box) => box.page === page)
          .map((box, index) => (
            <Tappable
              key={index}
              label={t('removeBox', { number: index + 1 })}
              hitSlop={12}
              onLongPress={() => marks.remove(box)}
              style={blackOut(box.rects[0], size)}
            />
          ))}
      </View>
    </GestureDetector>
  );
}
