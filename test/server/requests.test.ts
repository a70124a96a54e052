import { MAX_INDEX_BLOB_COUNT, MAX_ROOT_LENGTH } from '../../server/src/limits';
import {
  createBackup,
  createHttpClient,
  createVaultClient,
  postReceipt,
} from './support/apiClient';
import { expectError } from './support/expectError';
import { startApp } from './support/startApp';

let server;
let client;
beforeEach(async () => {
  server = await startApp();
  client = createVaultClient(server.url);
});
afterEach(() => server.close());

const putKeyWithHeaders = (headers) =>
  client.http.put('/backup/vault/key', { wrappedKey: 'AAAA' }, { headers });
const postRawJson = (text) =>
  client.http.post('/entitlements/verify', Buffer.from(text), {
    headers: { 'Content-Type': 'application/json' },
  });

describe('validation', () => {
  it.each(['a.b', 'a%2Fb', "a'b", '%00', '%E0%A4', 'a'.repeat(129)])(
    'rejects the ID %s',
    async (id) => {
      expectError(await client.putBlob(id), 400, 'invalid_request');
      expectError(await client.http.get(`/backup/${id}`), 400, 'invalid_request');
    },
  );

  it('rejects an empty blob', async () => {
    expectError(await client.putBlob('a', ''), 400, 'invalid_request');
  });

  it('rejects a blob sent as JSON', async () => {
    expectError(await client.http.put('/backup/vault/blobs/a', {}), 415, 'unsupported_media_type');
  });

  it('rejects malformed JSON', async () => {
    expectError(await postRawJson('{"receipt":'), 400, 'invalid_request');
  });

  it('names the invalid field', async () => {
    expect((await client.putIndex(['a', 'a'])).data.message).toBe('blobIds: Expected unique IDs');
  });

  it('parses the largest valid index', async () => {
    const blobIds = Array.from({ length: MAX_INDEX_BLOB_COUNT }, (_, index) =>
      String(index).padStart(128, '0'),
    );
    await client.putKey();
    const response = await client.putIndex(blobIds, undefined, 'r'.repeat(MAX_ROOT_LENGTH * 0.75));
    expect(response.data.missingBlobIds).toHaveLength(MAX_INDEX_BLOB_COUNT);
  });

  it.each([{}, { Authorization: 'Basic abc' }, { Authorization: 'Bearer test.UPPER' }])(
    'rejects the credentials %j',
    async (headers) => {
      expectError(await createHttpClient(server.url, headers).get('/backup'), 401, 'invalid_token');
    },
  );
});

describe('preconditions', () => {
  it('requires one', async () => {
    expectError(await putKeyWithHeaders({}), 428, 'precondition_required');
  });

  it.each([{ 'If-Match': '*' }, { 'If-None-Match': '"a"' }])('rejects %j', async (headers) => {
    expectError(await putKeyWithHeaders(headers), 400, 'invalid_request');
  });

  it('accepts an ETag that a proxy made weak', async () => {
    const { etag } = (await client.putKey()).headers;
    expect((await putKeyWithHeaders({ 'If-Match': `W/${etag}` })).status).toBe(200);
  });
});

describe('responses', () => {
  it('forbids caching and content sniffing', async () => {
    const { headers } = await client.http.get('/backup');
    expect(headers['cache-control']).toBe('no-store');
    expect(headers['x-content-type-options']).toBe('nosniff');
  });

  it('hides the cause of an internal error', async () => {
    jest.spyOn(server.store, 'getKey').mockRejectedValue(new Error('secret'));
    const response = await client.getKey();
    expectError(response, 500, 'internal_error');
    expect(response.data.message).not.toContain('secret');
  });
});

describe('log', () => {
  it('has the method, route pattern and status', async () => {
    await client.putBlob('a');
    const { req, res } = JSON.parse(server.logLines[0]);
    expect({ ...req, ...res }).toEqual({
      method: 'PUT',
      route: '/backup/:vaultId/blobs/:blobId',
      status: 204,
    });
  });

  it('has no token, receipt, ID, address or body', async () => {
    const secretClient = createVaultClient(server.url, { token: 'test.secret', vaultId: 'secret' });
    await createBackup(secretClient, ['secret']);
    await postReceipt(server.url, 'test.secret.lifetime');
    await postRawJson('{"receipt": secret}');
    await client.http.get('/secret?secret');
    expect(server.logLines).toHaveLength(6);
    expect(server.logLines.join()).not.toMatch(/secret|127\.0\.0\.1/);
  });

  it('has no row values from a database error', async () => {
    const error = Object.assign(new Error('duplicate key'), { detail: 'secret' });
    jest.spyOn(server.store, 'getKey').mockRejectedValue(error);
    await client.getKey();
    expect(server.logLines.join()).toContain('duplicate key');
    expect(server.logLines.join()).not.toContain('secret');
  });
});

describe('test verifier', () => {
  it.each([
    ['test.alice.lifetime', 'lifetime', null],
    ['test.alice.annual.4102444800000', 'annual', '2100-01-01T00:00:00.000Z'],
    ['test.alice.annual.0', 'free', null],
  ])('reads %s as %s', async (receipt, tier, expiresAt) => {
    expect((await postReceipt(server.url, receipt)).data).toEqual({ tier, expiresAt });
  });
});
