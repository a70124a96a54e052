import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';

import { usePlatform } from '../contexts/PlatformContext';
import type { Plan } from '../platform/billing';
import type { ErrorDescription } from '../services/describeError';
import { purchasePlan, restorePurchases, type PurchaseOutcome } from '../services/plans/purchases';
import { showSnackbar } from '../store/overlayStore';
import { useAction } from './useAction';
import { useIsOnline } from './useDevice';

function describeOutcome(
  outcome: PurchaseOutcome | 'failed' | null,
  storeName: string,
): ErrorDescription | null {
  switch (outcome) {
    case 'offline':
      return {
        title: 'Will retry when online',
        advice: 'Plans need an internet connection. Everything else works without one.',
      };
    case 'pending':
      return {
        title: 'Waiting for approval',
        advice: `Your plan starts as soon as ${storeName} confirms the payment.`,
      };
    case 'unverified':
      return {
        title: 'We’re confirming your purchase',
        advice: 'We couldn’t check it just now, and will keep trying. You don’t need to pay again.',
      };
    case 'none':
      return {
        title: 'Nothing to restore',
        advice: `Check that this phone is signed in to ${storeName} with the account you bought with.`,
      };
    case 'failed':
      return {
        title: 'That didn’t go through',
        advice: `Check your account with ${storeName}, then try again.`,
      };
    default:
      return null;
  }
}

interface Purchases {
  buyPlan(plan: Plan): void;
  restorePlan(): void;
  isBuying: boolean;
  isRestoring: boolean;
  /** Why no plan has started, when the user needs to know. */
  notice: ErrorDescription | null;
}

export function usePurchases(): Purchases {
  const platform = usePlatform();
  const isOnline = useIsOnline();
  const [outcome, setOutcome] = useState<PurchaseOutcome | 'failed' | null>(null);

  async function trackOutcome(request: Promise<PurchaseOutcome>): Promise<void> {
    setOutcome(null);
    const result = await request.catch(() => 'failed' as const);
    // The offline notice follows the connection, so it is not kept as an outcome.
    if (result !== 'offline') setOutcome(result);
    if (result === 'active') showSnackbar({ kind: 'success', title: 'Your plan is active' });
  }

  const purchase = useAction((plan: Plan) => trackOutcome(purchasePlan(platform, plan)));
  const restoration = useAction(() => trackOutcome(restorePurchases(platform)));
  return {
    buyPlan: purchase.run,
    restorePlan: restoration.run,
    isBuying: purchase.isRunning,
    isRestoring: restoration.isRunning,
    notice: describeOutcome(isOnline === false ? 'offline' : outcome, platform.billing.storeName),
  };
}

/** Loads the store's prices once the phone is online. */
export function usePrices(): UseQueryResult<Record<Plan, string>> {
  const { billing } = usePlatform();
  return useQuery({
    queryKey: ['prices'],
    queryFn: () => billing.getPrices(),
    enabled: useIsOnline() === true,
  });
}
