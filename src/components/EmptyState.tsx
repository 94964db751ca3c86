import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import type { IconName } from '@/constants/icons';
import { RADIUS } from '@/constants/theme';
import { Icon } from './Icon';
import { Label } from './Label';
import { layout } from './layout';
import { Raised } from './Surfaces';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message: string;
  /** What to do next. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, message, children }: EmptyStateProps): ReactNode {
  return (
    <ScrollView contentContainerStyle={[layout.centered, styles.content]} keyboardShouldPersistTaps="handled">
      <Raised style={[layout.centered, styles.tile]}>
        <Icon name={icon} size={44} />
      </Raised>
      <Label type="title" role="heading" centered>
        {title}
      </Label>
      <Label color="muted" centered>
        {message}
      </Label>
      <View style={[layout.stack, styles.actions]}>{children}</View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, padding: 32, gap: 8 },
  tile: { width: 88, height: 88, borderRadius: RADIUS.sheet, marginBottom: 12 },
  actions: { width: '100%', maxWidth: 320, marginTop: 16 },
});
