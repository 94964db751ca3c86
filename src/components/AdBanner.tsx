import type { ReactNode } from 'react';
import { useIsFocused } from '@react-navigation/native';
import { useStore } from 'zustand';
import { useIsPro } from '@/services/access/hooks';
import { useRuntime } from '@/services/runtime-context';

export function AdBanner(): ReactNode {
  const { adSlot, access } = useRuntime();
  const isOnline = useStore(access.state, (state) => state.isKnown && state.isOnline);
  const isPro = useIsPro();
  const isFocused = useIsFocused();
  return adSlot && isOnline && isFocused && !isPro && <adSlot.Banner />;
}
