import { Linking } from 'react-native';

import type { PlayModule } from '../../../modules/store-billing';
import type { Platform } from '../../platform';
import type { Billing } from '../../platform/billing';
import { ignoreError } from '../errors';
import {
  getBaseOffer,
  listPurchases,
  RESPONSE_CODES,
  runPurchaseFlow,
  type PlanPurchase,
} from './playPurchases';
import { collectPrices } from './products';

const SUBSCRIPTIONS_URL = 'https://play.google.com/store/account/subscriptions';

/** Play omits a lapsed purchase. The stored ID links a later purchase to the same backup. */
const ACCOUNT_ID_KEY_REF = 'play.accountId';

export function createPlayBilling(
  store: PlayModule,
  { crypto, keyStore, lifecycle }: Pick<Platform, 'crypto' | 'keyStore' | 'lifecycle'>,
): Billing {
  let isBuying = false;
  let lastListedReceipts: string[] = [];

  async function listPaidPurchases(): Promise<PlanPurchase[]> {
    return (await listPurchases(store)).filter((purchase) => purchase.isPaid);
  }

  async function listReceipts(): Promise<string[]> {
    lastListedReceipts = (await listPaidPurchases()).map((purchase) => purchase.receipt);
    return lastListedReceipts;
  }

  async function haveReceiptsChanged(): Promise<boolean> {
    const previousReceipts = lastListedReceipts;
    return (await listReceipts()).join() !== previousReceipts.join();
  }

  async function resolveAccountId(): Promise<string> {
    const purchases = await listPurchases(store);
    const accountId =
      purchases.find((purchase) => purchase.accountId)?.accountId ??
      (await keyStore.getSecret(ACCOUNT_ID_KEY_REF)) ??
      crypto.createUuid();
    await keyStore.setSecret(ACCOUNT_ID_KEY_REF, accountId);
    return accountId;
  }

  return {
    storeName: 'Google Play',
    isPurchaseRequiredForToken: true,
    listReceipts,
    restore: listReceipts,
    getPrices: () =>
      collectPrices(async (plan) => (await getBaseOffer(store, plan)).formattedPrice),

    async buy(plan) {
      isBuying = true;
      try {
        return await runPurchaseFlow(store, plan, await resolveAccountId());
      } finally {
        isBuying = false;
      }
    },

    // The server acknowledges a purchase when it verifies the receipt.
    finishPurchase: () => Promise.resolve(),

    subscribeToPurchases(listener) {
      const subscription = store.addListener('onPurchasesUpdated', ({ responseCode }) => {
        if (responseCode === RESPONSE_CODES.ok && !isBuying) listener();
      });
      // Play sends no event for a refund, or for a purchase made while the app was in the background.
      const unsubscribeFromLifecycle = lifecycle.subscribe(async (state) => {
        if (state !== 'active' || isBuying) return;
        if (await haveReceiptsChanged().catch(ignoreError)) listener();
      });
      return () => {
        subscription.remove();
        unsubscribeFromLifecycle();
      };
    },

    async getAccountToken() {
      // A purchase made outside the app, such as with a promotion code, has no accountId.
      const purchase = (await listPaidPurchases()).find(({ accountId }) => accountId);
      if (!purchase?.accountId) return null;
      await keyStore.setSecret(ACCOUNT_ID_KEY_REF, purchase.accountId);
      return purchase.receipt;
    },

    openSubscriptionSettings: () => Linking.openURL(SUBSCRIPTIONS_URL),
  };
}
