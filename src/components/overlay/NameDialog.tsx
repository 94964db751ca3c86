import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { findNameProblem } from '@/domain/names';
import { NameField } from '../NameField';
import { Dialog } from './Dialog';

interface NameDialogProps {
  title: string;
  initialName: string;
  onSave(name: string): void;
  onCancel(): void;
}

export function NameDialog({ title, initialName, onSave, onCancel }: NameDialogProps): ReactNode {
  const { t } = useTranslation();
  const [name, setName] = useState(initialName);
  const isValid = findNameProblem(name) === null;
  const save = (): void => (isValid ? onSave(name.trim()) : undefined);
  return (
    <Dialog title={title} onCancel={onCancel} confirm={{ label: t('save'), disabled: !isValid, onPress: save }}>
      <NameField value={name} onChangeText={setName} onSubmitEditing={save} autoFocus selectTextOnFocus />
    </Dialog>
  );
}
