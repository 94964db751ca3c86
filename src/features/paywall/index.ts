import type { Feature } from '@/services/navigation';
import { TierKeeper } from './components/TierKeeper';
import { PaywallScreen } from './screens/PaywallScreen';

export const paywall: Feature = { screens: { paywall: PaywallScreen }, Resident: TierKeeper };
