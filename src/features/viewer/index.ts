import type { Feature } from '@/services/navigation';
import { ViewerScreen } from './screens/ViewerScreen';

export const viewer: Feature = { screens: { viewer: ViewerScreen } };
