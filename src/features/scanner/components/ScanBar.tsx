import type { ReactNode } from 'react';
import { useIsFocused } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '@/components/Button';
import { Label } from '@/components/Label';
import { layout } from '@/components/layout';
import { useBackButton } from '@/components/use-back-button';

interface ScanBarProps {
  title: string;
  /** Close leaves the scanner. Back goes to the review. */
  exit: 'close' | 'back';
  onExit(): void;
  children?: ReactNode;
}

export function ScanBar({ title, exit, onExit, children }: ScanBarProps): ReactNode {
  const { t } = useTranslation();
  useBackButton(onExit, useIsFocused());
  return (
    <View style={styles.bar}>
      <IconButton icon={exit === 'close' ? 'x' : 'arrow-left'} label={t(exit)} onPress={onExit} />
      <Label type="button" role="heading" aria-live="polite" style={layout.fill}>
        {title}
      </Label>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { minHeight: 58, flexDirection: 'row', alignItems: 'center', gap: 4, paddingHorizontal: 4 },
});
