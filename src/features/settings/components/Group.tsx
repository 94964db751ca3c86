import { useState, type ComponentProps, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Accordion } from '@/components/Accordion';
import { ChoiceRows, type ChoicesProps } from '@/components/Choices';
import { Icon } from '@/components/Icon';
import { Label } from '@/components/Label';
import { Sheet } from '@/components/overlay/Sheet';
import { MenuRow } from '@/components/Rows';
import type { IconName } from '@/constants/icons';

export function Group({ title, icon, children }: { title: string; icon: IconName; children: ReactNode }): ReactNode {
  return (
    <Accordion title={title} leading={<Icon name={icon} color="brand" />} startsOpen>
      <View style={styles.rows}>{children}</View>
    </Accordion>
  );
}

/** A row that leads somewhere. */
export function LinkRow({ value, ...row }: ComponentProps<typeof MenuRow> & { value?: string }): ReactNode {
  return (
    <MenuRow accessibilityHint={value ?? row.hint} {...row}>
      {value !== undefined && (
        <Label type="name" color="muted" style={styles.value}>
          {value}
        </Label>
      )}
      <Icon name="chevron-right" color="muted" />
    </MenuRow>
  );
}

/** A row that shows the current choice, and opens a sheet of the others. */
export function ChoiceSetting<Value>(group: ChoicesProps<Value>): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const chosen = group.choices.find(({ value }) => value === group.value);

  function choose(value: Value): void {
    setIsOpen(false);
    group.onChange(value);
  }

  return (
    <>
      <LinkRow label={group.label} value={chosen?.label} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <Sheet title={group.label} onClose={() => setIsOpen(false)}>
          <ChoiceRows {...group} onChange={choose} />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  rows: { paddingHorizontal: 16 },
  value: { maxWidth: '45%', textAlign: 'right' },
});
