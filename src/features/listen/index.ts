import type { Feature } from '@/services/navigation';

export const listen: Feature = { screens: {} };
