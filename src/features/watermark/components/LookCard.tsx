import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SliderRow } from '@/components/Rows';
import { Card } from '@/components/Surfaces';
import { Swatches } from '@/components/Swatches';
import { POINTS_PER_MM } from '@/domain/geometry';
import { LOGO_SIDE_EMS, MARK_COLORS, type WatermarkStyle } from '@/domain/watermark';
import { formatPercent } from '@/services/formats';

interface LookCardProps {
  value: WatermarkStyle;
  isLogo?: boolean;
  onChange(changes: Partial<WatermarkStyle>): void;
}

const COLOR_NAMES = Object.keys(MARK_COLORS) as (keyof typeof MARK_COLORS)[];

export function LookCard({
  value: { opacity, rotationDeg, fontSize, color },
  isLogo,
  onChange,
}: LookCardProps): ReactNode {
  const { t } = useTranslation('watermark');
  const logoMillimetres = Math.round((fontSize * LOGO_SIDE_EMS) / POINTS_PER_MM);
  return (
    <Card>
      <SliderRow
        label={t('opacity')}
        valueText={formatPercent(opacity)}
        value={Math.round(opacity * 100)}
        min={0}
        max={100}
        step={5}
        onChange={(percent) => onChange({ opacity: percent / 100 })}
      />
      <SliderRow
        label={t('rotation')}
        valueText={t('degrees', { value: rotationDeg })}
        value={rotationDeg}
        min={-180}
        max={180}
        step={5}
        onChange={(degrees) => onChange({ rotationDeg: degrees })}
      />
      <SliderRow
        label={t(isLogo ? 'logoSize' : 'fontSize')}
        valueText={isLogo ? t('millimetres', { value: logoMillimetres }) : t('points', { value: fontSize })}
        value={fontSize}
        min={8}
        max={160}
        step={2}
        onChange={(points) => onChange({ fontSize: points })}
      />
      {!isLogo && (
        <Swatches
          label={t('color')}
          choices={COLOR_NAMES.map((name) => ({ value: MARK_COLORS[name], label: t(`colors.${name}`) }))}
          value={color}
          onChange={(chosen) => onChange({ color: chosen })}
        />
      )}
    </Card>
  );
}
