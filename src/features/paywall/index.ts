import type { Feature } from '@/services/navigation';

export const paywall: Feature = { screens: {} };
