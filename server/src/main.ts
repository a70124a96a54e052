import { readConfig } from './config/config';
import { openPostgresStore } from './database/postgresStore';
import { createApp } from './http/app';
import { startHttpServer } from './http/httpServer';
import { exitWithError, runUntilSignal } from './lifecycle';
import { createLogger } from './logger';
import { createStoreVerifier } from './billing/storeVerifier';

async function main(): Promise<void> {
  const config = readConfig(process.env);
  const logger = createLogger('info');
  const verifier = createStoreVerifier(config, fetch);
  const store = await openPostgresStore(config.databaseUrl, logger);
  const app = createApp({ store, verifier, logger, trustedProxyCount: config.trustedProxyCount });
  await runUntilSignal(await startHttpServer(app, config.address), store, logger);
}

main().catch(exitWithError);
