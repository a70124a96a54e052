import type { Unsubscribe } from './device';

export type Plan = 'annual' | 'lifetime';
export type Tier = 'free' | Plan;

export type PurchaseResult =
  { status: 'purchased'; receipt: string } | { status: 'cancelled' } | { status: 'pending' };

/**
 * The store's billing. Methods reject when the store fails or is unavailable.
 *
 * Receipts and account tokens are opaque to the app. The server reads them as `apple.{jws}` or
 * `google.{plan}.{purchaseToken}`.
 */
export interface Billing {
  /** The store's name as it reads in a sentence: "the App Store" or "Google Play". */
  readonly storeName: string;
  /** True where the store issues an account token only to the owner of a purchase. */
  readonly isPurchaseRequiredForToken: boolean;
  /** Resolves to the store's localised prices. */
  getPrices(): Promise<Record<Plan, string>>;
  buy(plan: Plan): Promise<PurchaseResult>;
  /** Synchronises with the store, which may ask for a sign-in, and resolves to the receipts. */
  restore(): Promise<string[]>;
  /** Resolves to the receipts of current, paid purchases without showing a prompt. */
  listReceipts(): Promise<string[]>;
  /** Tells the store that the purchase has been granted. Safe to repeat. */
  finishPurchase(receipt: string): Promise<void>;
  /** Reports approvals, renewals and refunds that happen outside `buy`. */
  subscribeToPurchases(listener: () => void): Unsubscribe;
  /** Resolves to the token that identifies the store account, or null when there is none. */
  getAccountToken(): Promise<string | null>;
  openSubscriptionSettings(): Promise<void>;
}

export interface VerifiedPurchase {
  tier: Tier;
  expiresAt: string | null;
}

export interface EntitlementApi {
  verifyReceipt(receipt: string): Promise<VerifiedPurchase>;
}
