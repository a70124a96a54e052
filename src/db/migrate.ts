import type { Database } from '../platform/database';
import { INITIAL_SCHEMA } from './migrations/001-initial';

/** Migration n is at index n - 1. A released migration never changes. */
const MIGRATIONS = [INITIAL_SCHEMA];

export class NewerSchemaError extends Error {
  constructor(schemaVersion: number) {
    super(`Expected user_version of at most ${MIGRATIONS.length}, got ${schemaVersion}`);
  }
}

/** Configures the connection and applies each missing migration in its own transaction. */
export async function migrateDatabase(database: Database): Promise<void> {
  await database.runScript('PRAGMA foreign_keys = ON; PRAGMA secure_delete = ON;');
  const [row] = await database.getRows<{ user_version: number }>('PRAGMA user_version');
  const schemaVersion = row?.user_version ?? 0;
  if (schemaVersion > MIGRATIONS.length) throw new NewerSchemaError(schemaVersion);

  for (const [index, sql] of MIGRATIONS.entries()) {
    if (index < schemaVersion) continue;
    await database.runTransaction((transaction) =>
      transaction.runScript(`${sql} PRAGMA user_version = ${index + 1};`),
    );
  }
}
