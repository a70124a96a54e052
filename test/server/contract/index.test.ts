import { createBackup, createVaultClient, encodeBase64 } from '../support/apiClient';
import { describeEachStore } from '../support/describeEachStore';
import { expectError } from '../support/expectError';

describeEachStore('index', (server) => {
  let client;
  beforeEach(() => {
    client = createVaultClient(server.url);
  });

  it('returns the root and the blob IDs in their committed order', async () => {
    const blobIds = ['b', 'NULL', 'a'];
    const version = await createBackup(client, blobIds);
    expect((await client.getIndex()).data).toEqual({
      root: encodeBase64('root'),
      blobIds,
      version,
    });
  });

  it('reports a vault without an index', async () => {
    await client.putKey();
    expectError(await client.getIndex(), 404, 'index_not_found');
  });

  it('requires a wrapped key', async () => {
    await client.putBlob('a');
    expectError(await client.putIndex(['a']), 409, 'missing_key');
  });

  it('names the missing blobs', async () => {
    const version = await createBackup(client, ['a']);
    const response = await client.putIndex(['a', 'b', 'c'], version);
    expectError(response, 409, 'missing_blobs');
    expect(response.data.missingBlobIds).toEqual(['b', 'c']);
  });

  it('keeps the previous backup after a rejected commit', async () => {
    const version = await createBackup(client, ['a']);
    await client.putIndex(['missing'], version);
    expect((await client.getIndex()).data.version).toBe(version);
    expect(await client.listBlobIds()).toEqual(['a']);
  });

  it('prunes superseded blobs', async () => {
    const version = await createBackup(client, ['a', 'b']);
    await client.putBlob('c');
    await client.putIndex(['b', 'c'], version);
    expect(await client.listBlobIds()).toEqual(['b', 'c']);
  });

  it('does not prune the uncommitted blobs of another phone', async () => {
    const version = await createBackup(client, ['a']);
    await client.putBlob('other-phone');
    await client.putIndex([], version);
    expect(await client.listBlobIds()).toEqual(['other-phone']);
  });

  it('accepts a commit that is repeated after a lost response', async () => {
    const version = await createBackup(client, ['a', 'b']);
    const { data } = await client.putIndex(['a'], version);
    expect(await client.putIndex(['a'], version)).toMatchObject({ status: 200, data });
  });

  it('reports the current version to a stale phone', async () => {
    const staleVersion = await createBackup(client, ['a', 'b']);
    const { version } = (await client.putIndex(['a'], staleVersion)).data;
    const response = await client.putIndex(['b'], staleVersion);
    expectError(response, 412, 'version_conflict');
    expect(response.data.currentVersion).toBe(version);
  });

  it('rejects a first commit when an index exists', async () => {
    await createBackup(client, ['a']);
    expectError(await client.putIndex([]), 412, 'version_conflict');
  });

  it('reports a null current version after the backup is deleted', async () => {
    const version = await createBackup(client, ['a']);
    await client.deleteVault();
    expect((await client.putIndex([], version)).data).toMatchObject({
      error: 'version_conflict',
      currentVersion: null,
    });
  });

  it('accepts exactly one of several concurrent commits', async () => {
    const blobIds = ['a', 'b', 'c', 'd', 'e'];
    const version = await createBackup(client, blobIds);
    const responses = await Promise.all(blobIds.map((id) => client.putIndex([id], version)));
    const statuses = responses.map(({ status }) => status);
    expect([...statuses].sort()).toEqual([200, 412, 412, 412, 412]);
    expect(await client.listBlobIds()).toEqual([blobIds[statuses.indexOf(200)]]);
  });
});
