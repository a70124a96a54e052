import { createPlayBilling } from '../billing/playBilling';

const [OK, USER_CANCELED, BILLING_UNAVAILABLE, ITEM_ALREADY_OWNED] = [0, 1, 3, 7];
const ANNUAL = {
  productIds: ['hearthfile.annual'],
  purchaseToken: 'a.1',
  isPaid: true,
  accountId: 'owner',
};
const LIFETIME = { ...ANNUAL, productIds: ['hearthfile.lifetime'], purchaseToken: 'l.1' };
const ANNUAL_RESULT = { status: 'purchased', receipt: 'google.annual.a.1' };
const OFFERS = {
  subs: [
    { offerId: 'trial', offerToken: 'trial-token', formattedPrice: '£9.99' },
    { offerId: null, offerToken: 'base-token', formattedPrice: '£19.99' },
  ],
  inapp: [{ offerId: null, offerToken: null, formattedPrice: '£79.99' }],
};

const updateListeners = new Set();
const lifecycle = { subscribe: jest.fn() };
let ownedPurchases;
let store;
let billing;

function emitUpdate(responseCode, purchases = []) {
  updateListeners.forEach((listener) => listener({ responseCode, purchases }));
}

/** Buys the annual plan while Play emits each `[responseCode, purchases]` in turn. */
function buyAnnual(...updates) {
  store.launchPurchase.mockImplementation(async () => {
    for (const update of updates) setImmediate(() => emitUpdate(...update));
    return OK;
  });
  return billing.buy('annual');
}

async function getNextPurchaseAccountId() {
  await buyAnnual([USER_CANCELED]);
  return store.launchPurchase.mock.lastCall[3];
}

beforeEach(() => {
  const secrets = new Map();
  updateListeners.clear();
  ownedPurchases = { subs: [], inapp: [] };
  store = {
    listOffers: async (_productId, productType) => OFFERS[productType],
    listPurchases: jest.fn(async (productType) => ownedPurchases[productType]),
    launchPurchase: jest.fn(),
    addListener(_eventName, listener) {
      updateListeners.add(listener);
      return { remove: () => updateListeners.delete(listener) };
    },
  };
  billing = createPlayBilling(store, {
    crypto: { createUuid: () => 'random' },
    keyStore: {
      getSecret: async (keyRef) => secrets.get(keyRef) ?? null,
      setSecret: async (keyRef, secret) => secrets.set(keyRef, secret),
    },
    lifecycle,
  });
});

test('returns the base price of each product', async () => {
  expect(await billing.getPrices()).toEqual({ annual: '£19.99', lifetime: '£79.99' });
});

test('restores paid purchases only', async () => {
  ownedPurchases = { subs: [ANNUAL], inapp: [{ ...LIFETIME, isPaid: false }] };
  expect(await billing.restore()).toEqual(['google.annual.a.1']);
});

describe('buy', () => {
  test('purchases the base plan under a new account ID', async () => {
    expect(await buyAnnual([OK, [ANNUAL]])).toEqual(ANNUAL_RESULT);
    expect(store.launchPurchase).toHaveBeenCalledWith(
      'hearthfile.annual',
      'subs',
      'base-token',
      'random',
    );
  });

  test('reports a cancellation', async () => {
    expect(await buyAnnual([USER_CANCELED])).toEqual({ status: 'cancelled' });
  });

  test('returns no receipt for a pending payment', async () => {
    expect(await buyAnnual([OK, [{ ...ANNUAL, isPaid: false }]])).toEqual({ status: 'pending' });
  });

  test('returns the receipt of a plan that is already owned', async () => {
    ownedPurchases.subs = [ANNUAL];
    expect(await buyAnnual([ITEM_ALREADY_OWNED])).toEqual(ANNUAL_RESULT);
  });

  test('ignores an update for the other plan', async () => {
    expect(await buyAnnual([OK, [LIFETIME]], [OK, [ANNUAL]])).toEqual(ANNUAL_RESULT);
  });

  test('rejects when the payment fails', async () => {
    await expect(buyAnnual([BILLING_UNAVAILABLE])).rejects.toThrow('responseCode=3');
  });

  test('rejects and unsubscribes when the sheet does not open', async () => {
    store.launchPurchase.mockResolvedValue(BILLING_UNAVAILABLE);
    await expect(billing.buy('lifetime')).rejects.toThrow('responseCode=3');
    expect(updateListeners.size).toBe(0);
  });

  test('reuses the account ID of an existing purchase', async () => {
    ownedPurchases.inapp = [LIFETIME];
    expect(await getNextPurchaseAccountId()).toBe('owner');
  });

  test('reuses the account ID of a backup after its plan has lapsed', async () => {
    ownedPurchases.subs = [ANNUAL];
    await billing.getAccountToken();
    ownedPurchases.subs = [];
    expect(await getNextPurchaseAccountId()).toBe('owner');
  });
});

describe('getAccountToken', () => {
  test('prefers the lifetime purchase', async () => {
    ownedPurchases = { subs: [ANNUAL], inapp: [LIFETIME] };
    expect(await billing.getAccountToken()).toBe('google.lifetime.l.1');
  });

  test('returns null when no purchase has an account ID', async () => {
    ownedPurchases.inapp = [{ ...LIFETIME, accountId: null }];
    expect(await billing.getAccountToken()).toBeNull();
  });
});

describe('subscribeToPurchases', () => {
  const listener = jest.fn();
  const resumeApp = () => lifecycle.subscribe.mock.lastCall[0]('active');

  beforeEach(() => void billing.subscribeToPurchases(listener.mockClear()));

  test('reports a pending payment that completes', () => {
    emitUpdate(OK, [LIFETIME]);
    expect(listener).toHaveBeenCalledTimes(1);
  });

  test('does not report the result of buy', async () => {
    await buyAnnual([OK, [ANNUAL]]);
    expect(listener).not.toHaveBeenCalled();
  });

  test('reports a change made in the background once', async () => {
    await resumeApp();
    ownedPurchases.subs = [ANNUAL];
    await resumeApp();
    await resumeApp();
    expect(listener).toHaveBeenCalledTimes(1);
  });

  test('reports nothing when Play is unavailable on resume', async () => {
    store.listPurchases.mockRejectedValue(new Error('responseCode=3'));
    await resumeApp();
    expect(listener).not.toHaveBeenCalled();
  });
});
