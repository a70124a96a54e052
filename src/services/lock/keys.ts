import { Mutex } from 'async-mutex';

import { deleteKeyRef, selectKeyRefs, upsertKeyRef } from '../../db/keystoreEntries';
import type { Platform } from '../../platform';
import type { CryptoProvider } from '../../platform/crypto';
import type { SqlExecutor } from '../../platform/database';
import { addSessionKey, removeSessionKey } from '../../store/sessionStore';
import { encodeHex } from '../../utils/bytes';

/** Keeps `deleteUnusedKeys` away from a key that is written but not yet committed. */
const keystoreMutex = new Mutex();

export interface NewKey {
  key: Uint8Array;
  /** Defaults to a new one. */
  keyRef?: string;
  /** Stores the rows that refer to `keyRef`. */
  insertRows(transaction: SqlExecutor, keyRef: string): Promise<void>;
}

export function createKeyRef(crypto: CryptoProvider): string {
  return `key.${crypto.createUuid()}`;
}

/**
 * Writes every key to the keystore, then commits the rows of all of them in one transaction.
 * An interruption never leaves a row without its key.
 */
export async function storeKeys(platform: Platform, newKeys: readonly NewKey[]): Promise<void> {
  const { crypto, database, keyStore } = platform;
  const entries = newKeys.map((newKey) => ({ keyRef: createKeyRef(crypto), ...newKey }));

  async function insertAllRows(transaction: SqlExecutor): Promise<void> {
    for (const { keyRef, insertRows } of entries) {
      await upsertKeyRef(transaction, { keyRef, isInUse: true });
      await insertRows(transaction, keyRef);
    }
  }

  try {
    await keystoreMutex.runExclusive(async () => {
      for (const { keyRef, key } of entries) {
        await upsertKeyRef(database, { keyRef, isInUse: false });
        await keyStore.setSecret(keyRef, encodeHex(key));
      }
      await database.runTransaction(insertAllRows);
    });
    for (const { keyRef, key } of entries) addSessionKey(keyRef, key);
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
