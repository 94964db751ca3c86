import type { Feature } from '@/services/navigation';
import { ExportAllScreen } from './screens/ExportAllScreen';

export const transfer: Feature = { screens: { exportAll: ExportAllScreen } };
