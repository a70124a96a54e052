import { selectVaultBackup } from '../../db/backupState';
import { selectCategoryCounts, selectExpiringDocuments } from '../../db/documents';
import { selectKitCounts, selectLatestKit } from '../../db/kitRecords';
import type { CategoryId } from '../../domain/categories';
import type { DocumentSummary } from '../../domain/documents';
import { EXPIRING_WITHIN_DAYS } from '../../domain/freshness';
import type { KitRecord } from '../../domain/kitRecords';
import type { UnlockedVault } from '../../domain/vaults';
import type { Platform } from '../../platform';
import { addCalendarDays, toCalendarDate } from '../../utils/dates';
import { decryptSummary } from '../documents/documentCipher';

const MAX_EXPIRING_DOCUMENT_COUNT = 12;

export interface VaultOverview {
  documentCount: number;
  categoryCounts: Partial<Record<CategoryId, number>>;
  expiringDocuments: DocumentSummary[];
  latestKit: KitRecord | null;
  hasEarlierKit: boolean;
  /** False while this phone holds the only copy of the vault. */
  hasCopyElsewhere: boolean;
}

/** Loads Vault Home. It decrypts only the titles in the "Expiring soon" strip. */
export async function getVaultOverview(
  { clock, crypto, database }: Platform,
  vault: UnlockedVault,
): Promise<VaultOverview> {
  const today = toCalendarDate(clock.getNow());
  const counts = await selectCategoryCounts(database, vault.id);
  const expiringRows = await selectExpiringDocuments(database, vault.id, {
    today,
    lastDate: addCalendarDays(today, EXPIRING_WITHIN_DAYS),
    limit: MAX_EXPIRING_DOCUMENT_COUNT,
  });
  const kitCounts = await selectKitCounts(database, vault.id);
  const backup = await selectVaultBackup(database, vault.id);
  return {
    documentCount: counts.reduce((total, row) => total + row.documentCount, 0),
    categoryCounts: Object.fromEntries(counts.map((row) => [row.category, row.documentCount])),
    expiringDocuments: expiringRows.map((row) => decryptSummary(crypto, vault.key, row)),
    latestKit: await selectLatestKit(database, vault.id),
    hasEarlierKit: kitCounts.builtCount > 1,
    hasCopyElsewhere: kitCounts.savedCount > 0 || backup.contentSha256 !== null,
  };
}
