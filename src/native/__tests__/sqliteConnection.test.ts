import { openDatabaseSync } from 'expo-sqlite';

import { createSqliteConnection } from '../sqliteConnection';

jest.mock('expo-sqlite', () => ({ openDatabaseSync: jest.fn() }));

const database = {
  execAsync: jest.fn(),
  runAsync: jest.fn(),
  getAllAsync: async () => [{ id: 1 }],
};

beforeEach(() => openDatabaseSync.mockReset().mockReturnValue(database));

test('runs every query on one connection', async () => {
  const connection = createSqliteConnection();
  await connection.runScript('PRAGMA foreign_keys = ON');
  await connection.runStatement('DELETE FROM vaults WHERE id = ?', [1]);
  expect(database.runAsync).toHaveBeenCalledWith('DELETE FROM vaults WHERE id = ?', [1]);
  expect(openDatabaseSync).toHaveBeenCalledTimes(1);
});

test('opens the database again after a failed attempt', async () => {
  openDatabaseSync.mockImplementationOnce(() => {
    throw new Error('unable to open database file');
  });
  const connection = createSqliteConnection();
  await expect(connection.getRows('SELECT id FROM vaults')).rejects.toThrow('unable to open');
  expect(await connection.getRows('SELECT id FROM vaults')).toEqual([{ id: 1 }]);
});
