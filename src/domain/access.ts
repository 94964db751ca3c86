import { format } from 'date-fns/format';

export interface Entitlement {
  isPro: boolean;
  productId?: string;
  expiresAt?: string;
  lastVerifiedAt: string;
}

export interface UsageCounter {
  date: string;
  scansSaved: number;
  securityOps: number;
}

export type Meter = 'scansSaved' | 'securityOps';

export interface ToolTerms {
  /** The daily quota that a save counts against. */
  meter?: Meter;
  isEarlyAccess?: boolean;
}

export interface Standing {
  entitlement: Entitlement | null;
  /** Null where the build meters nothing. */
  usage: UsageCounter | null;
  /** False if a vendor that the free tier needs cannot be reached. */
  isOnline: boolean;
  now: Date;
}

export type Access =
  | { verdict: 'allowed'; remaining?: number }
  | { verdict: 'quotaSpent' }
  | { verdict: 'proOnly' }
  | { verdict: 'offline' };

export const DAILY_QUOTA: Record<Meter, number> = { scansSaved: 5, securityOps: 3 };

const OFFLINE_GRACE_MS = 7 * 24 * 60 * 60 * 1000;

export function localDay(now: Date): string {
  return format(now, 'yyyy-MM-dd');
}

export function isProAt(entitlement: Entitlement | null, now: Date): boolean {
  if (!entitlement?.isPro) return false;
  const expiry = entitlement.expiresAt ? Date.parse(entitlement.expiresAt) : Infinity;
  return now.getTime() < Math.min(expiry, Date.parse(entitlement.lastVerifiedAt) + OFFLINE_GRACE_MS);
}

export function decideAccess(
  { meter, isEarlyAccess }: ToolTerms,
  { entitlement, usage, isOnline, now }: Standing,
): Access {
  if (isProAt(entitlement, now)) return { verdict: 'allowed' };
  if (isEarlyAccess) return { verdict: 'proOnly' };
  if (!meter) return { verdict: 'allowed' };
  if (!isOnline) return { verdict: 'offline' };
  if (!usage) return { verdict: 'allowed' };
  const remaining = DAILY_QUOTA[meter] - (usage.date === localDay(now) ? usage[meter] : 0);
  return remaining > 0 ? { verdict: 'allowed', remaining } : { verdict: 'quotaSpent' };
}
