import { createAppStoreBilling } from '../billing/appStoreBilling';

test('returns the price of each product', async () => {
  const prices = { 'hearthfile.annual': '£19.99', 'hearthfile.lifetime': '£79.99' };
  const billing = createAppStoreBilling({ getPrice: async (productId) => prices[productId] });
  expect(await billing.getPrices()).toEqual({ annual: '£19.99', lifetime: '£79.99' });
});

test('returns the signed transaction as the receipt', async () => {
  const purchaseProduct = jest.fn().mockResolvedValue({ status: 'purchased', jws: 'a.b.c' });
  expect(await createAppStoreBilling({ purchaseProduct }).buy('annual')).toEqual({
    status: 'purchased',
    receipt: 'apple.a.b.c',
  });
  expect(purchaseProduct).toHaveBeenCalledWith('hearthfile.annual');
});

test.each(['cancelled', 'pending'])('returns no receipt for a %s purchase', async (status) => {
  const billing = createAppStoreBilling({ purchaseProduct: async () => ({ status }) });
  expect(await billing.buy('lifetime')).toEqual({ status });
});

test('restores the purchases that synchronising finds', async () => {
  const entitlements = [];
  const billing = createAppStoreBilling({
    listEntitlements: async () => entitlements,
    syncTransactions: async () => entitlements.push('a.b.c'),
  });
  expect(await billing.listReceipts()).toEqual([]);
  expect(await billing.restore()).toEqual(['apple.a.b.c']);
});

test('finishes the transactions of the purchase that the receipt names', async () => {
  const finishTransactions = jest.fn();
  const transaction = {
    transactionId: '2000000000000002',
    originalTransactionId: '2000000000000001',
  };
  const payload = Buffer.from(JSON.stringify(transaction)).toString('base64url');
  await createAppStoreBilling({ finishTransactions }).finishPurchase(`apple.a.${payload}.c`);
  expect(finishTransactions).toHaveBeenCalledWith('2000000000000001');
});

describe('getAccountToken', () => {
  const refreshAppTransaction = async () => 'refreshed';

  test('prefers the cached app transaction', async () => {
    const billing = createAppStoreBilling({
      getAppTransaction: async () => 'cached',
      refreshAppTransaction,
    });
    expect(await billing.getAccountToken()).toBe('apple.cached');
  });

  test('refreshes an unavailable app transaction', async () => {
    const getAppTransaction = jest.fn().mockRejectedValue(new Error('unknown'));
    const billing = createAppStoreBilling({ getAppTransaction, refreshAppTransaction });
    expect(await billing.getAccountToken()).toBe('apple.refreshed');
  });
});
