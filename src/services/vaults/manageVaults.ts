import { selectDrafts } from '../../db/drafts';
import { resetEntitlement } from '../../db/entitlement';
import { selectVaultPaths } from '../../db/filePaths';
import { selectKeptKits } from '../../db/keptKits';
import { resetSettings } from '../../db/settings';
import {
  deleteVaultRow,
  insertVault,
  selectVaults,
  updateDefaultVault,
  updateVaultName,
} from '../../db/vaults';
import { MAX_VAULT_COUNT, VaultLimitError } from '../../domain/plans';
import {
  vaultFormSchema,
  type UnlockedVault,
  type Vault,
  type VaultForm,
} from '../../domain/vaults';
import type { Platform } from '../../platform';
import type { SqlExecutor } from '../../platform/database';
import { TEMPORARY_DIRECTORY } from '../../platform/storage';
import { KEY_SIZE_BYTES } from '../../security/records';
import { deleteFromServer } from '../backup/account';
import { runWithBackupStopped } from '../backup/backupQueue';
import { deleteBackupRows } from '../backup/manageBackup';
import { commitAndRemoveFiles } from '../commit';
import { findStagingDirectory } from '../documents/stagePages';
import { createKeyRef, deleteUnusedKeys, releaseKey, storeKeys } from '../lock/keys';
import { ensureUnlocked } from '../lock/unlock';
import { assertPlanAllows } from '../plans/planLimits';
import { deleteKeptKitRows } from '../recipient/keptKits';

async function assertCanAddVault(executor: SqlExecutor, now: Date): Promise<void> {
  const vaultCount = (await selectVaults(executor)).length;
  if (vaultCount >= MAX_VAULT_COUNT) throw new VaultLimitError();
  if (vaultCount > 0) await assertPlanAllows(executor, now, 'vaults');
}

/** Creates a vault with a new key and makes it the active one. */
export async function createVault(platform: Platform, form: VaultForm): Promise<UnlockedVault> {
  const { clock, crypto } = platform;
  const { name } = vaultFormSchema.parse(form);
  await ensureUnlocked(platform, 'Protect your vault');

  const vault = { id: crypto.createUuid(), name, createdAt: clock.getNow().toISOString() };
  const key = crypto.getRandomBytes(KEY_SIZE_BYTES);
  const keyRef = createKeyRef(crypto);
  await storeKeys(platform, [
    {
      key,
      keyRef,
      async insertRows(transaction) {
        await assertCanAddVault(transaction, clock.getNow());
        await insertVault(transaction, { ...vault, keyRef });
        await updateDefaultVault(transaction, vault.id);
      },
    },
  ]);
  return { ...vault, keyRef, isDefault: true, key };
}

export async function renameVault(
  { database }: Platform,
  vaultId: string,
  form: VaultForm,
): Promise<void> {
  await updateVaultName(database, vaultId, vaultFormSchema.parse(form).name);
}

/** Deletes a vault's rows, releases its key and returns the paths of its files. */
async function deleteVaultRows(transaction: SqlExecutor, vault: Vault): Promise<string[]> {
  const paths = await selectVaultPaths(transaction, vault.id);
  for (const draft of await selectDrafts(transaction, vault.id)) {
    const stagingDirectory = await findStagingDirectory(transaction, draft.id);
    if (stagingDirectory !== null) paths.push(stagingDirectory);
  }
  await deleteVaultRow(transaction, vault.id);
  await releaseKey(transaction, vault.keyRef);
  return paths;
}

interface DeletionOptions {
  /** Deletes the server's copy first. If that fails, nothing is deleted from the phone. */
  includesBackup?: boolean;
}

export function deleteVault(
  platform: Platform,
  vault: Vault,
  { includesBackup }: DeletionOptions = {},
): Promise<void> {
  return runWithBackupStopped(async () => {
    if (includesBackup) await deleteFromServer(platform, (client) => client.deleteVault(vault.id));
    await commitAndRemoveFiles(platform, (transaction) => deleteVaultRows(transaction, vault));
    await deleteUnusedKeys(platform);
  });
}

async function deleteAllRows(transaction: SqlExecutor): Promise<string[]> {
  const pathLists = [[TEMPORARY_DIRECTORY]];
  for (const vault of await selectVaults(transaction)) {
    pathLists.push(await deleteVaultRows(transaction, vault));
  }
  for (const keptKit of await selectKeptKits(transaction)) {
    pathLists.push(await deleteKeptKitRows(transaction, keptKit));
  }
  await resetSettings(transaction);
  await resetEntitlement(transaction);
  await deleteBackupRows(transaction);
  return pathLists.flat();
}

/** Returns the app to its state at installation. */
export function eraseEverything(
  platform: Platform,
  { includesBackup }: DeletionOptions = {},
): Promise<void> {
  return runWithBackupStopped(async () => {
    if (includesBackup) await deleteFromServer(platform, (client) => client.deleteAllVaults());
    await commitAndRemoveFiles(platform, deleteAllRows);
    await deleteUnusedKeys(platform);
  });
}
