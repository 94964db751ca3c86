import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import type { Entitlement, UsageCounter } from '@/domain/access';

export const VENDORS = ['subscription', 'adSlot', 'quotaCheck'] as const;
export const BEHAVIOURS = ['works', 'fails', 'stalls'] as const;

type Vendor = (typeof VENDORS)[number];

interface DevState extends Record<Vendor, (typeof BEHAVIOURS)[number]> {
  /** Off, the app is handed what the release entry hands it. */
  hasVendors: boolean;
  showsPanel: boolean;
  entitlement: Entitlement | null;
  usage: UsageCounter | null;
}

const DEFAULTS: DevState = {
  hasVendors: true,
  showsPanel: true,
  entitlement: null,
  usage: null,
  subscription: 'works',
  adSlot: 'works',
  quotaCheck: 'works',
};

export const useDevState = create<DevState>()(
  persist(() => DEFAULTS, { name: 'dev', storage: createJSONStorage(() => AsyncStorage), skipHydration: true }),
);

/** Answers a call to a vendor as the dev panel says it should. */
export async function answer<T>(vendor: Vendor, reply: () => T): Promise<T> {
  const behaviour = useDevState.getState()[vendor];
  if (behaviour === 'fails') throw new Error(`${vendor} is set to fail`);
  return behaviour === 'stalls' ? new Promise<T>(() => undefined) : reply();
}
