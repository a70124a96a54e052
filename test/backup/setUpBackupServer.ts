import { randomUUID } from 'node:crypto';

import { createOwnerPhone } from '../phone/testPhone';
import { startTestServer } from '../server/startTestServer';
import { switchOnBackup } from './backupActions';
import { startProxy } from './startProxy';

/** Runs Express on PostgreSQL, behind the recording proxy, for the tests of one file. */
export function setUpBackupServer(options: Parameters<typeof startTestServer>[0] = {}) {
  const context = {
    server: null as Awaited<ReturnType<typeof startTestServer>>,
    proxy: null as Awaited<ReturnType<typeof startProxy>>,

    /** An owner with backup off, by default on a new store account. */
    createOwner: ({ storeAccount = randomUUID() as string, isPaid = true } = {}) =>
      createOwnerPhone({ serverUrl: context.proxy.url, state: { storeAccount }, isPaid }),

    /** An owner who has switched backup on. No backup has run yet. */
    async createBackupOwner() {
      const owner = await context.createOwner();
      return { ...owner, backupKey: await switchOnBackup(owner) };
    },
  };

  beforeAll(async () => {
    context.server = await startTestServer(options);
    context.proxy = await startProxy(context.server.url);
  });
  beforeEach(() => context.proxy.reset());
  afterAll(async () => {
    await context.proxy?.close();
    await context.server?.close();
  });
  return context;
}
