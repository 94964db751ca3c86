import type { Feature } from '@/services/navigation';

export const viewer: Feature = { screens: {} };
