import type { Feature } from '@/services/navigation';

export const convert: Feature = { screens: {} };
