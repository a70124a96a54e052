import type { BackupClient } from '../../platform/backup';
import type { CryptoProvider } from '../../platform/crypto';
import { IV_SIZE_BYTES, TAG_SIZE_BYTES } from '../../security/records';
import { concatBytes, decodeUtf8, encodeUtf8 } from '../../utils/bytes';
import { yieldIfDue } from '../../utils/scheduling';
import { decryptBlob, deriveBlobId, encryptBlob, type VaultKey } from './backupCipher';
import { MAX_BLOB_BYTES, parseRecord, serializeRecord, type BackupRecord } from './format';
import type { BlobSource } from './uploadBlobs';

const MAX_PLAINTEXT_BYTES = MAX_BLOB_BYTES - IV_SIZE_BYTES - TAG_SIZE_BYTES;
const NEWLINE_BYTE = 0x0a;

/** Matches one random ID in 32. */
const LAST_ID_OF_GROUP = /^0[0-7]/;

/** Boundaries depend only on IDs, so adding, editing or deleting a record changes one group. */
function groupRecords(records: readonly BackupRecord[]): BackupRecord[][] {
  const groups: BackupRecord[][] = [];
  let startIndex = 0;
  records.forEach(({ id }, index) => {
    if (!LAST_ID_OF_GROUP.test(id) && index < records.length - 1) return;
    groups.push(records.slice(startIndex, index + 1));
    startIndex = index + 1;
  });
  return groups;
}

/** In order, the plaintexts of the blobs hold one line of JSON for each record. */
export async function listRecordBlobs(
  crypto: CryptoProvider,
  vault: VaultKey,
  records: readonly BackupRecord[],
): Promise<BlobSource[]> {
  const blobs: BlobSource[] = [];
  for (const group of groupRecords(records)) {
    const bytes = encodeUtf8(group.map((record) => `${serializeRecord(record)}\n`).join(''));
    for (let offset = 0; offset < bytes.length; offset += MAX_PLAINTEXT_BYTES) {
      const plaintext = bytes.subarray(offset, offset + MAX_PLAINTEXT_BYTES);
      const id = deriveBlobId(crypto, vault, 'records', plaintext);
      blobs.push({ id, readBytes: async () => encryptBlob(crypto, vault, id, plaintext) });
    }
    await yieldIfDue();
  }
  return blobs;
}

export async function downloadRecords(
  crypto: CryptoProvider,
  client: BackupClient,
  vault: VaultKey,
  blobIds: readonly string[],
): Promise<BackupRecord[]> {
  const records: BackupRecord[] = [];
  let unparsedBytes: Uint8Array = new Uint8Array();
  for (const blobId of blobIds) {
    const blob = await client.getBlob(vault.id, blobId);
    unparsedBytes = concatBytes([unparsedBytes, decryptBlob(crypto, vault, blobId, blob)]);
    while (unparsedBytes.includes(NEWLINE_BYTE)) {
      const lineLength = unparsedBytes.indexOf(NEWLINE_BYTE);
      records.push(parseRecord(decodeUtf8(unparsedBytes.subarray(0, lineLength))));
      unparsedBytes = unparsedBytes.subarray(lineLength + 1);
      await yieldIfDue();
    }
  }
  return records;
}
