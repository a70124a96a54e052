import { selectVaultRows, type FullDocumentRow } from '../../db/vaultRows';
import type { Platform } from '../../platform';
import { DecryptionError } from '../../security/records';
import { mapWithYield } from '../../utils/scheduling';
import { DamagedRecordError } from '../recordErrors';
import type { VaultKey } from './backupCipher';
import { listPageBlobs } from './pageBlobs';
import { listRecordBlobs } from './recordBlobs';
import { convertDocument, convertRowsToRecords } from './records';
import type { BlobSource } from './uploadBlobs';

interface VaultSnapshot {
  /** The record blobs, then the page blobs. */
  blobs: BlobSource[];
  recordBlobCount: number;
}

function listDocumentBlobs(
  platform: Platform,
  vault: VaultKey,
  row: FullDocumentRow,
): BlobSource[] {
  function throwPageError(error: unknown): never {
    if (!(error instanceof DecryptionError)) throw error;
    throw new DamagedRecordError('document', convertDocument(platform.crypto, vault, row));
  }

  return row.pages.flatMap((page) => listPageBlobs(platform, vault, page, throwPageError));
}

/** Lists the blobs of a vault as it is at one moment. It reads no page file. */
export async function takeVaultSnapshot(
  platform: Platform,
  vault: VaultKey,
): Promise<VaultSnapshot> {
  const { crypto, database } = platform;
  const rows = await database.runTransaction((transaction) =>
    selectVaultRows(transaction, vault.id),
  );
  const recordBlobs = await listRecordBlobs(
    crypto,
    vault,
    await convertRowsToRecords(crypto, vault, rows),
  );
  const pageBlobs = await mapWithYield(rows.documents, (row) =>
    listDocumentBlobs(platform, vault, row),
  );
  return { blobs: [...recordBlobs, ...pageBlobs.flat()], recordBlobCount: recordBlobs.length };
}
