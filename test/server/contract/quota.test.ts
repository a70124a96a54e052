import { createVaultClient } from '../support/apiClient';
import { describeEachStore } from '../support/describeEachStore';
import { expectError } from '../support/expectError';

const limits = { ownerBytes: 100, ownerBlobCount: 5, ownerVaultCount: 2 };

function defineTests(server) {
  let client;
  beforeEach(() => {
    client = createVaultClient(server.url);
  });

  const selectVault = (vaultId) => createVaultClient(server.url, { token: client.token, vaultId });

  it('counts the bytes of every vault of the owner', async () => {
    await client.putBlob('a', Buffer.alloc(100));
    expectError(await selectVault('second').putBlob('b'), 507, 'quota_exceeded');
  });

  it('holds under concurrent uploads', async () => {
    const vaults = [client, selectVault('second')];
    const responses = await Promise.all(
      Array.from({ length: 20 }, (_, index) =>
        vaults[index % 2].putBlob(String(index), Buffer.alloc(25)),
      ),
    );
    expect(responses.filter(({ status }) => status === 204)).toHaveLength(4);
    expect(await client.getOverview()).toMatchObject({ usedBytes: 100 });
  });

  it('accepts a repeated upload when the quota is full', async () => {
    await client.putBlob('a', Buffer.alloc(100));
    expect((await client.putBlob('a', Buffer.alloc(100))).status).toBe(204);
  });

  it.each([
    ['deleted blob', () => client.deleteBlob('a')],
    ['deleted vault', () => client.deleteVault()],
    ['pruned blob', async () => client.putIndex([], (await client.putIndex(['a'])).data.version)],
  ])('releases the bytes of a %s', async (_name, removeBlob) => {
    await client.putKey();
    await client.putBlob('a', Buffer.alloc(100));
    await removeBlob();
    expect((await client.putBlob('b', Buffer.alloc(100))).status).toBe(204);
  });

  it('limits the blob count', async () => {
    for (const blobId of 'abcde') await client.putBlob(blobId);
    expectError(await client.putBlob('f'), 507, 'quota_exceeded');
    expect(await client.listBlobIds()).toHaveLength(5);
  });

  it('limits the vault count', async () => {
    await client.putKey();
    expect((await selectVault('second').putKey()).status).toBe(200);
    expectError(await selectVault('third').putKey(), 507, 'quota_exceeded');
  });
}

describeEachStore('quota', defineTests, { limits });
