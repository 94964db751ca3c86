import type { DeviceLock } from '@/services/contracts/device-lock';

/** A confirm box stands in for the phone's prompt. `localStorage.screenLock = 'none'` makes a phone without one. */
export const deviceLock: DeviceLock = {
  isAvailable: async () => localStorage.getItem('screenLock') !== 'none',
  authenticate: async (reason) => window.confirm(reason),
  setHiddenInSwitcher: async () => undefined,
};
