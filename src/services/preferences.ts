import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import type { DocumentOrder } from '@/domain/document';
import type { PageSizeName } from '@/domain/geometry';
import type { Language } from '@/domain/languages';
import type { ScanFilter } from '@/domain/scan';

export interface Preferences {
  language: Language | 'system';
  theme: 'system' | 'light' | 'dark';
  defaultFilter: ScanFilter;
  defaultPageSize: PageSizeName;
  autoCapture: boolean;
  ttsSpeed: number;
  /** The chosen voice's identifier, by language code. */
  voices: Record<string, string>;
  fileOrder: DocumentOrder;
  fileLayout: 'list' | 'grid';
  appLock: boolean;
}

const DEFAULTS: Preferences = {
  language: 'system',
  theme: 'system',
  defaultFilter: 'enhanced',
  defaultPageSize: 'a4',
  autoCapture: true,
  ttsSpeed: 1,
  voices: {},
  fileOrder: 'date',
  fileLayout: 'list',
  appLock: false,
};

export const usePreferences = create<Preferences>()(
  persist(() => DEFAULTS, {
    name: 'settings',
    version: 1,
    storage: createJSONStorage(() => AsyncStorage),
    skipHydration: true,
  }),
);

export function prefer(changes: Partial<Preferences>): void {
  usePreferences.setState(changes);
}
