import { createVaultClient, encodeBase64 } from '../support/apiClient';
import { describeEachStore } from '../support/describeEachStore';
import { expectError } from '../support/expectError';

describeEachStore('wrapped key', (server) => {
  let client;
  beforeEach(() => {
    client = createVaultClient(server.url);
  });

  it('returns the key with its version as the ETag', async () => {
    const { version } = (await client.putKey('first')).data;
    const response = await client.getKey();
    expect(response.data).toEqual({ wrappedKey: encodeBase64('first'), version });
    expect(response.headers.etag).toBe(`"${version}"`);
  });

  it('reports a vault without a key', async () => {
    await client.putBlob('a');
    expectError(await client.getKey(), 404, 'key_not_found');
  });

  it('replaces the key of the expected version', async () => {
    const { version } = (await client.putKey('first')).data;
    await client.putKey('second', version);
    expect((await client.getKey()).data.wrappedKey).toBe(encodeBase64('second'));
  });

  it('rejects a first write when a key exists', async () => {
    await client.putKey('first');
    expectError(await client.putKey('second'), 412, 'version_conflict');
    expect((await client.getKey()).data.wrappedKey).toBe(encodeBase64('first'));
  });

  it('rejects a stale version', async () => {
    const { version } = (await client.putKey('first')).data;
    await client.putKey('second', version);
    expectError(await client.putKey('third', version), 412, 'version_conflict');
  });

  it('accepts a repeated request', async () => {
    const { data } = await client.putKey('first');
    expect(await client.putKey('first')).toMatchObject({ status: 200, data });
  });
});
