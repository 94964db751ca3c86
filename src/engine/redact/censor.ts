import { findRanges } from '@/domain/phrase';

/** Takes phrases out of texts, and remembers whether it ever had to. */
export interface Censor {
  hasStruck: boolean;
  /** The text without the phrases. Null if it held none. */
  strike(text: string): string | null;
}

export function createCensor(phrases: string[]): Censor {
  const censor: Censor = {
    hasStruck: false,
    strike(text) {
      let rest = text;
      for (const phrase of phrases) {
        // One block, so that the phrase's length is not told and its neighbours cannot join into it again.
        for (const { start, end } of findRanges(rest, phrase).reverse())
          rest = `${rest.slice(0, start)}█${rest.slice(end)}`;
      }
      censor.hasStruck ||= rest !== text;
      return rest === text ? null : rest;
    },
  };
  return censor;
}
