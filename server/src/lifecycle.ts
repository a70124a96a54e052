import type { Logger } from 'pino';

import type { BackupStore } from './backup/backupStore';
import { deleteExpiredBlobs } from './backup/blobs';
import { getErrorMessage } from './errors';
import type { HttpServer } from './http/httpServer';

const CLEANUP_INTERVAL_MS = 60 * 60 * 1000;

/** Deletes expired blobs every hour until SIGINT or SIGTERM, then closes `server` and `store`. */
export async function runUntilSignal(
  server: HttpServer,
  store: BackupStore,
  logger: Logger,
): Promise<void> {
  const signal = new Promise((resolve) => process.on('SIGINT', resolve).on('SIGTERM', resolve));
  logger.info({ port: server.port }, 'server listening');

  const runCleanup = (): Promise<void> =>
    deleteExpiredBlobs(store, new Date()).catch((error: unknown) =>
      logger.error({ err: error }, 'cleanup failed'),
    );
  let cleanup = runCleanup();
  const cleanupTimer = setInterval(() => {
    cleanup = cleanup.then(runCleanup);
  }, CLEANUP_INTERVAL_MS);

  logger.info({ signal: await signal }, 'server stopping');
  clearInterval(cleanupTimer);
  await Promise.all([server.close(), cleanup]);
  await store.close();
  logger.info('server stopped');
}

export function exitWithError(error: unknown): never {
  console.error(getErrorMessage(error));
  process.exit(1);
}
