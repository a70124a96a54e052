import assert from 'node:assert/strict';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

import { BUILD_DIRECTORY, runCommand } from './commands';

const PLATFORMS = ['android', 'ios'];
const EXPORT_DIRECTORY = path.join(BUILD_DIRECTORY, 'export');
const PLACEHOLDER_SERVER_URL = 'https://server.invalid';
const DEVELOPMENT_SOURCE_PATTERN = /^\/?(dev|test|e2e)\/|^\/?src\/.*__tests__\//;

/** The Hermes compiler has no binary for Linux on Arm. */
const CAN_COMPILE_BYTECODE = !(process.platform === 'linux' && process.arch === 'arm64');

function exportBundles(serverUrl: string): void {
  // Metro caches the inlined serverUrl under TMPDIR, where a real release build must not find it.
  const cacheDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'hearthfile-export-'));
  const options = [
    ...PLATFORMS.flatMap((platform) => ['--platform', platform]),
    ...(CAN_COMPILE_BYTECODE ? [] : ['--no-bytecode']),
  ];
  try {
    runCommand(['expo', 'export', '--source-maps', '--output-dir', EXPORT_DIRECTORY, ...options], {
      EXPO_PUBLIC_SERVER_URL: serverUrl,
      EXPO_NO_DOTENV: '1',
      TMPDIR: cacheDirectory,
    });
  } finally {
    fs.rmSync(cacheDirectory, { recursive: true, force: true });
  }
}

function listBundleSources(platform: string): string[] {
  const bundleDirectory = path.join(EXPORT_DIRECTORY, '_expo/static/js', platform);
  return fs
    .readdirSync(bundleDirectory)
    .filter((name) => name.endsWith('.map'))
    .map((name) => fs.readFileSync(path.join(bundleDirectory, name), 'utf8'))
    .flatMap((sourceMap) => (JSON.parse(sourceMap) as { sources: string[] }).sources);
}

export function checkServerUrlGuard(): void {
  for (const serverUrl of ['', 'http://server.invalid']) {
    assert.throws(() => exportBundles(serverUrl), /EXPO_PUBLIC_SERVER_URL to be an https URL/);
  }
}

export function checkBundles(): void {
  exportBundles(PLACEHOLDER_SERVER_URL);
  for (const platform of PLATFORMS) {
    const sources = listBundleSources(platform);
    assert(
      sources.includes('/src/native/createNativePlatform.ts'),
      `The ${platform} source map does not list /src/native/createNativePlatform.ts`,
    );
    const developmentSources = sources.filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source));
    assert(
      developmentSources.length === 0,
      `The ${platform} bundle includes ${developmentSources.join(', ')}`,
    );
  }
}
