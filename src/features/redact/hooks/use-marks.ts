import { useState } from 'react';
import type { Occurrences } from '@/engine/redact/find-marks';
import type { Match } from '@/engine/text/search';

interface MarkedPhrase extends Occurrences {
  phrase: string;
}

export type Mark = MarkedPhrase | Match;

export interface Marks {
  phrases: MarkedPhrase[];
  /** Drawn by hand. */
  boxes: Match[];
  isEmpty: boolean;
  add(mark: Mark): void;
  remove(mark: Mark): void;
  undo(): void;
}

export function useMarks(): Marks {
  const [marks, setMarks] = useState<Mark[]>([]);
  return {
    phrases: marks.filter((mark) => 'phrase' in mark),
    boxes: marks.filter((mark) => 'page' in mark),
    isEmpty: marks.length === 0,
    add: (mark) => setMarks((others) => [...others, mark]),
    remove: (mark) => setMarks((all) => all.filter((other) => other !== mark)),
    undo: () => setMarks((all) => all.slice(0, -1)),
  };
}
