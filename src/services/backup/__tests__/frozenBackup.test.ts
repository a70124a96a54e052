import { readContents } from '../../../../test/backup/backupActions';
import { createMemoryBackupApi } from '../../../../test/fakes/memoryBackupApi';
// Never regenerate this file: it stands for the backups that owners already have.
import frozenBackup from '../../../../test/fixtures/backups/frozen-version-1.json';
import { getLatestKit } from '../../../../test/phone/ownerActions';
import { createTestPhone, unlockVaults } from '../../../../test/phone/testPhone';
import { listDocuments } from '../../documents/readDocuments';
import { MAX_BLOB_BYTES } from '../format';
import { parseRecoveryKey } from '../recoveryKey';
import { restoreBackup } from '../restoreBackup';

test('the frozen version 1 backup is restored from its sheet', async () => {
  const { platform } = await createTestPhone();
  platform.backupApi = createMemoryBackupApi(frozenBackup.serverVaults);

  await restoreBackup(platform, parseRecoveryKey(platform.crypto, frozenBackup.sheetText));

  const [vault] = await unlockVaults(platform);
  expect({
    vaults: (await readContents({ platform })).vaults,
    documents: await listDocuments(platform, vault),
    latestKit: await getLatestKit({ platform, vault }),
  }).toMatchObject(frozenBackup.expected);
});

test('the slice size, from which a restore derives a large page’s blob IDs, is unchanged', () => {
  expect(MAX_BLOB_BYTES).toBe(524_288);
});
