import { deleteKeptKitRow, insertKeptKit } from '../../db/keptKits';
import type { KeptKit } from '../../domain/kitRecords';
import { writeKitContainer } from '../../kit/container';
import { openKit, type OpenedKit } from '../../kit/openKit';
import type { Platform } from '../../platform';
import type { SqlExecutor } from '../../platform/database';
import { KEY_SIZE_BYTES } from '../../security/records';
import { useOpenedKitStore } from '../../store/openedKitStore';
import { assertFreeSpace, discardPaths } from '../../utils/streams';
import { commitAndRemoveFiles } from '../commit';
import { deleteUnusedKeys, releaseKey, storeKeys } from '../lock/keys';
import { ensureUnlocked } from '../lock/unlock';
import { startOpeningKit, verifyKitFile } from './openKitFile';

export const KEPT_KITS_DIRECTORY = 'kept-kits';

/** Deletes a kept kit's row, releases its key and returns the path of its file. */
export async function deleteKeptKitRows(
  transaction: SqlExecutor,
  keptKit: KeptKit,
): Promise<string[]> {
  await deleteKeptKitRow(transaction, keptKit.id);
  await releaseKey(transaction, keptKit.keyRef);
  return [keptKit.path];
}

/** Re-encrypts `kit` under a new key behind this phone's lock. */
export async function keepKit(
  platform: Platform,
  { identity, zipSource }: OpenedKit,
): Promise<void> {
  const { crypto, files } = platform;
  await ensureUnlocked(platform, 'Keep this kit on this phone');
  assertFreeSpace(files, zipSource.sizeBytes);

  const id = crypto.createUuid();
  const path = `${KEPT_KITS_DIRECTORY}/${id}`;
  const key = crypto.getRandomBytes(KEY_SIZE_BYTES);
  try {
    await writeKitContainer(platform, { path, identity, key, zipChunks: zipSource.readChunks() });
    await openKit(platform, path, { kitId: identity.kitId, key });
    await storeKeys(platform, [
      {
        key,
        async insertRows(transaction, keyRef) {
          await insertKeptKit(transaction, { ...identity, id, keyRef, path });
        },
      },
    ]);
  } catch (error) {
    discardPaths(files, [path]);
    throw error;
  }
}

/** The result is in the opened-kit store. */
export function openKeptKit(platform: Platform, keptKit: KeptKit): Promise<void> {
  startOpeningKit(platform, { kind: 'kept', keyRef: keptKit.keyRef });
  useOpenedKitStore.setState({ filePath: keptKit.path, isGuideOpen: true });
  return verifyKitFile(platform);
}

export async function removeKeptKit(platform: Platform, keptKit: KeptKit): Promise<void> {
  await commitAndRemoveFiles(platform, (transaction) => deleteKeptKitRows(transaction, keptKit));
  await deleteUnusedKeys(platform);
}
