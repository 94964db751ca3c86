import { LISTEN_SCHEMA } from '../listen/schema';
import { SEARCH_SCHEMA } from '../search/schema';
import { SIGNATURES_SCHEMA } from '../signatures/schema';

const DOCUMENTS_SCHEMA = `
  CREATE TABLE documents (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL,
    foldedName TEXT NOT NULL,
    sortName TEXT NOT NULL DEFAULT '',
    filePath TEXT NOT NULL UNIQUE,
    pageCount INTEGER NOT NULL,
    sizeBytes INTEGER NOT NULL,
    createdAt TEXT NOT NULL,
    updatedAt TEXT NOT NULL,
    isEncrypted INTEGER NOT NULL,
    needsPassword INTEGER NOT NULL,
    isSigned INTEGER NOT NULL,
    stamp TEXT NOT NULL,
    title TEXT NOT NULL,
    author TEXT NOT NULL,
    keywords TEXT NOT NULL,
    source TEXT NOT NULL,
    lastPage INTEGER NOT NULL,
    isFavourite INTEGER NOT NULL,
    deletedAt TEXT
  );
  CREATE INDEX documentsByDate ON documents (deletedAt, updatedAt);
  CREATE INDEX documentsByName ON documents (deletedAt, foldedName);
  CREATE INDEX documentsBySortName ON documents (deletedAt, sortName);
  CREATE INDEX documentsBySize ON documents (deletedAt, sizeBytes);

  CREATE TABLE disposals (path TEXT PRIMARY KEY);
`;

/** Migration n is at index n − 1. One that has been released never changes: add another. */
export const MIGRATIONS: string[] = [DOCUMENTS_SCHEMA + SIGNATURES_SCHEMA + SEARCH_SCHEMA + LISTEN_SCHEMA];
