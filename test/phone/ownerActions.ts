import { addDocument, addMessage } from '../../dev/sample/addRecords';
import { selectLatestKit } from '../../src/db/kitRecords';
import type { DocumentForm } from '../../src/domain/documents';
import type { MessageForm } from '../../src/domain/messages';
import { formatQrPayload } from '../../src/kit/card';
import { openDocumentDraft, saveDocument } from '../../src/services/documents/editDocuments';
import { createPageSource, findDocument } from '../../src/services/documents/readDocuments';
import { buildFamilyKit } from '../../src/services/familyKit/buildFamilyKit';
import { shareKitFile } from '../../src/services/familyKit/handOver';
import { decryptKitKey } from '../../src/services/familyKit/kitCard';
import { encodeHex } from '../../src/utils/bytes';
import { collectBytes } from '../../src/utils/streams';
import { createPdfFile } from './sampleFiles';
import type { OwnerPhone } from './testPhone';

type Owner = Pick<OwnerPhone, 'platform' | 'vault'>;

export const SAMPLE_MESSAGE = {
  recipientLabel: 'Anna',
  title: 'Read this first',
  body: 'The spare keys are in the pantry.',
};

export function addPdfDocument(
  { platform, vault }: Owner,
  title: string,
  form: Partial<DocumentForm> = {},
) {
  return addDocument(platform, vault, [createPdfFile(title)], {
    title,
    category: 'legal',
    ...form,
  });
}

export function addSampleMessage({ platform, vault }: Owner, form: Partial<MessageForm> = {}) {
  return addMessage(platform, vault, { ...SAMPLE_MESSAGE, ...form });
}

export async function editDocument(
  { platform, vault }: Owner,
  documentId: string,
  changes: Partial<DocumentForm>,
) {
  const draft = await openDocumentDraft(platform, vault, documentId);
  await saveDocument(platform, vault, draft.id, { ...draft.values, ...changes });
}

export async function readDocumentPages({ platform, vault }: Owner, documentId: string) {
  const { pages } = await findDocument(platform, vault, documentId);
  return Promise.all(
    pages.map((page) => collectBytes(createPageSource(platform, vault.key, page).readChunks())),
  );
}

/** Flips one bit of a document's first stored page. */
export async function damageDocument({ files, platform, vault }: OwnerPhone, documentId: string) {
  const { pages } = await findDocument(platform, vault, documentId);
  files.contents.get(pages[0].path)[0] ^= 1;
}

export function getLatestKit({ platform, vault }: Owner) {
  return selectLatestKit(platform.database, vault.id);
}

/** Builds a kit and returns what its recipient gets. The hand-over checklist stays untouched. */
export async function buildKit(owner: OwnerPhone) {
  const { exportedFiles, platform, vault } = owner;
  await buildFamilyKit(platform, vault);
  const record = await getLatestKit(owner);
  const key = decryptKitKey(platform.crypto, vault, record);
  await shareKitFile(platform, record);
  return {
    record,
    file: exportedFiles.pop(),
    cardText: formatQrPayload(record.id, key),
    keyText: encodeHex(key),
  };
}
