import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View, type ViewProps } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { Tappable } from '@/components/Tappable';
import { FIXED, RADIUS, TILE_COLORS } from '@/constants/theme';
import type { Rect, Size } from '@/domain/geometry';
import { mapRect, scaling } from '@/domain/matrix';
import { movedBy, scaledBy, TICK } from '@/domain/placement';
import { useItemGestures, type Reshape } from '../hooks/use-item-gestures';
import type { PlacedItem } from '../hooks/use-placements';
import { grown, placedAt } from '../screen-rects';
import { handleAt, Knob } from './Handle';
import { ItemPicture } from './ItemPicture';

interface ItemViewProps extends Pick<PlacedItem, 'content'> {
  rect: Rect;
  pageSize: Size;
  /** Points of the screen to one of the page. */
  scale: number;
  isSelected: boolean;
  onSelect(): void;
  onReshape(reshape: Reshape): void;
  onEdit(): void;
  onRemove(): void;
}

const FRAME_GAP = 5;
const FINGER = 44;
const STEP_POINTS = 12;
const STEP_FACTOR = 1.15;

/** What a screen reader offers in place of dragging. */
const STEPS = {
  left: (rect, page) => movedBy(rect, { x: -STEP_POINTS, y: 0 }, page),
  right: (rect, page) => movedBy(rect, { x: STEP_POINTS, y: 0 }, page),
  up: (rect, page) => movedBy(rect, { x: 0, y: -STEP_POINTS }, page),
  down: (rect, page) => movedBy(rect, { x: 0, y: STEP_POINTS }, page),
  larger: (rect, page) => scaledBy(rect, STEP_FACTOR, page),
  smaller: (rect, page) => scaledBy(rect, 1 / STEP_FACTOR, page),
} satisfies Record<string, (rect: Rect, page: Size) => Rect>;

type Step = keyof typeof STEPS;

/** A signature or a text on the page. Its parts are siblings, since a phone passes no touch outside a parent. */
export function ItemView(props: ItemViewProps): ReactNode {
  const { content, pageSize, scale, isSelected, onSelect, onReshape, onEdit, onRemove } = props;
  const { t } = useTranslation('sign');
  const { held, dragOrPinch, pullCorner } = useItemGestures(props);
  const shown = mapRect(scaling(scale), held);
  const page = { width: pageSize.width * scale, height: pageSize.height * scale };
  const frame = grown(shown, FRAME_GAP);
  const text = 'text' in content ? content.text : undefined;
  const textKind = text === TICK ? 'tick' : 'text';
  const kind = text === undefined ? 'signature' : textKind;

  function offering(...steps: Step[]): ViewProps {
    return {
      accessibilityActions: steps.map((name) => ({ name, label: t(`placed.${name}`) })),
      onAccessibilityAction: ({ nativeEvent }) =>
        onReshape((rect) => STEPS[nativeEvent.actionName as Step](rect, pageSize)),
    };
  }

  return (
    <>
      <ItemPicture content={content} {...shown} />
      <GestureDetector gesture={dragOrPinch}>
        <View collapsable={false} style={placedAt(grown(shown, isSelected ? FINGER / 3 : 0, FINGER))}>
          <Pressable
            role="button"
            aria-label={t(`placed.${kind}`, { text })}
            {...offering('left', 'right', 'up', 'down')}
            onPress={onSelect}
            style={StyleSheet.absoluteFill}
          />
        </View>
      </GestureDetector>
      {isSelected && (
        <>
          <View style={[placedAt(frame), styles.frame]} />
          {kind === 'text' && (
            <Tappable label={t('placed.edit')} onPress={onEdit} style={handleAt(frame, 'top', 'left', page)}>
              <Knob icon="edit-2" />
            </Tappable>
          )}
          <Tappable label={t('placed.remove')} onPress={onRemove} style={handleAt(frame, 'top', 'right', page)}>
            <Knob icon="x" fill={TILE_COLORS.red} />
          </Tappable>
          <GestureDetector gesture={pullCorner}>
            <View
              accessible
              role="button"
              aria-label={t('placed.resize')}
              {...offering('larger', 'smaller')}
              collapsable={false}
              style={handleAt(frame, 'bottom', 'right', page)}
            >
              <Knob icon={{ material: 'arrow-top-left-bottom-right' }} />
            </View>
          </GestureDetector>
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  frame: {
    borderWidth: 2,
    borderStyle: 'dashed',
    borderRadius: RADIUS.page,
    borderColor: FIXED.selectionOnPaper,
    pointerEvents: 'none',
  },
});
