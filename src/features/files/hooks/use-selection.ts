import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useBackButton } from '@/components/use-back-button';
import type { DocumentRecord } from '@/domain/document';
import { feel } from '@/services/haptics';

export interface Selection {
  /** In the order that they were chosen. None, outside a selection. */
  chosen: DocumentRecord[];
  toggle(document: DocumentRecord): void;
  clear(): void;
}

const NONE: DocumentRecord[] = [];

export function useSelection(): Selection {
  const [chosen, setChosen] = useState(NONE);
  const clear = useCallback(() => setChosen(NONE), []);
  const toggle = useCallback((document: DocumentRecord) => {
    feel('light');
    setChosen((before) => {
      const others = before.filter(({ id }) => id !== document.id);
      return others.length < before.length ? others : [...before, document];
    });
  }, []);

  // Another screen may replace the chosen documents.
  useFocusEffect(useCallback(() => clear, [clear]));
  useBackButton(clear, chosen.length > 0);
  return { chosen, toggle, clear };
}
