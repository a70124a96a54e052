import { expectAtomic } from '../../../test/faults/expectAtomic';
import { addPdfDocument, addSampleMessage, buildKit } from '../../../test/phone/ownerActions';
import { openKitAsRecipient } from '../../../test/phone/recipientActions';
import { createJpegFile, createPdfFile } from '../../../test/phone/sampleFiles';
import { createOwnerPhone, unlockVaults } from '../../../test/phone/testPhone';
import { selectKeptKits } from '../../db/keptKits';
import {
  deleteDocument,
  openDocumentDraft,
  openNewDocumentDraft,
  saveDocument,
} from '../documents/editDocuments';
import { importStagedPages } from '../documents/importPages';
import { pickPages } from '../documents/stagePages';
import { buildFamilyKit } from '../familyKit/buildFamilyKit';
import { deleteMessage } from '../messages';
import { keepKit, removeKeptKit } from '../recipient/keptKits';
import { closeKit } from '../recipient/openKitFile';
import { createVault, deleteVault, eraseEverything } from '../vaults/manageVaults';

let owner;
let documentId;
let messageId;
let builtKit;

beforeEach(async () => {
  owner = await createOwnerPhone();
  documentId = await addPdfDocument(owner, 'Last will');
  await addPdfDocument(owner, 'Passport');
  messageId = await addSampleMessage(owner);
  builtKit = await buildKit(owner);
});

function expectAtomicInVault(runOperation) {
  return expectAtomic(owner, async (phone) => {
    const [vault] = await unlockVaults(phone.platform);
    return () => runOperation({ ...phone, vault });
  });
}

async function saveWithNewPages({ chooseFiles, platform, vault }, draft, replacedPageId) {
  chooseFiles.mockResolvedValue([createPdfFile('Deeds'), createJpegFile('Plan')]);
  await pickPages(platform, draft.id, { source: 'files', replacedPageId });
  const { rejectedFiles } = await importStagedPages(platform, vault, draft.id);
  if (rejectedFiles.length > 0) throw new Error('The form reported a rejected file');
  await saveDocument(platform, vault, draft.id, { ...draft.values, title: 'Deeds' });
}

test('adding a document is atomic', () =>
  expectAtomicInVault(async (phone) =>
    saveWithNewPages(
      phone,
      await openNewDocumentDraft(phone.platform, phone.vault, 'property'),
      null,
    ),
  ));

test('editing a document and replacing its page is atomic', () =>
  expectAtomicInVault(async (phone) => {
    const draft = await openDocumentDraft(phone.platform, phone.vault, documentId);
    await saveWithNewPages(phone, draft, draft.savedPages[0].id);
  }));

test('deleting a document is atomic', () =>
  expectAtomicInVault(({ platform, vault }) => deleteDocument(platform, vault.id, documentId)));

test('adding a message is atomic', () => expectAtomicInVault((phone) => addSampleMessage(phone)));

test('deleting a message is atomic', () =>
  expectAtomicInVault(({ platform, vault }) => deleteMessage(platform, vault.id, messageId)));

test('creating a vault is atomic', () =>
  expectAtomicInVault(({ platform }) => createVault(platform, { name: 'Second' })));

test('deleting a vault is atomic', () =>
  expectAtomicInVault(({ platform, vault }) => deleteVault(platform, vault)));

test('erasing everything is atomic', () =>
  expectAtomicInVault(({ platform }) => eraseEverything(platform)));

test('rebuilding a kit is atomic', async () => {
  await addPdfDocument(owner, 'Deeds');

  await expectAtomicInVault(({ platform, vault }) => buildFamilyKit(platform, vault));
});

test('keeping a kit is atomic', () =>
  expectAtomic(owner, async (phone) => {
    const { kit } = await openKitAsRecipient(phone, builtKit);
    return () => keepKit(phone.platform, kit).finally(() => closeKit(phone.platform));
  }));

test('removing a kept kit is atomic', async () => {
  await keepKit(owner.platform, (await openKitAsRecipient(owner, builtKit)).kit);
  const [keptKit] = await selectKeptKits(owner.platform.database);

  await expectAtomicInVault(({ platform }) => removeKeptKit(platform, keptKit));
});
