import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ChoiceRows, Segments, type Choice } from '@/components/Choices';
import { TextField } from '@/components/Fields';
import { Label } from '@/components/Label';
import { Card } from '@/components/Surfaces';
import { clamp } from '@/domain/geometry';
import { formatPercent, formatSize } from '@/services/formats';
import { bytesOf, PRESETS, UNITS, type LimitChoice } from '../size-limit';

interface LimitCardProps {
  sizeBytes: number;
  choice: LimitChoice;
  onChange(choice: LimitChoice): void;
}

export function LimitCard({ sizeBytes, choice, onChange }: LimitCardProps): ReactNode {
  const { t } = useTranslation('compress');
  const limit = bytesOf(choice);
  const effectOf = (bytes: number): string =>
    bytes < sizeBytes
      ? t('smallerBy', { percent: formatPercent(clamp(1 - bytes / sizeBytes, 0.01, 0.99)) })
      : t('alreadyFits');
  const choices: Choice<LimitChoice['preset']>[] = [
    ...PRESETS.map((value) => ({ value, label: formatSize(value), hint: effectOf(value) })),
    { value: 'typed', label: t('other') },
  ];

  return (
    <Card title={t('limit')}>
      <Label color="muted">{t('explanation', { size: formatSize(sizeBytes) })}</Label>
      <ChoiceRows
        label={t('limit')}
        choices={choices}
        value={choice.preset}
        onChange={(preset) => onChange({ ...choice, preset })}
      />
      {choice.preset === 'typed' && (
        <TextField
          label={t('typedSize')}
          inputMode="decimal"
          maxLength={9}
          value={choice.typed}
          onChangeText={(typed) => onChange({ ...choice, typed })}
          hint={limit === null ? undefined : effectOf(limit)}
          error={limit === null && choice.typed !== '' ? t('unreadable') : null}
          trailing={
            <View style={styles.units}>
              <Segments
                label={t('unit')}
                choices={UNITS.map((value) => ({ value, label: t(`units.${value}`) }))}
                value={choice.unit}
                onChange={(unit) => onChange({ ...choice, unit })}
              />
            </View>
          }
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ units: { minWidth: 116, margin: 2 } });
