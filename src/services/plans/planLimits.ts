import { countAllDocuments } from '../../db/documents';
import { selectEntitlement } from '../../db/entitlement';
import {
  getActiveTier,
  hasPlanLapsed,
  isFeatureAllowed,
  PlanLimitError,
  type PaidFeature,
  type PlanStatus,
} from '../../domain/plans';
import type { SqlExecutor } from '../../platform/database';

export async function getPlanStatus(executor: SqlExecutor, now: Date): Promise<PlanStatus> {
  const entitlement = await selectEntitlement(executor);
  return {
    tier: getActiveTier(entitlement, now),
    expiresAt: entitlement.expiresAt,
    hasLapsed: hasPlanLapsed(entitlement, now),
    documentCount: await countAllDocuments(executor),
  };
}

/** Throws PlanLimitError unless the plan allows another document, message, kit or extra vault. */
export async function assertPlanAllows(
  executor: SqlExecutor,
  now: Date,
  feature: PaidFeature,
): Promise<void> {
  if (!isFeatureAllowed(await getPlanStatus(executor, now), feature))
    throw new PlanLimitError(feature);
}
