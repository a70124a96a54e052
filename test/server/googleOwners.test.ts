import { createBackup, createVaultClient } from './support/apiClient';
import { expectError } from './support/expectError';
import {
  ANNUAL_RECEIPT,
  LIFETIME_RECEIPT,
  OAUTH_ENDPOINT,
  startGoogleServer,
  SUBSCRIPTION_ENDPOINT,
  TOKEN,
} from './support/googleFixtures';

let server;
let client;
beforeEach(async () => {
  server = await startGoogleServer();
  client = createVaultClient(server.url, { token: ANNUAL_RECEIPT });
});
afterEach(() => server.close());

it('identifies one owner for both plans', async () => {
  server.setSubscription();
  server.setProduct();
  await client.putBlob('a');
  const lifetimeClient = createVaultClient(server.url, { token: LIFETIME_RECEIPT });
  expect(await lifetimeClient.listBlobIds()).toEqual(['a']);
});

it('queries the purchase once for a whole backup', async () => {
  server.setSubscription();
  await createBackup(client, ['a', 'b', 'c']);
  expect(server.storeRequests.map(({ endpoint }) => endpoint)).toEqual([
    OAUTH_ENDPOINT,
    SUBSCRIPTION_ENDPOINT,
  ]);
});

it('identifies the owner of an expired subscription', async () => {
  server.setSubscription({ state: 'EXPIRED' });
  expect(await server.verifier.identifyOwner(ANNUAL_RECEIPT)).toBe('google:account:alice');
});

it('follows linkedPurchaseToken to the account ID', async () => {
  server.setSubscription({ token: 'older' });
  server.setSubscription({ externalAccountIdentifiers: undefined, linkedPurchaseToken: 'older' });
  expect(await server.verifier.identifyOwner(ANNUAL_RECEIPT)).toBe('google:account:alice');
});

it('keeps the owner after a resubscription outside the app', async () => {
  server.setSubscription({
    externalAccountIdentifiers: undefined,
    outOfAppPurchaseContext: {
      expiredExternalAccountIdentifiers: { obfuscatedExternalAccountId: 'bob' },
    },
  });
  expect(await server.verifier.identifyOwner(ANNUAL_RECEIPT)).toBe('google:account:bob');
});

it('identifies a purchase without an account ID by its token', async () => {
  server.setProduct({ obfuscatedExternalAccountId: undefined });
  expect(await server.verifier.identifyOwner(LIFETIME_RECEIPT)).toBe(`google:purchase:${TOKEN}`);
});

it.each(['PENDING', 'PENDING_PURCHASE_CANCELED'])('rejects the unpaid state %s', async (state) => {
  server.setSubscription({ state });
  expectError(await client.getKey(), 401, 'invalid_token');
});

it('reports a store outage instead of rejecting a new token', async () => {
  server.setError(500, 'backendError');
  expectError(await client.getKey(), 503, 'store_unavailable');
});
