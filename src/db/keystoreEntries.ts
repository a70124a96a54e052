import type { SqlExecutor } from '../platform/database';

export async function selectKeyRefs(
  executor: SqlExecutor,
  filter: { isInUse: boolean },
): Promise<string[]> {
  const rows = await executor.getRows<{ keyRef: string }>(
    'SELECT key_ref AS keyRef FROM keystore_entries WHERE is_in_use = ?',
    [Number(filter.isInUse)],
  );
  return rows.map((row) => row.keyRef);
}

export function upsertKeyRef(
  executor: SqlExecutor,
  entry: { keyRef: string; isInUse: boolean },
): Promise<void> {
  return executor.runStatement(
    'INSERT OR REPLACE INTO keystore_entries (key_ref, is_in_use) VALUES (?, ?)',
    [entry.keyRef, Number(entry.isInUse)],
  );
}

export function deleteKeyRef(executor: SqlExecutor, keyRef: string): Promise<void> {
  return executor.runStatement('DELETE FROM keystore_entries WHERE key_ref = ?', [keyRef]);
}
