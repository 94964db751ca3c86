import type { Feature } from '@/services/navigation';
import { IncomingFiles } from './components/IncomingFiles';

export { FilesTab } from './screens/FilesTab';

export const files: Feature = { screens: {}, Resident: IncomingFiles };
