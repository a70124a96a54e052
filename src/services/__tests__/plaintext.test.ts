import { addDocument } from '../../../dev/sample/addRecords';
import { addSampleMessage, buildKit } from '../../../test/phone/ownerActions';
import { openKitAsRecipient } from '../../../test/phone/recipientActions';
import { createJpegFile, createPdfFile } from '../../../test/phone/sampleFiles';
import { createOwnerPhone } from '../../../test/phone/testPhone';
import { lockApp } from '../../store/sessionStore';
import { createPageSource, findDocument } from '../documents/readDocuments';
import { saveDraftValues } from '../drafts';
import { createDocumentExport } from '../export/exportFiles';
import { saveFile } from '../export/saveFile';
import { removeExpiredSharedFiles, shareFile } from '../export/shareFile';
import { printCard, saveCardPdf } from '../familyKit/kitCard';
import { watchAutoLock } from '../lock/autoLock';
import { AuthenticationError } from '../lock/unlock';
import { openMessageDraft } from '../messages';
import { keepKit } from '../recipient/keptKits';

const SECRET = 'Confidential';
const PROTECTED = { isProtected: true };

let owner, platform, vault, exportFile;

beforeEach(async () => {
  owner = await createOwnerPhone();
  ({ platform, vault } = owner);
  const documentId = await addDocument(
    platform,
    vault,
    [createPdfFile(SECRET), createJpegFile(SECRET)],
    { notes: SECRET, originalLocation: SECRET },
  );
  await addSampleMessage(owner, { recipientLabel: SECRET, title: SECRET, body: SECRET });
  const { title, pages } = await findDocument(platform, vault, documentId);
  exportFile = createDocumentExport(
    title,
    pages.map((page) => createPageSource(platform, vault.key, page)),
  );
});

/** Returns the paths whose name or content holds the secret text or any key. */
function findLeaks(extraKeysHex = []) {
  const { database, files, secrets } = owner.readDisk();
  const keys = [...Object.values(secrets), ...extraKeysHex].map((keyHex) =>
    Buffer.from(keyHex, 'hex'),
  );
  const patterns = [
    SECRET,
    ...keys.flatMap((key) => [key, key.toString('hex'), key.toString('base64')]),
  ];
  return [['database', database], ...files]
    .filter(([path, bytes]) =>
      patterns.some((pattern) => Buffer.concat([Buffer.from(path), bytes]).includes(pattern)),
    )
    .map(([path]) => path);
}

test('no stored byte holds a title, note, message, page or key', () => {
  expect(findLeaks()).toEqual([]);
});

test('a draft is stored encrypted', async () => {
  const draft = await openMessageDraft(platform, vault, null);
  await saveDraftValues(platform, vault, draft.id, { ...draft.values, body: SECRET });

  expect(findLeaks()).toEqual([]);
});

test('exporting leaves no plaintext', async () => {
  await shareFile(platform, exportFile, PROTECTED);
  await saveFile(platform, exportFile, PROTECTED);

  expect(findLeaks()).toEqual([]);
});

test('building, printing and saving the card leave no copy of it', async () => {
  const { record, keyText } = await buildKit(owner);
  await printCard(platform, vault, record);
  await saveCardPdf(platform, vault, record);

  expect(findLeaks([keyText])).toEqual([]);
  expect(owner.files.listDirectory('temporary')).toEqual([]);
});

test('an opened and kept kit stores neither its content nor its card', async () => {
  const builtKit = await buildKit(owner);
  await keepKit(platform, (await openKitAsRecipient(owner, builtKit)).kit);

  expect(findLeaks([builtKit.keyText])).toEqual([]);
  expect(Object.values(owner.device.getState().secrets)).not.toContain(builtKit.keyText);
});

test('a lock while the directory picker is open stops the export unless the owner unlocks', async () => {
  const { pickDirectory } = platform.exporter;
  owner.device.setState({ authenticationResult: 'cancelled' });
  platform.exporter.pickDirectory = () => pickDirectory().finally(() => lockApp('timeout'));

  await expect(saveFile(platform, exportFile, PROTECTED)).rejects.toThrow(AuthenticationError);
  expect(owner.exportedFiles).toEqual([]);
});

test('a directory picker that returns after the timeout, before the app is active, needs an unlock', async () => {
  const { pickDirectory } = platform.exporter;
  watchAutoLock(platform, 60);
  owner.device.setState({ authenticationResult: 'cancelled' });
  platform.exporter.pickDirectory = () => {
    owner.device.setState({ lifecycleState: 'background' });
    owner.device.setState({ elapsedOffsetMs: 60_000 });
    return pickDirectory();
  };

  await expect(saveFile(platform, exportFile, PROTECTED)).rejects.toThrow(AuthenticationError);
  expect(owner.exportedFiles).toEqual([]);
});

describe('where the receiving app reads a shared file later', () => {
  beforeEach(async () => {
    platform.exporter.isFileReadAfterSharing = true;
    await shareFile(platform, exportFile, PROTECTED);
  });

  test.each([
    [9, 1],
    [10, 0],
  ])('after %i minutes, %i shared copies remain', (minutes, expectedCount) => {
    owner.device.setState({ clockOffsetMs: minutes * 60_000 });
    removeExpiredSharedFiles(platform);

    expect(findLeaks()).toHaveLength(expectedCount);
  });
});
