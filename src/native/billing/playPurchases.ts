import type {
  PlayModule,
  PlayOffer,
  PlayProductType,
  PlayPurchase,
  PlayPurchaseUpdate,
} from '../../../modules/store-billing';
import type { Plan, PurchaseResult } from '../../platform/billing';
import { PRODUCT_IDS } from './products';

export const RESPONSE_CODES = { ok: 0, userCancelled: 1, itemAlreadyOwned: 7 };

const PRODUCT_TYPES: Record<Plan, PlayProductType> = { annual: 'subs', lifetime: 'inapp' };

export interface PlanPurchase extends PlayPurchase {
  receipt: string;
}

function selectPurchases(purchases: PlayPurchase[], plan: Plan): PlanPurchase[] {
  return purchases
    .filter((purchase) => purchase.productIds.includes(PRODUCT_IDS[plan]))
    .map((purchase) => ({ ...purchase, receipt: `google.${plan}.${purchase.purchaseToken}` }));
}

async function listPlanPurchases(store: PlayModule, plan: Plan): Promise<PlanPurchase[]> {
  return selectPurchases(await store.listPurchases(PRODUCT_TYPES[plan]), plan);
}

/** Lists paid and pending purchases. Lifetime is first, because its token never expires. */
export async function listPurchases(store: PlayModule): Promise<PlanPurchase[]> {
  const plans: Plan[] = ['lifetime', 'annual'];
  return (await Promise.all(plans.map((plan) => listPlanPurchases(store, plan)))).flat();
}

/** Skips trials and discounts, so that the price shown is the price charged. */
export async function getBaseOffer(store: PlayModule, plan: Plan): Promise<PlayOffer> {
  const offers = await store.listOffers(PRODUCT_IDS[plan], PRODUCT_TYPES[plan]);
  const baseOffer = offers.find((offer) => !offer.offerId);
  if (!baseOffer) throw new Error(`No base offer for productId "${PRODUCT_IDS[plan]}"`);
  return baseOffer;
}

/** Shows Play's purchase sheet and resolves to the update that closes it. */
async function showPurchaseSheet(
  store: PlayModule,
  plan: Plan,
  accountId: string,
): Promise<PlayPurchaseUpdate> {
  const { offerToken } = await getBaseOffer(store, plan);
  let subscription: { remove(): void } | undefined;
  try {
    return await new Promise((resolve, reject) => {
      subscription = store.addListener('onPurchasesUpdated', (update) => {
        const { purchases } = update;
        const isForOtherPlan =
          purchases.length > 0 && selectPurchases(purchases, plan).length === 0;
        if (!isForOtherPlan) resolve(update);
      });
      store
        .launchPurchase(PRODUCT_IDS[plan], PRODUCT_TYPES[plan], offerToken, accountId)
        .then((responseCode) => {
          if (responseCode !== RESPONSE_CODES.ok) resolve({ responseCode, purchases: [] });
        }, reject);
    });
  } finally {
    subscription?.remove();
  }
}

export async function runPurchaseFlow(
  store: PlayModule,
  plan: Plan,
  accountId: string,
): Promise<PurchaseResult> {
  const { responseCode, purchases } = await showPurchaseSheet(store, plan, accountId);
  if (responseCode === RESPONSE_CODES.userCancelled) return { status: 'cancelled' };

  const [purchase] =
    responseCode === RESPONSE_CODES.itemAlreadyOwned
      ? await listPlanPurchases(store, plan)
      : selectPurchases(purchases, plan);
  if (!purchase) throw new Error(`The purchase failed: plan=${plan}, responseCode=${responseCode}`);
  return purchase.isPaid
    ? { status: 'purchased', receipt: purchase.receipt }
    : { status: 'pending' };
}
