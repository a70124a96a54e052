import { openDatabaseSync, type SQLiteDatabase } from 'expo-sqlite';

import type { SqlExecutor } from '../platform/database';

const DATABASE_NAME = 'hearthfile.db';

/** Opens the database at its first query, so that a failure rejects instead of ending the launch. */
export function createSqliteConnection(): SqlExecutor {
  let connection: SQLiteDatabase | undefined;

  function getConnection(): SQLiteDatabase {
    connection ??= openDatabaseSync(DATABASE_NAME);
    return connection;
  }

  return {
    runScript: async (sql) => getConnection().execAsync(sql),
    async runStatement(sql, parameters = []) {
      await getConnection().runAsync(sql, parameters);
    },
    getRows: async (sql, parameters = []) => getConnection().getAllAsync(sql, parameters),
  };
}
