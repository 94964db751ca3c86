import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import type { IconName } from '@/constants/icons';
import { GUTTER, RADIUS, TOUCH_TARGET } from '@/constants/theme';
import { Icon } from './Icon';
import { Label } from './Label';
import { layout } from './layout';
import { usePalette } from './palette';
import { MenuRow } from './Rows';
import { Tappable, type TappableProps } from './Tappable';

export interface Choice<Value> {
  value: Value;
  label: string;
  hint?: string;
}

export interface ChoicesProps<Value> {
  /** Names the group for a screen reader. */
  label: string;
  choices: readonly Choice<Value>[];
  value: Value;
  onChange(value: Value): void;
}

interface OptionProps extends TappableProps {
  isChosen: boolean;
  hint?: string;
  icon?: IconName;
}

function renderOptions<Value>(Option: (props: OptionProps) => ReactNode, group: ChoicesProps<Value>): ReactNode {
  return group.choices.map(({ value, ...texts }) => (
    <Option
      key={String(value)}
      {...texts}
      role="radio"
      isChosen={value === group.value}
      onPress={() => group.onChange(value)}
    />
  ));
}

/** Alone, a chip is a switch. */
export function Chip({ isChosen, icon, hint, ...tappable }: OptionProps): ReactNode {
  const { brand, well, line } = usePalette();
  const color = isChosen ? 'onSolid' : 'muted';
  const fill = isChosen ? { backgroundColor: brand, borderColor: brand } : { backgroundColor: well, borderColor: line };
  return (
    <Tappable role="checkbox" aria-checked={isChosen} accessibilityHint={hint} {...tappable} style={styles.chipTarget}>
      <View style={[styles.chip, fill]}>
        {icon && <Icon name={icon} size={15} color={color} />}
        <Label type="hint" color={color}>
          {tappable.label}
        </Label>
      </View>
    </Tappable>
  );
}

/** A row that scrolls sideways from gutter to gutter. Its children follow the choices. */
export function Chips<Value>({ children, ...group }: ChoicesProps<Value> & { children?: ReactNode }): ReactNode {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.chipScroller}
      contentContainerStyle={[layout.tightRow, { paddingHorizontal: GUTTER }]}
    >
      <View role="radiogroup" aria-label={group.label} style={layout.tightRow}>
        {renderOptions(Chip, group)}
      </View>
      {children}
    </ScrollView>
  );
}

function Segment({ isChosen, hint, ...tappable }: OptionProps): ReactNode {
  const { brand } = usePalette();
  return (
    <Tappable
      aria-checked={isChosen}
      accessibilityHint={hint}
      {...tappable}
      style={[layout.centered, styles.segment, isChosen && { backgroundColor: brand }]}
    >
      <Label type="hint" color={isChosen ? 'onSolid' : 'muted'} centered>
        {tappable.label}
      </Label>
    </Tappable>
  );
}

export function Segments<Value>(group: ChoicesProps<Value>): ReactNode {
  const { well, line } = usePalette();
  return (
    <View
      role="radiogroup"
      aria-label={group.label}
      style={[styles.track, { backgroundColor: well, borderColor: line }]}
    >
      {renderOptions(Segment, group)}
    </View>
  );
}

function ChoiceRow({ isChosen, ...row }: OptionProps): ReactNode {
  const { brand, card, line } = usePalette();
  return (
    <MenuRow
      {...row}
      aria-checked={isChosen}
      color={isChosen ? 'brand' : 'ink'}
      style={[styles.choiceRow, { backgroundColor: card, borderColor: isChosen ? brand : line }]}
    >
      {isChosen && <Icon name="check" color="brand" />}
    </MenuRow>
  );
}

export function ChoiceRows<Value>(group: ChoicesProps<Value>): ReactNode {
  return (
    <View role="radiogroup" aria-label={group.label} style={layout.tightStack}>
      {renderOptions(ChoiceRow, group)}
    </View>
  );
}

const styles = StyleSheet.create({
  chipScroller: { flexGrow: 0, flexShrink: 0 },
  chipTarget: { flexShrink: 1, minHeight: TOUCH_TARGET, justifyContent: 'center' },
  chip: {
    minHeight: 34,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 12,
    borderRadius: RADIUS.round,
    borderWidth: 1,
  },
  track: { flexDirection: 'row', borderRadius: RADIUS.notice, borderWidth: 1, padding: 2 },
  segment: { flexGrow: 1, flexShrink: 1, minHeight: 44, paddingHorizontal: 8, borderRadius: RADIUS.thumbnail },
  choiceRow: { paddingHorizontal: 14, borderRadius: RADIUS.choice, borderWidth: 2 },
});
