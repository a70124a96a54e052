import { hashText } from '../../server/src/hashText';
import { startTestServer } from './startTestServer';
import { createBackup, createVaultClient } from './support/apiClient';
import { expectError } from './support/expectError';
import { queryDatabase } from './support/testDatabase';

let server;
let client;
let version;
beforeEach(async () => {
  server = await startTestServer();
  client = createVaultClient(server.url, { token: 'test.alice' });
  version = await createBackup(client, ['a']);
});
afterEach(() => server?.close());

/** Makes PostgreSQL run `statement` during the last write of an index commit. */
function interruptCommit(statement) {
  return queryDatabase(
    server.databaseUrl,
    `CREATE FUNCTION interrupt_commit() RETURNS trigger LANGUAGE plpgsql
       AS $$ BEGIN ${statement}; RETURN NEW; END $$;
     CREATE TRIGGER interrupt_commit BEFORE UPDATE OF index_version ON vaults
       FOR EACH ROW EXECUTE FUNCTION interrupt_commit()`,
  );
}

it('stores only hashes of the owner ID and the token', async () => {
  const dump = (await server.dumpDatabase()).toString();
  expect(dump).toContain(hashText('test:alice'));
  expect(dump).not.toContain('alice');
});

it('keeps no row of a deleted owner', async () => {
  await client.http.delete('/backup');
  expect((await server.dumpDatabase()).toString()).not.toContain(hashText('test:alice'));
});

it.each([
  ['a statement fails', "RAISE 'disk full'"],
  ['the connection is lost', 'PERFORM pg_terminate_backend(pg_backend_pid()), pg_sleep(5)'],
])('rolls back the pruning when %s during a commit', async (_name, statement) => {
  await interruptCommit(statement);
  expectError(await client.putIndex([], version), 500, 'internal_error');
  expect(await client.listBlobIds()).toEqual(['a']);
});
