import { insertChange, selectLatestKit, updateKitRecord } from '../db/kitRecords';
import { applyChange, type VaultChange } from '../domain/kitRecords';
import type { Platform } from '../platform';
import type { SqlExecutor } from '../platform/database';
import { mapWithYield } from '../utils/scheduling';
import { discardPaths } from '../utils/streams';

/** Commits `changeRows`, and only then removes the paths that it returns. */
export async function commitAndRemoveFiles(
  { database, files }: Platform,
  changeRows: (transaction: SqlExecutor) => Promise<string[]>,
): Promise<void> {
  const obsoletePaths = await database.runTransaction(changeRows);
  await mapWithYield(obsoletePaths, (path) => discardPaths(files, [path]));
}

/** Logs a change and counts it against the latest kit. Returns the path of that kit's copy, if any. */
export async function recordChange(
  { clock, crypto }: Platform,
  transaction: SqlExecutor,
  description: Omit<VaultChange, 'id' | 'at'>,
): Promise<string[]> {
  const change = { ...description, id: crypto.createUuid(), at: clock.getNow().toISOString() };
  await insertChange(transaction, change);
  const kit = await selectLatestKit(transaction, change.vaultId);
  if (!kit) return [];
  await updateKitRecord(transaction, applyChange(kit, change));
  return kit.fileDirectory === null ? [] : [kit.fileDirectory];
}
