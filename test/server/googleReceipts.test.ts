import { expectError } from './support/expectError';
import {
  ANNUAL_RECEIPT,
  LIFETIME_RECEIPT,
  OAUTH_ENDPOINT,
  PURCHASES_ENDPOINT,
  startGoogleServer,
  SUBSCRIPTION_ENDPOINT,
  TOKEN,
} from './support/googleFixtures';
import { verifyJwt } from './support/startBillingServer';
import { googleKeys } from './support/testSettings';

const FREE = { tier: 'free', expiresAt: null };

let server;
beforeEach(async () => {
  server = await startGoogleServer();
});
afterEach(() => server.close());

describe('receipt status', () => {
  it.each(['ACTIVE', 'IN_GRACE_PERIOD', 'CANCELED'])('grants the state %s', async (state) => {
    server.setSubscription({ state });
    expect((await server.postReceipt(ANNUAL_RECEIPT)).data).toEqual({
      tier: 'annual',
      expiresAt: '2048-01-01T00:00:00.123Z',
    });
  });

  it.each([
    { state: 'PENDING' },
    { state: 'ON_HOLD' },
    { state: 'PAUSED' },
    { state: 'EXPIRED' },
    { state: 'CANCELED', expiryTime: '2022-01-01T00:00:00Z' },
  ])('denies a subscription with %j', async (changes) => {
    server.setSubscription(changes);
    expect((await server.postReceipt(ANNUAL_RECEIPT)).data).toEqual(FREE);
  });

  it('denies a subscription that expired too long ago to query', async () => {
    server.setError(410, 'subscriptionNoLongerAvailable');
    expect((await server.postReceipt(ANNUAL_RECEIPT)).data).toEqual(FREE);
  });

  it('grants a lifetime purchase', async () => {
    server.setProduct();
    expect((await server.postReceipt(LIFETIME_RECEIPT)).data).toEqual({
      tier: 'lifetime',
      expiresAt: null,
    });
  });

  it.each([{ state: 'PENDING' }, { state: 'CANCELLED' }, { refundableQuantity: 0 }])(
    'denies a lifetime purchase with %j',
    async (changes) => {
      server.setProduct(changes);
      expect((await server.postReceipt(LIFETIME_RECEIPT)).data).toEqual(FREE);
    },
  );

  it('authenticates with the service account', async () => {
    server.setProduct();
    await server.postReceipt(LIFETIME_RECEIPT);
    const [oauthRequest, purchaseRequest] = server.storeRequests;
    expect(verifyJwt(oauthRequest.body.assertion, googleKeys.publicKey)).toMatchObject({
      iss: 'verifier@example.invalid',
      scope: 'https://www.googleapis.com/auth/androidpublisher',
    });
    expect(purchaseRequest.headers.authorization).toBe('Bearer access-token');
  });
});

describe('invalid receipt', () => {
  it.each([
    [400, 'invalid'],
    [404, 'purchaseTokenNotFound'],
  ])('is reported for HTTP %d %s', async (status, reason) => {
    server.setError(status, reason);
    expectError(await server.postReceipt(ANNUAL_RECEIPT), 422, 'invalid_receipt');
  });

  it('is reported for another product', async () => {
    server.setProduct({ productLineItem: [{ productId: 'hearthfile.other' }] });
    expectError(await server.postReceipt(LIFETIME_RECEIPT), 422, 'invalid_receipt');
  });

  it.each(['google.monthly.abc', 'google.annual.', 'google.annual...', 'google.annual.a b'])(
    'is reported for "%s" without a store request',
    async (receipt) => {
      expectError(await server.postReceipt(receipt), 422, 'invalid_receipt');
      expect(server.storeRequests).toEqual([]);
    },
  );

  it('cannot change the path of the store request', async () => {
    await server.postReceipt(`${ANNUAL_RECEIPT}/../x?y`);
    expect(server.storeRequests.at(-1).endpoint).toBe(`${SUBSCRIPTION_ENDPOINT}%2F..%2Fx%3Fy`);
  });
});

describe('acknowledgement', () => {
  const acknowledgementState = 'ACKNOWLEDGEMENT_STATE_PENDING';
  const annualEndpoint = `${PURCHASES_ENDPOINT}/subscriptions/hearthfile.annual/tokens/${TOKEN}:acknowledge`;
  const lifetimeEndpoint = `${PURCHASES_ENDPOINT}/products/hearthfile.lifetime/tokens/${TOKEN}:acknowledge`;
  const listAcknowledgements = () =>
    server.storeRequests.filter(({ endpoint }) => endpoint.endsWith(':acknowledge'));

  it.each([
    [ANNUAL_RECEIPT, annualEndpoint],
    [LIFETIME_RECEIPT, lifetimeEndpoint],
  ])('is sent for the new purchase %s', async (receipt, endpoint) => {
    server.setSubscription({ acknowledgementState });
    server.setProduct({ acknowledgementState });
    server.setResponse(endpoint, undefined, 204);
    expect((await server.postReceipt(receipt)).status).toBe(200);
    expect(listAcknowledgements()).toMatchObject([{ method: 'POST', endpoint }]);
  });

  it.each([
    ['an acknowledged', {}],
    ['a pending', { state: 'PENDING', acknowledgementState }],
  ])('is not sent for %s purchase', async (_name, changes) => {
    server.setProduct(changes);
    await server.postReceipt(LIFETIME_RECEIPT);
    expect(listAcknowledgements()).toEqual([]);
  });

  it('attaches the previous account ID to a resubscription', async () => {
    const expiredExternalAccountIdentifiers = { obfuscatedExternalAccountId: 'bob' };
    server.setSubscription({
      acknowledgementState,
      externalAccountIdentifiers: undefined,
      outOfAppPurchaseContext: { expiredExternalAccountIdentifiers },
    });
    await server.postReceipt(ANNUAL_RECEIPT);
    expect(listAcknowledgements()[0].body).toEqual({
      externalAccountIds: { obfuscatedAccountId: 'bob' },
    });
  });

  it('fails the verification when it fails, so that the app retries', async () => {
    server.setProduct({ acknowledgementState });
    server.setError(409, 'concurrentUpdate', lifetimeEndpoint);
    expectError(await server.postReceipt(LIFETIME_RECEIPT), 503, 'store_unavailable');
  });
});

describe('store outage', () => {
  it.each([
    ['missing permission', () => server.setError(401, 'permissionDenied')],
    ['wrong package name', () => server.setError(404, 'applicationNotFound')],
    ['rate limit', () => server.setError(429, 'rateLimitExceeded')],
    ['server error', () => server.setError(503, 'backendError')],
    ['revoked key', () => server.setResponse(OAUTH_ENDPOINT, { error: 'invalid_grant' }, 400)],
    ['state that is unknown', () => server.setSubscription({ state: 'UNSPECIFIED' })],
    [
      'connection reset',
      () => server.setHandler(SUBSCRIPTION_ENDPOINT, (response) => response.destroy()),
    ],
  ])('is reported for a %s', async (_name, arrangeFailure) => {
    arrangeFailure();
    expectError(await server.postReceipt(ANNUAL_RECEIPT), 503, 'store_unavailable');
  });

  it('is logged without the purchase token', async () => {
    server.setError(503, 'backendError');
    await server.postReceipt(ANNUAL_RECEIPT);
    expect(server.logLines.join()).toContain('Google Play failed: HTTP 503');
    expect(server.logLines.join()).not.toContain(TOKEN);
  });
});
