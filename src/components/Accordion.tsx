import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS } from '@/constants/theme';
import { Icon } from './Icon';
import { Label } from './Label';
import { layout } from './layout';
import { usePalette } from './palette';
import { Tappable } from './Tappable';

interface AccordionProps {
  title: string;
  leading: ReactNode;
  startsOpen?: boolean;
  children: ReactNode;
}

export function Accordion({ title, leading, startsOpen = false, children }: AccordionProps): ReactNode {
  const { card, line } = usePalette();
  const [isOpen, setIsOpen] = useState(startsOpen);
  return (
    <View style={[styles.group, { backgroundColor: card, borderColor: isOpen ? line : card }]}>
      <Tappable
        kind="row"
        label={title}
        aria-expanded={isOpen}
        onPress={() => setIsOpen(!isOpen)}
        style={[layout.row, styles.header]}
      >
        {leading}
        <Label type="group" style={layout.fill}>
          {title}
        </Label>
        <Icon name={isOpen ? 'chevron-up' : 'chevron-down'} color="muted" />
      </Tappable>
      {isOpen && <View style={styles.rows}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { borderRadius: RADIUS.choice, borderWidth: 1 },
  header: { minHeight: 56, paddingHorizontal: 16, paddingVertical: 10 },
  rows: { paddingBottom: 6 },
});
