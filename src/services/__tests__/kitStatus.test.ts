import {
  addPdfDocument,
  addSampleMessage,
  buildKit,
  editDocument,
  getLatestKit,
} from '../../../test/phone/ownerActions';
import { openKitAsRecipient } from '../../../test/phone/recipientActions';
import { createOwnerPhone } from '../../../test/phone/testPhone';
import { getKitStatus } from '../../domain/kitRecords';
import { getBuildDate } from '../../kit/identity';
import { addCalendarDays } from '../../utils/dates';
import { writeFile } from '../../utils/streams';
import { deleteDocument, markDocumentReviewed } from '../documents/editDocuments';
import { confirmCardPrinted, SavedCopyMismatchError, saveKitFile } from '../familyKit/handOver';
import { deleteMessage, openMessageDraft, saveMessage } from '../messages';
import { createVault } from '../vaults/manageVaults';

let owner, platform, vault, documentId, messageId, builtKit;

beforeEach(async () => {
  owner = await createOwnerPhone();
  ({ platform, vault } = owner);
  documentId = await addPdfDocument(owner, 'Will');
  messageId = await addSampleMessage(owner);
  builtKit = await buildKit(owner);
});

async function getStatus(ageDays = 0) {
  return getKitStatus(
    await getLatestKit(owner),
    addCalendarDays(getBuildDate(builtKit.record.builtAt), ageDays),
  );
}

async function editMessage(changes) {
  const draft = await openMessageDraft(platform, vault, messageId);
  await saveMessage(platform, vault, draft.id, { ...draft.values, ...changes });
}

test.each([
  ['adding a document', 1, () => addPdfDocument(owner, 'Deeds')],
  ['editing a document', 1, () => editDocument(owner, documentId, { notes: 'New' })],
  ['adding a message', 1, () => addSampleMessage(owner)],
  ['editing a message', 1, () => editMessage({ body: 'New' })],
  ['deleting a message', 1, () => deleteMessage(platform, vault.id, messageId)],
  ['marking a document reviewed', 0, () => markDocumentReviewed(platform, documentId)],
  ['saving an unchanged document', 0, () => editDocument(owner, documentId, {})],
  ['saving an unchanged message', 0, () => editMessage({})],
  [
    'changing another vault',
    0,
    async () =>
      addPdfDocument({ platform, vault: await createVault(platform, { name: 'Other' }) }, 'Deeds'),
  ],
])('%s counts as %i changes', async (_, expectedCount, runAction) => {
  await runAction();

  expect((await getLatestKit(owner)).changesSince).toBe(expectedCount);
});

test('a change removes the app’s copy of the file', async () => {
  await editMessage({ body: 'New' });

  expect(owner.files.listDirectory('kits')).toEqual([]);
});

test('a change before the file is saved asks for a rebuild', async () => {
  await editMessage({ body: 'New' });

  expect(await getStatus()).toBe('unsavable');
});

test('a kit whose card is not printed is unfinished', async () => {
  await saveKitFile(platform, builtKit.record);

  expect(await getStatus()).toBe('unfinished');
});

test('a saved copy that reads back differently is removed and not recorded', async () => {
  const savedFile = { copyTo: (path) => writeFile(owner.files, path, []), removeFile: jest.fn() };
  platform.exporter.pickDirectory = async () => ({ saveFile: async () => savedFile });

  await expect(saveKitFile(platform, builtKit.record)).rejects.toThrow(SavedCopyMismatchError);
  expect(savedFile.removeFile).toHaveBeenCalled();
  expect((await getLatestKit(owner)).fileSaveStatus).toBe('unsaved');
});

test('testing an older kit records nothing', async () => {
  await buildKit(owner);
  const opening = await openKitAsRecipient(owner, builtKit, { kind: 'test', keyRef: vault.keyRef });

  expect(opening).toMatchObject({ status: 'open', isLatestOwnKit: false });
  expect((await getLatestKit(owner)).testedAt).toBeNull();
});

describe('a kit that has been handed over', () => {
  beforeEach(async () => {
    await saveKitFile(platform, builtKit.record);
    await confirmCardPrinted(platform, builtKit.record.id);
  });

  test.each([
    [2, 'ready'],
    [3, 'stale'],
  ])('after %i changes is %s', async (changeCount, expectedStatus) => {
    for (let index = 0; index < changeCount; index += 1)
      await editMessage({ body: `Version ${index}` });

    expect(await getStatus()).toBe(expectedStatus);
  });

  test.each([
    [179, 'ready'],
    [180, 'stale'],
  ])('after %i days is %s', async (ageDays, expectedStatus) => {
    expect(await getStatus(ageDays)).toBe(expectedStatus);
  });

  test('is stale after one document is deleted', async () => {
    await deleteDocument(platform, vault.id, documentId);

    expect(await getStatus()).toBe('stale');
  });

  test('is still ready after one message is deleted', async () => {
    await deleteMessage(platform, vault.id, messageId);

    expect(await getStatus()).toBe('ready');
  });
});
