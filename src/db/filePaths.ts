import type { SqlExecutor } from '../platform/database';

const VAULT_PATHS_SQL = `
  SELECT vault_id, path FROM document_files JOIN documents ON documents.id = document_id
  UNION ALL SELECT vault_id, path FROM draft_files JOIN drafts ON drafts.id = document_id
  UNION ALL SELECT vault_id, file_directory FROM kit_records WHERE file_directory IS NOT NULL`;

/** Returns the paths of a vault's pages, draft pages and kit file directory. */
export async function selectVaultPaths(executor: SqlExecutor, vaultId: string): Promise<string[]> {
  const rows = await executor.getRows<{ path: string }>(
    `SELECT path FROM (${VAULT_PATHS_SQL}) WHERE vault_id = ?`,
    [vaultId],
  );
  return rows.map((row) => row.path);
}

export async function selectReferencedPaths(executor: SqlExecutor): Promise<string[]> {
  const rows = await executor.getRows<{ path: string }>(
    `SELECT path FROM (${VAULT_PATHS_SQL}) UNION ALL SELECT path FROM kept_kits`,
  );
  return rows.map((row) => row.path);
}
