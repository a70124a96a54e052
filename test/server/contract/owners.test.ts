import { testVerifier } from '../../../dev/server/testVerifier';
import { InvalidCredentialError } from '../../../server/src/billing/verifier';
import { createBackup, createVaultClient } from '../support/apiClient';
import { describeEachStore } from '../support/describeEachStore';
import { expectError } from '../support/expectError';

function expireStoreTokens() {
  jest
    .spyOn(testVerifier, 'identifyOwner')
    .mockRejectedValue(new InvalidCredentialError('Expired.'));
}

describeEachStore('owners', (server) => {
  let client;
  let otherOwner;
  let version;
  beforeEach(async () => {
    client = createVaultClient(server.url);
    otherOwner = createVaultClient(server.url);
    version = await createBackup(client, ['abc']);
  });
  afterEach(() => jest.restoreAllMocks());

  it('lists the vaults and the usage of the owner', async () => {
    expect(await client.getOverview()).toEqual({
      vaults: [
        {
          id: 'vault',
          sizeBytes: 3,
          blobCount: 1,
          keyVersion: (await client.getKey()).data.version,
          indexVersion: version,
          committedAt: expect.stringMatching(/^\d{4}-.+Z$/),
        },
      ],
      usedBytes: 3,
      quotaBytes: 12_000_000_000,
    });
  });

  it('shows another owner nothing', async () => {
    expect((await otherOwner.getOverview()).vaults).toEqual([]);
    expect(await otherOwner.listBlobIds()).toEqual([]);
    expect((await otherOwner.getBlob('abc')).status).toBe(404);
    expect((await otherOwner.getKey()).status).toBe(404);
    expect((await otherOwner.getIndex()).status).toBe(404);
  });

  it('is unaffected by another owner who writes and deletes the same IDs', async () => {
    const overview = await client.getOverview();
    await otherOwner.putIndex([], await createBackup(otherOwner, ['abc']));
    await otherOwner.putKey('other', overview.vaults[0].keyVersion);
    await otherOwner.deleteVault();
    await otherOwner.http.delete('/backup');
    expect(await client.getOverview()).toEqual(overview);
    expect((await client.getBlob('abc')).data.toString()).toBe('abc');
  });

  it('deletes only the named vault', async () => {
    await createVaultClient(server.url, { token: client.token, vaultId: 'second' }).putKey();
    await client.deleteVault();
    expect((await client.getOverview()).vaults).toMatchObject([{ id: 'second' }]);
    expect(await client.listBlobIds()).toEqual([]);
  });

  it('deletes nothing when the vault ID is empty', async () => {
    expectError(await client.http.delete('/backup/'), 404, 'route_not_found');
    expect(await client.listBlobIds()).toEqual(['abc']);
  });

  it('deletes every vault of the owner', async () => {
    await createVaultClient(server.url, { token: client.token, vaultId: 'second' }).putKey();
    await client.http.delete('/backup');
    expect((await client.getOverview()).vaults).toEqual([]);
  });

  it('accepts a verified token that the store no longer accepts', async () => {
    expireStoreTokens();
    expect((await client.http.delete('/backup')).status).toBe(204);
  });

  it('verifies a token again after its owner is deleted', async () => {
    await client.http.delete('/backup');
    expireStoreTokens();
    expectError(await client.getKey(), 401, 'invalid_token');
  });
});
