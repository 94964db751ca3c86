import type { Feature } from '@/services/navigation';

export const redact: Feature = { screens: {} };
