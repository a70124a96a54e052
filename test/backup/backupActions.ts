import { createHash, randomBytes } from 'node:crypto';

import { addDocument } from '../../dev/sample/addRecords';
import { selectBackupState } from '../../src/db/backupState';
import { selectLatestKit } from '../../src/db/kitRecords';
import { getBackupKey } from '../../src/services/backup/backupKey';
import { enableBackup, prepareBackup } from '../../src/services/backup/manageBackup';
import { restoreBackup } from '../../src/services/backup/restoreBackup';
import { runBackup } from '../../src/services/backup/runBackup';
import { listDocuments } from '../../src/services/documents/readDocuments';
import { decryptKitKey } from '../../src/services/familyKit/kitCard';
import { listMessages } from '../../src/services/messages';
import { concatBytes, encodeHex, encodeUtf8 } from '../../src/utils/bytes';
import { readDocumentPages } from '../phone/ownerActions';
import { createTestPhone, restartApp, unlockVaults, type TestPhone } from '../phone/testPhone';

/** Columns that a restore writes afresh. Encrypted ones are compared as plaintext instead. */
const LOCAL_COLUMN = /_cipher$|^(path|file_directory)$/;

export async function switchOnBackup({ platform }: TestPhone) {
  await prepareBackup(platform);
  await enableBackup(platform.database);
  return getBackupKey(platform);
}

/** Runs a backup and returns its error code, or null after success. */
export async function attemptBackup({ platform }: Pick<TestPhone, 'platform'>) {
  await runBackup(platform);
  return (await selectBackupState(platform.database)).lastError;
}

export function addRandomDocument({ platform, vault }, title: string, sizeBytes: number) {
  const signature = encodeUtf8('%PDF-1.4\n');
  const bytes = concatBytes([signature, randomBytes(sizeBytes - signature.length)]);
  return addDocument(platform, vault, [{ name: 'scan.pdf', bytes }], { title });
}

/** An empty installation on the store account of `phone`. */
export function createNextPhone({ device, serverUrl }: TestPhone) {
  const { storeAccount, receipts } = device.getState();
  return createTestPhone({ serverUrl, state: { storeAccount, receipts } });
}

export async function restoreOnNextPhone(owner: TestPhone & { backupKey: Uint8Array }) {
  const phone = await createNextPhone(owner);
  await restoreBackup(phone.platform, owner.backupKey);
  const [vault] = await unlockVaults(phone.platform);
  return { ...owner, ...phone, vault };
}

/** Restarts and unlocks the app. Test phones share the app's stores, so only one runs at a time. */
export async function reopenApp<Phone extends TestPhone>(phone: Phone) {
  const restartedPhone = await restartApp(phone);
  await unlockVaults(restartedPhone.platform);
  return { ...phone, ...restartedPhone };
}

export async function listRemoteVaults({ platform }: TestPhone) {
  return platform.backupApi.createClient(await platform.billing.getAccountToken()).listVaults();
}

async function readVaultPlaintext(platform, vault) {
  const documents = [];
  for (const { id, title, notes, originalLocation } of await listDocuments(platform, vault)) {
    const pages = await readDocumentPages({ platform, vault }, id);
    const pageHashes = pages.map((page) => createHash('sha256').update(page).digest('hex'));
    documents.push({ id, title, notes, originalLocation, pageHashes });
  }
  const kit = await selectLatestKit(platform.database, vault.id);
  return {
    id: vault.id,
    name: vault.name,
    createdAt: vault.createdAt,
    documents,
    messages: await listMessages(platform, vault),
    kitKeyHex: kit && encodeHex(decryptKitKey(platform.crypto, vault, kit)),
  };
}

/** Everything that a restore must reproduce, read without any of the backup code. */
export async function readContents({ platform }: Pick<TestPhone, 'platform'>) {
  const vaults = [];
  for (const vault of await unlockVaults(platform))
    vaults.push(await readVaultPlaintext(platform, vault));
  const tables = {};
  for (const table of ['documents', 'document_files', 'messages', 'kit_records']) {
    const rows = await platform.database.getRows(`SELECT * FROM ${table} ORDER BY id`);
    tables[table] = rows.map((row) =>
      Object.fromEntries(Object.entries(row).filter(([column]) => !LOCAL_COLUMN.test(column))),
    );
  }
  return { vaults, tables };
}

export async function listTitles(phone: Pick<TestPhone, 'platform'>) {
  const { vaults } = await readContents(phone);
  return vaults.flatMap(({ documents }) => documents.map(({ title }) => title));
}
