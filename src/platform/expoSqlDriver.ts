import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';

import type { SqlDriver } from '@/services/types';

export const expoSqlDriver: SqlDriver = {
  async openConnection(fileName) {
    const database = await openDatabaseAsync(fileName);
    return {
      async runStatement(sql, parameters = []) {
        await database.runAsync(sql, parameters);
      },
      getRows: (sql, parameters = []) => database.getAllAsync(sql, parameters),
      close: () => database.closeAsync(),
    };
  },

  async deleteDatabase(fileName) {
    await deleteDatabaseAsync(fileName);
    // A clean close has already removed these, in which case the calls reject.
    await Promise.allSettled(
      ['-wal', '-shm'].map((suffix) => deleteDatabaseAsync(fileName + suffix)),
    );
  },
};
