import type { Feature } from '@/services/navigation';

export const pages: Feature = { screens: {} };
