import initSqlJs from 'sql.js';

import { nodeCrypto } from '../../dev/node/nodeCrypto';
import { createMemoryFileStore } from '../../dev/stand-ins/memoryFileStore';
import { createPhoneStore, type PhoneState } from '../../dev/stand-ins/simulatedPhone';
import { createSimulatedPlatform } from '../../dev/stand-ins/simulatedPlatform';
import type { NamedBytes } from '../../dev/stand-ins/simulatedTransfer';
import { createSqlJsConnection, exportDatabase } from '../../dev/stand-ins/sqlJsConnection';
import { createDatabase } from '../../src/db/database';
import { selectVaults } from '../../src/db/vaults';
import type { Platform } from '../../src/platform';
import { ensureUnlocked } from '../../src/services/lock/unlock';
import { purchasePlan } from '../../src/services/plans/purchases';
import { prepareApp } from '../../src/services/prepareApp';
import { createVault } from '../../src/services/vaults/manageVaults';
import { getSessionKey } from '../../src/store/sessionStore';
import { encodeUtf8 } from '../../src/utils/bytes';
import { writeFile } from '../../src/utils/streams';
import { createFixedTierEntitlementApi } from '../fakes/fixedTierEntitlementApi';
import { resetAppMemory } from './appMemory';
import { createJpegFile } from './sampleFiles';

export const CONVERTED_JPEG = createJpegFile('converted').bytes;

/** Everything that survives the end of the app's process. */
export interface DiskImage {
  database: Uint8Array;
  files: Map<string, Uint8Array>;
  secrets: Record<string, string>;
}

interface TestPhoneOptions {
  state?: Partial<PhoneState>;
  disk?: DiskImage;
  /** A test server. Without one, receipts verify as lifetime and no request can be made. */
  serverUrl?: string;
}

/** A phone with the app launched and locked. The app's stores are global, so this resets them. */
export async function createTestPhone({ state, disk, serverUrl }: TestPhoneOptions = {}) {
  resetAppMemory();
  const device = createPhoneStore({ ...state, secrets: disk?.secrets ?? {} });
  const files = createMemoryFileStore(new Map(disk?.files));
  const sqlite = new (await initSqlJs()).Database(disk?.database);
  const connection = createSqlJsConnection(Promise.resolve(sqlite));
  const exportedFiles: NamedBytes[] = [];
  /** The user in front of a picker. Without a mocked result they cancel. */
  const chooseFiles = jest.fn(async (): Promise<NamedBytes[]> => []);

  const platform = createSimulatedPlatform(device, {
    files,
    chooseFiles,
    crypto: nodeCrypto,
    database: createDatabase(connection),
    serverUrl: serverUrl ?? 'no-server://',
    receiveFile: (file) => exportedFiles.push(file),
    imageConverter: {
      convertToJpeg: jest.fn((_, targetPath) => writeFile(files, targetPath, [CONVERTED_JPEG])),
    },
    printer: {
      printHtml: jest.fn(async () => undefined),
      writePdf: (html, path) => writeFile(files, path, [encodeUtf8(html)]),
    },
    views: {} as Platform['views'],
  });
  if (!serverUrl) platform.entitlementApi = createFixedTierEntitlementApi();
  await prepareApp(platform);

  /** An open transaction is rolled back, as it is when the process is killed. */
  const readDisk = (): DiskImage => ({
    database: exportDatabase(sqlite),
    files: new Map(files.contents),
    secrets: device.getState().secrets,
  });

  return { platform, device, files, connection, chooseFiles, exportedFiles, serverUrl, readDisk };
}

export type TestPhone = Awaited<ReturnType<typeof createTestPhone>>;

/** Launches the app again on the same storage. */
export function restartApp({ device, readDisk, serverUrl }: TestPhone) {
  return createTestPhone({ state: device.getState(), disk: readDisk(), serverUrl });
}

export async function unlockVaults(platform: Platform) {
  await ensureUnlocked(platform, 'Unlock');
  const vaults = await selectVaults(platform.database);
  return vaults.map((vault) => ({ ...vault, key: getSessionKey(vault.keyRef) }));
}

/** An unlocked phone with one empty vault, on the lifetime plan unless `isPaid` is false. */
export async function createOwnerPhone({
  isPaid = true,
  ...options
}: TestPhoneOptions & { isPaid?: boolean } = {}) {
  const phone = await createTestPhone(options);
  if (isPaid) await purchasePlan(phone.platform, 'lifetime');
  return { ...phone, vault: await createVault(phone.platform, { name: 'Margaret’s papers' }) };
}

export type OwnerPhone = Awaited<ReturnType<typeof createOwnerPhone>>;
