// Usage: npm run -s kit:build -- INPUT_DIRECTORY KIT_FILE
import { copyFile, mkdir, readdir, readFile, stat } from 'node:fs/promises';
import path from 'node:path';

import { selectLatestKit } from '../../src/db/kitRecords';
import type { UnlockedVault } from '../../src/domain/vaults';
import { formatQrPayload } from '../../src/kit/card';
import type { Platform } from '../../src/platform';
import { buildFamilyKit } from '../../src/services/familyKit/buildFamilyKit';
import { getKitFilePath } from '../../src/services/familyKit/handOver';
import { decryptKitKey } from '../../src/services/familyKit/kitCard';
import { purchasePlan } from '../../src/services/plans/purchases';
import { createVault } from '../../src/services/vaults/manageVaults';
import { createNodePlatform, runInTemporaryDirectory } from '../node/nodePlatform';
import { addDocument, RejectedFileError } from '../sample/addRecords';
import { reportFailure, resolveArgumentPath } from './commandLine';

/** As in the app, a file that the vault refuses is named and the others are added. */
async function addFiles(
  platform: Platform,
  vault: UnlockedVault,
  inputDirectory: string,
): Promise<void> {
  for (const name of (await readdir(inputDirectory, { recursive: true })).sort()) {
    const inputPath = path.join(inputDirectory, name);
    if (!(await stat(inputPath)).isFile()) continue;
    try {
      await addDocument(platform, vault, [
        { name: path.basename(name), bytes: await readFile(inputPath) },
      ]);
    } catch (error) {
      if (!(error instanceof RejectedFileError)) throw error;
      console.error(`Not added: ${error.message}`);
    }
  }
}

async function buildKit(workDirectory: string): Promise<void> {
  const [inputDirectory, kitPath] = process.argv.slice(2).map(resolveArgumentPath);
  if (!inputDirectory || !kitPath) throw new Error('Usage: kit:build INPUT_DIRECTORY KIT_FILE');

  const platform = await createNodePlatform(workDirectory);
  await purchasePlan(platform, 'lifetime');
  const vault = await createVault(platform, { name: 'Family papers' });
  await addFiles(platform, vault, inputDirectory);
  await buildFamilyKit(platform, vault);

  const kit = await selectLatestKit(platform.database, vault.id);
  if (!kit) throw new Error(`Expected a kit record: vaultId=${vault.id}`);
  await mkdir(path.dirname(kitPath), { recursive: true });
  await copyFile(path.join(workDirectory, getKitFilePath(platform, kit)), kitPath);
  console.log(formatQrPayload(kit.id, decryptKitKey(platform.crypto, vault, kit)));
}

runInTemporaryDirectory(buildKit).catch(reportFailure);
