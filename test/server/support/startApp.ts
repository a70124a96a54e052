import { createMemoryStore } from '../../../dev/server/memoryStore';
import { testVerifier } from '../../../dev/server/testVerifier';
import { createApp, type AppOptions } from '../../../server/src/http/app';
import { startHttpServer } from '../../../server/src/http/httpServer';
import { createLogger } from '../../../server/src/logger';

/** Starts the Express app on a loopback port, by default with the in-memory store. */
export async function startApp({
  store = createMemoryStore(),
  ...options
}: Partial<AppOptions> = {}) {
  const logLines: string[] = [];
  const logger = createLogger('info', { write: (line) => logLines.push(line) });
  const app = createApp({ store, verifier: testVerifier, logger, ...options });
  const server = await startHttpServer(app, { host: '127.0.0.1', port: 0 });
  return { url: `http://127.0.0.1:${server.port}`, store, logLines, close: server.close };
}
