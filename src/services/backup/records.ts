// Converts between database rows and the records of the backup format.
import type { FullDocumentRow, FullKitRow, FullMessageRow, VaultRows } from '../../db/vaultRows';
import { countPdfs } from '../../domain/pages';
import type { CryptoProvider } from '../../platform/crypto';
import { PAGES_DIRECTORY } from '../../security/pageFiles';
import { DecryptionError } from '../../security/records';
import { decodeHex, encodeHex } from '../../utils/bytes';
import { mapWithYield, yieldIfDue } from '../../utils/scheduling';
import { decryptDocument, encryptDocumentText } from '../documents/documentCipher';
import { decryptKitKey, encryptKitKey } from '../familyKit/kitCard';
import { decryptMessage, encryptMessageText } from '../messages';
import { DamagedRecordError } from '../recordErrors';
import type { VaultKey } from './backupCipher';
import type { BackupRecord, DocumentRecord } from './format';

export function convertDocument(
  crypto: CryptoProvider,
  vault: VaultKey,
  row: FullDocumentRow,
): DocumentRecord {
  const { pages, updatedAt } = row;
  const fields = decryptDocument(crypto, vault.key, {
    ...row,
    pageCount: pages.length,
    pdfCount: countPdfs(pages),
  });
  if (fields.hasDamagedText) throw new DamagedRecordError('document', fields);
  return { ...fields, type: 'document', updatedAt, pages };
}

function convertMessage(
  crypto: CryptoProvider,
  vault: VaultKey,
  row: FullMessageRow,
): BackupRecord {
  const message = decryptMessage(crypto, vault.key, row);
  if (message.hasDamagedText) throw new DamagedRecordError('message', message);
  return { ...message, type: 'message', createdAt: row.createdAt };
}

function convertKit(crypto: CryptoProvider, vault: VaultKey, row: FullKitRow): BackupRecord {
  const { id, keyCipher } = row;
  try {
    const keyHex = keyCipher && encodeHex(decryptKitKey(crypto, vault, { id, keyCipher }));
    return { ...row, type: 'kit', keyHex };
  } catch (error) {
    // The key only reprints a card, so its loss must not keep documents out of the backup.
    if (error instanceof DecryptionError) return { ...row, type: 'kit', keyHex: null };
    throw error;
  }
}

/** Throws DamagedRecordError, so that substitute text never replaces a good backup. */
export async function convertRowsToRecords(
  crypto: CryptoProvider,
  vault: VaultKey,
  { documents, messages, kits }: VaultRows,
): Promise<BackupRecord[]> {
  return [
    ...(await mapWithYield(documents, (row) => convertDocument(crypto, vault, row))),
    ...(await mapWithYield(messages, (row) => convertMessage(crypto, vault, row))),
    ...(await mapWithYield(kits, (row) => convertKit(crypto, vault, row))),
  ];
}

/** Each page gets a new path, which cannot clash with a file of the vault being replaced. */
export async function convertRecordsToRows(
  crypto: CryptoProvider,
  vault: VaultKey,
  records: readonly BackupRecord[],
): Promise<VaultRows> {
  const rows: VaultRows = { documents: [], messages: [], kits: [] };
  for (const record of records) {
    if (record.type === 'document') {
      rows.documents.push({
        ...record,
        ...encryptDocumentText(crypto, vault.key, record.id, record),
        pages: record.pages.map((page) => ({
          ...page,
          path: `${PAGES_DIRECTORY}/${crypto.createUuid()}`,
        })),
      });
    } else if (record.type === 'message') {
      rows.messages.push({
        ...record,
        ...encryptMessageText(crypto, vault.key, record.id, record),
      });
    } else {
      const { id, keyHex } = record;
      const keyCipher =
        keyHex === null ? null : encryptKitKey(crypto, vault, id, decodeHex(keyHex));
      rows.kits.push({ ...record, keyCipher });
    }
    await yieldIfDue();
  }
  return rows;
}
