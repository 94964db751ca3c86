import { useCallback, useState } from 'react';
import { untouched, type Arrangement, type Chosen } from '../arrangement';

export interface ArrangementEditor {
  pages: Arrangement;
  chosen: Chosen;
  canUndo: boolean;
  change(pages: Arrangement): void;
  undo(): void;
  choose(pages: Arrangement): void;
  /** Stays the same function, so that only the tapped page is drawn again. */
  toggle(page: number): void;
}

export function useArrangement(pageCount: number): ArrangementEditor {
  const [history, setHistory] = useState(() => [untouched(pageCount)]);
  const [chosen, setChosen] = useState<Chosen>(new Set());
  const choose = (pages: Arrangement): void => setChosen(new Set(pages.map(({ page }) => page)));

  const toggle = useCallback((page: number) => {
    setChosen((before) => {
      const after = new Set(before);
      return after.delete(page) ? after : after.add(page);
    });
  }, []);

  return {
    pages: history[history.length - 1],
    chosen,
    canUndo: history.length > 1,
    change(pages) {
      setHistory([...history, pages]);
      choose(pages.filter(({ page }) => chosen.has(page)));
    },
    undo: () => setHistory(history.slice(0, -1)),
    choose,
    toggle,
  };
}
