import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { TextField } from '@/components/Fields';
import { Dialog } from '@/components/overlay/Dialog';
import { toFailure } from '@/domain/errors';
import type { CopyPurpose } from '@/domain/scan';
import { describeFailure } from '@/services/formats';
import { useRuntime } from '@/services/runtime-context';
import { useScan, useScanEdits } from '../hooks/use-scan';

const FIELDS = ['recipient', 'reason'] as const;
/** A longer line would be too small to read on a card. */
const MAX_LENGTH = 48;

export function PurposeDialog({ onClose }: { onClose(): void }): ReactNode {
  const { t } = useTranslation(['scanner', 'common']);
  const { engine } = useRuntime();
  const { edit } = useScanEdits();
  const { purpose } = useScan();
  const [typed, setTyped] = useState(purpose ?? { recipient: '', reason: '' });
  const [errors, setErrors] = useState<Partial<CopyPurpose>>({});
  const trimmed = { recipient: typed.recipient.trim(), reason: typed.reason.trim() };
  const filled = FIELDS.filter((field) => trimmed[field] !== '');

  function settle(chosen: CopyPurpose | null): void {
    edit({ purpose: chosen });
    onClose();
  }

  async function apply(): Promise<void> {
    for (const field of filled) {
      try {
        await engine.run('outlineText', { text: trimmed[field], look: 'watermark' });
      } catch (error) {
        return setErrors({ [field]: describeFailure(toFailure(error)) });
      }
    }
    settle(trimmed);
  }

  return (
    <Dialog
      title={t('purpose.title')}
      message={t('purpose.message')}
      onCancel={onClose}
      confirm={{ label: t('common:done'), disabled: filled.length === 0, onPress: apply }}
    >
      {FIELDS.map((field) => (
        <TextField
          key={field}
          label={t(`purpose.${field}`)}
          hint={t(`purpose.${field}Example`)}
          value={typed[field]}
          error={errors[field]}
          maxLength={MAX_LENGTH}
          onChangeText={(text) => {
            setTyped({ ...typed, [field]: text });
            setErrors({});
          }}
        />
      ))}
      {purpose && <Button look="plain" label={t('purpose.remove')} onPress={() => settle(null)} />}
    </Dialog>
  );
}
