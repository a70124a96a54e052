import { selectPendingImports } from '../db/drafts';
import { selectReferencedPaths } from '../db/filePaths';
import { migrateDatabase } from '../db/migrate';
import type { Platform } from '../platform';
import { PAGES_DIRECTORY } from '../security/pageFiles';
import { discardPaths } from '../utils/streams';
import {
  getStagingDirectory,
  IMPORTS_DIRECTORY,
  readStagedFiles,
  recoverPendingPhotos,
} from './documents/stagePages';
import { SCRATCH_DIRECTORY } from './export/saveFile';
import { removeExpiredSharedFiles, SHARED_DIRECTORY } from './export/shareFile';
import { KITS_DIRECTORY } from './familyKit/buildFamilyKit';
import { deleteUnusedKeys } from './lock/keys';
import { KEPT_KITS_DIRECTORY } from './recipient/keptKits';
import { OPENED_KITS_DIRECTORY } from './recipient/openKitFile';

const MANAGED_DIRECTORIES = [
  PAGES_DIRECTORY,
  KITS_DIRECTORY,
  KEPT_KITS_DIRECTORY,
  OPENED_KITS_DIRECTORY,
  IMPORTS_DIRECTORY,
  SCRATCH_DIRECTORY,
];

/** The entry point creates one Platform for each process. */
const cleanedPlatforms = new WeakSet<Platform>();

async function removeUnreferencedFiles({ database, files }: Platform): Promise<void> {
  const referencedPaths = new Set(await selectReferencedPaths(database));
  for (const { id } of await selectPendingImports(database)) {
    if (await readStagedFiles(files, id)) referencedPaths.add(getStagingDirectory(id));
  }

  for (const directory of MANAGED_DIRECTORIES) {
    const paths = files.listDirectory(directory).map((name) => `${directory}/${name}`);
    discardPaths(
      files,
      paths.filter((path) => !referencedPaths.has(path)),
    );
  }
}

async function removePlaintextCaches(platform: Platform): Promise<void> {
  if (platform.exporter.isFileReadAfterSharing) removeExpiredSharedFiles(platform);
  else discardPaths(platform.files, [SHARED_DIRECTORY]);
  platform.pickers.clearCaches();
}

/**
 * Runs at launch, before any screen, and removes what an interrupted operation left behind.
 * Only a failed migration stops the launch: clean-up is repeated at the next one.
 */
export async function prepareApp(platform: Platform): Promise<void> {
  await migrateDatabase(platform.database);
  await Promise.allSettled([recoverPendingPhotos(platform)]);

  // Android can recreate the activity in a running process. Files without a row then belong to an
  // open kit or an operation in progress.
  if (cleanedPlatforms.has(platform)) return;
  cleanedPlatforms.add(platform);
  await Promise.allSettled([
    removePlaintextCaches(platform),
    removeUnreferencedFiles(platform),
    deleteUnusedKeys(platform),
  ]);
}
