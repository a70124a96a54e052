import { randomBytes } from 'node:crypto';

import { createBackup, createVaultClient } from '../support/apiClient';
import { describeEachStore } from '../support/describeEachStore';
import { expectError } from '../support/expectError';

describeEachStore('blobs', (server) => {
  let client;
  beforeEach(() => {
    client = createVaultClient(server.url);
  });

  it('returns a 512 KiB blob unchanged', async () => {
    const content = randomBytes(512 * 1024);
    await client.putBlob('a', content);
    const response = await client.getBlob('a');
    expect(response.headers['content-type']).toBe('application/octet-stream');
    expect(content.equals(response.data)).toBe(true);
  });

  it('rejects a blob one byte above 512 KiB', async () => {
    expectError(await client.putBlob('a', randomBytes(512 * 1024 + 1)), 413, 'body_too_large');
  });

  it('stores concurrent identical uploads once', async () => {
    const responses = await Promise.all([1, 2, 3].map(() => client.putBlob('a', 'content')));
    expect(responses.map(({ status }) => status)).toEqual([204, 204, 204]);
    expect(await client.getOverview()).toMatchObject({ usedBytes: 7 });
  });

  it('never replaces the content of a blob', async () => {
    await client.putBlob('a', 'first');
    expectError(await client.putBlob('a', 'other'), 409, 'blob_conflict');
    expect((await client.getBlob('a')).data.toString()).toBe('first');
  });

  it('lists committed and uncommitted blobs in ID order', async () => {
    await createBackup(client, ['a']);
    await client.putBlob('B', 'four');
    expect((await client.http.get('/backup/vault')).data.blobs).toEqual([
      { id: 'B', sizeBytes: 4, isCommitted: false },
      { id: 'a', sizeBytes: 1, isCommitted: true },
    ]);
  });

  it('lists no blobs for an unknown vault', async () => {
    expect(await client.listBlobIds()).toEqual([]);
  });

  it('reports an unknown blob', async () => {
    expectError(await client.http.get('/backup/vault/blobs/a'), 404, 'blob_not_found');
  });

  it('refuses to delete a committed blob', async () => {
    await createBackup(client, ['a']);
    expectError(await client.deleteBlob('a'), 409, 'blob_committed');
    expect(await client.listBlobIds()).toEqual(['a']);
  });

  it('accepts the deletion of an unknown blob', async () => {
    expect((await client.deleteBlob('a')).status).toBe(204);
  });
});
