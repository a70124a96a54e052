import { upsertKeyRef } from '../../db/keystoreEntries';
import type { Platform } from '../../platform';
import type { SqlExecutor } from '../../platform/database';
import { addSessionKey } from '../../store/sessionStore';
import { encodeHex } from '../../utils/bytes';
import { commitAndRemoveFiles } from '../commit';
import { deleteUnusedKeys, keystoreMutex } from './keys';

export interface NewKey {
  key: Uint8Array;
  /** Stores `keyRef`, and returns the paths that it makes obsolete. */
  insertRows(transaction: SqlExecutor, keyRef: string): Promise<string[]>;
}

/** Writes every key to the keystore, then commits the rows of all of them in one transaction. */
export async function storeKeys(platform: Platform, newKeys: readonly NewKey[]): Promise<void> {
  const { crypto, database, keyStore } = platform;
  const entries = newKeys.map((newKey) => ({ ...newKey, keyRef: `key.${crypto.createUuid()}` }));

  async function insertAllRows(transaction: SqlExecutor): Promise<string[]> {
    const pathLists: string[][] = [];
    for (const { keyRef, insertRows } of entries) {
      await upsertKeyRef(transaction, { keyRef, isInUse: true });
      pathLists.push(await insertRows(transaction, keyRef));
    }
    return pathLists.flat();
  }

  try {
    await keystoreMutex.runExclusive(async () => {
      for (const { keyRef, key } of entries) {
        await upsertKeyRef(database, { keyRef, isInUse: false });
        await keyStore.setSecret(keyRef, encodeHex(key));
      }
      await commitAndRemoveFiles(platform, insertAllRows);
    });
    for (const { keyRef, key } of entries) addSessionKey(keyRef, key);
  } finally {
    await deleteUnusedKeys(platform);
  }
}
