import type { GoogleConfig } from '../config/config';
import { createGoogleClient } from './googleClient';
import type { GooglePurchase } from './googlePurchases';
import {
  FREE_ENTITLEMENT,
  InvalidCredentialError,
  PRODUCT_IDS,
  type Plan,
  type Verifier,
} from './verifier';

const MAX_LINK_DEPTH = 5;

export function createGoogleVerifier(
  config: GoogleConfig,
  fetchImplementation: typeof fetch,
): Verifier {
  const client = createGoogleClient(config, fetchImplementation);

  async function fetchPlanPurchase(
    plan: Plan,
    purchaseToken: string,
  ): Promise<GooglePurchase | null> {
    const purchase = await client.fetchPurchase(plan, purchaseToken);
    if (purchase && !purchase.hasExpectedProduct) {
      throw new InvalidCredentialError(`The purchase does not contain ${PRODUCT_IDS[plan]}.`);
    }
    return purchase;
  }

  /** A purchase made outside the app has no account ID: a promo code's owner is its oldest token. */
  async function findOwnerId(
    purchaseToken: string,
    purchase: GooglePurchase | null,
    linkDepth: number,
  ): Promise<string> {
    const accountId = purchase?.accountId ?? purchase?.expiredAccountId;
    if (accountId) return `google:account:${accountId}`;
    const linkedToken = purchase?.linkedPurchaseToken;
    if (!linkedToken || linkDepth === MAX_LINK_DEPTH) return `google:purchase:${purchaseToken}`;
    const linkedPurchase = await client.fetchPurchase('annual', linkedToken);
    return findOwnerId(linkedToken, linkedPurchase, linkDepth + 1);
  }

  return {
    async verifyReceipt(receipt) {
      const { plan, purchaseToken } = parseCredential(receipt);
      const purchase = await fetchPlanPurchase(plan, purchaseToken);
      if (!purchase) return FREE_ENTITLEMENT;
      // Google refunds a purchase that is not acknowledged within three days.
      if (purchase.entitlement.tier !== 'free' && !purchase.isAcknowledged) {
        await client.acknowledgePurchase(plan, purchaseToken, purchase.expiredAccountId);
      }
      return purchase.entitlement;
    },

    async identifyOwner(accountToken) {
      const { plan, purchaseToken } = parseCredential(accountToken);
      const purchase = await fetchPlanPurchase(plan, purchaseToken);
      if (!purchase?.isPaid) {
        throw new InvalidCredentialError(
          'The purchase is unpaid, refunded or no longer available.',
        );
      }
      return findOwnerId(purchaseToken, purchase, 0);
    },
  };
}

function parseCredential(credential: string): { plan: Plan; purchaseToken: string } {
  // A token cannot start with a dot, because "." and ".." are relative URL segments.
  const [, plan, purchaseToken] = credential.match(/^(\w+)\.((?!\.)[!-~]{1,2048})$/) ?? [];
  if ((plan !== 'annual' && plan !== 'lifetime') || !purchaseToken) {
    throw new InvalidCredentialError('Expected "google.{annual|lifetime}.{purchaseToken}".');
  }
  return { plan, purchaseToken };
}
