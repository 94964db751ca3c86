import type { Feature } from '@/services/navigation';

export const watermark: Feature = { screens: {} };
