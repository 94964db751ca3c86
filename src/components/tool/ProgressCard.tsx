import { useKeepAwake } from 'expo-keep-awake';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { useStore } from 'zustand';
import { formatPercent } from '@/services/formats';
import { useRuntime } from '@/services/runtime-context';
import { Button } from '../Button';
import { Label } from '../Label';
import { layout } from '../layout';
import { usePalette } from '../palette';
import { ProgressBar } from '../ProgressBar';
import { Card } from '../Surfaces';

const FINISHING = { step: 'saving', progress: 1 } as const;

export function ProgressCard({ jobId, onCancel }: { jobId: string; onCancel(): void }): ReactNode {
  const { t } = useTranslation();
  const { brand } = usePalette();
  const { step, progress } = useStore(useRuntime().jobs.active, (jobs) => jobs[jobId]) ?? FINISHING;
  // The engine stops when the screen locks.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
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
      <ProgressBar label={t(`job.${step}`)} progress={progress} />
      <Button look="raised" label={t('cancel')} onPress={onCancel} />
    </Card>
  );
}
