import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/Button';
import { Segments } from '@/components/Choices';
import { Label } from '@/components/Label';
import { layout } from '@/components/layout';
import { GUTTER } from '@/constants/theme';
import { CARD_MM } from '@/domain/scan-layout';
import { useScan, useScanEdits } from '../hooks/use-scan';
import type { GoTo } from '../steps';
import { PagePicture } from './PagePicture';
import { ThumbnailStrip } from './ThumbnailStrip';

const MODES = ['document', 'idCard'] as const;

/** Between the viewfinder and the shutter: the modes at first, and then what has been taken. */
export function CameraTray({ goTo }: { goTo: GoTo }): ReactNode {
  const { t } = useTranslation('scanner');
  const { mode, pages } = useScan();
  const { edit } = useScanEdits();

  if (pages.length === 0) {
    const choices = MODES.map((value) => ({ value, label: t(`modes.${value}`) }));
    return (
      <View style={styles.inset}>
        <Segments
          label={t('modes.label')}
          choices={choices}
          value={mode}
          onChange={(chosen) => edit({ mode: chosen })}
        />
      </View>
    );
  }
  if (mode === 'idCard') {
    return (
      <View style={[layout.row, styles.inset]}>
        <View style={styles.card}>
          <PagePicture page={pages[0]} grade="thumbnail" label={t('sides.front')} />
        </View>
        <Label type="hint" style={layout.fill}>
          {t('camera.turnOver')}
        </Label>
        <Button look="plain" label={t('review.retake')} onPress={() => goTo('retake', pages[0].id)} />
      </View>
    );
  }
  return (
    <ThumbnailStrip pages={pages} onOpen={(id) => goTo('review', id)}>
      <Button
        label={t('camera.review', { total: pages.length })}
        onPress={() => goTo('review')}
        style={styles.review}
      />
    </ThumbnailStrip>
  );
}

const styles = StyleSheet.create({
  inset: { paddingHorizontal: GUTTER },
  card: { width: CARD_MM.width, height: CARD_MM.height },
  review: { maxWidth: '55%', paddingHorizontal: 16 },
});
