import { createTestPhone } from '../../../test/phone/testPhone';
import { StorageFullError } from '../../platform/storage';
import { migrateDatabase, NewerSchemaError } from '../migrate';

let database;

beforeEach(async () => {
  ({ database } = (await createTestPhone()).platform);
  await database.runScript('CREATE TABLE items (value)');
});

test('a statement does not join a transaction that is rolled back', async () => {
  const failedTransaction = database.runTransaction(async (transaction) => {
    await transaction.runStatement('INSERT INTO items VALUES (1)');
    throw new Error('Roll back');
  });
  await Promise.allSettled([
    failedTransaction,
    database.runStatement('INSERT INTO items VALUES (2)'),
  ]);

  expect(await database.getRows('SELECT value FROM items')).toEqual([{ value: 2 }]);
});

test('a full database is reported as full storage', async () => {
  await database.runScript('PRAGMA max_page_count = 1');

  await expect(
    database.runTransaction((transaction) =>
      transaction.runStatement('INSERT INTO items VALUES (zeroblob(100000))'),
    ),
  ).rejects.toThrow(StorageFullError);
});

test('a database from a newer release is refused', async () => {
  await database.runScript('PRAGMA user_version = 999');

  await expect(migrateDatabase(database)).rejects.toThrow(NewerSchemaError);
});
