import JSZip from 'jszip';

import { addDocument } from '../../../dev/sample/addRecords';
import { addSampleMessage, buildKit, SAMPLE_MESSAGE } from '../../../test/phone/ownerActions';
import { openKitAsRecipient } from '../../../test/phone/recipientActions';
import { createJpegFile, createPdfFile } from '../../../test/phone/sampleFiles';
import { createOwnerPhone, createTestPhone, restartApp } from '../../../test/phone/testPhone';
import { collectBytes } from '../../utils/streams';
import { createDocumentExport, createKitExport, getKitPageSources } from '../export/exportFiles';
import { closeKit } from '../recipient/openKitFile';

const PAGES = [createPdfFile('Will'), createJpegFile('Signature')];

let builtKit, phone;

beforeAll(async () => {
  const owner = await createOwnerPhone();
  await addDocument(owner.platform, owner.vault, PAGES);
  await addSampleMessage(owner);
  builtKit = await buildKit(owner);
});

beforeEach(async () => {
  phone = await createTestPhone();
});

const loadZip = async (file) => JSZip.loadAsync(await collectBytes(file.readChunks()));

test('closing a kit leaves nothing on the phone', async () => {
  const diskBefore = phone.readDisk();
  await openKitAsRecipient(phone, builtKit);
  closeKit(phone.platform);

  expect(phone.readDisk()).toEqual(diskBefore);
});

test('a kit that was open when the app was killed is removed at the next launch', async () => {
  await openKitAsRecipient(phone, builtKit);

  expect((await restartApp(phone)).files.contents.size).toBe(0);
});

test('a file that fails to open leaves no copy', async () => {
  await openKitAsRecipient(phone, { ...builtKit, file: PAGES[0] });

  expect(phone.files.contents.size).toBe(0);
});

test('a copy that is shorter than the picked file is a read failure', async () => {
  phone.platform.pickers.importFile = async (_, path) =>
    phone.files.contents.set(path, new Uint8Array());

  expect((await openKitAsRecipient(phone, builtKit)).failure).toEqual({ code: 'read_failed' });
});

test('a document of several pages is exported as one ZIP', async () => {
  const { kit } = await openKitAsRecipient(phone, builtKit);
  const zip = await loadZip(
    createDocumentExport('Will', getKitPageSources(kit, kit.manifest.documents[0])),
  );

  expect(await zip.file('page-01.pdf').async('uint8array')).toEqual(PAGES[0].bytes);
  expect(await zip.file('page-02.jpg').async('uint8array')).toEqual(PAGES[1].bytes);
});

test('the whole kit is exported as a ZIP that is readable without the app', async () => {
  const { kit } = await openKitAsRecipient(phone, builtKit);
  const zip = await loadZip(createKitExport(kit));

  expect(await zip.file('README.txt').async('string')).toContain(SAMPLE_MESSAGE.body);
});
