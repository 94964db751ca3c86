import Slider from '@react-native-community/slider';
import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { IconName } from '@/constants/icons';
import { RADIUS, type ColorName } from '@/constants/theme';
import { Icon } from './Icon';
import { Label } from './Label';
import { layout } from './layout';
import { usePalette } from './palette';
import { Card } from './Surfaces';
import { Tappable, type TappableProps } from './Tappable';

interface RowProps extends Omit<TappableProps, 'children'> {
  hint?: string;
  icon?: IconName;
  color?: ColorName;
  /** What stands at the row's end. */
  children?: ReactNode;
}

/** A row of a menu, a sheet or the settings. */
export function MenuRow({ hint, icon, color = 'ink', children, style, ...tappable }: RowProps): ReactNode {
  return (
    <Tappable kind="row" accessibilityHint={hint} {...tappable} style={[layout.row, styles.row, style]}>
      {icon && <Icon name={icon} color={color} />}
      <View style={layout.rowText}>
        <Label type="field" color={color}>
          {tappable.label}
        </Label>
        {hint !== undefined && (
          <Label type="caption" color="muted">
            {hint}
          </Label>
        )}
      </View>
      {children}
    </Tappable>
  );
}

export function SwitchRow({
  value,
  onChange,
  ...row
}: RowProps & { value: boolean; onChange(value: boolean): void }): ReactNode {
  const { brand, well, outline, onSolid } = usePalette();
  const track = value
    ? { backgroundColor: brand, borderColor: brand }
    : { backgroundColor: well, borderColor: outline };
  return (
    <MenuRow {...row} role="switch" aria-checked={value} onPress={() => onChange(!value)}>
      <View style={[styles.track, track, value && { alignItems: 'flex-end' }]}>
        <View style={[styles.thumb, { backgroundColor: value ? onSolid : outline }]} />
      </View>
    </MenuRow>
  );
}

/** A switch that stands alone among a tool's options. */
export function SwitchCard(row: ComponentProps<typeof SwitchRow>): ReactNode {
  return (
    <Card style={styles.card}>
      <SwitchRow {...row} />
    </Card>
  );
}

interface SliderRowProps {
  label: string;
  /** The value as the user reads it, with its unit. */
  valueText: string;
  value: number;
  min: number;
  max: number;
  step: number;
  onChange(value: number): void;
}

export function SliderRow({ label, valueText, value, min, max, step, onChange }: SliderRowProps): ReactNode {
  const { brand, outline } = usePalette();
  return (
    <View>
      <View style={layout.row}>
        <Label type="hint" color="muted" style={layout.fill}>
          {label}
        </Label>
        <Label type="hint">{valueText}</Label>
      </View>
      <Slider
        // The phone's slider takes no aria props.
        accessibilityLabel={label}
        accessibilityValue={{ text: valueText }}
        aria-valuenow={Math.round(((value - min) / (max - min || 1)) * 100)}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuetext={valueText}
        // The slider takes a value of 0 for no value, so its own scale starts there.
        value={value - min}
        maximumValue={max - min}
        step={step}
        onValueChange={(offset) => onChange(min + offset)}
        minimumTrackTintColor={brand}
        maximumTrackTintColor={outline}
        thumbTintColor={brand}
        style={styles.slider}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 52, paddingVertical: 8 },
  card: { paddingVertical: 4 },
  track: { width: 48, height: 28, borderRadius: RADIUS.round, borderWidth: 2, padding: 2 },
  thumb: { width: 20, height: 20, borderRadius: RADIUS.round },
  slider: { height: 44 },
});
