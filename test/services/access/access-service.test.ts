import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { openAccess } from '@/services/access/access-service';
import { memorySurroundings } from '../../support/node-runtime';

const DAY_MS = 24 * 60 * 60 * 1000;
const scan = { meter: 'scansSaved' };
const stall = () => new Promise(() => {});
const fail = () => Promise.reject(new Error('Unreachable'));
const quotaCheck = { getUsage: async (date) => ({ date, scansSaved: 0, securityOps: 0 }), recordUse: async () => {} };
const adSlot = { prepare: async () => {} };
const verified = (isPro) => ({ isPro, lastVerifiedAt: new Date().toISOString() });

beforeEach(() => vi.useFakeTimers());
afterEach(() => vi.useRealTimers());

test.each([
  ['a stalled quota check', { adSlot, quotaCheck: { getUsage: stall } }],
  ['a failing quota check', { adSlot, quotaCheck: { getUsage: fail } }],
  ['a stalled ad slot', { adSlot: { prepare: stall }, quotaCheck }],
  ['a failing ad slot', { adSlot: { prepare: fail }, quotaCheck }],
])('%s counts as offline within 3 seconds', async (_, vendors) => {
  const verdict = (await openAccess(vendors, memorySurroundings())).check(scan);
  await vi.advanceTimersByTimeAsync(3000);
  expect(await verdict).toEqual({ verdict: 'offline' });
});

test('a build with no vendors needs no connection, and has nobody PRO', async () => {
  const access = await openAccess({}, { ...memorySurroundings(verified(true)), isConnected: async () => false });
  expect(await access.check(scan)).toEqual({ verdict: 'allowed' });
  expect(await access.check({ isEarlyAccess: true })).toEqual({ verdict: 'proOnly' });
});

test('PRO waits for no vendor, lapses after 7 days offline, and returns with the connection', async () => {
  let isConnected = false;
  const vendors = { subscription: { getEntitlement: async () => verified(true) }, quotaCheck: { getUsage: stall } };
  const access = await openAccess(vendors, {
    ...memorySurroundings(verified(true)),
    isConnected: async () => isConnected,
  });
  await access.refresh();
  expect(await access.check(scan)).toEqual({ verdict: 'allowed' });
  vi.advanceTimersByTime(7 * DAY_MS);
  expect(await access.check(scan)).toEqual({ verdict: 'offline' });
  isConnected = true;
  expect(await access.check(scan)).toEqual({ verdict: 'allowed' });
});

test('a store that fails leaves the entitlement as it was, and one that ends it is believed', async () => {
  const subscription = { getEntitlement: fail };
  const surroundings = memorySurroundings(verified(true));
  const access = await openAccess({ subscription }, surroundings);
  await access.refresh();
  expect((await surroundings.loadEntitlement()).isPro).toBe(true);
  subscription.getEntitlement = async () => verified(false);
  await access.refresh();
  expect((await surroundings.loadEntitlement()).isPro).toBe(false);
});

test.each([
  ['a free user sees an interstitial once in three jobs', false, [false, false, true, false, false, true]],
  ['PRO sees no interstitial', true, [false, false, false, false, false, false]],
])('%s', async (_, isPro, expected) => {
  const access = await openAccess({ adSlot, subscription: {} }, memorySurroundings(verified(isPro)));
  const shown = [];
  while (shown.length < expected.length) shown.push(await access.noteCompleted({}).then(access.takeInterstitial));
  expect(shown).toEqual(expected);
});
