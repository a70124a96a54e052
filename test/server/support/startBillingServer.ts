import { verify } from 'node:crypto';

import express from 'express';

import { createStoreVerifier } from '../../../server/src/billing/storeVerifier';
import { readConfig } from '../../../server/src/config/config';
import { startHttpServer } from '../../../server/src/http/httpServer';
import { postReceipt } from './apiClient';
import { createAppleSigner } from './appleSigner';
import { startApp } from './startApp';
import { createTestSettings } from './testSettings';

/** Returns the claims of `jwt` if `publicKey` signed it. */
export function verifyJwt(jwt, publicKey) {
  const [header, claims, signature] = jwt.split('.');
  const key = { key: publicKey, dsaEncoding: 'ieee-p1363' };
  const content = Buffer.from(`${header}.${claims}`);
  if (!verify('sha256', content, key, Buffer.from(signature, 'base64url'))) return null;
  return JSON.parse(Buffer.from(claims, 'base64url').toString());
}

/**
 * Starts the app with the real verifiers. Every request for a store goes to a loopback server,
 * which selects its response by `{host}{path}`.
 */
export async function startBillingServer({ chainOptions, timeoutMs } = {}) {
  const handlers = new Map();
  const storeRequests = [];
  const storeApi = express().use(express.json(), express.urlencoded(), (request, response) => {
    const endpoint = request.path.slice(1);
    storeRequests.push({
      endpoint,
      method: request.method,
      headers: request.headers,
      body: request.body,
    });
    if (handlers.has(endpoint)) handlers.get(endpoint)(response);
    else response.status(501).end();
  });
  const storeServer = await startHttpServer(storeApi, { host: '127.0.0.1', port: 0 });

  function fetchFromLoopback(url, init) {
    const { host, pathname } = new URL(url);
    return fetch(`http://127.0.0.1:${storeServer.port}/${host}${pathname}`, init);
  }

  const signer = await createAppleSigner(chainOptions);
  const config = readConfig(createTestSettings(signer.rootPem));
  const verifier = createStoreVerifier(config, fetchFromLoopback, timeoutMs);
  const app = await startApp({ verifier });

  return {
    ...app,
    signer,
    verifier,
    storeRequests,
    postReceipt: (receipt) => postReceipt(app.url, receipt),
    setHandler: (endpoint, handler) => handlers.set(endpoint, handler),
    setResponse: (endpoint, body, status = 200) =>
      handlers.set(endpoint, (response) => response.status(status).json(body)),
    close: () => Promise.all([app.close(), storeServer.close()]),
  };
}
