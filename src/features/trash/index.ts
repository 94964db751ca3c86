import type { Feature } from '@/services/navigation';
import { Expiry } from './components/Expiry';
import { RecentlyDeletedScreen } from './screens/RecentlyDeletedScreen';

export const trash: Feature = { screens: { recentlyDeleted: RecentlyDeletedScreen }, Resident: Expiry };
