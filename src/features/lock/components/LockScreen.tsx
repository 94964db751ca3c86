import i18next from 'i18next';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState, BackHandler, Keyboard, StyleSheet, View, type AppStateStatus } from 'react-native';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/Screen';
import { useBackButton } from '@/components/use-back-button';
import { ignore } from '@/domain/ignore';
import { useIsLocked, useOwnerPresence } from '@/services/app-lock';
import { createLockKeeper } from '@/services/lock-keeper';
import { useRuntime } from '@/services/runtime-context';

/** Mounted while the lock is on. It covers the app while that is locked, and while it is in the app switcher. */
export function LockScreen(): ReactNode {
  const { t } = useTranslation('lock');
  const { deviceLock } = useRuntime();
  const isLocked = useIsLocked();
  const [isAway, setIsAway] = useState(false);
  const [keeper] = useState(() =>
    createLockKeeper(deviceLock, useOwnerPresence, () => i18next.t('unlock', { ns: 'lock' })),
  );

  useEffect(() => {
    function follow(status: AppStateStatus): void {
      if (status === 'background') keeper.noteLeft();
      if (status === 'active') void keeper.noteReturned();
    }
    follow(AppState.currentState);
    const subscription = AppState.addEventListener('change', (status) => {
      follow(status);
      setIsAway(status !== 'active');
    });
    return () => subscription.remove();
  }, [keeper]);

  useEffect(() => {
    deviceLock.setHiddenInSwitcher(true).catch(ignore);
    return () => void deviceLock.setHiddenInSwitcher(false).catch(ignore);
  }, [deviceLock]);

  useEffect(() => {
    if (isLocked) Keyboard.dismiss();
  }, [isLocked]);

  useBackButton(() => BackHandler.exitApp(), isLocked);

  if (!isLocked && !isAway) return null;
  return (
    <View style={StyleSheet.absoluteFill}>
      <Screen>
        {isLocked && (
          <EmptyState icon="lock" title={t('title')} message={t('message')}>
            <Button icon="unlock" label={t('unlock')} onPress={keeper.unlock} />
          </EmptyState>
        )}
      </Screen>
    </View>
  );
}
