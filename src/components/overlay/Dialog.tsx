import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { RADIUS } from '@/constants/theme';
import { Button, ButtonRow } from '../Button';
import { Label } from '../Label';
import { usePalette } from '../palette';
import { Layer } from './layers';
import { Scrim } from './Scrim';

interface DialogProps {
  title: string;
  message?: string;
  /** The button beside Cancel. */
  confirm?: ComponentProps<typeof Button>;
  cancelLabel?: string;
  onCancel(): void;
  children?: ReactNode;
}

/** Open for as long as it is mounted. */
export function Dialog({ title, message, confirm, cancelLabel, onCancel, children }: DialogProps): ReactNode {
  const { t } = useTranslation();
  const { card, line } = usePalette();
  return (
    <Layer>
      <Scrim placement="center" onDismiss={onCancel}>
        <View
          role="dialog"
          aria-modal
          aria-label={title}
          style={[styles.panel, { backgroundColor: card, borderColor: line }]}
        >
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
            <Label type="title" role="heading">
              {title}
            </Label>
            {message !== undefined && <Label color="muted">{message}</Label>}
            {children}
            <View style={styles.buttons}>
              <ButtonRow>
                <Button look="raised" label={cancelLabel ?? t('cancel')} onPress={onCancel} />
                {confirm && <Button {...confirm} />}
              </ButtonRow>
            </View>
          </ScrollView>
        </View>
      </Scrim>
    </Layer>
  );
}

const styles = StyleSheet.create({
  panel: { width: '85%', maxWidth: 400, maxHeight: '85%', borderRadius: RADIUS.dialog, borderWidth: 1 },
  content: { padding: 24, gap: 12 },
  buttons: { marginTop: 8 },
});
