import { Mutex } from 'async-mutex';

import { selectEntitlement, updateEntitlement } from '../../db/entitlement';
import { getActiveTier, type Entitlement } from '../../domain/plans';
import type { Platform } from '../../platform';
import type { Plan, VerifiedPurchase } from '../../platform/billing';

const REVERIFICATION_INTERVAL_MS = 24 * 60 * 60 * 1000;

/** `unverified` means that the store has a purchase that our server could not check yet. */
export type PurchaseOutcome =
  'active' | 'unverified' | 'none' | 'cancelled' | 'pending' | 'offline';

/** Stops a slow check from overwriting the result of a later purchase. */
const verificationMutex = new Mutex();

function getAccessEndTime({ tier, expiresAt }: VerifiedPurchase): number {
  if (tier === 'lifetime') return Number.MAX_SAFE_INTEGER;
  return tier === 'annual' && expiresAt !== null ? Date.parse(expiresAt) : 0;
}

/** Caches the best plan among the receipts. A failed check never reduces the cached plan. */
function verifyReceipts(
  platform: Platform,
  storeReceipts: readonly string[],
): Promise<PurchaseOutcome> {
  const { billing, clock, database, entitlementApi } = platform;
  return verificationMutex.runExclusive(async () => {
    const cached = await selectEntitlement(database);
    const receipts = [
      ...new Set(cached.receipt === null ? storeReceipts : [...storeReceipts, cached.receipt]),
    ];
    const results = await Promise.allSettled(
      receipts.map(async (receipt) => ({
        receipt,
        ...(await entitlementApi.verifyReceipt(receipt)),
      })),
    );
    const purchases = results.flatMap((result) =>
      result.status === 'fulfilled' ? [result.value] : [],
    );
    const isComplete = purchases.length === receipts.length;
    const [best] = purchases.sort(
      (first, second) => getAccessEndTime(second) - getAccessEndTime(first),
    );

    if (best && (isComplete || getAccessEndTime(best) > getAccessEndTime(cached))) {
      const receipt = best.tier === 'free' ? null : best.receipt;
      await updateEntitlement(database, {
        ...best,
        receipt,
        verifiedAt: clock.getNow().toISOString(),
      });
    }
    // The store delivers an unfinished purchase again, so a failure here corrects itself.
    await Promise.allSettled(purchases.map(({ receipt }) => billing.finishPurchase(receipt)));

    if (best && best.tier !== 'free' && (isComplete || storeReceipts.includes(best.receipt)))
      return 'active';
    return isComplete ? 'none' : 'unverified';
  });
}

export async function purchasePlan(platform: Platform, plan: Plan): Promise<PurchaseOutcome> {
  if (!(await platform.network.isOnline())) return 'offline';
  const result = await platform.billing.buy(plan);
  if (result.status !== 'purchased') return result.status;
  const outcome = await verifyReceipts(platform, [result.receipt]);
  return outcome === 'active' ? outcome : 'unverified';
}

export async function restorePurchases(platform: Platform): Promise<PurchaseOutcome> {
  if (!(await platform.network.isOnline())) return 'offline';
  return verifyReceipts(platform, await platform.billing.restore());
}

function isVerificationDue(
  cached: Entitlement,
  storeReceipts: readonly string[],
  now: Date,
): boolean {
  if (cached.receipt === null || cached.verifiedAt === null) return storeReceipts.length > 0;
  const isUnchanged = storeReceipts.length === 1 && storeReceipts[0] === cached.receipt;
  const ageMs = Math.abs(now.getTime() - Date.parse(cached.verifiedAt));
  return (
    !isUnchanged || ageMs >= REVERIFICATION_INTERVAL_MS || getActiveTier(cached, now) === 'free'
  );
}

/**
 * Picks up renewals, refunds, approvals and purchases that could not be verified earlier.
 * It contacts our server only when a receipt exists.
 */
export async function refreshEntitlement(platform: Platform): Promise<void> {
  if (!(await platform.network.isOnline())) return;
  const storeReceipts = await platform.billing.listReceipts();
  const cached = await selectEntitlement(platform.database);
  if (isVerificationDue(cached, storeReceipts, platform.clock.getNow()))
    await verifyReceipts(platform, storeReceipts);
}
