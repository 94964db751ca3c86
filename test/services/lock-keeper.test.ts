import { afterAll, beforeAll, expect, test, vi } from 'vitest';
import { createStore } from 'zustand/vanilla';
import { onErrand } from '@/services/errands';
import { confirmOwner, createLockKeeper } from '@/services/lock-keeper';

const MINUTE = 60_000;

beforeAll(() => void vi.useFakeTimers());
afterAll(() => void vi.useRealTimers());

function setUp({ isConfirmed = true, isAvailable = async () => true } = {}) {
  const authenticate = vi.fn(async () => false);
  const presence = createStore(() => ({ isConfirmed }));
  const keeper = createLockKeeper({ isAvailable, authenticate }, presence, () => 'Unlock');
  return { keeper, authenticate, isLocked: () => !presence.getState().isConfirmed };
}

test('leaving locks at once, and the return asks once', async () => {
  const { keeper, authenticate, isLocked } = setUp();
  keeper.noteLeft();
  expect(isLocked()).toBe(true);
  await keeper.noteReturned();
  await keeper.noteReturned();
  expect(authenticate).toHaveBeenCalledOnce();
  expect(isLocked()).toBe(true);
  authenticate.mockResolvedValue(true);
  await keeper.unlock();
  expect(isLocked()).toBe(false);
});

test('a prompt that takes the app to the background does not come back after Cancel', async () => {
  const { keeper, authenticate, isLocked } = setUp({ isConfirmed: false });
  authenticate.mockImplementation(async () => Boolean(keeper.noteLeft()));
  await keeper.noteReturned();
  await keeper.noteReturned();
  expect(authenticate).toHaveBeenCalledOnce();
  expect(isLocked()).toBe(true);
});

test.each([
  [2 * MINUTE, false],
  [4 * MINUTE, true],
  [-MINUTE, true],
])('after %i ms in a picker, locked is %s', async (awayMs, locks) => {
  const { keeper, isLocked } = setUp();
  await onErrand(async () => {
    keeper.noteLeft();
    vi.setSystemTime(Date.now() + awayMs);
  });
  await keeper.noteReturned();
  expect(isLocked()).toBe(locks);
});

test('a phone whose screen lock was removed lets its holder in', async () => {
  const { keeper, isLocked } = setUp({ isConfirmed: false, isAvailable: async () => false });
  await keeper.noteReturned();
  expect(isLocked()).toBe(false);
});

test('a prompt that fails leaves the app locked, and can be tried again', async () => {
  const { keeper, authenticate, isLocked } = setUp({ isConfirmed: false });
  authenticate.mockRejectedValueOnce(new Error('No activity')).mockResolvedValue(true);
  await keeper.noteReturned();
  expect(isLocked()).toBe(true);
  await keeper.unlock();
  expect(isLocked()).toBe(false);
});

test('a phone that cannot say whether it has a screen lock is still asked', async () => {
  const fail = () => Promise.reject(new Error('No service'));
  expect(await confirmOwner({ isAvailable: fail, authenticate: async () => false }, 'Unlock')).toBe(false);
  expect(await confirmOwner({ isAvailable: fail, authenticate: fail }, 'Unlock')).toBe(true);
});
