import { once } from 'node:events';
import { request } from 'node:http';

import { createHttpClient, createVaultClient, postReceipt } from './support/apiClient';
import { createAppleSigner } from './support/appleSigner';
import { expectError } from './support/expectError';
import { DEV_COMMAND, RELEASE_COMMAND, spawnServer } from './support/serverProcess';
import { createTestDatabase } from './support/testDatabase';
import { APP_TRANSACTION, createTestSettings } from './support/testSettings';

const servers = [];
let database;
let settings;
let token;

beforeEach(async () => {
  database = await createTestDatabase();
  const signer = await createAppleSigner();
  settings = { ...createTestSettings(signer.rootPem), DATABASE_URL: database.url };
  // An Apple account token is verified without a request to the store.
  token = `apple.${signer.signPayload(APP_TRANSACTION)}`;
});
afterEach(async () => {
  await Promise.all(servers.splice(0).map((server) => server.stop()));
  await database?.drop();
});

function startServer(environment = settings, command = RELEASE_COMMAND) {
  const server = spawnServer(command, environment);
  servers.push(server);
  return server;
}

const connectClient = async (server) => createVaultClient(await server.waitForUrl(), { token });

describe('npm run server:start', () => {
  it('names every missing setting', async () => {
    const server = startServer({});
    expect(await server.exitCode).toBe(1);
    expect(server.getOutput().match(/\w+(?= is missing)/g)).toEqual(Object.keys(settings));
  });

  it('names the cause of a failed database connection', async () => {
    await database.drop();
    const server = startServer();
    expect(await server.exitCode).toBe(1);
    expect(server.getOutput()).toMatch(/DATABASE_URL: database "\w+" does not exist/);
  });

  it('migrates and shares one database between two copies started at once', async () => {
    const [first, second] = await Promise.all([startServer(), startServer()].map(connectClient));
    await first.putBlob('a');
    expect(await second.listBlobIds()).toEqual(['a']);
  });

  it('refuses test credentials', async () => {
    const url = await startServer({ ...settings, NODE_ENV: 'development' }).waitForUrl();
    expectError(await createVaultClient(url, { token: 'test.a' }).getKey(), 401, 'invalid_token');
    expectError(await postReceipt(url, 'test.a.lifetime'), 422, 'invalid_receipt');
  });

  it('allows no cross-origin request', async () => {
    const http = createHttpClient(await startServer().waitForUrl(), { Origin: 'http://localhost' });
    expect((await http.get('/health')).headers['access-control-allow-origin']).toBeUndefined();
  });

  it('fails the health check when the database is lost', async () => {
    const { http } = await connectClient(startServer());
    expect((await http.get('/health')).status).toBe(200);
    await database.drop();
    expectError(await http.get('/health'), 503, 'database_unavailable');
  });

  it('finishes an upload in progress before exiting on SIGTERM', async () => {
    const server = startServer();
    const upload = request(`${await server.waitForUrl()}/backup/vault/blobs/a`, {
      method: 'PUT',
      headers: {
        Authorization: `Bearer ${token}`,
        'Content-Type': 'application/octet-stream',
        Expect: '100-continue',
      },
    });
    await once(upload, 'continue');

    server.stop();
    await server.waitForOutput(/server stopping/);
    const [response] = await once(upload.end('content'), 'response');

    expect(response.statusCode).toBe(204);
    expect(await server.exitCode).toBe(0);
  });
});

describe('development entry', () => {
  it('prints that it uses memory without DATABASE_URL', async () => {
    const server = startServer({}, DEV_COMMAND);
    await server.waitForUrl();
    expect(server.getOutput()).toContain('stored in memory');
  });

  it('keeps a backup across a restart with DATABASE_URL', async () => {
    const first = startServer({ DATABASE_URL: database.url }, DEV_COMMAND);
    await createVaultClient(await first.waitForUrl(), { token: 'test.a' }).putBlob('a');
    await first.stop();
    const url = await startServer({ DATABASE_URL: database.url }, DEV_COMMAND).waitForUrl();
    expect(await createVaultClient(url, { token: 'test.a' }).listBlobIds()).toEqual(['a']);
  });

  it('exposes ETag to the browser preview', async () => {
    const url = await startServer({}, DEV_COMMAND).waitForUrl();
    const { headers } = await createVaultClient(url).putKey();
    expect(headers['access-control-allow-origin']).toBe('*');
    expect(headers['access-control-expose-headers']).toContain('ETag');
  });
});
