import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button, IconButton } from '@/components/Button';
import { Segments } from '@/components/Choices';
import { layout } from '@/components/layout';
import { usePalette } from '@/components/palette';
import { AccessNotice } from '@/components/tool/AccessNotice';
import { GUTTER, RADIUS } from '@/constants/theme';
import type { ScanPage } from '@/domain/scan';
import { layOutSheets } from '@/domain/scan-layout';
import { useAccess } from '@/services/access/hooks';
import { PageActions } from '../components/PageActions';
import { PageAdvice } from '../components/PageAdvice';
import { PagePicture } from '../components/PagePicture';
import { FilterChips, WholeScanChip } from '../components/ReviewOptions';
import { ScanBar } from '../components/ScanBar';
import { THUMBNAIL, ThumbnailStrip } from '../components/ThumbnailStrip';
import { ZoomableSheet } from '../components/ZoomableSheet';
import { usePrintingAhead } from '../hooks/use-page-picture';
import { TOOL_OF_MODE, useFinish, useScan } from '../hooks/use-scan';
import type { GoTo } from '../steps';

interface ReviewStepProps {
  page: ScanPage;
  goTo: GoTo;
  onSave(): void;
  onClose(): void;
}

export function ReviewStep({ page, goTo, onSave, onClose }: ReviewStepProps): ReactNode {
  const { t } = useTranslation(['scanner', 'common']);
  const { outline } = usePalette();
  const { mode, pages } = useScan();
  const { verdict } = useAccess(TOOL_OF_MODE[mode]);
  usePrintingAhead(pages);
  const isCard = mode === 'idCard';
  const index = pages.indexOf(page);
  const nameOf = ({ side }: ScanPage): string => t(side === 'none' ? 'review.preview' : `sides.${side}`);
  const shown = isCard ? pages : [page];
  const pictures = shown.map((each) => <PagePicture key={each.id} page={each} grade="print" label={nameOf(each)} />);
  const [sheet] = layOutSheets(shown, pictures, useFinish().pageSize);
  const title = isCard ? t('modes.idCard') : t('review.title', { page: index + 1, total: pages.length });

  return (
    <>
      <ScanBar title={title} exit="close" onExit={onClose}>
        {!isCard && pages.length > 1 && (
          <IconButton icon="grid" label={t('order.title')} onPress={() => goTo('order')} />
        )}
      </ScanBar>
      <View style={styles.inset}>
        <PageAdvice page={page} onRetake={() => goTo('retake')} onCrop={() => goTo('crop')} />
      </View>
      <View style={layout.fill}>
        <ZoomableSheet key={shown[0].id} {...sheet} />
        <WholeScanChip page={page} />
      </View>
      <FilterChips page={page} />
      {isCard && (
        <View style={styles.sides}>
          <Segments
            label={t('review.side')}
            choices={pages.map((side) => ({ value: side.id, label: nameOf(side) }))}
            value={page.id}
            onChange={(id) => goTo('review', id)}
          />
        </View>
      )}
      <PageActions page={page} goTo={goTo} />
      {!isCard && (
        <ThumbnailStrip pages={pages} current={index} onOpen={(id) => goTo('review', id)}>
          <IconButton
            icon="plus"
            label={t('review.add')}
            onPress={() => goTo('capture')}
            style={[styles.add, { borderColor: outline }]}
          />
        </ThumbnailStrip>
      )}
      <View style={layout.footer}>
        {verdict !== 'allowed' && <AccessNotice tool={TOOL_OF_MODE[mode]} />}
        <Button label={t('common:save')} onPress={onSave} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  inset: { paddingHorizontal: GUTTER },
  sides: { paddingHorizontal: GUTTER, paddingVertical: 4 },
  add: { ...THUMBNAIL, borderRadius: RADIUS.thumbnail, borderWidth: 1.5, borderStyle: 'dashed' },
});
