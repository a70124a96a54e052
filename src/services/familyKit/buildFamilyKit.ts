import { formatISO } from 'date-fns/formatISO';

import { insertLatestKit, selectLatestKit } from '../../db/kitRecords';
import type { UnlockedVault } from '../../domain/vaults';
import type { KitContents } from '../../kit/contents';
import { getKitFileName } from '../../kit/identity';
import { estimateKitSize, isWithinKitLimits } from '../../kit/limits';
import { openKit } from '../../kit/openKit';
import { writeKit } from '../../kit/writeKit';
import type { Platform } from '../../platform';
import { KEY_SIZE_BYTES } from '../../security/records';
import { throwIfAborted } from '../../utils/scheduling';
import { assertFreeSpace, discardPaths } from '../../utils/streams';
import { commitAndRemoveFiles } from '../commit';
import { assertPlanAllows } from '../plans/planLimits';
import { encryptKitKey } from './kitCard';
import { loadKitContents } from './kitContents';

export const KITS_DIRECTORY = 'kits';

export class UnbuildableVaultError extends Error {
  constructor(readonly reason: 'empty' | 'tooLarge') {
    super(`The vault cannot be built into a kit: reason=${reason}`);
  }
}

export interface BuildProgress {
  stage: 'encrypting' | 'verifying';
  /** Progress of this stage, from 0 to 1. */
  fraction: number;
  finishedDocumentCount: number;
  totalDocumentCount: number;
}

interface BuildOptions {
  signal?: AbortSignal;
  onProgress?(progress: BuildProgress): void;
}

async function loadBuildableContents(
  platform: Platform,
  vault: UnlockedVault,
): Promise<KitContents> {
  await assertPlanAllows(platform.database, platform.clock.getNow(), 'kit');
  const { contents, damagedTextError } = await loadKitContents(platform, vault);
  if (damagedTextError) throw damagedTextError;
  if (contents.documents.length + contents.messages.length === 0)
    throw new UnbuildableVaultError('empty');
  if (!isWithinKitLimits(contents)) throw new UnbuildableVaultError('tooLarge');
  assertFreeSpace(platform.files, estimateKitSize(contents));
  return contents;
}

/** Writes a kit under a new key, reopens it as a recipient would, and only then records it. */
export async function buildFamilyKit(
  platform: Platform,
  vault: UnlockedVault,
  { signal, onProgress }: BuildOptions = {},
): Promise<void> {
  const { clock, crypto, files } = platform;
  const contents = await loadBuildableContents(platform, vault);
  const totalDocumentCount = contents.documents.length;
  const kitId = crypto.createUuid();
  const key = crypto.getRandomBytes(KEY_SIZE_BYTES);
  const identity = { kitId, builtAt: formatISO(clock.getNow()), vaultName: vault.name };
  const fileDirectory = `${KITS_DIRECTORY}/${kitId}`;
  const path = `${fileDirectory}/${getKitFileName(identity)}`;

  try {
    const { sha256, sizeBytes } = await writeKit(platform, {
      path,
      identity,
      key,
      contents,
      signal,
      onProgress: ({ fraction, documentCount }) =>
        onProgress?.({
          stage: 'encrypting',
          fraction,
          finishedDocumentCount: documentCount,
          totalDocumentCount,
        }),
    });
    const reportVerification = (fraction: number): void =>
      onProgress?.({
        stage: 'verifying',
        fraction,
        finishedDocumentCount: totalDocumentCount,
        totalDocumentCount,
      });
    await openKit(platform, path, { kitId, key }, { signal, onProgress: reportVerification });
    throwIfAborted(signal);

    await commitAndRemoveFiles(platform, async (transaction) => {
      const previousKit = await selectLatestKit(transaction, vault.id);
      await insertLatestKit(transaction, {
        id: kitId,
        vaultId: vault.id,
        vaultName: vault.name,
        builtAt: identity.builtAt,
        docCount: totalDocumentCount,
        messageCount: contents.messages.length,
        fileSha256: sha256,
        fileSizeBytes: sizeBytes,
        fileDirectory,
        keyCipher: encryptKitKey(crypto, vault, kitId, key),
      });
      return previousKit?.fileDirectory ? [previousKit.fileDirectory] : [];
    });
  } catch (error) {
    discardPaths(files, [fileDirectory]);
    throw error;
  }
}
