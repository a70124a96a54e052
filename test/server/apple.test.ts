import { Status } from '@apple/app-store-server-library';

import { createVaultClient } from './support/apiClient';
import { createAppleSigner, encodeJwsPart } from './support/appleSigner';
import { expectError } from './support/expectError';
import { startBillingServer, verifyJwt } from './support/startBillingServer';
import { APP_ID, APP_TRANSACTION, appleKeys } from './support/testSettings';

const TRANSACTION_ENDPOINT = 'api.storekit.apple.com/inApps/v1/transactions/2001';
const STATUS_ENDPOINT = 'api.storekit.apple.com/inApps/v1/subscriptions/2000';
const PAST = new Date('2022-01-01');
const FUTURE = new Date('2048-01-01');
const FREE = { tier: 'free', expiresAt: null };
const LIFETIME = {
  transactionId: '2001',
  originalTransactionId: '2000',
  bundleId: APP_ID,
  environment: 'Production',
  productId: 'hearthfile.lifetime',
  signedDate: Date.now(),
};
const ANNUAL = { ...LIFETIME, productId: 'hearthfile.annual', expiresDate: PAST.getTime() };

let server;
beforeEach(async () => {
  server = await startBillingServer();
});
afterEach(() => server.close());

async function restartServer(options) {
  await server.close();
  server = await startBillingServer(options);
}

const signPayload = (payload) => server.signer.signPayload(payload);
const postTransaction = (payload) => server.postReceipt(`apple.${signPayload(payload)}`);

function setTransaction(payload, endpoint = TRANSACTION_ENDPOINT) {
  server.setResponse(endpoint, { signedTransactionInfo: signPayload(payload) });
}

function setSubscription(status, expiryDate, renewal = {}) {
  const subscription = {
    status,
    originalTransactionId: '2000',
    signedTransactionInfo: signPayload({ ...ANNUAL, expiresDate: expiryDate.getTime() }),
    signedRenewalInfo: signPayload({ environment: 'Production', ...renewal }),
  };
  server.setResponse(STATUS_ENDPOINT, { data: [{ lastTransactions: [subscription] }] });
}

describe('receipt status', () => {
  it('grants a lifetime purchase', async () => {
    setTransaction(LIFETIME);
    expect((await postTransaction(LIFETIME)).data).toEqual({ tier: 'lifetime', expiresAt: null });
  });

  it('denies a purchase refunded after the receipt was signed', async () => {
    setTransaction({ ...LIFETIME, revocationDate: Date.now() });
    expect((await postTransaction(LIFETIME)).data).toEqual(FREE);
  });

  it('grants a subscription renewed after the receipt was signed', async () => {
    setSubscription(Status.ACTIVE, FUTURE);
    expect((await postTransaction(ANNUAL)).data).toEqual({
      tier: 'annual',
      expiresAt: FUTURE.toISOString(),
    });
  });

  it('grants a subscription until its grace period ends', async () => {
    setSubscription(Status.BILLING_GRACE_PERIOD, PAST, {
      gracePeriodExpiresDate: FUTURE.getTime(),
    });
    expect((await postTransaction(ANNUAL)).data.expiresAt).toBe(FUTURE.toISOString());
  });

  it.each(['EXPIRED', 'BILLING_RETRY', 'REVOKED'])('denies the status %s', async (statusName) => {
    setSubscription(Status[statusName], FUTURE);
    expect((await postTransaction(ANNUAL)).data).toEqual(FREE);
  });

  it('queries the sandbox API for a sandbox receipt', async () => {
    const transaction = { ...LIFETIME, environment: 'Sandbox' };
    setTransaction(transaction, 'api.storekit-sandbox.apple.com/inApps/v1/transactions/2001');
    expect((await postTransaction(transaction)).data.tier).toBe('lifetime');
  });

  it('authenticates with the configured key', async () => {
    await postTransaction(LIFETIME);
    const jwt = server.storeRequests[0].headers.authorization.replace('Bearer ', '');
    expect(verifyJwt(jwt, appleKeys.publicKey)).toMatchObject({ iss: 'issuer-id', bid: APP_ID });
  });
});

describe('store outage', () => {
  it.each([401, 404, 429, 500])('is reported for HTTP %d', async (status) => {
    server.setResponse(STATUS_ENDPOINT, { errorCode: status * 10_000 }, status);
    expectError(await postTransaction(ANNUAL), 503, 'store_unavailable');
  });

  it('is reported for a response without the subscription', async () => {
    server.setResponse(STATUS_ENDPOINT, { data: [] });
    expectError(await postTransaction(ANNUAL), 503, 'store_unavailable');
  });

  it('is reported after the timeout', async () => {
    await restartServer({ timeoutMs: 100 });
    server.setHandler(TRANSACTION_ENDPOINT, (response) => response.write('{'));
    expectError(await postTransaction(LIFETIME), 503, 'store_unavailable');
  });
});

describe('signed data', () => {
  it.each([
    { bundleId: 'com.example.other' },
    { environment: 'Xcode' },
    { environment: 'LocalTesting' },
    { productId: 'hearthfile.other' },
  ])('rejects a transaction with %j', async (changes) => {
    expectError(await postTransaction({ ...LIFETIME, ...changes }), 422, 'invalid_receipt');
  });

  it.each([{ leafOid: '1.2.3' }, { intermediateOid: '1.2.3' }, { leafNotAfter: PAST }])(
    'rejects a chain with %j',
    async (chainOptions) => {
      await restartServer({ chainOptions });
      expectError(await postTransaction(LIFETIME), 422, 'invalid_receipt');
    },
  );

  it('rejects a chain to another root', async () => {
    const jws = (await createAppleSigner()).signPayload(LIFETIME);
    expectError(await server.postReceipt(`apple.${jws}`), 422, 'invalid_receipt');
  });

  it('rejects an altered payload', async () => {
    const jws = signPayload(ANNUAL).replace(encodeJwsPart(ANNUAL), encodeJwsPart(LIFETIME));
    expectError(await server.postReceipt(`apple.${jws}`), 422, 'invalid_receipt');
  });

  it.each(['apple.', 'apple.a.b.c', 'test.alice.lifetime'])('rejects %s', async (receipt) => {
    expectError(await server.postReceipt(receipt), 422, 'invalid_receipt');
  });
});

describe('account token', () => {
  function createClient(changes = {}) {
    const token = `apple.${signPayload({ ...APP_TRANSACTION, ...changes })}`;
    return createVaultClient(server.url, { token });
  }

  it('identifies the same owner on a second phone', async () => {
    await createClient().putBlob('a');
    expect(await createClient({ deviceVerification: 'second' }).listBlobIds()).toEqual(['a']);
  });

  it.each([{ appTransactionId: '1' }, { receiptType: 'Sandbox' }])(
    'identifies another owner for %j',
    async (changes) => {
      await createClient().putBlob('a');
      expect(await createClient(changes).listBlobIds()).toEqual([]);
    },
  );

  it('accepts a token signed before its certificate expired', async () => {
    await restartServer({ chainOptions: { leafNotAfter: PAST } });
    const client = createClient({ receiptCreationDate: Date.parse('2021-01-01') });
    expect((await client.putBlob('a')).status).toBe(204);
  });

  it.each([
    { appAppleId: 1 },
    { bundleId: 'com.example.other' },
    { receiptType: 'Xcode' },
    { appTransactionId: undefined },
  ])('rejects %p', async (changes) => {
    expectError(await createClient(changes).getKey(), 401, 'invalid_token');
  });
});
