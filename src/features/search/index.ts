import type { Feature } from '@/services/navigation';
import { Indexer } from './Indexer';

export const search: Feature = { screens: {}, Resident: Indexer };
