import { setTimeout as sleep } from 'node:timers/promises';

import { deleteExpiredBlobs } from '../../../server/src/backup/blobs';
import { createBackup, createVaultClient } from '../support/apiClient';
import { describeEachStore } from '../support/describeEachStore';

const DAY_MS = 24 * 60 * 60 * 1000;

describeEachStore('retention', (server) => {
  let client;
  beforeEach(() => {
    client = createVaultClient(server.url);
  });

  const runCleanupAfter = (dayCount, startMs = Date.now()) =>
    deleteExpiredBlobs(server.store, new Date(startMs + dayCount * DAY_MS));

  it('keeps an uncommitted blob for 30 days', async () => {
    await client.putBlob('a');
    await runCleanupAfter(29.9);
    expect(await client.listBlobIds()).toEqual(['a']);
  });

  it('deletes only uncommitted blobs after 30 days', async () => {
    await createBackup(client, ['a']);
    await client.putBlob('uncommitted');
    await runCleanupAfter(30.1);
    expect(await client.listBlobIds()).toEqual(['a']);
    expect((await client.getOverview()).vaults).toMatchObject([{ sizeBytes: 1, blobCount: 1 }]);
  });

  it('restarts the period when a blob is uploaded again', async () => {
    await client.putBlob('a');
    await sleep(10);
    const betweenUploadsMs = Date.now();
    await client.putBlob('a');
    await runCleanupAfter(30, betweenUploadsMs);
    expect(await client.listBlobIds()).toEqual(['a']);
  });

  it('deletes a vault that is left empty', async () => {
    await client.putBlob('a');
    await runCleanupAfter(31);
    expect((await client.getOverview()).vaults).toEqual([]);
  });

  it('keeps the wrapped key of an unfinished backup', async () => {
    await client.putKey();
    await client.putBlob('a');
    await runCleanupAfter(31);
    expect((await client.getKey()).status).toBe(200);
  });
});
