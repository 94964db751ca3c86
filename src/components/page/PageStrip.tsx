import { memo, useEffect, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, useWindowDimensions, View } from 'react-native';
import { RADIUS, SHADOW } from '@/constants/theme';
import { clamp, fitWithin, type Size } from '@/domain/geometry';
import type { OpenDocument } from '@/services/documents/open-documents';
import { Label } from '../Label';
import { layout } from '../layout';
import { usePalette } from '../palette';
import { Tappable } from '../Tappable';
import { PageImage } from './PageImage';

const CELL_WIDTH = 60;
const THUMBNAIL: Size = { width: 48, height: 58 };
const BORDER = 3;

interface PageStripProps {
  document: OpenDocument;
  page: number;
  onSelect(page: number): void;
  /** These carry a dot. */
  markedPages?: Iterable<number>;
}

interface CellProps extends Omit<PageStripProps, 'markedPages'> {
  isCurrent: boolean;
  isMarked: boolean;
}

const Cell = memo(function Cell({ document, page, isCurrent, isMarked, onSelect }: CellProps): ReactNode {
  const { t } = useTranslation(['common', 'viewer']);
  const { brand, card } = usePalette();
  const { width } = fitWithin(document.pageSizes[page - 1], THUMBNAIL);
  return (
    <Tappable
      label={t('page', { page })}
      accessibilityHint={isMarked ? t('viewer:markedPage') : undefined}
      accessibilityState={{ selected: isCurrent }}
      onPress={() => onSelect(page)}
      style={styles.cell}
    >
      <View aria-hidden style={[layout.centered, styles.slot]}>
        <View style={isCurrent ? [styles.current, { borderColor: brand }] : SHADOW.page}>
          <PageImage document={document} page={page} width={width} isThumbnail />
          {isMarked && <View style={[styles.dot, { backgroundColor: brand, borderColor: card }]} />}
        </View>
      </View>
      <Label type="badge" color={isCurrent ? 'brand' : 'muted'} numberOfLines={1} maxFontSizeMultiplier={1.5}>
        {page}
      </Label>
    </Tappable>
  );
});

/** A row of numbered thumbnails that keeps the current page in its middle. */
export const PageStrip = memo(function PageStrip({ document, page, onSelect, markedPages }: PageStripProps): ReactNode {
  const { card, line } = usePalette();
  const list = useRef<FlatList<Size>>(null);
  const centredPage = useRef(page);
  const cellsInView = Math.ceil(useWindowDimensions().width / CELL_WIDTH);
  const lastStart = Math.max(0, document.pageSizes.length - cellsInView);
  const [firstIndex] = useState(clamp(page - Math.ceil(cellsInView / 2), 0, lastStart));
  const marked = new Set(markedPages);

  useEffect(() => {
    const distance = Math.abs(page - centredPage.current);
    centredPage.current = page;
    list.current?.scrollToIndex({
      index: page - 1,
      viewPosition: 0.5,
      animated: distance > 0 && distance < cellsInView,
    });
  }, [page, cellsInView]);

  return (
    <FlatList
      ref={list}
      horizontal
      data={document.pageSizes}
      renderItem={({ index }) => (
        <Cell
          document={document}
          page={index + 1}
          isCurrent={index + 1 === page}
          isMarked={marked.has(index + 1)}
          onSelect={onSelect}
        />
      )}
      getItemLayout={(_, index) => ({ index, length: CELL_WIDTH, offset: index * CELL_WIDTH })}
      onLayout={() => list.current?.scrollToIndex({ index: page - 1, viewPosition: 0.5, animated: false })}
      initialScrollIndex={firstIndex}
      // The rest follow in batches, after the page above has been asked for.
      initialNumToRender={1}
      maxToRenderPerBatch={4}
      windowSize={2}
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.cells}
      style={[styles.strip, { backgroundColor: card, borderColor: line }]}
    />
  );
});

const styles = StyleSheet.create({
  strip: { flexGrow: 0, flexShrink: 0, borderTopWidth: StyleSheet.hairlineWidth },
  cells: { flexGrow: 1, justifyContent: 'center' },
  cell: { width: CELL_WIDTH, alignItems: 'center', gap: 2, paddingTop: 8, paddingBottom: 6 },
  slot: { height: THUMBNAIL.height + 2 * BORDER },
  current: { borderWidth: BORDER, borderRadius: RADIUS.page },
  dot: { position: 'absolute', top: -6, right: -6, width: 14, height: 14, borderRadius: RADIUS.round, borderWidth: 2 },
});
