import type { Size } from '@/domain/geometry';
import { once } from '@/domain/once';
import type { Session } from '@/engine/render/sessions';
import type { Engine } from '../engine/client';

/** More pages than a screen can show. */
export const SIZED_AT_OPENING = 16;

/** Takes the unmeasured pages to be like the last measured one. `trueSizes` gives the same array if they are. */
export function guessSizes(
  engine: Engine,
  { sessionId, pageCount, pageSizes: known }: Session,
): { pageSizes: Size[]; trueSizes(): Promise<Size[]> } {
  const guess = Array.from({ length: pageCount }, (_, index) => known[Math.min(index, known.length - 1)]);
  const trueSizes = once(async () => {
    const sizes = [...known];
    while (sizes.length < pageCount) {
      sizes.push(...(await engine.run('measurePages', { sessionId, fromPage: sizes.length + 1 })));
    }
    const isAsGuessed = sizes.every(
      ({ width, height }, at) => width === guess[at].width && height === guess[at].height,
    );
    return isAsGuessed ? guess : sizes;
  });
  return { pageSizes: guess, trueSizes };
}
