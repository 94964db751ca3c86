import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { layout } from '@/components/layout';
import { useIsLocked } from '@/services/app-lock';
import { usePreferences } from '@/services/preferences';
import { LockScreen } from './LockScreen';

/** Wraps all that the app shows. Behind the lock that stays mounted, so no work is lost, but nobody can reach it. */
export function LockGate({ children }: { children: ReactNode }): ReactNode {
  const isOn = usePreferences(({ appLock }) => appLock);
  const isLocked = useIsLocked();
  return (
    <>
      <View collapsable={false} aria-hidden={isLocked} style={[layout.fill, isLocked && styles.unreachable]}>
        {children}
      </View>
      {isOn && <LockScreen />}
    </>
  );
}

const styles = StyleSheet.create({ unreachable: { opacity: 0, pointerEvents: 'none' } });
