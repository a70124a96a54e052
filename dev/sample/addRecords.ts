// These call the same services, in the same order, as the forms do.
import type { DocumentForm } from '../../src/domain/documents';
import type { MessageForm } from '../../src/domain/messages';
import type { UnlockedVault } from '../../src/domain/vaults';
import type { Platform } from '../../src/platform';
import type { Pickers } from '../../src/platform/transfer';
import { describeRejection } from '../../src/services/documents/describeRejection';
import { openNewDocumentDraft, saveDocument } from '../../src/services/documents/editDocuments';
import { importStagedPages } from '../../src/services/documents/importPages';
import { pickPages } from '../../src/services/documents/stagePages';
import { openMessageDraft, saveMessage } from '../../src/services/messages';
import { writeFile } from '../../src/utils/streams';
import type { NamedBytes } from '../stand-ins/simulatedTransfer';

export class RejectedFileError extends Error {}

function createPreloadedPickers(platform: Platform, chosenFiles: readonly NamedBytes[]): Pickers {
  return {
    ...platform.pickers,
    pickFiles: async () =>
      chosenFiles.map(({ name, bytes }, index) => ({
        uri: String(index),
        name,
        sizeBytes: bytes.length,
      })),
    importFile: ({ uri }, path) =>
      writeFile(platform.files, path, [chosenFiles[Number(uri)]?.bytes ?? new Uint8Array()]),
    discardFile: () => undefined,
  };
}

/** Returns the new document's ID. The title defaults to the one that the file's name suggests. */
export async function addDocument(
  platform: Platform,
  vault: UnlockedVault,
  chosenFiles: readonly NamedBytes[],
  form: Partial<DocumentForm> = {},
): Promise<string> {
  const draft = await openNewDocumentDraft(platform, vault, 'personal');
  const pickers = createPreloadedPickers(platform, chosenFiles);
  await pickPages({ ...platform, pickers }, draft.id, { source: 'files', replacedPageId: null });
  const result = await importStagedPages(platform, vault, draft.id);
  const rejectedFile = result?.rejectedFiles[0];
  if (rejectedFile) throw new RejectedFileError(describeRejection(rejectedFile).title);
  await saveDocument(platform, vault, draft.id, {
    ...draft.values,
    title: result?.suggestedTitle || 'Document',
    ...form,
  });
  return draft.id;
}

/** Returns the new message's ID. */
export async function addMessage(
  platform: Platform,
  vault: UnlockedVault,
  form: MessageForm,
): Promise<string> {
  const draft = await openMessageDraft(platform, vault, null);
  await saveMessage(platform, vault, draft.id, form);
  return draft.id;
}
