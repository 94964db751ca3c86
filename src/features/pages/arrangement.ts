import { toQuarterTurn, type QuarterTurn } from '@/domain/geometry';

export interface ArrangedPage {
  /** Its number in the original. */
  page: number;
  turn: QuarterTurn;
}

export type Arrangement = readonly ArrangedPage[];

/** Page numbers of the original. */
export type Chosen = ReadonlySet<number>;

export function untouched(pageCount: number): Arrangement {
  return Array.from({ length: pageCount }, (_, index) => ({ page: index + 1, turn: 0 }));
}

export function isUntouched(pages: Arrangement, pageCount: number): boolean {
  return pages.length === pageCount && pages.every(({ page, turn }, index) => page === index + 1 && turn === 0);
}

export function turned(pages: Arrangement, chosen: Chosen, degrees: number): Arrangement {
  return pages.map((each) => (chosen.has(each.page) ? { ...each, turn: toQuarterTurn(each.turn + degrees) } : each));
}

export function without(pages: Arrangement, chosen: Chosen): Arrangement {
  return pages.filter(({ page }) => !chosen.has(page));
}

export function canStep(pages: Arrangement, chosen: Chosen, step: -1 | 1): boolean {
  return pages.some(
    ({ page }, index) => chosen.has(page) && pages[index + step] && !chosen.has(pages[index + step].page),
  );
}

/** Moves each chosen page past one neighbour that is not chosen. */
export function stepped(pages: Arrangement, chosen: Chosen, step: -1 | 1): Arrangement {
  const moved = step < 0 ? [...pages] : [...pages].reverse();
  for (let index = 1; index < moved.length; index++) {
    const [before, current] = [moved[index - 1], moved[index]];
    if (chosen.has(current.page) && !chosen.has(before.page)) moved.splice(index - 1, 2, current, before);
  }
  return step < 0 ? moved : moved.reverse();
}
