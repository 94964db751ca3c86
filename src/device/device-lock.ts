import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';
import {
  allowScreenCaptureAsync,
  disableAppSwitcherProtectionAsync,
  enableAppSwitcherProtectionAsync,
  preventScreenCaptureAsync,
} from 'expo-screen-capture';
import { Platform } from 'react-native';
import type { DeviceLock } from '@/services/contracts/device-lock';

const FULL_BLUR = 1;

export const deviceLock: DeviceLock = {
  // isEnrolledAsync would overlook a phone that has only a passcode.
  isAvailable: async () => (await getEnrolledLevelAsync()) !== SecurityLevel.NONE,
  authenticate: async (promptMessage) => (await authenticateAsync({ promptMessage })).success,
  setHiddenInSwitcher(isHidden) {
    // Android has only the one switch, which also blocks screenshots.
    if (Platform.OS === 'android') return isHidden ? preventScreenCaptureAsync() : allowScreenCaptureAsync();
    return isHidden ? enableAppSwitcherProtectionAsync(FULL_BLUR) : disableAppSwitcherProtectionAsync();
  },
};
