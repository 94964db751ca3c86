import { useState, type ComponentProps, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import Animated, { useAnimatedStyle, useSharedValue, withSequence, withTiming } from 'react-native-reanimated';
import { usePasswordPrompt, type PasswordPrompt } from '@/services/documents/password-prompt';
import { feel } from '@/services/haptics';
import { Button } from '../Button';
import { EmptyState } from '../EmptyState';
import { PasswordField } from '../Fields';
import { Dialog } from '../overlay/Dialog';

const SHAKE_OFFSETS = [10, -10, 10, -10, 0];

function useUnlockForm(unlock: PasswordPrompt['unlock']): { field: ReactNode; button: ComponentProps<typeof Button> } {
  const { t } = useTranslation(['common', 'errors']);
  const [password, setPassword] = useState('');
  const [attempt, setAttempt] = useState<'none' | 'checking' | 'wrong'>('none');
  const offset = useSharedValue(0);
  const shake = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));

  async function submit(): Promise<void> {
    if (password === '' || attempt === 'checking') return;
    setAttempt('checking');
    if (await unlock(password)) return;
    setAttempt('wrong');
    feel('error');
    offset.set(withSequence(...SHAKE_OFFSETS.map((x) => withTiming(x, { duration: 55 }))));
  }

  return {
    button: { label: t('password.unlock'), disabled: password === '', isBusy: attempt === 'checking', onPress: submit },
    field: (
      <Animated.View style={shake}>
        <PasswordField
          autoFocus
          label={t('password.label')}
          value={password}
          onChangeText={setPassword}
          onSubmitEditing={submit}
          error={attempt === 'wrong' ? t('errors:wrongPassword') : null}
        />
      </Animated.View>
    ),
  };
}

export function LockedDocument({ unlock }: Pick<PasswordPrompt, 'unlock'>): ReactNode {
  const { t } = useTranslation();
  const { field, button } = useUnlockForm(unlock);
  return (
    <EmptyState icon="lock" title={t('password.needed')} message={t('password.enter')}>
      {field}
      <Button {...button} />
    </EmptyState>
  );
}

function PasswordDialog({ fileName, unlock, skip }: PasswordPrompt): ReactNode {
  const { t } = useTranslation();
  const { field, button } = useUnlockForm(unlock);
  return (
    <Dialog
      title={t('password.needed')}
      message={t('password.enterFor', { name: fileName })}
      confirm={button}
      onCancel={skip}
    >
      {field}
    </Dialog>
  );
}

/** Shows what `withPassword` asks. */
export function PasswordPromptHost(): ReactNode {
  const { prompt } = usePasswordPrompt();
  return prompt && <PasswordDialog key={prompt.serial} {...prompt} />;
}
