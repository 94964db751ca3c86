import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Label } from '@/components/Label';
import { layout } from '@/components/layout';
import { PageImage } from '@/components/page/PageImage';
import { usePalette } from '@/components/palette';
import { LIFT_DELAY_MS } from '@/components/sortable/use-drag';
import { Tappable } from '@/components/Tappable';
import { Tick } from '@/components/Tick';
import { RADIUS, SHADOW } from '@/constants/theme';
import { fitWithin } from '@/domain/geometry';
import { ignore } from '@/domain/ignore';
import type { OpenDocument } from '@/services/documents/open-documents';
import type { ArrangedPage } from '../arrangement';

interface PageCellProps extends ArrangedPage {
  document: OpenDocument;
  index: number;
  width: number;
  isChosen: boolean;
  onToggle(page: number): void;
}

const PICTURE_HEIGHT = 124;
const NUMBER_HEIGHT = 18;
const INSET = 8;

export function pageCellHeight(fontScale: number): number {
  return PICTURE_HEIGHT + 2 * INSET + NUMBER_HEIGHT * Math.min(fontScale, 2);
}

/** The picture is drawn once, upright. A turn only moves it. */
function TurnedPage({
  document,
  page,
  turn,
  width,
}: Pick<PageCellProps, 'document' | 'page' | 'turn' | 'width'>): ReactNode {
  const size = document.pageSizes[page - 1];
  const upright = fitWithin(size, { width, height: PICTURE_HEIGHT });
  const shown = turn % 180 === 0 ? upright : fitWithin(size, { width: PICTURE_HEIGHT, height: width });
  const transform = [{ rotate: `${turn}deg` }, { scale: shown.width / upright.width }];
  return (
    <View aria-hidden style={[layout.centered, styles.picture]}>
      <View style={[SHADOW.page, { transform }]}>
        <PageImage document={document} page={page} width={upright.width} isThumbnail />
      </View>
    </View>
  );
}

export const PageCell = memo(function PageCell({ index, isChosen, onToggle, ...shown }: PageCellProps): ReactNode {
  const { t } = useTranslation(['pages', 'common']);
  const { brand, brandWash, card, line } = usePalette();
  const { page, turn, width } = shown;
  return (
    <Tappable
      role="checkbox"
      aria-checked={isChosen}
      label={t('common:page', { page })}
      accessibilityHint={t('organize.position', { position: index + 1, turn })}
      onPress={() => onToggle(page)}
      // A long press lifts the page, and must not select it as well.
      onLongPress={ignore}
      delayLongPress={LIFT_DELAY_MS - 60}
      style={[styles.cell, { backgroundColor: isChosen ? brandWash : card, borderColor: isChosen ? brand : line }]}
    >
      <TurnedPage {...shown} width={width - 2 * INSET} />
      <Label type="hint" color={isChosen ? 'brand' : 'muted'} centered>
        {page}
      </Label>
      <View style={styles.tick}>
        <Tick isChosen={isChosen} />
      </View>
    </Tappable>
  );
});

const styles = StyleSheet.create({
  cell: { flex: 1, justifyContent: 'space-evenly', borderRadius: RADIUS.field, borderWidth: 2 },
  picture: { height: PICTURE_HEIGHT, pointerEvents: 'none' },
  tick: { position: 'absolute', top: 3, right: 3 },
});
