export const SIGNATURES_SCHEMA = `
  CREATE TABLE signatures (
    id TEXT PRIMARY KEY,
    pngPath TEXT NOT NULL UNIQUE,
    strokeColor TEXT NOT NULL,
    createdAt TEXT NOT NULL
  );
`;
