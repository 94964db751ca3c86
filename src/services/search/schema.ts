// Every row hangs from its document by foreign keys, so the library's own transaction erases the text.
// An entry stands for one revision, and its id is never used again.
// Keys and lines are apart so that a search reads only the keys.
export const SEARCH_SCHEMA = `
  CREATE TABLE searchEntries (
    entryId INTEGER PRIMARY KEY AUTOINCREMENT,
    documentId TEXT NOT NULL UNIQUE REFERENCES documents (id) ON DELETE CASCADE,
    foldedDetails TEXT NOT NULL,
    nextPage INTEGER DEFAULT 1,
    attempts INTEGER NOT NULL DEFAULT 0
  );
  CREATE INDEX searchEntriesToRead ON searchEntries (entryId) WHERE nextPage IS NOT NULL;

  CREATE TABLE searchKeys (
    entryId INTEGER NOT NULL REFERENCES searchEntries ON DELETE CASCADE,
    page INTEGER NOT NULL,
    pageKey TEXT NOT NULL,
    PRIMARY KEY (entryId, page)
  );

  CREATE TABLE searchLines (
    entryId INTEGER NOT NULL REFERENCES searchEntries ON DELETE CASCADE,
    page INTEGER NOT NULL,
    lines TEXT NOT NULL,
    PRIMARY KEY (entryId, page)
  );

  CREATE TRIGGER eraseSearchEntry AFTER UPDATE OF filePath, deletedAt, needsPassword ON documents
  WHEN new.filePath != old.filePath OR new.deletedAt IS NOT NULL OR new.needsPassword
  BEGIN
    DELETE FROM searchEntries WHERE documentId = old.id;
  END;
`;
