import path from 'node:path';

import { runner } from 'node-pg-migrate';
import { Pool } from 'pg';
import type { Logger } from 'pino';

import type { BackupStore, BackupTransaction, VaultRef } from '../backup/backupStore';
import { getErrorMessage } from '../errors';
import { createPostgresReader } from './postgresReader';
import { createPostgresWriter } from './postgresWriter';

const MIGRATIONS_DIRECTORY = path.join(__dirname, '../../migrations');

/** Connects to `databaseUrl` and applies the pending migrations. */
export async function openPostgresStore(databaseUrl: string, logger: Logger): Promise<BackupStore> {
  const pool = createPool(databaseUrl, logger);
  try {
    await applyMigrations(pool, logger);
  } catch (error) {
    await pool.end();
    throw new Error(`Cannot open the database at DATABASE_URL: ${getErrorMessage(error)}`);
  }

  return {
    ...createPostgresReader(pool),
    runTransaction: (ownerHash, operation) => runTransaction(pool, ownerHash, operation),

    async findOwnerHash(tokenHash) {
      const { rows } = await pool.query<{ owner_hash: string }>(
        'SELECT owner_hash FROM account_tokens WHERE token_hash = $1',
        [tokenHash],
      );
      return rows[0]?.owner_hash ?? null;
    },

    async saveTokenHash(tokenHash, ownerHash) {
      await pool.query(
        'INSERT INTO account_tokens (token_hash, owner_hash) VALUES ($1, $2) ON CONFLICT DO NOTHING',
        [tokenHash, ownerHash],
      );
    },

    async listVaultsWithUncommittedBlobs(uploadedBefore) {
      const { rows } = await pool.query<VaultRef>(
        `SELECT DISTINCT owner_hash AS "ownerHash", vault_id AS "vaultId"
         FROM blobs WHERE NOT is_committed AND uploaded_at < $1`,
        [uploadedBefore],
      );
      return rows;
    },

    async checkConnection() {
      await pool.query('SELECT 1');
    },

    close: () => pool.end(),
  };
}

function createPool(databaseUrl: string, logger: Logger): Pool {
  const pool = new Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: 10_000,
    // Releases an owner's lock if the process that holds it becomes unreachable.
    idle_in_transaction_session_timeout: 60_000,
  });
  // An 'error' event without a listener ends the process, and the pool listens only to idle clients.
  const logError = (error: Error): void => logger.warn({ err: error }, 'database connection lost');
  pool.on('error', logError);
  pool.on('acquire', (client) => client.on('error', logError));
  pool.on('release', (_error, client) => client.off('error', logError));
  return pool;
}

async function applyMigrations(pool: Pool, logger: Logger): Promise<void> {
  const client = await pool.connect();
  try {
    await runner({
      dbClient: client,
      dir: MIGRATIONS_DIRECTORY,
      direction: 'up',
      migrationsTable: 'migrations',
      advisoryLockMode: 'wait',
      logger,
    });
  } finally {
    client.release();
  }
}

async function runTransaction<T>(
  pool: Pool,
  ownerHash: string,
  operation: (transaction: BackupTransaction) => Promise<T>,
): Promise<T> {
  const client = await pool.connect();
  let isConnectionBroken = false;
  try {
    // At this level, each statement after the lock sees the previous lock holder's writes.
    await client.query('BEGIN ISOLATION LEVEL READ COMMITTED');
    await client.query('SELECT pg_advisory_xact_lock(hashtextextended($1, 0))', [ownerHash]);
    const result = await operation({
      ...createPostgresReader(client),
      ...createPostgresWriter(client),
    });
    await client.query('COMMIT');
    return result;
  } catch (error) {
    await client.query('ROLLBACK').catch(() => {
      isConnectionBroken = true;
    });
    throw error;
  } finally {
    client.release(isConnectionBroken);
  }
}
