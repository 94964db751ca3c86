import { useStore } from 'zustand';
import { useRuntime } from '@/services/runtime-context';

export function useHasBlockedJob(): boolean {
  return useStore(useRuntime().jobs.active, (jobs) => Object.values(jobs).some(({ phase }) => phase === 'blocked'));
}
