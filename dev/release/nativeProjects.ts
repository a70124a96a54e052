import fs from 'node:fs';
import path from 'node:path';

import { checkAndroidManifest } from './androidManifest';
import { BUILD_DIRECTORY, PROJECT_DIRECTORY, runCommand } from './commands';
import { checkInfoPlist } from './infoPlist';

const PREBUILD_INPUTS = ['app.config.ts', 'package.json', 'assets', 'plugins'];

/** Generates the projects from a copy, so that a developer's android/ and ios/ stay untouched. */
export async function checkNativeProjects(): Promise<void> {
  const copyDirectory = path.join(BUILD_DIRECTORY, 'prebuild');
  try {
    for (const input of PREBUILD_INPUTS) {
      fs.cpSync(path.join(PROJECT_DIRECTORY, input), path.join(copyDirectory, input), {
        recursive: true,
      });
    }
    runCommand(['expo', 'prebuild', copyDirectory, '--no-install']);
    await checkAndroidManifest(copyDirectory);
    checkInfoPlist(copyDirectory);
  } finally {
    fs.rmSync(copyDirectory, { recursive: true, force: true });
  }
}
