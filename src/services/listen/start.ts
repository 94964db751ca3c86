import { LANGUAGES } from '@/domain/languages';
import type { OpenDocument } from '../documents/open-documents';
import type { Runtime } from '../runtime';
import { loadBookmark } from './bookmarks';
import type { Place } from './script';
import { languageCode } from './voices';

export interface ListeningStart {
  place: Place;
  /** Null if nothing shows which it is. */
  language: string | null;
  /** Another that the words suggest, since many a file states only the language of the program that made it. */
  likelierLanguage: string | null;
}

export async function findStart(
  { engine, library }: Runtime,
  { record, sessionId }: OpenDocument,
): Promise<ListeningStart> {
  const { language: chosen, ...place } = await loadBookmark(library.database, record);
  if (chosen) return { place, language: chosen, likelierLanguage: null };
  const { stated, guessed } = await engine.run('readLanguage', { sessionId, page: place.page });
  const isDoubted = LANGUAGES.some((code) => code !== guessed && code === languageCode(stated ?? ''));
  return { place, language: stated ?? guessed, likelierLanguage: isDoubted ? guessed : null };
}
