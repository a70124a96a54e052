/** Converts the Play Developer API's two purchase resources to one type. */
import { z } from 'zod';

import {
  FREE_ENTITLEMENT,
  getAnnualEntitlement,
  LIFETIME_ENTITLEMENT,
  PRODUCT_IDS,
  type Entitlement,
} from './verifier';

export interface GooglePurchase {
  hasExpectedProduct: boolean;
  entitlement: Entitlement;
  isPaid: boolean;
  isAcknowledged: boolean;
  /** The obfuscated account ID that the app attached to the purchase. */
  accountId?: string;
  /** The expired subscription's account ID, after a resubscription outside the app. */
  expiredAccountId?: string;
  linkedPurchaseToken?: string;
}

const ACKNOWLEDGED = 'ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED';
const ENTITLED_STATES = [
  'SUBSCRIPTION_STATE_ACTIVE',
  'SUBSCRIPTION_STATE_IN_GRACE_PERIOD',
  'SUBSCRIPTION_STATE_CANCELED',
];
const LAPSED_STATES = [
  'SUBSCRIPTION_STATE_ON_HOLD',
  'SUBSCRIPTION_STATE_PAUSED',
  'SUBSCRIPTION_STATE_EXPIRED',
];
const UNPAID_STATES = [
  'SUBSCRIPTION_STATE_PENDING',
  'SUBSCRIPTION_STATE_PENDING_PURCHASE_CANCELED',
];

const accountSchema = z.object({ obfuscatedExternalAccountId: z.string().optional() }).optional();

const subscriptionSchema = z.object({
  subscriptionState: z.enum([...ENTITLED_STATES, ...LAPSED_STATES, ...UNPAID_STATES]),
  acknowledgementState: z.string().optional(),
  lineItems: z.array(z.object({ productId: z.string(), expiryTime: z.string().optional() })),
  linkedPurchaseToken: z.string().optional(),
  externalAccountIdentifiers: accountSchema,
  outOfAppPurchaseContext: z
    .object({ expiredExternalAccountIdentifiers: accountSchema })
    .optional(),
});
const expiryTimeSchema = z.iso.datetime({ offset: true }).transform(Date.parse);

const productSchema = z.object({
  purchaseStateContext: z.object({ purchaseState: z.enum(['PURCHASED', 'CANCELLED', 'PENDING']) }),
  acknowledgementState: z.string().optional(),
  productLineItem: z.array(
    z.object({
      productId: z.string(),
      productOfferDetails: z.object({ refundableQuantity: z.number().optional() }).optional(),
    }),
  ),
  obfuscatedExternalAccountId: z.string().optional(),
});

/** Parses a SubscriptionPurchaseV2. During a grace period, Google extends `expiryTime`. */
export function parseSubscriptionPurchase(body: unknown): GooglePurchase {
  const purchase = subscriptionSchema.parse(body);
  const lineItem = purchase.lineItems.find(({ productId }) => productId === PRODUCT_IDS.annual);
  const isEntitled = lineItem && ENTITLED_STATES.includes(purchase.subscriptionState);
  const expiredAccount = purchase.outOfAppPurchaseContext?.expiredExternalAccountIdentifiers;
  return {
    hasExpectedProduct: lineItem !== undefined,
    entitlement: isEntitled
      ? getAnnualEntitlement(expiryTimeSchema.parse(lineItem.expiryTime))
      : FREE_ENTITLEMENT,
    isPaid: !UNPAID_STATES.includes(purchase.subscriptionState),
    isAcknowledged: purchase.acknowledgementState === ACKNOWLEDGED,
    accountId: purchase.externalAccountIdentifiers?.obfuscatedExternalAccountId,
    expiredAccountId: expiredAccount?.obfuscatedExternalAccountId,
    linkedPurchaseToken: purchase.linkedPurchaseToken,
  };
}

/** Parses a ProductPurchaseV2. */
export function parseProductPurchase(body: unknown): GooglePurchase {
  const purchase = productSchema.parse(body);
  const lineItem = purchase.productLineItem.find(
    ({ productId }) => productId === PRODUCT_IDS.lifetime,
  );
  const isRefunded = lineItem?.productOfferDetails?.refundableQuantity === 0;
  const isPaid = purchase.purchaseStateContext.purchaseState === 'PURCHASED' && !isRefunded;
  return {
    hasExpectedProduct: lineItem !== undefined,
    entitlement: isPaid ? LIFETIME_ENTITLEMENT : FREE_ENTITLEMENT,
    isPaid,
    isAcknowledged: purchase.acknowledgementState === ACKNOWLEDGED,
    accountId: purchase.obfuscatedExternalAccountId,
  };
}
