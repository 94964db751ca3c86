import { useEffect, useRef, type ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { layout } from '@/components/layout';
import { GUTTER } from '@/constants/theme';
import type { ScanPage } from '@/domain/scan';
import { PageThumbnail } from './PageThumbnail';

export const THUMBNAIL = { width: 52, height: 68 };
const STRIDE = THUMBNAIL.width + 8;
const SHOWN_BEFORE_CURRENT = 2;

interface ThumbnailStripProps {
  pages: ScanPage[];
  /** Without one, the strip follows its last page. */
  current?: number;
  onOpen(pageId: string): void;
  /** Stands at the strip's end. */
  children?: ReactNode;
}

export function ThumbnailStrip({ pages, current, onOpen, children }: ThumbnailStripProps): ReactNode {
  const list = useRef<FlatList<ScanPage>>(null);
  const offset = Math.max(0, (current ?? pages.length) - SHOWN_BEFORE_CURRENT) * STRIDE;
  useEffect(() => list.current?.scrollToOffset({ offset }), [offset]);
  return (
    <View style={[layout.tightRow, styles.row]}>
      <FlatList
        ref={list}
        horizontal
        data={pages}
        extraData={current}
        initialNumToRender={1}
        windowSize={3}
        showsHorizontalScrollIndicator={false}
        getItemLayout={(_, index) => ({ index, length: STRIDE, offset: index * STRIDE })}
        onContentSizeChange={() => list.current?.scrollToOffset({ offset, animated: false })}
        renderItem={({ item, index }) => (
          <View style={styles.cell}>
            <PageThumbnail
              page={item}
              number={index + 1}
              size={THUMBNAIL}
              isCurrent={index === current}
              onPress={() => onOpen(item.id)}
            />
          </View>
        )}
        style={layout.fill}
      />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ row: { paddingHorizontal: GUTTER }, cell: { width: STRIDE } });
