import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import sqlite from 'node-sqlite3-wasm';
import { onTestFinished } from 'vitest';

/** A DatabaseFile on real SQLite. */
export function databaseFileAt(path) {
  let database;
  const close = () => database?.isOpen && database.close();
  return {
    path,
    close,
    async open() {
      // As after a restart: the last run's connection is gone, with any transaction that it had begun.
      close();
      const opened = (database = new sqlite.Database(path));
      return {
        exec: async (statements) => opened.exec(statements),
        run: async (statement, values) => opened.run(statement, values),
        all: async (statement, values) => opened.all(statement, values),
        close: async () => opened.close(),
      };
    },
    erase: async () => rmSync(path, { force: true }),
  };
}

/** A new folder, which lasts as long as the test. */
function temporaryFolder() {
  const folder = mkdtempSync(join(tmpdir(), 'quirelock-'));
  onTestFinished(() => rmSync(folder, { recursive: true }));
  return folder;
}

/** A DatabaseFile that lasts as long as the test. */
export function nodeDatabaseFile(folder = temporaryFolder()) {
  const file = databaseFileAt(join(folder, 'library.db'));
  onTestFinished(file.close);
  return file;
}
