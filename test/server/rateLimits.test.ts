import {
  DEFAULT_USAGE_LIMITS,
  MAX_BLOB_BYTES,
  MAX_INDEX_BLOB_COUNT,
} from '../../server/src/limits';
import { createHttpClient, createVaultClient, postReceipt } from './support/apiClient';
import { expectError } from './support/expectError';
import { startApp } from './support/startApp';

let server;
afterEach(() => server.close());

describe('owner limit', () => {
  it('responds with Retry-After above the limit', async () => {
    server = await startApp({ limits: { ownerRequestsPerHour: 1 } });
    const client = createVaultClient(server.url);
    await client.putBlob('a');
    const response = await client.putBlob('b');
    expectError(response, 429, 'rate_limited');
    expect(Number(response.headers['retry-after'])).toBeGreaterThan(0);
  });

  it('counts each owner separately', async () => {
    server = await startApp({ limits: { ownerRequestsPerHour: 1 } });
    await createVaultClient(server.url).putBlob('a');
    expect((await createVaultClient(server.url).putBlob('a')).status).toBe(204);
  });

  it('defaults to more requests than the largest backup and its restore need', async () => {
    server = await startApp();
    const { headers } = await createVaultClient(server.url).putBlob('a');
    const blobCount = Math.max(
      MAX_INDEX_BLOB_COUNT,
      DEFAULT_USAGE_LIMITS.ownerBytes / MAX_BLOB_BYTES,
    );
    expect(Number(headers.ratelimit.match(/remaining=(\d+)/)[1])).toBeGreaterThan(2 * blobCount);
  });
});

describe('verification limit', () => {
  const limits = { addressVerificationsPerMinute: 1 };
  const postReceiptFrom = (address) =>
    createHttpClient(server.url, { 'X-Forwarded-For': address }).post('/entitlements/verify', {
      receipt: 'test.a.lifetime',
    });

  it('counts receipts and unknown tokens together', async () => {
    server = await startApp({ limits });
    await postReceipt(server.url, 'invalid');
    expectError(await createVaultClient(server.url).getKey(), 429, 'rate_limited');
  });

  it('does not apply to a verified token', async () => {
    server = await startApp({ limits });
    const client = createVaultClient(server.url);
    await client.putBlob('a');
    expect((await client.putBlob('b')).status).toBe(204);
  });

  it('counts each client of a trusted proxy separately', async () => {
    server = await startApp({ limits, trustedProxyCount: 1 });
    await postReceiptFrom('192.0.2.1');
    expect((await postReceiptFrom('192.0.2.2')).status).toBe(200);
    expect((await postReceiptFrom('192.0.2.1')).status).toBe(429);
  });
});
