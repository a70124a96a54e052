import type { KeptKit } from '../domain/kitRecords';
import type { SqlExecutor } from '../platform/database';

export function selectKeptKits(executor: SqlExecutor): Promise<KeptKit[]> {
  return executor.getRows(
    `SELECT id, kit_id AS kitId, vault_name AS vaultName, built_at AS builtAt,
       key_ref AS keyRef, path
     FROM kept_kits ORDER BY rowid DESC`,
  );
}

export function insertKeptKit(executor: SqlExecutor, kit: KeptKit): Promise<void> {
  return executor.runStatement(
    `INSERT INTO kept_kits (id, kit_id, vault_name, built_at, key_ref, path)
     VALUES (?, ?, ?, ?, ?, ?)`,
    [kit.id, kit.kitId, kit.vaultName, kit.builtAt, kit.keyRef, kit.path],
  );
}

export function deleteKeptKitRow(executor: SqlExecutor, keptKitId: string): Promise<void> {
  return executor.runStatement('DELETE FROM kept_kits WHERE id = ?', [keptKitId]);
}
