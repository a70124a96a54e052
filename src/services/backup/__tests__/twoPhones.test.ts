import {
  attemptBackup,
  listRemoteVaults,
  listTitles,
  reopenApp,
  restoreOnNextPhone,
  switchOnBackup,
} from '../../../../test/backup/backupActions';
import { setUpBackupServer } from '../../../../test/backup/setUpBackupServer';
import { isBlobUpload, isCommit } from '../../../../test/backup/startProxy';
import { addPdfDocument } from '../../../../test/phone/ownerActions';
import { selectVaultBackup } from '../../../db/backupState';
import { selectVaults } from '../../../db/vaults';
import { findActiveVault } from '../../../domain/vaults';
import { getVaultOverview } from '../../vaults/vaultOverview';
import { findBackupKey } from '../backupKey';
import { allowOverwrite, deleteBackup, prepareBackup } from '../manageBackup';
import { restoreBackup } from '../restoreBackup';

const context = setUpBackupServer();
let owner;

beforeEach(async () => {
  owner = await context.createBackupOwner();
  await addPdfDocument(owner, 'Last will');
  await attemptBackup(owner);
});

function createSecondOwnerPhone() {
  return context.createOwner({ storeAccount: owner.device.getState().storeAccount });
}

/** Backs up `phone`, but delays its commit until the next upload by any phone. */
async function backUpWithDelayedCommit(phone) {
  const { backupApi, billing, database } = phone.platform;
  const { proxy } = context;
  proxy.getFault = (request) => (isCommit(request) ? 'dropRequest' : undefined);
  await attemptBackup(phone);
  const index = JSON.parse(proxy.requests.at(-1).body.toString());
  const { indexVersion } = await selectVaultBackup(database, phone.vault.id);
  const client = backupApi.createClient(await billing.getAccountToken());
  proxy.getFault = async (request) => {
    if (isBlobUpload(request)) await client.putIndex(phone.vault.id, index, indexVersion);
    return undefined;
  };
}

describe('after the next phone has made a newer backup', () => {
  beforeEach(async () => {
    const nextPhone = await restoreOnNextPhone(owner);
    await addPdfDocument(nextPhone, 'Pension');
    await attemptBackup(nextPhone);
    owner = await reopenApp(owner);
    await addPdfDocument(owner, 'Passport');
  });

  test('the stale backup is refused', async () => {
    expect(await attemptBackup(owner)).toBe('version_conflict');
    expect(await listTitles(await restoreOnNextPhone(owner))).toEqual(['Last will', 'Pension']);
  });

  test('the owner can replace the newer backup', async () => {
    await allowOverwrite(owner.platform, owner.vault.id);

    expect(await attemptBackup(owner)).toBeNull();
    expect(await listTitles(await restoreOnNextPhone(owner))).toEqual(['Last will', 'Passport']);
  });

  test('agreeing to recreate deleted backups does not replace it', async () => {
    await allowOverwrite(owner.platform, null);

    expect(await attemptBackup(owner)).toBe('version_conflict');
  });
});

test('another phone’s commit during a run is a conflict', async () => {
  const nextPhone = await restoreOnNextPhone(owner);
  await addPdfDocument(nextPhone, 'Pension');
  await backUpWithDelayedCommit(nextPhone);
  owner = await reopenApp(owner);
  await addPdfDocument(owner, 'Passport');

  expect(await attemptBackup(owner)).toBe('version_conflict');
  expect(await listTitles(await restoreOnNextPhone(owner))).toEqual(['Last will', 'Pension']);
});

test('this phone’s own delayed commit during a run is no conflict', async () => {
  await addPdfDocument(owner, 'Pension');
  await backUpWithDelayedCommit(owner);
  await addPdfDocument(owner, 'Passport');

  expect(await attemptBackup(owner)).toBeNull();
  expect(await listTitles(await restoreOnNextPhone(owner))).toHaveLength(3);
});

describe('after the next phone has deleted the backup', () => {
  beforeEach(async () => {
    await deleteBackup((await restoreOnNextPhone(owner)).platform);
    owner = await reopenApp(owner);
  });

  test('it is not created again unasked', async () => {
    expect(await attemptBackup(owner)).toBe('backup_deleted');
    expect(await listRemoteVaults(owner)).toEqual([]);
  });

  test('it no longer counts as a copy', async () => {
    await attemptBackup(owner);

    expect(await getVaultOverview(owner.platform, owner.vault)).toMatchObject({
      hasCopyElsewhere: false,
    });
  });

  test('the owner can create it again', async () => {
    await allowOverwrite(owner.platform, null);

    expect(await attemptBackup(owner)).toBeNull();
    expect(await listTitles(await restoreOnNextPhone(owner))).toEqual(['Last will']);
  });

  test('the old sheet is refused once the account has a backup under a new one', async () => {
    const secondPhone = await createSecondOwnerPhone();
    await switchOnBackup(secondPhone);
    await attemptBackup(secondPhone);
    owner = await reopenApp(owner);
    await allowOverwrite(owner.platform, null);

    expect(await attemptBackup(owner)).toBe('other_sheet');
  });
});

test('switching on beside a backup under another sheet is refused', async () => {
  const { platform } = await createSecondOwnerPhone();

  await expect(prepareBackup(platform)).rejects.toMatchObject({ code: 'other_sheet' });
  expect(await findBackupKey(platform)).toBeNull();
});

test('restoring beside a new vault shows the restored one', async () => {
  const { platform } = await createSecondOwnerPhone();
  await restoreBackup(platform, owner.backupKey);

  expect(findActiveVault(await selectVaults(platform.database)).id).toBe(owner.vault.id);
});

test('restoring with the existing sheet adds this phone’s vault to that backup', async () => {
  const secondPhone = await createSecondOwnerPhone();
  await addPdfDocument(secondPhone, 'Pension');
  await restoreBackup(secondPhone.platform, owner.backupKey);

  expect(await attemptBackup(secondPhone)).toBeNull();
  expect(await listTitles(await restoreOnNextPhone(owner))).toEqual(['Last will', 'Pension']);
});
