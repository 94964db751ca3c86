import type { Feature } from '@/services/navigation';

export const search: Feature = { screens: {} };
