import type { VerifiedPurchase } from '../../src/platform/billing';

/** Verifies every receipt as `purchase`. */
export function createFixedTierEntitlementApi(
  purchase: VerifiedPurchase = { tier: 'lifetime', expiresAt: null },
) {
  return { verifyReceipt: jest.fn(async () => purchase) };
}
