import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '@/components/Button';
import { Label } from '@/components/Label';
import { layout } from '@/components/layout';
import { Measured } from '@/components/page/Measured';
import { PageImage } from '@/components/page/PageImage';
import { usePalette } from '@/components/palette';
import { SHADOW } from '@/constants/theme';
import { fitWithin, type Size } from '@/domain/geometry';
import type { WatermarkStyle } from '@/domain/watermark';
import type { OpenDocument } from '@/services/documents/open-documents';
import { MarkCanvas, type MarkArt } from './MarkCanvas';

interface MarkPreviewProps {
  document: OpenDocument;
  /** Those that get the mark. */
  pages: number[];
  art: MarkArt | undefined;
  markStyle: WatermarkStyle;
}

const WIDTHS_TRIED = 8;

/** Nearly as large as fits, with sides close to whole points: rounding would stretch the page under its mark. */
function sizeOnScreen(page: Size, room: Size): Size {
  const widest = Math.floor(fitWithin(page, room).width);
  const rounding = ({ height }: Size): number => Math.abs(height - Math.round(height));
  return Array.from({ length: WIDTHS_TRIED }, (_, less) => Math.max(1, widest - less))
    .map((width) => ({ width, height: (width * page.height) / page.width }))
    .reduce((best, size) => (rounding(size) < rounding(best) ? size : best));
}

export function MarkPreview({ document, pages, art, markStyle }: MarkPreviewProps): ReactNode {
  const { t } = useTranslation('watermark');
  const { well, line } = usePalette();
  const [wanted, setWanted] = useState(1);
  const index = Math.max(0, pages.indexOf(wanted));
  const page = pages[index];
  const pageSize = document.pageSizes[page - 1];

  function renderPage(room: Size): ReactNode {
    const shown = sizeOnScreen(pageSize, room);
    const corner = {
      left: Math.round((room.width - shown.width) / 2),
      top: Math.round((room.height - shown.height) / 2),
    };
    return (
      <View accessible role="img" aria-label={t('preview.label', { page })} style={[SHADOW.page, shown, corner]}>
        <PageImage document={document} page={page} width={shown.width} />
        {art && <MarkCanvas art={art} markStyle={markStyle} pageSize={pageSize} shown={shown} />}
      </View>
    );
  }

  return (
    <View style={[styles.stage, { backgroundColor: well, borderColor: line }]}>
      <View style={[layout.fill, styles.row]}>
        <IconButton
          icon="chevron-left"
          label={t('preview.previous')}
          disabled={index === 0}
          onPress={() => setWanted(pages[index - 1])}
          style={styles.arrow}
        />
        <Measured>{renderPage}</Measured>
        <IconButton
          icon="chevron-right"
          label={t('preview.next')}
          disabled={index === pages.length - 1}
          onPress={() => setWanted(pages[index + 1])}
          style={styles.arrow}
        />
      </View>
      <Label type="caption" color="muted" centered>
        {t('preview.position', { page, last: document.pageSizes.length })}
      </Label>
    </View>
  );
}

const styles = StyleSheet.create({
  stage: {
    flex: 1.8,
    gap: 6,
    marginTop: 8,
    paddingTop: 10,
    paddingBottom: 6,
    borderBottomWidth: 1,
    overflow: 'hidden',
  },
  row: { flexDirection: 'row' },
  arrow: { alignSelf: 'center' },
});
