import { BackupError } from '../../domain/backup';
import type { BackupIndex } from '../../platform/backup';
import type { CryptoProvider } from '../../platform/crypto';
import {
  DecryptionError,
  decryptRecord,
  encryptRecord,
  type RecordLocation,
} from '../../security/records';
import { decodeBase64, decodeUtf8, encodeBase64, encodeUtf8 } from '../../utils/bytes';
import { parseRoot, serializeRoot, type BackupRoot } from './format';

/** Half of a SHA-256 digest. The truncation also rules out length extension of the keyed hash. */
const BLOB_ID_LENGTH = 32;

export interface VaultKey {
  /** The vault's ID. */
  id: string;
  key: Uint8Array;
}

function getLocation(vaultId: string, field: string): RecordLocation {
  return { table: 'backup', rowId: vaultId, field };
}

export function computeSha256(crypto: CryptoProvider, ...parts: Uint8Array[]): string {
  const hasher = crypto.createSha256();
  for (const part of parts) hasher.update(part);
  return hasher.computeHexDigest();
}

/** Equal input gives an equal ID, which says nothing to anyone without the vault key. */
export function deriveBlobId(
  crypto: CryptoProvider,
  vault: VaultKey,
  kind: 'page' | 'records',
  input: Uint8Array,
): string {
  return computeSha256(crypto, vault.key, encodeUtf8(`${kind}:`), input).slice(0, BLOB_ID_LENGTH);
}

export function hashContent(crypto: CryptoProvider, vaultName: string, blobIds: string[]): string {
  return computeSha256(crypto, encodeUtf8(JSON.stringify([vaultName, blobIds])));
}

export function wrapVaultKey(
  crypto: CryptoProvider,
  backupKey: Uint8Array,
  vault: VaultKey,
): string {
  return encodeBase64(encryptRecord(crypto, backupKey, getLocation(vault.id, 'key'), vault.key));
}

/** Returns null when `backupKey` did not wrap this vault's key. */
export function unwrapVaultKey(
  crypto: CryptoProvider,
  backupKey: Uint8Array,
  vaultId: string,
  wrappedKey: string,
): Uint8Array | null {
  try {
    return decryptRecord(crypto, backupKey, getLocation(vaultId, 'key'), decodeBase64(wrappedKey));
  } catch (error) {
    if (error instanceof DecryptionError) return null;
    throw error;
  }
}

export function encryptBlob(
  crypto: CryptoProvider,
  vault: VaultKey,
  blobId: string,
  plaintext: Uint8Array,
): Uint8Array {
  return encryptRecord(crypto, vault.key, getLocation(vault.id, blobId), plaintext);
}

export function decryptBlob(
  crypto: CryptoProvider,
  vault: VaultKey,
  blobId: string,
  blob: Uint8Array,
): Uint8Array {
  return decryptRecord(crypto, vault.key, getLocation(vault.id, blobId), blob);
}

export function encryptRoot(crypto: CryptoProvider, vault: VaultKey, root: BackupRoot): string {
  return encodeBase64(encryptBlob(crypto, vault, 'root', encodeUtf8(serializeRoot(root))));
}

/** Also authenticates the index's list of blob IDs. */
export function decryptRoot(
  crypto: CryptoProvider,
  vault: VaultKey,
  index: BackupIndex,
): BackupRoot {
  const root = parseRoot(decodeUtf8(decryptBlob(crypto, vault, 'root', decodeBase64(index.root))));
  if (root.contentSha256 !== hashContent(crypto, root.vaultName, index.blobIds))
    throw new BackupError('corrupt_backup');
  return root;
}
