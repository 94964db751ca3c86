import type { Feature } from '@/services/navigation';

export const scanner: Feature = { screens: {} };
