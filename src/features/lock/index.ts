import type { Feature } from '@/services/navigation';

export const lock: Feature = { screens: {} };
