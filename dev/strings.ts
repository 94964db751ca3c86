import i18next from 'i18next';

const STRINGS = {
  panel: 'Developer panel',
  addSamples: 'Add sample documents',
  samplePassword: 'The locked one opens with {{password}}',
  endPro: 'End PRO',
  resetCounters: 'Reset today’s counters',
  hasVendors: 'Hand in the vendors',
  hasVendorsHint: 'Off is the release build. Applies after a reload.',
  subscription: 'Subscriptions',
  adSlot: 'Ads',
  quotaCheck: 'Quota check',
  works: 'Works',
  fails: 'Fails',
  stalls: 'Stalls',
  banner: 'Placeholder banner ad',
  interstitial: 'Placeholder full-screen ad',
  interstitialHint: 'An ad vendor would fill this screen.',
  closeAd: 'Close ad',
};

/** The dev tools are in English alone, and their strings stay out of the app's. */
export function devText(key: keyof typeof STRINGS, values: Record<string, string> = {}): string {
  return i18next.t(`dev.${key}`, { defaultValue: STRINGS[key], ...values });
}
