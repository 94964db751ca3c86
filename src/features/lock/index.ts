import type { Feature } from '@/services/navigation';

export { LockGate } from './components/LockGate';

export const lock: Feature = { screens: {} };
