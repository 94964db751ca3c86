import { afterAll, expect, test, vi } from 'vitest';
import { decideAccess } from '@/domain/access';

// Summer time begins here at 01:00 UTC on 28 March 2027, so that day has 23 hours.
vi.stubEnv('TZ', 'Europe/Berlin');
afterAll(() => vi.unstubAllEnvs());

const scan = { meter: 'scansSaved' };
const security = { meter: 'securityOps' };
const unmetered = {};
const early = { isEarlyAccess: true };

const used = (scansSaved, securityOps, date = '2027-01-08') => ({ usage: { date, scansSaved, securityOps } });
const at = (time) => ({ now: new Date(time) });
const pro = (lastVerifiedAt = '2027-01-08T10:00Z', expiresAt) => ({
  entitlement: { isPro: true, lastVerifiedAt, expiresAt },
});
const offline = { isOnline: false };

const left = (remaining) => ({ verdict: 'allowed', remaining });
const allowed = { verdict: 'allowed' };
const spent = { verdict: 'quotaSpent' };
const mustConnect = { verdict: 'offline' };

test.each([
  ['the first scan', scan, [], left(5)],
  ['the fifth scan', scan, [used(4, 3)], left(1)],
  ['the sixth scan', scan, [used(5, 0)], spent],
  ['the third security use', security, [used(5, 2)], left(1)],
  ['the fourth security use', security, [used(0, 3)], spent],
  ['a second before local midnight', scan, [used(5, 0), at('2027-01-08T22:59:59Z')], spent],
  ['at local midnight, before midnight in UTC', scan, [used(5, 0), at('2027-01-08T23:00Z')], left(5)],
  ['as summer time begins', scan, [used(5, 0, '2027-03-28'), at('2027-03-28T01:00Z')], spent],
  ['the last second of the short day', scan, [used(5, 0, '2027-03-28'), at('2027-03-28T21:59:59Z')], spent],
  ['midnight after the short day', scan, [used(5, 0, '2027-03-28'), at('2027-03-28T22:00Z')], left(5)],
  ['a scan offline', scan, [offline], mustConnect],
  ['a security tool offline', security, [offline], mustConnect],
  ['an unmetered tool offline, with all quotas spent', unmetered, [offline, used(5, 3)], allowed],
  ['a build that meters nothing', security, [{ usage: null }], allowed],
  ['PRO, with all quotas spent', security, [pro(), used(5, 3)], allowed],
  ['PRO offline, just within 7 days', scan, [pro(), offline, at('2027-01-15T09:59:59Z')], allowed],
  ['PRO offline, after 7 days', scan, [pro(), offline, at('2027-01-15T10:00Z')], mustConnect],
  ['PRO just before it expires', scan, [pro(undefined, '2027-01-08T12:00:01Z'), offline], allowed],
  ['PRO that has expired, offline', scan, [pro(undefined, '2027-01-08T12:00Z'), offline], mustConnect],
  ['PRO that has expired, online', scan, [pro(undefined, '2027-01-08T12:00Z')], left(5)],
  ['early access for PRO', early, [pro()], allowed],
  ['early access without PRO', early, [], { verdict: 'proOnly' }],
])('%s', (_, terms, changes, expected) => {
  const standing = { entitlement: null, isOnline: true, ...used(0, 0), ...at('2027-01-08T12:00Z') };
  expect(decideAccess(terms, Object.assign(standing, ...changes))).toEqual(expected);
});
