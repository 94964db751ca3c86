import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { layout } from '@/components/layout';
import { usePalette } from '@/components/palette';
import { SwitchRow } from '@/components/Rows';
import { Card } from '@/components/Surfaces';
import { Tappable } from '@/components/Tappable';
import { RADIUS } from '@/constants/theme';
import { ANCHORS, type WatermarkStyle } from '@/domain/watermark';

type Position = WatermarkStyle['position'];

export function PositionCard({ value, onChange }: { value: Position; onChange(value: Position): void }): ReactNode {
  const { t } = useTranslation('watermark');
  const { brand, well, line, outline, onSolid } = usePalette();
  const [beforeTiling, setBeforeTiling] = useState(value);

  function setTiled(isTiled: boolean): void {
    if (isTiled) setBeforeTiling(value);
    onChange(isTiled ? 'tiled' : beforeTiling);
  }

  return (
    <Card title={t('position')} style={styles.card}>
      <View role="radiogroup" aria-label={t('position')} style={styles.grid}>
        {ANCHORS.map((anchor) => {
          const isMarked = value === anchor || value === 'tiled';
          return (
            <Tappable
              key={anchor}
              role="radio"
              label={t(`anchors.${anchor}`)}
              aria-checked={value === anchor}
              onPress={() => onChange(anchor)}
              style={[layout.centered, styles.cell, { backgroundColor: isMarked ? brand : well, borderColor: line }]}
            >
              <View style={[styles.dot, { backgroundColor: isMarked ? onSolid : outline }]} />
            </Tappable>
          );
        })}
      </View>
      <SwitchRow label={t('tiled')} hint={t('tiledHint')} value={value === 'tiled'} onChange={setTiled} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: 8 },
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  cell: { flexGrow: 1, width: '30%', height: 44, borderRadius: RADIUS.thumbnail, borderWidth: 1 },
  dot: { width: 8, height: 8, borderRadius: RADIUS.round },
});
