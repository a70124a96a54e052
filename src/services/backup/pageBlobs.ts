// A page is stored as consecutive slices of its encrypted file, which one tag authenticates.
import type { Page } from '../../domain/pages';
import type { Platform } from '../../platform';
import type { BackupClient } from '../../platform/backup';
import type { CryptoProvider } from '../../platform/crypto';
import { readPage } from '../../security/pageFiles';
import { TAG_SIZE_BYTES } from '../../security/records';
import { encodeUtf8 } from '../../utils/bytes';
import { readFileRange, writeFile } from '../../utils/streams';
import { deriveBlobId, type VaultKey } from './backupCipher';
import { MAX_BLOB_BYTES } from './format';
import type { BlobSource } from './uploadBlobs';

function listPageBlobIds(crypto: CryptoProvider, vault: VaultKey, page: Page): string[] {
  const blobCount = Math.ceil((page.sizeBytes + TAG_SIZE_BYTES) / MAX_BLOB_BYTES);
  return Array.from({ length: blobCount }, (_, index) =>
    deriveBlobId(crypto, vault, 'page', encodeUtf8(`${page.id}:${index}`)),
  );
}

/** Throws DecryptionError unless the page's file is complete and authentic. */
async function verifyPage(platform: Platform, vault: VaultKey, page: Page): Promise<void> {
  const chunks = readPage(platform, vault.key, page);
  while (!(await chunks.next()).done) continue;
}

/** The first read verifies the whole page, so no part of a damaged page is ever uploaded. */
export function listPageBlobs(
  platform: Platform,
  vault: VaultKey,
  page: Page,
  onVerificationError: (error: unknown) => never,
): BlobSource[] {
  let verification: Promise<void> | undefined;
  return listPageBlobIds(platform.crypto, vault, page).map((id, index) => ({
    id,
    async readBytes() {
      verification ??= verifyPage(platform, vault, page).catch(onVerificationError);
      await verification;
      return readFileRange(platform.files, page.path, index * MAX_BLOB_BYTES, MAX_BLOB_BYTES);
    },
  }));
}

/** Writes the file at `page.path` and verifies it. The caller removes it after a failure. */
export async function downloadPage(
  platform: Platform,
  client: BackupClient,
  vault: VaultKey,
  page: Page,
  onDownload: (byteCount: number) => void,
): Promise<void> {
  async function* downloadBlobs(): AsyncGenerator<Uint8Array> {
    for (const blobId of listPageBlobIds(platform.crypto, vault, page)) {
      const blob = await client.getBlob(vault.id, blobId);
      onDownload(blob.length);
      yield blob;
    }
  }

  await writeFile(platform.files, page.path, downloadBlobs());
  await verifyPage(platform, vault, page);
}
