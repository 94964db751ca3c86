export const LISTEN_SCHEMA = `
  CREATE TABLE listeningPlaces (
    documentId TEXT PRIMARY KEY REFERENCES documents (id) ON DELETE CASCADE,
    page INTEGER NOT NULL,
    sentence INTEGER NOT NULL,
    language TEXT
  );
`;
