import type { Feature } from '@/services/navigation';
import { PrivacyScreen } from './screens/PrivacyScreen';
import { SupportScreen } from './screens/SupportScreen';

export { SettingsTab } from './screens/SettingsTab';

export const settings: Feature = { screens: { support: SupportScreen, privacy: PrivacyScreen } };
