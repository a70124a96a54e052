import { openPostgresStore } from '../../server/src/database/postgresStore';
import type { AppOptions } from '../../server/src/http/app';
import { createLogger } from '../../server/src/logger';
import { startApp } from './support/startApp';
import { createTestDatabase, dumpDatabase } from './support/testDatabase';

/** Starts the Express app with the test verifier on a new PostgreSQL database. */
export async function startTestServer(options: Pick<AppOptions, 'limits'> = {}) {
  const database = await createTestDatabase();
  const store = await openPostgresStore(database.url, createLogger('silent')).catch(
    async (error) => {
      await database.drop();
      throw error;
    },
  );
  const server = await startApp({ ...options, store });
  return {
    ...server,
    databaseUrl: database.url,
    dumpDatabase: () => dumpDatabase(database.url),
    async close() {
      await server.close();
      await store.close();
      await database.drop();
    },
  };
}
