import type { DocumentRow, DocumentSummaryRow } from '../../db/documents';
import type { DocumentFields, DocumentSummary } from '../../domain/documents';
import type { CryptoProvider } from '../../platform/crypto';
import { createRowCipher } from '../../security/records';

/** Shown for a title that fails authentication, so that its document can still be repaired. */
const DAMAGED_TITLE = 'Damaged document';

type DocumentText = Pick<DocumentFields, 'title' | 'notes' | 'originalLocation'>;

export function encryptDocumentText(
  crypto: CryptoProvider,
  key: Uint8Array,
  documentId: string,
  text: DocumentText,
): Pick<DocumentRow, 'titleCipher' | 'notesCipher' | 'originalLocationCipher'> {
  const cipher = createRowCipher(crypto, key, 'documents', documentId);
  return {
    titleCipher: cipher.encryptField('title', text.title),
    notesCipher: cipher.encryptField('notes', text.notes),
    originalLocationCipher: cipher.encryptField('original_location', text.originalLocation),
  };
}

export function decryptSummary(
  crypto: CryptoProvider,
  key: Uint8Array,
  { titleCipher, ...columns }: DocumentSummaryRow,
): DocumentSummary {
  const cipher = createRowCipher(crypto, key, 'documents', columns.id);
  return { ...columns, title: cipher.tryDecryptField('title', titleCipher) ?? DAMAGED_TITLE };
}

export function decryptDocument(
  crypto: CryptoProvider,
  key: Uint8Array,
  { titleCipher, notesCipher, originalLocationCipher, ...columns }: DocumentRow,
): DocumentSummary & DocumentText & { hasDamagedText: boolean } {
  const cipher = createRowCipher(crypto, key, 'documents', columns.id);
  const title = cipher.tryDecryptField('title', titleCipher);
  const notes = cipher.tryDecryptField('notes', notesCipher);
  const originalLocation = cipher.tryDecryptField('original_location', originalLocationCipher);
  return {
    ...columns,
    title: title ?? DAMAGED_TITLE,
    notes: notes ?? '',
    originalLocation: originalLocation ?? '',
    hasDamagedText: [title, notes, originalLocation].includes(null),
  };
}
