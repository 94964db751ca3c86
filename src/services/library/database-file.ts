import { deleteDatabaseAsync, openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';
import type { DatabaseFile } from './database';

const NAME = 'library.db';

/** A launch that is tried again reuses it: a phone counts each opening, and deletes no database that is still open. */
let opened: SQLiteDatabase | undefined;

export const databaseFile: DatabaseFile = {
  async open() {
    const database = (opened ??= await openDatabaseAsync(NAME));
    return {
      exec: (statements) => database.execAsync(statements),
      run: (statement, values = []) => database.runAsync(statement, values),
      all: (statement, values = []) => database.getAllAsync(statement, values),
      close() {
        opened = undefined;
        return database.closeAsync();
      },
    };
  },
  erase: () => deleteDatabaseAsync(NAME),
};
