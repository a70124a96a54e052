import { ApiError } from '../errors';

export const PRODUCT_IDS = {
  annual: 'hearthfile.annual',
  lifetime: 'hearthfile.lifetime',
} as const;

export type Plan = keyof typeof PRODUCT_IDS;

export interface Entitlement {
  tier: 'free' | Plan;
  expiresAt: string | null;
}

/** Both methods reject with InvalidCredentialError, or with the ApiError `store_unavailable`. */
export interface Verifier {
  verifyReceipt(receipt: string): Promise<Entitlement>;
  /** Resolves to an owner ID that is unique across stores and environments. */
  identifyOwner(accountToken: string): Promise<string>;
}

/** The receipt or account token is not valid for this app, and a retry cannot change that. */
export class InvalidCredentialError extends Error {}

/** `reason` is logged and sent to the client, so it must not contain a token or a URL. */
export function createOutageError(storeName: string, reason: string): ApiError {
  return new ApiError('store_unavailable', `The request to ${storeName} failed: ${reason}.`);
}

export const FREE_ENTITLEMENT: Entitlement = { tier: 'free', expiresAt: null };
export const LIFETIME_ENTITLEMENT: Entitlement = { tier: 'lifetime', expiresAt: null };

/** Returns the free entitlement when `expiresAtMs` has passed. */
export function getAnnualEntitlement(expiresAtMs: number): Entitlement {
  if (expiresAtMs <= Date.now()) return FREE_ENTITLEMENT;
  return { tier: 'annual', expiresAt: new Date(expiresAtMs).toISOString() };
}
