import { createJpegFile, createLargePdfFile, createPdfFile } from '../../../test/phone/sampleFiles';
import {
  CONVERTED_JPEG,
  createOwnerPhone,
  createTestPhone,
  restartApp,
} from '../../../test/phone/testPhone';
import { selectPages } from '../../db/pages';
import { StorageFullError } from '../../platform/storage';
import { PAGES_DIRECTORY, readPage } from '../../security/pageFiles';
import { collectBytes } from '../../utils/streams';
import { moveDraftPage, removeDraftPage } from '../documents/draftPages';
import { openNewDocumentDraft } from '../documents/editDocuments';
import { importStagedPages } from '../documents/importPages';
import { pickPages } from '../documents/stagePages';
import { discardDraft } from '../drafts';
import { prepareApp } from '../prepareApp';
import { deleteVault } from '../vaults/manageVaults';

const HEIC_FILE = {
  name: 'IMG_0001.jpeg',
  bytes: new Uint8Array(Buffer.from('\0\0\0\x18ftypheic')),
};
const FRONT = createJpegFile('Front');
const BACK = createJpegFile('Back');
const FIFTY_MB = 52_428_800;

let owner;
let draft;

beforeEach(async () => {
  owner = await createOwnerPhone();
  draft = await openNewDocumentDraft(owner.platform, owner.vault, 'legal');
});

function stageFiles(chosenFiles, request = {}) {
  owner.chooseFiles.mockResolvedValue(chosenFiles);
  return pickPages(owner.platform, draft.id, { source: 'files', replacedPageId: null, ...request });
}

/** Runs `task` each time a page file is written but its row is not yet committed. */
function runAfterPageWrite(task) {
  owner.files.syncFile = async (path) => {
    if (path.startsWith(`${PAGES_DIRECTORY}/`)) await task();
  };
}

async function importFiles(chosenFiles, request = {}) {
  await stageFiles(chosenFiles, request);
  return importStagedPages(owner.platform, owner.vault, draft.id);
}

const getPages = ({ platform } = owner) => selectPages(platform.database, 'draft_files', draft.id);

async function readPages(phone = owner) {
  return Promise.all(
    (await getPages(phone)).map((page) =>
      collectBytes(readPage(phone.platform, owner.vault.key, page)),
    ),
  );
}

test('photos keep their bytes and the order in which they were chosen', async () => {
  await importFiles([FRONT, BACK], { source: 'photos' });

  expect(await readPages()).toEqual([FRONT.bytes, BACK.bytes]);
});

test.each(['will.jpg', 'WILL.PDF', 'will'])('a PDF named %s is stored as a PDF', async (name) => {
  await importFiles([{ ...createPdfFile('Will'), name }]);

  expect(await getPages()).toMatchObject([{ mimeType: 'application/pdf' }]);
});

test('a HEIC photo becomes a JPEG, whatever its name', async () => {
  await importFiles([HEIC_FILE]);

  expect(await readPages()).toEqual([CONVERTED_JPEG]);
});

test('a camera page is scaled to 2,500 pixels', async () => {
  await importFiles([FRONT], { source: 'camera' });

  expect(owner.platform.imageConverter.convertToJpeg).toHaveBeenCalledWith(
    expect.any(String),
    expect.any(String),
    2500,
  );
});

test('a photo that the phone cannot convert is rejected', async () => {
  owner.platform.imageConverter.convertToJpeg.mockRejectedValue(new Error('No decoder'));

  expect((await importFiles([HEIC_FILE])).rejectedFiles).toEqual([
    { name: HEIC_FILE.name, reason: 'unconvertible' },
  ]);
});

test('a file of exactly 50 MB is accepted', async () => {
  await importFiles([createLargePdfFile(FIFTY_MB)]);

  expect(await getPages()).toMatchObject([{ sizeBytes: FIFTY_MB }]);
});

test.each([
  ['empty', () => ({ name: 'a.pdf', bytes: new Uint8Array() })],
  ['unsupported', () => ({ name: 'a.docx', bytes: Uint8Array.of(0x50, 0x4b, 3, 4) })],
  ['tooLarge', () => createLargePdfFile(FIFTY_MB + 1)],
])('a file that is %s is rejected, and the others are added', async (reason, createFile) => {
  const file = createFile();
  const { rejectedFiles } = await importFiles([file, FRONT]);

  expect(rejectedFiles).toEqual([{ name: file.name, reason }]);
  expect(await readPages()).toEqual([FRONT.bytes]);
});

test('a copy that is shorter than the picked file is rejected', async () => {
  owner.platform.pickers.importFile = async (_, path) =>
    owner.files.contents.set(path, FRONT.bytes.slice(0, 5));

  expect((await importFiles([FRONT])).rejectedFiles).toEqual([
    { name: FRONT.name, reason: 'unreadable' },
  ]);
});

test('a full disk leaves no page and no file', async () => {
  owner.files.availableBytes = 0;

  await expect(importFiles([FRONT])).rejects.toThrow(StorageFullError);
  expect(await getPages()).toEqual([]);
  expect(owner.files.contents.size).toBe(0);
});

test('a replacement takes the index of the page that it replaces', async () => {
  await importFiles([createJpegFile('Blurred'), BACK]);
  await importFiles([FRONT], { replacedPageId: (await getPages())[0].id });

  expect(await readPages()).toEqual([FRONT.bytes, BACK.bytes]);
});

test('a rejected replacement keeps the page', async () => {
  await importFiles([FRONT]);
  await importFiles([{ name: 'a.pdf', bytes: new Uint8Array() }], {
    replacedPageId: (await getPages())[0].id,
  });

  expect(await readPages()).toEqual([FRONT.bytes]);
});

test('a page can be moved', async () => {
  await importFiles([BACK, FRONT]);
  await moveDraftPage(owner.platform, draft.id, (await getPages())[0], 1);

  expect(await readPages()).toEqual([FRONT.bytes, BACK.bytes]);
});

test('removing an unsaved page deletes its file', async () => {
  await importFiles([FRONT]);
  await removeDraftPage(owner.platform, draft.id, (await getPages())[0]);

  expect(owner.files.contents.size).toBe(0);
});

test('a staged file is imported after a restart', async () => {
  await stageFiles([FRONT], { source: 'photos' });
  const phone = await restartApp(owner);
  await importStagedPages(phone.platform, owner.vault, draft.id);

  expect(await readPages(phone)).toEqual([FRONT.bytes]);
});

test('a photo chosen while Android had destroyed the app reaches its draft', async () => {
  await pickPages(owner.platform, draft.id, { source: 'photos', replacedPageId: null });
  const phone = await restartApp(owner);
  phone.chooseFiles.mockResolvedValue([FRONT]);
  phone.platform.pickers.takePendingPhotos = phone.platform.pickers.capturePhoto;
  await prepareApp(phone.platform);
  await importStagedPages(phone.platform, owner.vault, draft.id);

  expect(await readPages(phone)).toEqual([FRONT.bytes]);
});

test('a camera page is imported after a kill that follows its conversion', async () => {
  let diskAtKill;
  runAfterPageWrite(() => (diskAtKill = owner.readDisk()));
  await importFiles([FRONT], { source: 'camera' });
  const phone = await createTestPhone({ disk: diskAtKill });
  await importStagedPages(phone.platform, owner.vault, draft.id);

  expect(await readPages(phone)).toEqual([CONVERTED_JPEG]);
});

test('an import keeps its pages when Android recreates the activity meanwhile', async () => {
  runAfterPageWrite(() => prepareApp(owner.platform));
  await importFiles([FRONT, BACK]);

  expect(await readPages()).toEqual([FRONT.bytes, BACK.bytes]);
});

test('discarding the draft while a file is being copied leaves no file', async () => {
  const { importFile } = owner.platform.pickers;
  owner.platform.pickers.importFile = async (file, path) => {
    await discardDraft(owner.platform, draft.id);
    await importFile(file, path);
  };
  await stageFiles([FRONT]);

  expect([...owner.files.contents.keys()]).toEqual([]);
});

test('deleting the vault removes its staged files', async () => {
  await stageFiles([FRONT]);
  await deleteVault(owner.platform, owner.vault);

  expect([...owner.files.contents.keys()]).toEqual([]);
});
