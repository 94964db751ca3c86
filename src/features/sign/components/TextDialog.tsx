import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TextField } from '@/components/Fields';
import { Dialog } from '@/components/overlay/Dialog';
import { DiscardDialog } from '@/components/overlay/LeaveGuard';
import { hasCode, toFailure } from '@/domain/errors';
import type { Outline } from '@/domain/lettering';
import { describeFailure } from '@/services/formats';
import { useRuntime } from '@/services/runtime-context';

export interface TextDialogProps {
  title: string;
  label: string;
  initialText: string;
  isMultiline: boolean;
  maxLength?: number;
  /** An empty text has no outline. */
  onDone(text: string, outline?: Outline): void;
  onClose(): void;
}

/** Takes only text that the font can draw, and names the characters that it cannot. */
export function TextDialog({
  title,
  label,
  initialText,
  isMultiline,
  maxLength,
  onDone,
  onClose,
}: TextDialogProps): ReactNode {
  const { t } = useTranslation();
  const { engine } = useRuntime();
  const [text, setText] = useState(initialText);
  const [problem, setProblem] = useState<string>();
  const [phase, setPhase] = useState<'typing' | 'checking' | 'leaving'>('typing');

  async function finish(): Promise<void> {
    if (text === initialText) return onClose();
    setPhase('checking');
    try {
      onDone(text, await engine.run('outlineText', { text, look: 'plain' }));
    } catch (error) {
      setPhase('typing');
      if (!hasCode(error, 'emptyText')) return setProblem(describeFailure(toFailure(error)));
      onDone('');
    }
    onClose();
  }

  return (
    <>
      <Dialog
        title={title}
        onCancel={text === initialText ? onClose : () => setPhase('leaving')}
        confirm={{ label: t('done'), isBusy: phase === 'checking', onPress: finish }}
      >
        <TextField
          label={label}
          value={text}
          onChangeText={(typed) => {
            setText(typed);
            setProblem(undefined);
          }}
          error={problem}
          multiline={isMultiline}
          maxLength={maxLength}
          onSubmitEditing={isMultiline || phase === 'checking' ? undefined : finish}
          autoFocus
          style={isMultiline && { minHeight: 88, maxHeight: 160 }}
        />
      </Dialog>
      {phase === 'leaving' && <DiscardDialog onStay={() => setPhase('typing')} onDiscard={onClose} />}
    </>
  );
}
