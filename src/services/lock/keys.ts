import { Mutex } from 'async-mutex';

import { deleteKeyRef, selectKeyRefs, upsertKeyRef } from '../../db/keystoreEntries';
import type { Platform } from '../../platform';
import type { SqlExecutor } from '../../platform/database';
import { addSessionKey, removeSessionKey } from '../../store/sessionStore';
import { encodeHex } from '../../utils/bytes';
import { commitAndRemoveFiles } from '../commit';

/** Keeps `deleteUnusedKeys` away from a key that is written but not yet committed. */
export const keystoreMutex = new Mutex();

/**
 * Writes `key` to the keystore, then commits `insertRows`, which stores the new `keyRef` and returns
 * the paths that it makes obsolete. An interruption never leaves a row without its key.
 */
export async function storeKey(
  platform: Platform,
  key: Uint8Array,
  insertRows: (transaction: SqlExecutor, keyRef: string) => Promise<string[]>,
): Promise<string> {
  const { crypto, database, keyStore } = platform;
  const keyRef = `key.${crypto.createUuid()}`;
  try {
    await keystoreMutex.runExclusive(async () => {
      await upsertKeyRef(database, { keyRef, isInUse: false });
      await keyStore.setSecret(keyRef, encodeHex(key));
      await commitAndRemoveFiles(platform, async (transaction) => {
        await upsertKeyRef(transaction, { keyRef, isInUse: true });
        return insertRows(transaction, keyRef);
      });
    });
    addSessionKey(keyRef, key);
    return keyRef;
  } finally {
    await deleteUnusedKeys(platform);
  }
}

/** Marks a key for `deleteUnusedKeys`. Call it in the transaction that deletes the key's rows. */
export function releaseKey(transaction: SqlExecutor, keyRef: string): Promise<void> {
  return upsertKeyRef(transaction, { keyRef, isInUse: false });
}

/** A failure is ignored: the entry stays marked as unused, and the next launch deletes it. */
export async function deleteUnusedKeys({ database, keyStore }: Platform): Promise<void> {
  await keystoreMutex
    .runExclusive(async () => {
      for (const keyRef of await selectKeyRefs(database, { isInUse: false })) {
        removeSessionKey(keyRef);
        await keyStore.deleteSecret(keyRef);
        await deleteKeyRef(database, keyRef);
      }
    })
    .catch(() => undefined);
}
