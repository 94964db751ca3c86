import { createStore, type StoreApi } from 'zustand/vanilla';
import {
  decideAccess,
  isProAt,
  localDay,
  type Access,
  type Entitlement,
  type Standing,
  type ToolTerms,
} from '@/domain/access';
import { ignore } from '@/domain/ignore';
import type { VendorServices } from '../contracts/services';
import { withinTime } from '../within-time';

/** A vendor that takes longer counts as offline. */
export const VENDOR_TIMEOUT_MS = 3000;

const JOBS_PER_INTERSTITIAL = 3;

export interface AccessSurroundings {
  isConnected(): Promise<boolean>;
  loadEntitlement(): Promise<Entitlement | null>;
  storeEntitlement(entitlement: Entitlement): Promise<void>;
}

export interface AccessState extends Standing {
  /** False until the vendors have answered once, so that PRO never sees an ad while they do. */
  isKnown: boolean;
  jobsSinceAd: number;
}

export interface AccessService extends Pick<AccessSurroundings, 'isConnected'> {
  /** As last learnt. Screens show it; jobs do not rely on it. */
  state: StoreApi<AccessState>;
  /** Asks the vendors again. */
  refresh(): Promise<void>;
  /** Lets the screens see a midnight or an expiry that has passed. */
  noteTime(): void;
  /** The verdict for a job that is about to start. */
  check(terms: ToolTerms): Promise<Access>;
  /** Counts a saved job. It never rejects, since the user's work is done. */
  noteCompleted(terms: ToolTerms): Promise<void>;
  /** Takes what a purchase or a restore gave. */
  adopt(entitlement: Entitlement): Promise<void>;
  /** True if an interstitial is due, which starts the count again. */
  takeInterstitial(): boolean;
}

export async function openAccess(
  { subscription, adSlot, quotaCheck }: VendorServices,
  surroundings: AccessSurroundings,
): Promise<AccessService> {
  const cached = subscription ? await surroundings.loadEntitlement().catch(() => null) : null;
  const state = createStore<AccessState>(() => ({
    entitlement: cached,
    usage: null,
    isOnline: true,
    now: new Date(),
    isKnown: false,
    jobsSinceAd: 0,
  }));
  const isPro = (): boolean => isProAt(state.getState().entitlement, new Date());

  async function askVendor<T>(ask: () => Promise<T>): Promise<T> {
    if (!(await surroundings.isConnected())) throw new Error('No connection');
    return withinTime(VENDOR_TIMEOUT_MS, ask());
  }

  async function adopt(entitlement: Entitlement): Promise<void> {
    state.setState({ entitlement, now: new Date() });
    await surroundings.storeEntitlement(entitlement).catch(ignore);
  }

  async function refreshEntitlement(): Promise<void> {
    if (subscription) await askVendor(() => subscription.getEntitlement()).then(adopt, ignore);
  }

  async function refreshFreeTier(): Promise<void> {
    const now = new Date();
    state.setState({ now });
    if (isPro() || !(adSlot || quotaCheck)) return;
    try {
      const [usage = null] = await askVendor(() =>
        Promise.all([quotaCheck?.getUsage(localDay(now)), adSlot?.prepare()]),
      );
      state.setState({ usage, isOnline: true });
    } catch {
      state.setState({ isOnline: false });
    }
  }

  return {
    state,
    adopt,
    noteTime: () => state.setState({ now: new Date() }),
    isConnected: surroundings.isConnected,
    async refresh() {
      await refreshEntitlement();
      await refreshFreeTier();
      state.setState({ isKnown: true });
    },
    async check(terms) {
      // A subscription that ran out while the app was open may have been renewed.
      const hasLapsed = state.getState().entitlement?.isPro && !isPro();
      if (hasLapsed && (terms.meter || terms.isEarlyAccess)) await refreshEntitlement();
      if (terms.meter) await refreshFreeTier();
      return decideAccess(terms, { ...state.getState(), now: new Date() });
    },
    async noteCompleted({ meter }) {
      if (isPro()) return;
      state.setState(({ jobsSinceAd }) => ({ jobsSinceAd: jobsSinceAd + 1 }));
      if (!meter || !quotaCheck) return;
      await withinTime(VENDOR_TIMEOUT_MS, quotaCheck.recordUse(meter, localDay(new Date()))).catch(ignore);
      void refreshFreeTier();
    },
    takeInterstitial() {
      const { jobsSinceAd, isOnline } = state.getState();
      if (!adSlot || isPro() || !isOnline || jobsSinceAd < JOBS_PER_INTERSTITIAL) return false;
      state.setState({ jobsSinceAd: 0 });
      return true;
    },
  };
}
