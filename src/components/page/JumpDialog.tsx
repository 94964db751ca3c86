import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TextField } from '../Fields';
import { Dialog } from '../overlay/Dialog';

interface JumpDialogProps {
  pageCount: number;
  onJump(page: number): void;
  onClose(): void;
}

export function JumpDialog({ pageCount, onJump, onClose }: JumpDialogProps): ReactNode {
  const { t } = useTranslation('viewer');
  const [typed, setTyped] = useState('');
  const page = Number(typed);
  const isValid = /^\d+$/.test(typed.trim()) && page >= 1 && page <= pageCount;

  function jump(): void {
    if (!isValid) return;
    onClose();
    onJump(page);
  }

  return (
    <Dialog
      title={t('jump.title')}
      onCancel={onClose}
      confirm={{ label: t('jump.go'), disabled: !isValid, onPress: jump }}
    >
      <TextField
        autoFocus
        label={t('jump.label')}
        hint={t('jump.hint', { last: pageCount })}
        error={typed !== '' && !isValid ? t('jump.invalid', { last: pageCount }) : null}
        inputMode="numeric"
        returnKeyType="go"
        value={typed}
        onChangeText={setTyped}
        onSubmitEditing={jump}
      />
    </Dialog>
  );
}
