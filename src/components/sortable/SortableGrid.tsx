import { useMemo, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedReaction,
  useAnimatedRef,
  useAnimatedScrollHandler,
  useSharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { GUTTER } from '@/constants/theme';
import { layout } from '../layout';
import { GAP, heightOf, type Grid } from './grid';
import { SortableCell } from './SortableCell';
import { useDrag } from './use-drag';

interface SortableGridProps<Item> {
  items: readonly Item[];
  keyOf(item: Item): string | number;
  columns: number;
  cellHeight: number;
  renderItem(item: Item, index: number, cellWidth: number): ReactNode;
  /** `to` is the item's index after the move. */
  onMove(from: number, to: number): void;
  header?: ReactNode;
  footer?: ReactNode;
}

const SPARE_ROWS = 1;

/** The cells in and near view, and the lifted one wherever it came from. */
function mountedIndexes(grid: Grid, topRow: number, viewportHeight: number, liftedIndex: number | null): number[] {
  const rows = Math.ceil(viewportHeight / (grid.cellHeight + GAP)) + 1;
  const start = Math.max(0, topRow - SPARE_ROWS) * grid.columns;
  const end = Math.min(grid.count, (topRow + rows + SPARE_ROWS) * grid.columns);
  const indexes = Array.from({ length: Math.max(0, end - start) }, (_, index) => start + index);
  if (liftedIndex === null || liftedIndex >= grid.count || indexes.includes(liftedIndex)) return indexes;
  return liftedIndex < start ? [liftedIndex, ...indexes] : [...indexes, liftedIndex];
}

/** A padded, scrolling page of equal cells. A long press lifts one, and dragging it to an edge scrolls. */
export function SortableGrid<Item>(props: SortableGridProps<Item>): ReactNode {
  const { items, keyOf, columns, cellHeight, renderItem, onMove, header, footer } = props;
  const view = useAnimatedRef<Animated.ScrollView>();
  const offset = useSharedValue(0);
  const [viewport, setViewport] = useState({ width: 0, height: 0 });
  const [contentHeight, setContentHeight] = useState(0);
  const [headerHeight, setHeaderHeight] = useState(0);
  const [topRow, setTopRow] = useState(0);

  const count = items.length;
  const cellWidth = (viewport.width - 2 * GUTTER - (columns - 1) * GAP) / columns;
  const grid = useMemo(() => ({ count, columns, cellWidth, cellHeight }), [count, columns, cellWidth, cellHeight]);
  const gridTop = header ? headerHeight + 2 * GUTTER : GUTTER;
  const scroller = { view, offset, viewportHeight: viewport.height, contentHeight, gridTop };
  const { gesture, ...drag } = useDrag(grid, scroller, onMove);

  const onScroll = useAnimatedScrollHandler((event) => offset.set(event.contentOffset.y));
  useAnimatedReaction(
    () => Math.max(0, Math.floor((offset.get() - gridTop) / (cellHeight + GAP))),
    (row, previous) => {
      if (row !== previous) scheduleOnRN(setTopRow, row);
    },
  );

  const indexes = cellWidth > 0 ? mountedIndexes(grid, topRow, viewport.height, drag.liftedIndex) : [];
  return (
    <Animated.ScrollView
      ref={view}
      onScroll={onScroll}
      scrollEventThrottle={16}
      keyboardShouldPersistTaps="handled"
      // Hidden behind a job's progress it has no size, and keeps its cells.
      onLayout={({ nativeEvent }) => nativeEvent.layout.width > 0 && setViewport(nativeEvent.layout)}
      onContentSizeChange={(_, height) => setContentHeight(height)}
      contentContainerStyle={layout.page}
    >
      {header ? <View onLayout={({ nativeEvent }) => setHeaderHeight(nativeEvent.layout.height)}>{header}</View> : null}
      <GestureDetector gesture={gesture} touchAction="pan-y">
        <View collapsable={false} style={{ height: heightOf(grid) }}>
          {indexes.map((index) => (
            <SortableCell key={keyOf(items[index])} grid={grid} index={index} {...drag}>
              {renderItem(items[index], index, cellWidth)}
            </SortableCell>
          ))}
        </View>
      </GestureDetector>
      {footer}
    </Animated.ScrollView>
  );
}
