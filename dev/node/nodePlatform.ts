import { mkdtemp, rm } from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';

import initSqlJs from 'sql.js';

import { createDatabase } from '../../src/db/database';
import type { Platform } from '../../src/platform';
import { prepareApp } from '../../src/services/prepareApp';
import { createMemoryFileStore } from '../stand-ins/memoryFileStore';
import { createPhoneStore } from '../stand-ins/simulatedPhone';
import { createSimulatedPlatform } from '../stand-ins/simulatedPlatform';
import { createSqlJsConnection } from '../stand-ins/sqlJsConnection';
import { nodeCrypto } from './nodeCrypto';
import { createNodeFileStore } from './nodeFileStore';

function throwUnavailable(): never {
  throw new Error('Views, printing and image conversion are unavailable on Node');
}

/** A launched app on Node's file system and crypto, in which every purchase is a lifetime plan. */
export async function createNodePlatform(rootDirectory: string): Promise<Platform> {
  const platform: Platform = {
    ...createSimulatedPlatform(createPhoneStore(), {
      crypto: nodeCrypto,
      database: createDatabase(
        createSqlJsConnection(initSqlJs().then((sql) => new sql.Database())),
      ),
      files: createMemoryFileStore(),
      serverUrl: 'no-server://',
      chooseFiles: async () => [],
      receiveFile: () => undefined,
      imageConverter: { convertToJpeg: throwUnavailable },
      printer: { printHtml: throwUnavailable, writePdf: throwUnavailable },
      views: {
        SandboxedPage: throwUnavailable,
        DatePicker: throwUnavailable,
        QrScanner: throwUnavailable,
      },
    }),
    files: createNodeFileStore(rootDirectory),
    entitlementApi: { verifyReceipt: async () => ({ tier: 'lifetime', expiresAt: null }) },
  };
  await prepareApp(platform);
  return platform;
}

export async function runInTemporaryDirectory(
  task: (directory: string) => Promise<void>,
): Promise<void> {
  const directory = await mkdtemp(path.join(os.tmpdir(), 'hearthfile-'));
  await task(directory).finally(() => rm(directory, { recursive: true }));
}
