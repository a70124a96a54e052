import type { Entitlement } from '../domain/plans';
import type { SqlExecutor } from '../platform/database';
import { getSingleRow } from './rows';

export function selectEntitlement(executor: SqlExecutor): Promise<Entitlement> {
  return getSingleRow(
    executor,
    'SELECT tier, expires_at AS expiresAt, verified_at AS verifiedAt, receipt FROM entitlement',
  );
}

export function updateEntitlement(executor: SqlExecutor, entitlement: Entitlement): Promise<void> {
  return executor.runStatement(
    'UPDATE entitlement SET tier = ?, expires_at = ?, verified_at = ?, receipt = ?',
    [entitlement.tier, entitlement.expiresAt, entitlement.verifiedAt, entitlement.receipt],
  );
}

export function resetEntitlement(executor: SqlExecutor): Promise<void> {
  return executor.runStatement('INSERT OR REPLACE INTO entitlement (id) VALUES (1)');
}
