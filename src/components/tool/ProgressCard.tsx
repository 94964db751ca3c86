import { useKeepAwake } from 'expo-keep-awake';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { RADIUS } from '@/constants/theme';
import { formatPercent } from '@/services/formats';
import { useRuntime } from '@/services/runtime-context';
import { Button } from '../Button';
import { Label } from '../Label';
import { layout } from '../layout';
import { usePalette } from '../palette';
import { Card } from '../Surfaces';

const FINISHING = { step: 'saving', progress: 1 } as const;

export function ProgressCard({ jobId, onCancel }: { jobId: string; onCancel(): void }): ReactNode {
  const { t } = useTranslation();
  const { brand, line } = usePalette();
  const { step, progress } = useStore(useRuntime().jobs.active, (jobs) => jobs[jobId]) ?? FINISHING;
  // The engine stops when the screen locks.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  const percent = Math.round(progress * 100);
  return (
    <Card>
      <View style={layout.row}>
        <ActivityIndicator color={brand} aria-hidden />
        <Label type="field" style={layout.fill}>
          {t(`job.${step}`)}
        </Label>
        <Label type="hint" color="muted">
          {formatPercent(progress)}
        </Label>
      </View>
      <View
        accessible
        role="progressbar"
        aria-label={t(`job.${step}`)}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
        style={[styles.bar, { backgroundColor: line }]}
      >
        <View style={[styles.bar, { backgroundColor: brand, width: `${percent}%` }]} />
      </View>
      <Button look="raised" label={t('cancel')} onPress={onCancel} />
    </Card>
  );
}

const styles = StyleSheet.create({ bar: { height: 8, borderRadius: RADIUS.round } });
