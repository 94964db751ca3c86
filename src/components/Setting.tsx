import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Segments, type ChoicesProps } from './Choices';
import { Label } from './Label';

/** Segments laid out like a field: under their label, and over the chosen one's hint. */
export function Setting<Value>(group: ChoicesProps<Value>): ReactNode {
  const hint = group.choices.find(({ value }) => value === group.value)?.hint;
  return (
    <View style={styles.setting}>
      <Label type="hint" color="muted">
        {group.label}
      </Label>
      <Segments {...group} />
      {hint !== undefined && (
        <Label type="caption" color="muted">
          {hint}
        </Label>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ setting: { gap: 6 } });
