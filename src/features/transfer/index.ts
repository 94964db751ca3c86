import type { Feature } from '@/services/navigation';

export const transfer: Feature = { screens: {} };
