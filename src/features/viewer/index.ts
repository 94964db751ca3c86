import type { Feature } from '@/services/navigation';
import { WarmUp } from './components/WarmUp';
import { ViewerScreen } from './screens/ViewerScreen';

export const viewer: Feature = { screens: { viewer: ViewerScreen }, Resident: WarmUp };
