import { addDocument } from '../../../../dev/sample/addRecords';
import {
  addRandomDocument,
  attemptBackup,
  listTitles,
  readContents,
  restoreOnNextPhone,
} from '../../../../test/backup/backupActions';
import { setUpBackupServer } from '../../../../test/backup/setUpBackupServer';
import { isBlobUpload } from '../../../../test/backup/startProxy';
import {
  addPdfDocument,
  addSampleMessage,
  buildKit,
  editDocument,
} from '../../../../test/phone/ownerActions';
import { createJpegFile } from '../../../../test/phone/sampleFiles';
import { selectEntitlement } from '../../../db/entitlement';
import { markDocumentReviewed } from '../../documents/editDocuments';
import { createVault } from '../../vaults/manageVaults';
import { MAX_BLOB_BYTES } from '../format';

const context = setUpBackupServer();
let owner;
let kit;

beforeEach(async () => {
  owner = await context.createBackupOwner();
  const { platform, vault } = owner;
  const pages = [createJpegFile('photo page'), createJpegFile('visa page')];
  const passportId = await addDocument(platform, vault, pages, {
    title: 'Passport',
    category: 'identity',
    expiryDate: '2091-03-14',
    reviewIntervalMonths: 12,
    originalLocation: 'Top drawer',
  });
  await addRandomDocument(owner, 'House deeds', 2 * MAX_BLOB_BYTES + 1);
  await addSampleMessage(owner);
  await buildKit(owner);
  kit = await buildKit(owner);
  await editDocument(owner, passportId, { notes: 'Renew early.\n期限 🛂' });
  await markDocumentReviewed(platform, passportId);
  const secondVault = await createVault(platform, { name: 'Arthur’s papers' });
  await addPdfDocument({ platform, vault: secondVault }, 'Last will');
  expect(await attemptBackup(owner)).toBeNull();
});

test('a restore on an empty installation reproduces every record and page', async () => {
  const expectedContents = await readContents(owner);

  expect(await readContents(await restoreOnNextPhone(owner))).toEqual(expectedContents);
});

test.each([-17, -16, -15])('a page of one blob’s size %i bytes is restored', async (offset) => {
  await addRandomDocument(owner, 'Boundary', MAX_BLOB_BYTES + offset);
  await attemptBackup(owner);
  const expectedContents = await readContents(owner);

  expect(await readContents(await restoreOnNextPhone(owner))).toEqual(expectedContents);
});

test('a restore brings back the plan', async () => {
  const { platform } = await restoreOnNextPhone(owner);

  expect(await selectEntitlement(platform.database)).toMatchObject({ tier: 'lifetime' });
});

test('a restore schedules the reminders', async () => {
  const { device } = await restoreOnNextPhone(owner);

  const years = device
    .getState()
    .notifications.map(({ timestamp }) => new Date(timestamp).getFullYear());
  expect(years.filter((year) => year === 2091)).toHaveLength(2);
});

test('the next phone continues the backup without uploading the restored pages', async () => {
  const nextPhone = await restoreOnNextPhone(owner);
  await addPdfDocument(nextPhone, 'Pension');
  context.proxy.reset();

  expect(await attemptBackup(nextPhone)).toBeNull();
  expect(context.proxy.requests.filter(isBlobUpload)).toHaveLength(2);
  expect(await listTitles(await restoreOnNextPhone(owner))).toContain('Pension');
});

test('neither the requests nor the database hold a key or any plaintext', async () => {
  const { documents } = (await readContents(owner)).vaults[0];
  await restoreOnNextPhone(owner);
  const texts = [
    'Margaret',
    'Arthur',
    'Passport',
    'House deeds',
    'identity',
    '2091-03-14',
    'Top drawer',
    'Renew early',
    'photo page',
    '%PDF-1',
    'image/jpeg',
    'spare keys',
    documents[0].id,
    kit.record.id,
  ];
  const secrets = [...texts, owner.backupKey, owner.vault.key, Buffer.from(kit.keyText, 'hex')].map(
    (secret) => Buffer.from(secret),
  );

  const visibleBytes = Buffer.concat([
    ...context.proxy.requests.flatMap(({ url, headers, body }) => [
      Buffer.from(url + headers.join()),
      body,
    ]),
    await context.server.dumpDatabase(),
  ]);
  const base64Values = visibleBytes.toString('latin1').match(/(?<=")[\w+/=]{40,}(?=")/g);
  const searchedBytes = Buffer.concat([
    visibleBytes,
    ...base64Values.map((value) => Buffer.from(value, 'base64')),
  ]);
  const encodings = secrets.flatMap((secret) => [
    secret,
    secret.toString('hex'),
    secret.toString('base64'),
  ]);

  expect(searchedBytes.includes(owner.vault.id)).toBe(true);
  expect(encodings.filter((encoding) => searchedBytes.includes(encoding)).map(String)).toEqual([]);
});
