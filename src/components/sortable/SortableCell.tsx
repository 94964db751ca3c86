import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, useDerivedValue, withTiming } from 'react-native-reanimated';
import { originOf, placeDuringMove, type Grid } from './grid';
import type { Drag } from './use-drag';

interface SortableCellProps extends Drag {
  grid: Grid;
  index: number;
  children: ReactNode;
}

const GLIDE = { duration: 200 };

/** How much wider a lifted cell is, in points. */
const LIFT = 12;

export function SortableCell({ grid, index, liftedIndex, corner, target, children }: SortableCellProps): ReactNode {
  const isLifted = index === liftedIndex;
  const heldAt = useDerivedValue(() => (isLifted ? corner.get() : null));
  const position = useAnimatedStyle(() => {
    const held = heldAt.get();
    const { x, y } = originOf(grid, liftedIndex === null ? index : placeDuringMove(index, liftedIndex, target.get()));
    return {
      transform: [
        { translateX: held ? held.x : withTiming(x, GLIDE) },
        { translateY: held ? held.y : withTiming(y, GLIDE) },
        { scale: withTiming(held ? 1 + LIFT / grid.cellWidth : 1, GLIDE) },
      ],
    };
  });
  return (
    <Animated.View
      style={[styles.cell, { width: grid.cellWidth, height: grid.cellHeight }, isLifted && styles.lifted, position]}
    >
      {children}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  cell: { position: 'absolute', left: 0, top: 0 },
  lifted: { zIndex: 1, opacity: 0.92 },
});
