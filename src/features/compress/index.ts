import type { Feature } from '@/services/navigation';

export const compress: Feature = { screens: {} };
