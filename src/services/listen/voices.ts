import type { Voice } from '../contracts/speech';

/** Android flags no voice as remote. Google's say so in their ids, and a "-language" one may become either kind. */
const MAY_USE_NETWORK = /-(network|language)$/i;
/** Apple lists these robotic and joke voices among the others. */
const NOVELTY = /eloquence|speech\.synthesis\.voice/;

/** "pt" for "pt-BR". */
export function languageCode(tag: string): string {
  return tag.split(/[-_]/)[0].toLowerCase();
}

export function isOnDevice({ id }: Voice): boolean {
  return !MAY_USE_NETWORK.test(id);
}

/** The voices of a language, the fittest first. `tags` are the wanted regional forms, most wanted first. */
export function voicesFor(voices: Voice[], code: string, tags: string[]): Voice[] {
  const regions = tags.map((tag) => tag.toLowerCase()).reverse();
  const fitness = ({ id, language, isEnhanced }: Voice): number =>
    NOVELTY.test(id) ? -1 : 2 * (regions.lastIndexOf(language.toLowerCase()) + 1) + Number(isEnhanced);
  return voices
    .filter(({ language }) => languageCode(language) === code)
    .sort((a, b) => fitness(b) - fitness(a) || (a.id < b.id ? -1 : 1));
}
