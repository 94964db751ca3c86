import type { DocumentOrder, DocumentRecord } from '@/domain/document';
import { fold } from '@/domain/fold';
import { findRanges, wordsKey } from '@/domain/phrase';
import type { Sql } from '../library/database';
import { ORDER_CLAUSES, selectRecords } from '../library/records';

export interface SearchHit {
  document: DocumentRecord;
  /** The first page that holds the query. Absent when the name, title, author or keywords do. */
  page?: number;
  /** The words around the match. Absent when it is in the name. */
  snippet?: string;
}

export interface SearchRequest {
  query: string;
  order: DocumentOrder;
  limit: number;
  offset: number;
}

interface Candidate {
  id: string;
  entryId: number | null;
  /** 0 for a match in the name or the details. */
  page: number;
}

/** A search reads every key. With SQLite's usual 2 MB, each keystroke would fetch them from storage again. */
const CACHE_KILOBYTES = 48_000;
const SNIPPET_LEAD = 24;
const SNIPPET_TAIL = 90;

function candidatesQuery(order: DocumentOrder): string {
  const hasEveryWord = (text: string): string => `NOT EXISTS (SELECT 1 FROM words WHERE NOT instr(${text}, word))`;
  return `
    WITH words AS MATERIALIZED (SELECT value AS word FROM json_each(?1)),
    judged AS MATERIALIZED (
      SELECT id, entryId,
        CASE WHEN ${hasEveryWord("foldedName || ' ' || coalesce(foldedDetails, '')")} THEN 0 ELSE (
          SELECT page FROM searchKeys
          WHERE entryId = searchEntries.entryId AND ?2 != '' AND instr(pageKey, ?2) ORDER BY page LIMIT 1
        ) END AS page
      FROM documents LEFT JOIN searchEntries ON documentId = id WHERE deletedAt IS NULL
    )
    SELECT id, entryId, page FROM judged CROSS JOIN documents USING (id) WHERE page IS NOT NULL
    ORDER BY page > 0, ${ORDER_CLAUSES[order]} LIMIT ?3 OFFSET ?4`;
}

const PASSAGES_QUERY = `
  WITH found AS MATERIALIZED (
    SELECT entryId, page, instr(pageKey, ?2) AS place FROM json_each(?1) AS wanted
    CROSS JOIN searchKeys ON entryId = wanted.value ->> 'entryId' AND page = wanted.value ->> 'page'
  )
  SELECT entryId, (
    SELECT group_concat(value ->> 2, char(10)) FROM json_each(lines)
    WHERE value ->> 1 >= place - ${SNIPPET_LEAD} AND value ->> 0 < place + length(?2) + ${SNIPPET_TAIL}
  ) AS passage FROM found CROSS JOIN searchLines USING (entryId, page)`;

function toSnippet(lines: string, query: string): string | undefined {
  const passage = lines.replace(/(\p{L})[-\u00ad]\n(?=\p{Ll})/gu, '$1');
  const [match] = findRanges(passage, query);
  if (!match) return undefined;
  const before = passage.slice(0, match.start);
  const lead = before.length > SNIPPET_LEAD ? `…${before.slice(-SNIPPET_LEAD).replace(/^\S*\s/, '')}` : before;
  return (lead + passage.slice(match.start, match.end + SNIPPET_TAIL)).replace(/\s+/g, ' ');
}

/** The details that hold the words which the name lacks. */
function matchingDetails({ name, title, author, keywords }: DocumentRecord, words: string[]): string | undefined {
  const lacking = words.filter((word) => !fold(name).includes(word));
  const details = [title, author, ...keywords].filter((detail) => lacking.some((word) => fold(detail).includes(word)));
  return details.join(', ') || undefined;
}

/** Matches in the name and details come first. They need every word, in any order, and the text needs the phrase. */
export async function searchLibrary(sql: Sql, { query, order, limit, offset }: SearchRequest): Promise<SearchHit[]> {
  const words = fold(query).split(/\s+/).filter(Boolean);
  const key = wordsKey(query);
  await sql.run(`PRAGMA cache_size = -${CACHE_KILOBYTES}`);
  const candidates = await sql.all<Candidate>(candidatesQuery(order), [JSON.stringify(words), key, limit, offset]);
  const listed = JSON.stringify(candidates);
  const records = await selectRecords(sql, "WHERE id IN (SELECT value ->> 'id' FROM json_each(?))", [listed]);
  const passages = await sql.all<{ entryId: number; passage: string }>(PASSAGES_QUERY, [listed, key]);
  return candidates.flatMap(({ id, entryId, page }) => {
    const document = records.find((record) => record.id === id);
    const passage = passages.find((row) => row.entryId === entryId)?.passage;
    if (!document) return [];
    return passage
      ? { document, page, snippet: toSnippet(passage, query) }
      : { document, snippet: matchingDetails(document, words) };
  });
}
