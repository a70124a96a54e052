import type { Database as SqlJsDatabase } from 'sql.js';

import type { SqlExecutor, SqlValue } from '../../src/platform/database';

/** Returns the database file. sql.js reopens the database to do so, which resets its settings. */
export function exportDatabase(sqlite: SqlJsDatabase): Uint8Array {
  const settingsSql = ['foreign_keys', 'secure_delete']
    .map((name) => `PRAGMA ${name} = ${sqlite.exec(`PRAGMA ${name}`)[0]?.values[0]?.[0]};`)
    .join('');
  const bytes = sqlite.export();
  sqlite.exec(settingsSql);
  return bytes;
}

/** `onCommit` runs after each write that is not inside an open transaction. */
export function createSqlJsConnection(
  sqlitePromise: Promise<SqlJsDatabase>,
  onCommit?: () => Promise<void>,
): SqlExecutor {
  let isInTransaction = false;

  async function runSql(sql: string, parameters?: SqlValue[]): Promise<void> {
    const sqlite = await sqlitePromise;
    if (/^(BEGIN|COMMIT|ROLLBACK)/.test(sql)) isInTransaction = sql.startsWith('BEGIN');
    sqlite.run(sql, parameters);
    if (!isInTransaction) await onCommit?.();
  }

  return {
    runScript: runSql,
    runStatement: runSql,
    async getRows<Row>(sql: string, parameters?: SqlValue[]) {
      const statement = (await sqlitePromise).prepare(sql, parameters);
      const rows: Row[] = [];
      while (statement.step()) rows.push(statement.getAsObject() as Row);
      statement.free();
      return rows;
    },
  };
}
