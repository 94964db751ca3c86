import type { StoreApi } from 'zustand/vanilla';
import type { DeviceLock } from './contracts/device-lock';
import { isOnErrand } from './errands';

/** How long a picker or the share sheet may keep the user away before the app locks. */
const ERRAND_GRACE_MS = 3 * 60_000;

export interface LockKeeper {
  /** Asks for the phone's authentication, unless it is being asked for already. */
  unlock(): Promise<void>;
  noteLeft(): void;
  /** Also for the launch. */
  noteReturned(): Promise<void>;
}

export function hasScreenLock(deviceLock: DeviceLock): Promise<boolean> {
  return deviceLock.isAvailable().catch(() => false);
}

/** A phone without a screen lock can recognise nobody, so it lets its holder in. */
export async function confirmOwner(deviceLock: DeviceLock, reason: string): Promise<boolean> {
  const isAvailable = await deviceLock.isAvailable().catch(() => null);
  // One that cannot tell is asked all the same, and opens only if asking fails too.
  return isAvailable === false || deviceLock.authenticate(reason).catch(() => isAvailable === null);
}

/** Decides when the app locks, and when it asks. */
export function createLockKeeper(
  deviceLock: DeviceLock,
  presence: StoreApi<{ isConfirmed: boolean }>,
  reason: () => string,
): LockKeeper {
  let isAsking = false;
  let asksOnReturn = true;
  let leftOnErrandAt: number | null = null;

  function lock(): void {
    presence.setState({ isConfirmed: false });
    asksOnReturn = true;
  }

  async function unlock(): Promise<void> {
    if (isAsking) return;
    isAsking = true;
    presence.setState({ isConfirmed: await confirmOwner(deviceLock, reason()) });
    isAsking = false;
  }

  return {
    unlock,
    noteLeft() {
      // Android's passcode prompt is a screen of its own. Were it no errand, every Cancel would bring it back.
      if (isAsking || isOnErrand()) leftOnErrandAt ??= Date.now();
      else lock();
    },
    async noteReturned() {
      const awayMs = leftOnErrandAt === null ? 0 : Date.now() - leftOnErrandAt;
      if (awayMs < 0 || awayMs > ERRAND_GRACE_MS) lock();
      const asks = asksOnReturn && !presence.getState().isConfirmed;
      leftOnErrandAt = null;
      asksOnReturn = false;
      if (asks) await unlock();
    },
  };
}
