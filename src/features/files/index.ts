import type { Feature } from '@/services/navigation';

export { FilesTab } from './screens/FilesTab';

export const files: Feature = { screens: {} };
