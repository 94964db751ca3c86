import type { DocumentRecord } from '@/domain/document';
import type { Sql } from '../library/database';
import type { Place } from './script';

/** Where a document was left. It holds none of the document's text. */
export interface Bookmark extends Place {
  /** The language that the user chose for this document, over its own. */
  language: string | null;
}

/** A document that was never listened to starts at the page that it was last read at. */
export async function loadBookmark(sql: Sql, { id }: DocumentRecord): Promise<Bookmark> {
  const [bookmark] = await sql.all<Bookmark>(
    `SELECT min(coalesce(page, lastPage), pageCount) AS page, coalesce(sentence, 0) AS sentence, language
     FROM documents LEFT JOIN listeningPlaces ON documentId = id WHERE id = ?`,
    [id],
  );
  return bookmark ?? { page: 1, sentence: 0, language: null };
}

/** Without a `language`, the stored one stays. */
export async function saveBookmark(sql: Sql, { id }: DocumentRecord, place: Place, language?: string): Promise<void> {
  await sql.run(
    `INSERT INTO listeningPlaces VALUES (?1, ?2, ?3, ?4)
     ON CONFLICT DO UPDATE SET page = ?2, sentence = ?3, language = coalesce(?4, language)`,
    [id, place.page, place.sentence, language ?? null],
  );
}
