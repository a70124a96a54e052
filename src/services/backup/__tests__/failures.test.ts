import {
  addRandomDocument,
  attemptBackup,
  listTitles,
  restoreOnNextPhone,
} from '../../../../test/backup/backupActions';
import { setUpBackupServer } from '../../../../test/backup/setUpBackupServer';
import { isCommit } from '../../../../test/backup/startProxy';
import { addPdfDocument, damageDocument } from '../../../../test/phone/ownerActions';
import { createBackupApi } from '../../../api/backupApi';
import { createHttpClient } from '../../../api/httpClient';
import { selectBackupState } from '../../../db/backupState';
import { useBackupStore } from '../../../store/backupStore';
import { deleteDocument } from '../../documents/editDocuments';
import { createVault } from '../../vaults/manageVaults';

const QUOTA_BYTES = 100_000;

const context = setUpBackupServer({ limits: { ownerBytes: QUOTA_BYTES } });
let owner;
let willId;

beforeEach(async () => {
  owner = await context.createBackupOwner();
  willId = await addPdfDocument(owner, 'Last will');
  await attemptBackup(owner);
  context.proxy.reset();
});

test('an offline phone makes no request', async () => {
  owner.device.setState({ isOnline: false });

  expect(await attemptBackup(owner)).toBe('offline');
  expect(context.proxy.requests).toEqual([]);
});

test('a request without a response fails as a timeout', async () => {
  const httpClient = createHttpClient(context.proxy.url);
  httpClient.defaults.timeout = 50;
  owner.platform.backupApi = createBackupApi(httpClient);
  context.proxy.getFault = () => 'noResponse';

  expect(await attemptBackup(owner)).toBe('timeout');
});

test.each([
  [401, 'refused'],
  [403, 'refused'],
  [429, 'server_error'],
  [503, 'server_error'],
])('status %i fails as %s and keeps the time of the last success', async (status, lastError) => {
  const { lastRunAt } = await selectBackupState(owner.platform.database);
  context.proxy.getFault = () => status;
  await attemptBackup(owner);

  expect(await selectBackupState(owner.platform.database)).toMatchObject({ lastError, lastRunAt });
});

test('a full quota leaves the previous backup restorable', async () => {
  await addRandomDocument(owner, 'House deeds', QUOTA_BYTES);

  expect(await attemptBackup(owner)).toBe('quota_exceeded');
  expect(await listTitles(await restoreOnNextPhone(owner))).toEqual(['Last will']);
});

test('a full quota is relieved by deleting abandoned uploads', async () => {
  const documentId = await addRandomDocument(owner, 'Wrong scan', 0.6 * QUOTA_BYTES);
  context.proxy.getFault = (request) => (isCommit(request) ? 'dropRequest' : undefined);
  await attemptBackup(owner);
  context.proxy.reset();
  await deleteDocument(owner.platform, owner.vault.id, documentId);
  await addRandomDocument(owner, 'Right scan', 0.6 * QUOTA_BYTES);

  expect(await attemptBackup(owner)).toBeNull();
});

test('a damaged new page is reported by title and leaves the previous backup restorable', async () => {
  await damageDocument(owner, await addPdfDocument(owner, 'Passport'));

  expect(await attemptBackup(owner)).toBe('damaged_record');
  expect(useBackupStore.getState().damagedTitle).toBe('Passport');
  expect(await listTitles(await restoreOnNextPhone(owner))).toEqual(['Last will']);
});

test('a page damaged after its upload keeps its good copy in later backups', async () => {
  await damageDocument(owner, willId);
  await addPdfDocument(owner, 'Passport');

  expect(await attemptBackup(owner)).toBeNull();
  expect(await listTitles(await restoreOnNextPhone(owner))).toEqual(['Last will', 'Passport']);
});

test('damaged text never replaces its good copy', async () => {
  await owner.platform.database.runStatement('UPDATE documents SET title_cipher = notes_cipher');

  expect(await attemptBackup(owner)).toBe('damaged_record');
  expect(await listTitles(await restoreOnNextPhone(owner))).toEqual(['Last will']);
});

test('damage in one vault does not stop the backup of another', async () => {
  await damageDocument(owner, await addPdfDocument(owner, 'Passport'));
  const vault = await createVault(owner.platform, { name: 'Arthur’s papers' });
  await addPdfDocument({ ...owner, vault }, 'Pension');
  await attemptBackup(owner);

  expect(await listTitles(await restoreOnNextPhone(owner))).toEqual(['Last will', 'Pension']);
});
