import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import type { ScanMode } from '@/domain/scan';
import { useRuntime } from '../runtime-context';

/** The scan that has pages and is not saved yet. Either of the scanner's routes opens it. */
export function useUnfinishedScan(): { mode: ScanMode; pageCount: number } | null {
  return useStore(
    useRuntime().scanner.state,
    useShallow(({ mode, pages }) => (pages.length > 0 ? { mode, pageCount: pages.length } : null)),
  );
}
