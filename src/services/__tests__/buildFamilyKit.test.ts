import {
  addPdfDocument,
  addSampleMessage,
  buildKit,
  damageDocument,
  getLatestKit,
} from '../../../test/phone/ownerActions';
import { createOwnerPhone } from '../../../test/phone/testPhone';
import { KitError } from '../../kit/errors';
import { StorageFullError } from '../../platform/storage';
import { CancelledError } from '../../utils/scheduling';
import { buildFamilyKit } from '../familyKit/buildFamilyKit';

let owner, platform, vault;

beforeEach(async () => {
  owner = await createOwnerPhone();
  ({ platform, vault } = owner);
});

test('the record counts what went in', async () => {
  for (const title of ['Will', 'Deeds', 'Passport', 'Policy']) await addPdfDocument(owner, title);
  await addSampleMessage(owner);

  expect((await buildKit(owner)).record).toMatchObject({
    docCount: 4,
    messageCount: 1,
    changesSince: 0,
  });
});

test('an empty vault is refused', async () => {
  await expect(buildKit(owner)).rejects.toMatchObject({ reason: 'empty' });
});

test('a vault beyond the limits of the format is refused', async () => {
  await addPdfDocument(owner, 'Will');
  await platform.database.runScript('UPDATE document_files SET size_bytes = 2000000000');

  await expect(buildKit(owner)).rejects.toMatchObject({ reason: 'tooLarge' });
});

test('progress ends with every document verified', async () => {
  await addPdfDocument(owner, 'Will');
  const onProgress = jest.fn();
  await buildFamilyKit(platform, vault, { onProgress });

  expect(onProgress).toHaveBeenLastCalledWith({
    stage: 'verifying',
    fraction: 1,
    finishedDocumentCount: 1,
    totalDocumentCount: 1,
  });
});

describe('a rebuild', () => {
  let documentId, previousKit;

  beforeEach(async () => {
    documentId = await addPdfDocument(owner, 'Will');
    previousKit = await buildKit(owner);
  });

  async function expectPreviousKitOnly() {
    expect(await getLatestKit(owner)).toEqual(previousKit.record);
    expect(owner.files.listDirectory('kits')).toEqual([previousKit.record.id]);
  }

  test('has a new key', async () => {
    expect((await buildKit(owner)).keyText).not.toBe(previousKit.keyText);
  });

  test('that is cancelled leaves the previous kit', async () => {
    const controller = new AbortController();

    await expect(
      buildFamilyKit(platform, vault, {
        signal: controller.signal,
        onProgress: () => controller.abort(),
      }),
    ).rejects.toThrow(CancelledError);
    await expectPreviousKitOnly();
  });

  test('that fills the disk midway leaves the previous kit', async () => {
    await expect(
      buildFamilyKit(platform, vault, { onProgress: () => (owner.files.availableBytes = 0) }),
    ).rejects.toThrow(StorageFullError);
    await expectPreviousKitOnly();
  });

  test('that reads a damaged page names its document and leaves the previous kit', async () => {
    await damageDocument(owner, documentId);

    await expect(buildKit(owner)).rejects.toMatchObject({ record: { title: 'Will' } });
    await expectPreviousKitOnly();
  });

  test('whose file does not reopen leaves the previous kit', async () => {
    owner.files.syncFile = async (path) => owner.files.contents.get(path).fill(0, -4);

    await expect(buildKit(owner)).rejects.toThrow(KitError);
    await expectPreviousKitOnly();
  });
});
