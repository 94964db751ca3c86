import type { Feature } from '@/services/navigation';

export { SettingsTab } from './screens/SettingsTab';

export const settings: Feature = { screens: {} };
