import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useStore } from 'zustand';
import type { Outline, Wording } from '@/domain/lettering';
import { useRuntime } from '@/services/runtime-context';

/** It fails, as saving would, for a text that is empty or that the font cannot draw. */
export function useOutline(wording: Wording): UseQueryResult<Outline> {
  const { engine } = useRuntime();
  const life = useStore(engine.lives, (state) => state.life);
  return useQuery({
    queryKey: ['outline', life, wording],
    queryFn: () => engine.run('outlineText', wording),
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
}
