import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePalette } from '@/components/palette';
import { TAB_GUTTER } from '@/constants/theme';
import type { SearchHit } from '@/services/search/search-library';

interface FileListProps {
  hits: SearchHit[] | undefined;
  /** When this changes, the list goes back to its top. */
  listing: string;
  isGrid: boolean;
  /** Scrolls away. */
  top: ReactNode;
  /** Follows `top`, and stays in view. */
  chips: ReactNode;
  whenEmpty: ReactElement;
  renderHit(hit: SearchHit): ReactElement;
  onEndReached(): void;
}

const GRID_COLUMNS = 3;
const FLOATING_ROOM = 96;
const KEEPS_NO_POSITION = { disabled: true };

export function FileList({
  hits,
  listing,
  isGrid,
  top,
  chips,
  whenEmpty,
  renderHit,
  onEndReached,
}: FileListProps): ReactNode {
  const { canvas } = usePalette();
  const list = useRef<FlashListRef<SearchHit>>(null);
  const topHeight = useRef(0);
  const [isPinned, setIsPinned] = useState(false);
  const inset = isGrid ? TAB_GUTTER : 0;

  useEffect(() => list.current?.scrollToTop({ animated: false }), [listing]);

  // FlashList's own sticky headers are items, and draw a second copy that screen readers would meet.
  const header = (
    <View style={{ marginHorizontal: -inset }}>
      <View onLayout={({ nativeEvent }) => void (topHeight.current = nativeEvent.layout.height)}>{top}</View>
      <View aria-hidden={isPinned}>{chips}</View>
    </View>
  );
  return (
    <View style={styles.list}>
      <FlashList
        ref={list}
        data={hits}
        numColumns={isGrid ? GRID_COLUMNS : 1}
        keyExtractor={({ document }) => document.id}
        renderItem={({ item }) => renderHit(item)}
        ListHeaderComponent={header}
        ListEmptyComponent={whenEmpty}
        onEndReached={onEndReached}
        onEndReachedThreshold={2}
        onScroll={({ nativeEvent: { contentOffset } }) => setIsPinned(contentOffset.y > topHeight.current)}
        maintainVisibleContentPosition={KEEPS_NO_POSITION}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ paddingHorizontal: inset, paddingBottom: FLOATING_ROOM }}
      />
      {isPinned && <View style={[styles.pinned, { backgroundColor: canvas }]}>{chips}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1, marginTop: 4 },
  pinned: { position: 'absolute', top: 0, left: 0, right: 0 },
});
