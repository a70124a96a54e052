import {
  addRandomDocument,
  attemptBackup,
  createNextPhone,
  listTitles,
  reopenApp,
  restoreOnNextPhone,
} from '../../../../test/backup/backupActions';
import { setUpBackupServer } from '../../../../test/backup/setUpBackupServer';
import { isBlobDownload, isBlobUpload, isCommit } from '../../../../test/backup/startProxy';
import { addPdfDocument } from '../../../../test/phone/ownerActions';
import { restartApp } from '../../../../test/phone/testPhone';
import { StorageFullError } from '../../../platform/storage';
import { lockApp } from '../../../store/sessionStore';
import { CancelledError } from '../../../utils/scheduling';
import { createVault } from '../../vaults/manageVaults';
import { MAX_BLOB_BYTES } from '../format';
import { restoreBackup } from '../restoreBackup';

const context = setUpBackupServer();
let owner;
/** The record blob, then the page's three blobs. */
let uploads;

beforeEach(async () => {
  owner = await context.createBackupOwner();
  await addRandomDocument(owner, 'Last will', 2 * MAX_BLOB_BYTES);
  await attemptBackup(owner);
  uploads = context.proxy.requests.filter(isBlobUpload);
});

describe('a failed restore changes nothing', () => {
  let phone;

  beforeEach(async () => {
    phone = await createNextPhone(owner);
  });

  async function expectFailure(expectedError, backupKey = owner.backupKey) {
    const initialDatabase = phone.readDisk().database;
    await expect(restoreBackup(phone.platform, backupKey)).rejects.toEqual(expectedError);
    const { database, files, secrets } = phone.readDisk();
    expect(Buffer.compare(database, initialDatabase)).toBe(0);
    expect([...files.keys(), ...Object.keys(secrets)]).toEqual([]);
  }

  const matchCode = (code) => expect.objectContaining({ code });

  test('another store account sees no backup', async () => {
    phone.device.setState({ storeAccount: 'stranger' });

    await expectFailure(matchCode('no_backup'));
  });

  test('a wrong backup key is refused', async () => {
    await expectFailure(matchCode('wrong_sheet'), new Uint8Array(32));
  });

  test.each([0, 1, 3])('altering blob %i is detected', async (index) => {
    context.proxy.editResponse = ({ url }, body) => {
      if (url === uploads[index].url) body[0] ^= 1;
      return body;
    };

    await expectFailure(matchCode('corrupt_backup'));
  });

  test.each([
    [0, 1],
    [1, 2],
  ])('swapping blobs %i and %i is detected', async (firstIndex, secondIndex) => {
    const [first, second] = [uploads[firstIndex], uploads[secondIndex]];
    const swappedBodies = { [first.url]: second.body, [second.url]: first.body };
    context.proxy.editResponse = ({ url }, body) => swappedBodies[url] ?? body;

    await expectFailure(matchCode('corrupt_backup'));
  });

  test('an index whose blobs were removed is detected', async () => {
    context.proxy.editResponse = ({ url }, body) =>
      url.endsWith('/index')
        ? Buffer.from(JSON.stringify({ ...JSON.parse(body.toString()), blobIds: [] }))
        : body;

    await expectFailure(matchCode('corrupt_backup'));
  });

  test('a lost connection is reported', async () => {
    context.proxy.getFault = ({ url }) => (url === uploads[2].url ? 'dropResponse' : undefined);

    await expectFailure(matchCode('offline'));
  });

  test('low storage is reported before any page is downloaded', async () => {
    phone.files.getAvailableBytes = () => MAX_BLOB_BYTES;

    await expectFailure(expect.any(StorageFullError));
    expect(context.proxy.requests.filter(isBlobDownload)).toHaveLength(1);
  });

  test('the lock cancels it', async () => {
    context.proxy.getFault = ({ url }) => void (url === uploads[2].url && lockApp('timeout'));

    await expectFailure(expect.any(CancelledError));
  });
});

test('one dropped download is repeated', async () => {
  context.proxy.getFault = () =>
    context.proxy.requests.filter(isBlobDownload).length === 2 ? 'dropResponse' : undefined;

  expect(await listTitles(await restoreOnNextPhone(owner))).toEqual(['Last will']);
});

test('a readable vault is never overwritten', async () => {
  const nextPhone = await restoreOnNextPhone(owner);
  await addPdfDocument(nextPhone, 'Pension');
  await attemptBackup(nextPhone);
  owner = await reopenApp(owner);
  await addPdfDocument(owner, 'Passport');

  const { vaults } = await restoreBackup(owner.platform, owner.backupKey);

  expect(vaults).toMatchObject([{ kind: 'kept' }]);
  expect(await listTitles(owner)).toEqual(['Last will', 'Passport']);
});

describe('when the keystore has lost its keys', () => {
  async function restoreWithoutKeys() {
    owner.device.setState({ secrets: {} });
    const phone = await restartApp(owner);
    await restoreBackup(phone.platform, owner.backupKey);
    return phone;
  }

  test('a newer backup from another phone replaces nothing, and the conflict is reported', async () => {
    const nextPhone = await restoreOnNextPhone(owner);
    await addPdfDocument(nextPhone, 'Pension');
    await attemptBackup(nextPhone);

    await addPdfDocument(owner, 'Passport');

    const phone = await restoreWithoutKeys();

    expect(await listTitles(phone)).toEqual(['Last will', 'Passport']);
    expect(await attemptBackup(phone)).toBe('version_conflict');
  });

  test('a vault that is newer than its backup keeps its later documents', async () => {
    await addPdfDocument(owner, 'Passport');

    expect(await listTitles(await restoreWithoutKeys())).toEqual(['Last will', 'Passport']);
  });

  test('later documents are kept when the response to the last commit was lost', async () => {
    await addPdfDocument(owner, 'Pension');
    context.proxy.getFault = (request) => (isCommit(request) ? 'dropResponse' : undefined);
    await attemptBackup(owner);
    await addPdfDocument(owner, 'Passport');

    expect(await listTitles(await restoreWithoutKeys())).toEqual([
      'Last will',
      'Pension',
      'Passport',
    ]);
  });

  test('a vault whose first backup never finished gets its key back', async () => {
    const vault = await createVault(owner.platform, { name: 'Arthur’s papers' });
    await addPdfDocument({ ...owner, vault }, 'Passport');
    context.proxy.getFault = (request) => (isBlobUpload(request) ? 'dropRequest' : undefined);
    await attemptBackup(owner);

    expect(await listTitles(await restoreWithoutKeys())).toEqual(['Last will', 'Passport']);
  });
});
