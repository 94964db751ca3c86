import type { Feature } from '@/services/navigation';

export const trash: Feature = { screens: {} };
