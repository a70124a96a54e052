import type { Billing, Plan } from '../../src/platform/billing';
import { subscribeToField, type PhoneStore } from './simulatedPhone';

const YEAR_MS = 365 * 24 * 60 * 60 * 1000;

/** Records a purchase in the simulated store, and returns a receipt that the test verifier accepts. */
export function grantPurchase(phone: PhoneStore, plan: Plan): string {
  const { storeAccount, clockOffsetMs, receipts } = phone.getState();
  const expirySuffix = plan === 'annual' ? `.${Date.now() + clockOffsetMs + YEAR_MS}` : '';
  const receipt = `test.${storeAccount}.${plan}${expirySuffix}`;
  phone.setState({ receipts: [...new Set([...receipts, receipt])] });
  return receipt;
}

export function createSimulatedBilling(phone: PhoneStore): Billing {
  async function listReceipts(): Promise<string[]> {
    const { receipts, storeAccount } = phone.getState();
    return receipts.filter((receipt) => receipt.startsWith(`test.${storeAccount}.`));
  }

  return {
    storeName: 'the App Store',
    isPurchaseRequiredForToken: false,
    getPrices: async () => ({ annual: '£19.99', lifetime: '£59.99' }),
    async buy(plan) {
      const status = phone.getState().purchaseStatus;
      if (status === 'failed') throw new Error(`The simulated store failed: plan=${plan}`);
      return status === 'purchased' ? { status, receipt: grantPurchase(phone, plan) } : { status };
    },
    restore: listReceipts,
    listReceipts,
    finishPurchase: async () => undefined,
    subscribeToPurchases: (listener) => subscribeToField(phone, 'receipts', listener),
    getAccountToken: async () => `test.${phone.getState().storeAccount}`,
    openSubscriptionSettings: async () => undefined,
  };
}
