import type { Feature } from '@/services/navigation';

export { SignaturesTab } from './screens/SignaturesTab';

export const sign: Feature = { screens: {} };
