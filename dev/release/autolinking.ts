import assert from 'node:assert/strict';

import { runCommand } from './commands';

const LOCAL_MODULE_NAMES = ['store-billing', 'system-calls'];

interface ExpoModule {
  packageName: string;
  projects?: { sourceDir: string }[];
}

interface ReactNativeConfig {
  dependencies: Record<string, { platforms: { android: { sourceDir: string } } }>;
}

function runAutolinking(command: string, platform: string): unknown {
  return JSON.parse(
    runCommand(['expo-modules-autolinking', command, '--platform', platform, '--json']),
  );
}

function listExpoModules(platform: string): ExpoModule[] {
  return (runAutolinking('resolve', platform) as { modules: ExpoModule[] }).modules;
}

/** Returns the Gradle project directory of every linked library. */
export function listAndroidLibraryDirectories(): string[] {
  const { dependencies } = runAutolinking('react-native-config', 'android') as ReactNativeConfig;
  return [
    ...listExpoModules('android').flatMap((expoModule) => expoModule.projects ?? []),
    ...Object.values(dependencies).map((dependency) => dependency.platforms.android),
  ].map((project) => project.sourceDir);
}

export function checkAutolinking(): void {
  for (const platform of ['android', 'apple']) {
    const linkedNames = listExpoModules(platform).map((expoModule) => expoModule.packageName);
    for (const name of LOCAL_MODULE_NAMES) {
      assert(linkedNames.includes(name), `Autolinking did not find modules/${name} on ${platform}`);
    }
  }
}
