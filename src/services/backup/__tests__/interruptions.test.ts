import {
  attemptBackup,
  readContents,
  reopenApp,
  restoreOnNextPhone,
} from '../../../../test/backup/backupActions';
import { setUpBackupServer } from '../../../../test/backup/setUpBackupServer';
import { isBlobUpload } from '../../../../test/backup/startProxy';
import { addPdfDocument } from '../../../../test/phone/ownerActions';
import { deleteDocument } from '../../documents/editDocuments';
import { createVault } from '../../vaults/manageVaults';

const context = setUpBackupServer();

/** An owner whose next run replaces one vault's backup and creates another's. */
async function createOwnerWithChanges() {
  const owner = await context.createBackupOwner();
  const documentId = await addPdfDocument(owner, 'Old will');
  await attemptBackup(owner);
  const [oldVault] = (await readContents(owner)).vaults;

  await deleteDocument(owner.platform, owner.vault.id, documentId);
  await addPdfDocument(owner, 'New will');
  const vault = await createVault(owner.platform, { name: 'Arthur’s papers' });
  await addPdfDocument({ ...owner, vault }, 'Passport');
  context.proxy.reset();
  return { owner, oldVault, newContents: await readContents(owner) };
}

test.each(['dropRequest', 'dropResponse'] as const)(
  '%s at each request leaves a restorable backup, and the next run finishes',
  async (fault) => {
    const { proxy } = context;
    await attemptBackup((await createOwnerWithChanges()).owner);
    const requestCount = proxy.requests.length;
    expect(requestCount).toBe(11);

    for (let requestNumber = 1; requestNumber <= requestCount; requestNumber++) {
      const { owner, oldVault, newContents } = await createOwnerWithChanges();
      proxy.getFault = () => (proxy.requests.length >= requestNumber ? fault : undefined);
      expect(await attemptBackup(owner)).toBe('offline');
      const uploadedUrls = proxy.requests
        .slice(0, -1)
        .filter(isBlobUpload)
        .map(({ url }) => url);
      proxy.reset();

      const { vaults } = await readContents(await restoreOnNextPhone(owner));
      expect([[oldVault], newContents.vaults.slice(0, 1), newContents.vaults]).toContainEqual(
        vaults,
      );

      expect(await attemptBackup(await reopenApp(owner))).toBeNull();
      expect(
        proxy.requests.filter(isBlobUpload).filter(({ url }) => uploadedUrls.includes(url)),
      ).toEqual([]);
      expect(await readContents(await restoreOnNextPhone(owner))).toEqual(newContents);
    }
  },
);
