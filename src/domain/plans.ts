import type { Tier } from '../platform/billing';

export const FREE_DOCUMENT_LIMIT = 5;
export const MAX_VAULT_COUNT = 5;

export interface Entitlement {
  tier: Tier;
  expiresAt: string | null;
  /** Null until a purchase has been verified on this phone. */
  verifiedAt: string | null;
  /** The receipt behind a paid tier, kept so that a later check can find a refund. */
  receipt: string | null;
}

export type PaidFeature = 'documents' | 'messages' | 'kit' | 'vaults';

export class PlanLimitError extends Error {
  constructor(readonly feature: PaidFeature) {
    super(`The free tier does not allow this action: feature=${feature}`);
  }
}

export class VaultLimitError extends Error {
  constructor() {
    super(`The vault count has reached MAX_VAULT_COUNT=${MAX_VAULT_COUNT}`);
  }
}

export function getActiveTier({ tier, expiresAt }: Entitlement, now: Date): Tier {
  const hasExpired = tier === 'annual' && (expiresAt === null || new Date(expiresAt) <= now);
  return hasExpired ? 'free' : tier;
}

export function hasPlanLapsed(entitlement: Entitlement, now: Date): boolean {
  return entitlement.verifiedAt !== null && getActiveTier(entitlement, now) === 'free';
}

export interface PlanStatus {
  /** `free` once an annual plan has expired. */
  tier: Tier;
  expiresAt: string | null;
  hasLapsed: boolean;
  /** The total over all vaults. */
  documentCount: number;
}

/** Limits apply only to adding and building. What exists stays readable and editable. */
export function isFeatureAllowed(
  { tier, documentCount }: PlanStatus,
  feature: PaidFeature,
): boolean {
  return tier !== 'free' || (feature === 'documents' && documentCount < FREE_DOCUMENT_LIMIT);
}
