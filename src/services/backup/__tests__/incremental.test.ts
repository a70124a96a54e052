import {
  addRandomDocument,
  attemptBackup,
  listTitles,
  readContents,
  reopenApp,
  restoreOnNextPhone,
} from '../../../../test/backup/backupActions';
import { setUpBackupServer } from '../../../../test/backup/setUpBackupServer';
import { isBlobUpload, isCommit } from '../../../../test/backup/startProxy';
import {
  addPdfDocument,
  addSampleMessage,
  buildKit,
  editDocument,
} from '../../../../test/phone/ownerActions';
import { selectBackupState } from '../../../db/backupState';
import { lockApp } from '../../../store/sessionStore';
import { deleteDocument, markDocumentReviewed } from '../../documents/editDocuments';
import { createVault, renameVault } from '../../vaults/manageVaults';
import { getVaultOverview } from '../../vaults/vaultOverview';
import { runBackup, runBackupIfDue } from '../runBackup';

const PAGE_SIZE_BYTES = 50_000;

const context = setUpBackupServer();
let owner;
let documentId;

beforeEach(async () => {
  owner = await context.createBackupOwner();
  documentId = await addRandomDocument(owner, 'Last will', PAGE_SIZE_BYTES);
});

describe('after a first backup', () => {
  beforeEach(async () => {
    await runBackup(owner.platform);
    context.proxy.reset();
  });

  test('an unchanged vault uploads nothing', async () => {
    expect(await attemptBackup(owner)).toBeNull();
    expect(context.proxy.requests.map(({ method }) => method)).toEqual(['GET', 'GET']);
  });

  test('no backup is due until something changes', async () => {
    await runBackupIfDue(owner.platform);

    expect(context.proxy.requests).toEqual([]);
  });

  test('an edited title uploads no page', async () => {
    await editDocument(owner, documentId, { title: 'Will and testament' });
    await runBackup(owner.platform);

    const uploads = context.proxy.requests.filter(isBlobUpload);
    expect(uploads).toHaveLength(1);
    expect(uploads[0].body.length).toBeLessThan(PAGE_SIZE_BYTES);
  });

  test.each([
    ['deleting a document', () => deleteDocument(owner.platform, owner.vault.id, documentId)],
    ['marking a document reviewed', () => markDocumentReviewed(owner.platform, documentId)],
    ['writing a message', () => addSampleMessage(owner)],
    ['building a kit', () => buildKit(owner)],
    ['renaming the vault', () => renameVault(owner.platform, owner.vault.id, { name: 'Ours' })],
    ['creating a vault', () => createVault(owner.platform, { name: 'Arthur’s papers' })],
  ])('%s makes a backup due', async (_, changeData) => {
    await changeData();
    await runBackupIfDue(owner.platform);
    const expectedContents = await readContents(owner);

    expect(context.proxy.requests.filter(isCommit)).toHaveLength(1);
    expect(await readContents(await restoreOnNextPhone(owner))).toEqual(expectedContents);
  });
});

test('a backup counts as a copy of the vault only once it is committed', async () => {
  expect(await getVaultOverview(owner.platform, owner.vault)).toMatchObject({
    hasCopyElsewhere: false,
  });
  await runBackup(owner.platform);

  expect(await getVaultOverview(owner.platform, owner.vault)).toMatchObject({
    hasCopyElsewhere: true,
  });
});

test('concurrent calls upload each blob once', async () => {
  await Promise.all([runBackup(owner.platform), runBackup(owner.platform)]);

  expect(context.proxy.requests.filter(isBlobUpload)).toHaveLength(2);
});

test('a document deleted during a run is left out and not reported as damaged', async () => {
  await addPdfDocument(owner, 'Passport');
  context.proxy.getFault = async (request) => {
    if (isBlobUpload(request)) await deleteDocument(owner.platform, owner.vault.id, documentId);
    return undefined;
  };

  expect(await attemptBackup(owner)).toBeNull();
  expect(await listTitles(await restoreOnNextPhone(owner))).toEqual(['Passport']);
});

test('the lock stops a run, which is due again after unlocking', async () => {
  context.proxy.getFault = (request) => {
    if (!isBlobUpload(request)) return undefined;
    lockApp('button');
    return 'noResponse';
  };
  await runBackup(owner.platform);

  expect(context.proxy.requests.filter(isBlobUpload)).toHaveLength(1);
  expect(await selectBackupState(owner.platform.database)).toMatchObject({
    lastRunAt: null,
    lastError: null,
  });

  context.proxy.reset();
  await runBackupIfDue((await reopenApp(owner)).platform);
  expect(await listTitles(await restoreOnNextPhone(owner))).toEqual(['Last will']);
});
