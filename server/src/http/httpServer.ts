import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';

/** Longer than the 60 s for which load balancers commonly reuse an idle connection. */
const KEEP_ALIVE_TIMEOUT_MS = 65_000;
/** The app abandons a request after the same time. */
const SHUTDOWN_TIMEOUT_MS = 15_000;
const IDLE_CHECK_INTERVAL_MS = 50;

export interface ListenAddress {
  /** Undefined listens on every interface. */
  host: string | undefined;
  port: number;
}

export interface HttpServer {
  port: number;
  /** Stops accepting connections and waits for the requests in progress. */
  close(): Promise<void>;
}

export async function startHttpServer(
  app: RequestListener,
  address: ListenAddress,
): Promise<HttpServer> {
  const server = createServer({ keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS }, app);
  await once(server.listen(address), 'listening');

  return {
    port: (server.address() as AddressInfo).port,
    async close() {
      // server.close() ends only the connections that are idle when it is called.
      const idleTimer = setInterval(() => server.closeIdleConnections(), IDLE_CHECK_INTERVAL_MS);
      const shutdownTimer = setTimeout(() => server.closeAllConnections(), SHUTDOWN_TIMEOUT_MS);
      await once(server.close(), 'close');
      clearInterval(idleTimer);
      clearTimeout(shutdownTimer);
    },
  };
}
