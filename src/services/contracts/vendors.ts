import type { ComponentType } from 'react';
import type { Entitlement, Meter, UsageCounter } from '@/domain/access';

export interface Plan {
  id: string;
  period: 'month' | 'year';
  /** In whole units of `currency`, for one period. */
  price: number;
  /** An ISO 4217 code. */
  currency: string;
}

/** A call that fails, or that the store refuses, rejects. */
export interface SubscriptionService {
  getPlans(): Promise<Plan[]>;
  purchase(planId: string): Promise<Entitlement>;
  restore(): Promise<Entitlement>;
  getEntitlement(): Promise<Entitlement>;
}

export interface AdSlot {
  /** Resolves once an ad can be served. */
  prepare(): Promise<void>;
  Banner: ComponentType;
  /** Shows one full-screen ad from when it is mounted. It calls `onClose` when the ad ends or fails. */
  Interstitial: ComponentType<{ onClose(): void }>;
}

/** Dates are the phone's local days, as yyyy-MM-dd. */
export interface QuotaCheck {
  getUsage(date: string): Promise<UsageCounter>;
  recordUse(meter: Meter, date: string): Promise<void>;
}
