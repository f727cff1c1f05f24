import { openDatabaseAsync } from 'expo-sqlite';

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
};
