import { networkInterfaces } from 'node:os';

import { parseSettings, settingsSchema } from '../../server/src/config/config';
import { openPostgresStore } from '../../server/src/database/postgresStore';
import { startHttpServer } from '../../server/src/http/httpServer';
import { exitWithError, runUntilSignal } from '../../server/src/lifecycle';
import { createLogger } from '../../server/src/logger';
import { createDevApp } from './devApp';
import { createMemoryStore } from './memoryStore';

const devSettingsSchema = settingsSchema
  .pick({ DATABASE_URL: true, HOST: true, PORT: true })
  .partial({ DATABASE_URL: true });

function listLanAddresses(): string[] {
  return Object.values(networkInterfaces())
    .flatMap((addresses) => addresses ?? [])
    .filter(({ family, internal }) => family === 'IPv4' && !internal)
    .map(({ address }) => address);
}

async function main(): Promise<void> {
  const { DATABASE_URL, HOST, PORT } = parseSettings(devSettingsSchema, process.env);
  const logger = createLogger('warn');
  const store = DATABASE_URL ? await openPostgresStore(DATABASE_URL, logger) : createMemoryStore();

  const app = createDevApp({ store, logger });
  const server = await startHttpServer(app, { host: HOST, port: PORT });

  const hosts = HOST ? [HOST] : ['localhost', ...listLanAddresses()];
  const urls = hosts.map((host) => `http://${host}:${server.port}`);
  console.log(
    DATABASE_URL
      ? 'Backups are stored in PostgreSQL at DATABASE_URL.'
      : 'Backups are stored in memory until the server stops. Set DATABASE_URL to keep them.',
  );
  console.log(`Development server (test accounts only): ${urls.join(' ')}`);
  await runUntilSignal(server, store, logger);
}

main().catch(exitWithError);
