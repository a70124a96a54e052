import type { Vault } from '../domain/vaults';
import type { SqlExecutor } from '../platform/database';

export async function selectVaults(executor: SqlExecutor): Promise<Vault[]> {
  const rows = await executor.getRows<Omit<Vault, 'isDefault'> & { isDefault: number }>(
    `SELECT id, name, created_at AS createdAt, key_ref AS keyRef, is_default AS isDefault
     FROM vaults ORDER BY created_at, rowid`,
  );
  return rows.map((row) => ({ ...row, isDefault: row.isDefault === 1 }));
}

export function insertVault(executor: SqlExecutor, vault: Omit<Vault, 'isDefault'>): Promise<void> {
  return executor.runStatement(
    'INSERT INTO vaults (id, name, created_at, key_ref) VALUES (?, ?, ?, ?)',
    [vault.id, vault.name, vault.createdAt, vault.keyRef],
  );
}

export function updateVaultName(
  executor: SqlExecutor,
  vaultId: string,
  name: string,
): Promise<void> {
  return executor.runStatement('UPDATE vaults SET name = ? WHERE id = ?', [name, vaultId]);
}

export function updateVaultKeyRef(
  executor: SqlExecutor,
  vaultId: string,
  keyRef: string,
): Promise<void> {
  return executor.runStatement('UPDATE vaults SET key_ref = ? WHERE id = ?', [keyRef, vaultId]);
}

export function updateDefaultVault(executor: SqlExecutor, vaultId: string): Promise<void> {
  return executor.runStatement('UPDATE vaults SET is_default = (id = ?)', [vaultId]);
}

/** The deletion cascades to every row of the vault. */
export function deleteVaultRow(executor: SqlExecutor, vaultId: string): Promise<void> {
  return executor.runStatement('DELETE FROM vaults WHERE id = ?', [vaultId]);
}
