import {
  attemptBackup,
  listRemoteVaults,
  listTitles,
  restoreOnNextPhone,
  switchOnBackup,
} from '../../../../test/backup/backupActions';
import { setUpBackupServer } from '../../../../test/backup/setUpBackupServer';
import { isBlobUpload } from '../../../../test/backup/startProxy';
import { addPdfDocument } from '../../../../test/phone/ownerActions';
import { selectBackupState } from '../../../db/backupState';
import { createVault, deleteVault, eraseEverything } from '../../vaults/manageVaults';
import { deleteBackup, disableBackup, prepareBackup } from '../manageBackup';
import { runBackup } from '../runBackup';

const INITIAL_STATE = { isEnabled: false, keyRef: null, accountToken: null, lastRunAt: null };

const context = setUpBackupServer();
let owner;

beforeEach(async () => {
  owner = await context.createBackupOwner();
  await addPdfDocument(owner, 'Last will');
  await runBackup(owner.platform);
  context.proxy.reset();
});

test('an owner who never buys or switches backup on causes no request', async () => {
  const freeOwner = await context.createOwner({ isPaid: false });
  await addPdfDocument(freeOwner, 'Passport');
  await runBackup(freeOwner.platform);
  await deleteVault(freeOwner.platform, freeOwner.vault);
  await eraseEverything(freeOwner.platform);

  expect(context.proxy.requests).toEqual([]);
});

test('switching off stops uploads and keeps the backup', async () => {
  await disableBackup(owner.platform);
  await addPdfDocument(owner, 'Passport');
  await runBackup(owner.platform);

  expect(context.proxy.requests).toEqual([]);
  expect(await listTitles(await restoreOnNextPhone(owner))).toEqual(['Last will']);
});

test('switching off and on again keeps the recovery sheet', async () => {
  await disableBackup(owner.platform);

  expect(await switchOnBackup(owner)).toEqual(owner.backupKey);
});

test('deleting the backup empties the server and removes the backup key', async () => {
  await deleteBackup(owner.platform);

  expect(await listRemoteVaults(owner)).toEqual([]);
  expect(await selectBackupState(owner.platform.database)).toMatchObject(INITIAL_STATE);
  expect(Object.keys(owner.device.getState().secrets)).toEqual([owner.vault.keyRef]);
});

test('deleting the backup stops a run in progress', async () => {
  await addPdfDocument(owner, 'Passport');
  let deletion;
  context.proxy.getFault = (request) => {
    if (!isBlobUpload(request)) return undefined;
    deletion = deleteBackup(owner.platform);
    return 'noResponse';
  };
  await runBackup(owner.platform);
  await deletion;

  expect(await listRemoteVaults(owner)).toEqual([]);
});

test('a deleted vault stays in the backup by default', async () => {
  await deleteVault(owner.platform, owner.vault);
  await runBackup(owner.platform);

  expect(await listTitles(await restoreOnNextPhone(owner))).toEqual(['Last will']);
});

test('deleting a vault with its backup leaves the other vaults’ backups', async () => {
  const otherVault = await createVault(owner.platform, { name: 'Arthur’s papers' });
  await runBackup(owner.platform);
  await deleteVault(owner.platform, owner.vault, { includesBackup: true });

  expect(await listRemoteVaults(owner)).toMatchObject([{ id: otherVault.id }]);
});

test('erasing everything removes the backup key and state, and keeps the backup', async () => {
  await eraseEverything(owner.platform);

  expect(await selectBackupState(owner.platform.database)).toMatchObject(INITIAL_STATE);
  expect(owner.device.getState().secrets).toEqual({});
  expect(await listTitles(await restoreOnNextPhone(owner))).toEqual(['Last will']);
});

test('erasing everything can include the backup', async () => {
  await eraseEverything(owner.platform, { includesBackup: true });

  expect(await listRemoteVaults(owner)).toEqual([]);
});

test('nothing is erased when the backup cannot be deleted', async () => {
  context.proxy.getFault = () => 401;

  await expect(eraseEverything(owner.platform, { includesBackup: true })).rejects.toMatchObject({
    code: 'refused',
  });
  expect(await listTitles(owner)).toEqual(['Last will']);
});

describe('where the store issues no token after a plan lapses', () => {
  let platform;

  beforeEach(async () => {
    const billing = { ...owner.platform.billing, isPurchaseRequiredForToken: true };
    platform = { ...owner.platform, billing };
    await runBackup(platform);
    billing.getAccountToken = async () => null;
  });

  test('a backup needs a plan', async () => {
    expect(await attemptBackup({ platform })).toBe('plan_required');
  });

  test('switching on needs a plan', async () => {
    await expect(prepareBackup(platform)).rejects.toMatchObject({ code: 'plan_required' });
  });

  test('the backup can still be deleted', async () => {
    await deleteBackup(platform);

    expect(await listRemoteVaults(owner)).toEqual([]);
  });

  test('a kept token that the server refuses counts as a finished deletion', async () => {
    context.proxy.getFault = () => 401;
    await deleteBackup(platform);

    expect(await selectBackupState(platform.database)).toMatchObject(INITIAL_STATE);
  });
});
