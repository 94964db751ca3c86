import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';
import type { DatabaseFile } from './database';

const NAME = 'library.db';

export const databaseFile: DatabaseFile = {
  async open() {
    const database = await openDatabaseAsync(NAME);
    return {
      exec: (statements) => database.execAsync(statements),
      run: (statement, values = []) => database.runAsync(statement, values),
      all: (statement, values = []) => database.getAllAsync(statement, values),
      close: () => database.closeAsync(),
    };
  },
  erase: () => deleteDatabaseAsync(NAME),
};
