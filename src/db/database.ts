import { Mutex } from 'async-mutex';

import type { Database, SqlExecutor } from '../platform/database';
import { StorageFullError } from '../platform/storage';

const SQLITE_FULL_MESSAGE = 'database or disk is full';

/** Serialises the use of one SQLite connection, so that no query joins another's transaction. */
export function createDatabase(connection: SqlExecutor): Database {
  const mutex = new Mutex();

  async function runExclusive<Result>(task: () => Promise<Result>): Promise<Result> {
    try {
      return await mutex.runExclusive(task);
    } catch (error) {
      const isFull = String(error).includes(SQLITE_FULL_MESSAGE);
      throw isFull ? new StorageFullError(null, { cause: error }) : error;
    }
  }

  return {
    runScript: (sql) => runExclusive(() => connection.runScript(sql)),
    runStatement: (sql, parameters) => runExclusive(() => connection.runStatement(sql, parameters)),
    getRows: (sql, parameters) => runExclusive(() => connection.getRows(sql, parameters)),
    runTransaction: (task) =>
      runExclusive(async () => {
        await connection.runScript('BEGIN IMMEDIATE');
        try {
          const result = await task(connection);
          await connection.runScript('COMMIT');
          return result;
        } catch (error) {
          // After a full disk SQLite has already rolled back, and ROLLBACK itself fails.
          await connection.runScript('ROLLBACK').catch(() => undefined);
          throw error;
        }
      }),
  };
}
