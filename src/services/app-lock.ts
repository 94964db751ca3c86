import i18next from 'i18next';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { create } from 'zustand';
import { confirmOwner, hasScreenLock } from './lock-keeper';
import { onErrand } from './errands';
import { prefer, usePreferences } from './preferences';
import { useRuntime } from './runtime-context';

export interface AppLockSetting {
  isOn: boolean;
  /** False on a phone that has no screen lock. */
  isAvailable: boolean;
  /** Asks for the phone's own authentication first, and changes nothing without it. Never rejects. */
  setOn(isOn: boolean): Promise<void>;
}

/** Whether the owner has been recognised since the app was last left. */
export const useOwnerPresence = create(() => ({ isConfirmed: false }));

export function useIsLocked(): boolean {
  const { isConfirmed } = useOwnerPresence();
  return usePreferences(({ appLock }) => appLock) && !isConfirmed;
}

export function useAppLockSetting(): AppLockSetting {
  const { deviceLock } = useRuntime();
  const isWanted = usePreferences(({ appLock }) => appLock);
  const [isAvailable, setIsAvailable] = useState(true);

  useEffect(() => {
    const check = (): void => void hasScreenLock(deviceLock).then(setIsAvailable);
    check();
    // The user may come back from setting a screen lock.
    const subscription = AppState.addEventListener('change', check);
    return () => subscription.remove();
  }, [deviceLock]);

  return {
    isOn: isWanted && isAvailable,
    isAvailable,
    async setOn(appLock) {
      const reason = i18next.t(appLock ? 'reasons.turnOn' : 'reasons.turnOff', { ns: 'lock' });
      if (!isAvailable || !(await onErrand(() => confirmOwner(deviceLock, reason)))) return;
      useOwnerPresence.setState({ isConfirmed: true });
      prefer({ appLock });
    },
  };
}
