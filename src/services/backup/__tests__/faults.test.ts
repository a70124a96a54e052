import { attemptBackup, createNextPhone } from '../../../../test/backup/backupActions';
import { setUpBackupServer } from '../../../../test/backup/setUpBackupServer';
import { expectAtomic } from '../../../../test/faults/expectAtomic';
import { addPdfDocument, addSampleMessage, buildKit } from '../../../../test/phone/ownerActions';
import { createVault } from '../../vaults/manageVaults';
import { restoreBackup } from '../restoreBackup';

const context = setUpBackupServer();

test('restoring two vaults is atomic', async () => {
  const owner = await context.createBackupOwner();
  await addPdfDocument(owner, 'Last will');
  await addSampleMessage(owner);
  await buildKit(owner);
  const vault = await createVault(owner.platform, { name: 'Arthur’s papers' });
  await addPdfDocument({ ...owner, vault }, 'Passport');
  await attemptBackup(owner);

  await expectAtomic(
    await createNextPhone(owner),
    async (phone) => () => restoreBackup(phone.platform, owner.backupKey),
  );
});
