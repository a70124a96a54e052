import { selectBackupState, updateBackupState } from '../../db/backupState';
import { BackupError } from '../../domain/backup';
import type { Platform } from '../../platform';
import type { SqlExecutor } from '../../platform/database';
import { getSession } from '../../store/sessionStore';
import { releaseKey, storeKeys } from '../lock/keys';

/** Returns null when there is no key, the keystore has lost it or the app is locked. */
export async function findBackupKey({ database }: Platform): Promise<Uint8Array | null> {
  const { keyRef } = await selectBackupState(database);
  return keyRef === null ? null : (getSession()?.keys.get(keyRef) ?? null);
}

export async function getBackupKey(platform: Platform): Promise<Uint8Array> {
  const backupKey = await findBackupKey(platform);
  if (!backupKey) throw new BackupError('missing_backup_key');
  return backupKey;
}

export async function releaseBackupKey(transaction: SqlExecutor): Promise<void> {
  const { keyRef } = await selectBackupState(transaction);
  if (keyRef !== null) await releaseKey(transaction, keyRef);
}

export async function replaceBackupKeyRef(transaction: SqlExecutor, keyRef: string): Promise<void> {
  await releaseBackupKey(transaction);
  await updateBackupState(transaction, { keyRef });
}

export async function storeBackupKey(platform: Platform, backupKey: Uint8Array): Promise<void> {
  await storeKeys(platform, [
    {
      key: backupKey,
      async insertRows(transaction, keyRef) {
        await replaceBackupKeyRef(transaction, keyRef);
      },
    },
  ]);
}
