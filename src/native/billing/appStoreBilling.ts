import { Linking } from 'react-native';
import { z } from 'zod';

import type { AppStoreModule } from '../../../modules/store-billing';
import type { Billing } from '../../platform/billing';
import { collectPrices, PRODUCT_IDS } from './products';

const SUBSCRIPTIONS_URL = 'https://apps.apple.com/account/subscriptions';

const transactionSchema = z.object({ originalTransactionId: z.string() });

function formatReceipt(jws: string): string {
  return `apple.${jws}`;
}

/** Reads a receipt of the form `apple.{header}.{payload}.{signature}` without verifying it. */
function getOriginalTransactionId(receipt: string): string {
  const payload = Buffer.from(receipt.split('.')[2] ?? '', 'base64url').toString('utf8');
  return transactionSchema.parse(JSON.parse(payload)).originalTransactionId;
}

export function createAppStoreBilling(store: AppStoreModule): Billing {
  async function listReceipts(): Promise<string[]> {
    return (await store.listEntitlements()).map(formatReceipt);
  }

  return {
    storeName: 'the App Store',
    isPurchaseRequiredForToken: false,
    listReceipts,
    getPrices: () => collectPrices((plan) => store.getPrice(PRODUCT_IDS[plan])),

    async buy(plan) {
      const result = await store.purchaseProduct(PRODUCT_IDS[plan]);
      if (result.status !== 'purchased') return result;
      return { status: 'purchased', receipt: formatReceipt(result.jws) };
    },

    async restore() {
      await store.syncTransactions();
      return listReceipts();
    },

    finishPurchase: async (receipt) => store.finishTransactions(getOriginalTransactionId(receipt)),

    subscribeToPurchases(listener) {
      const subscription = store.addListener('onTransactionUpdated', () => listener());
      return () => subscription.remove();
    },

    async getAccountToken() {
      const jws = await store.getAppTransaction().catch(() => store.refreshAppTransaction());
      return formatReceipt(jws);
    },

    openSubscriptionSettings: () => Linking.openURL(SUBSCRIPTIONS_URL),
  };
}
