import { randomBytes } from 'node:crypto';
import { userInfo } from 'node:os';

import { Client, escapeIdentifier, type QueryResultRow } from 'pg';

import { getErrorMessage } from '../../../server/src/errors';

function getAdminUrl() {
  const user = encodeURIComponent(process.env.PGUSER || userInfo().username);
  return process.env.DATABASE_URL || `postgres://${user}@127.0.0.1:5432/postgres`;
}

export async function queryDatabase(databaseUrl: string, sql: string): Promise<QueryResultRow[]> {
  const client = new Client({ connectionString: databaseUrl, connectionTimeoutMillis: 10_000 });
  await client.connect();
  try {
    return (await client.query(sql)).rows;
  } finally {
    await client.end();
  }
}

/** Creates an empty database on the server at DATABASE_URL, by default the local one. */
export async function createTestDatabase() {
  const adminUrl = getAdminUrl();
  const name = `hearthfile_test_${randomBytes(8).toString('hex')}`;
  try {
    await queryDatabase(adminUrl, `CREATE DATABASE ${escapeIdentifier(name)}`);
  } catch (error) {
    throw new Error(
      `Cannot create a test database (${getErrorMessage(error)}). Start PostgreSQL on ` +
        '127.0.0.1:5432, or set DATABASE_URL to a server and a role with the CREATEDB privilege.',
    );
  }
  const url = new URL(adminUrl);
  url.pathname = `/${name}`;
  return {
    url: url.href,
    async drop() {
      await queryDatabase(
        adminUrl,
        `DROP DATABASE IF EXISTS ${escapeIdentifier(name)} WITH (FORCE)`,
      );
    },
  };
}

/** Returns every value of every table, with binary columns as raw bytes. */
export async function dumpDatabase(databaseUrl: string) {
  const tables = await queryDatabase(
    databaseUrl,
    "SELECT tablename FROM pg_tables WHERE schemaname = 'public'",
  );
  const rowsByTable = await Promise.all(
    tables.map(({ tablename }) =>
      queryDatabase(databaseUrl, `SELECT * FROM ${escapeIdentifier(tablename)}`),
    ),
  );
  const values = rowsByTable.flat().flatMap((row) => Object.values(row));
  return Buffer.concat(
    values.map((value) => (Buffer.isBuffer(value) ? value : Buffer.from(JSON.stringify(value)))),
  );
}
