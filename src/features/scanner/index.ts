import type { Feature } from '@/services/navigation';
import { PendingPhotos } from './components/PendingPhotos';
import { ScannerScreen } from './screens/ScannerScreen';

export const scanner: Feature = { screens: { scan: ScannerScreen, idCard: ScannerScreen }, Resident: PendingPhotos };
