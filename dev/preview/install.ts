import { clear, createStore, del, entries, set } from 'idb-keyval';
import initSqlJs from 'sql.js/dist/sql-wasm-browser.js';
import sqlWasmUrl from 'sql.js/dist/sql-wasm-browser.wasm';

import { createDatabase } from '../../src/db/database';
import type { Database } from '../../src/platform/database';
import { createMemoryFileStore, type MemoryFileStore } from '../stand-ins/memoryFileStore';
import { createPhoneStore, type PhoneState, type PhoneStore } from '../stand-ins/simulatedPhone';
import { createSqlJsConnection, exportDatabase } from '../stand-ins/sqlJsConnection';
import { browserCrypto } from './browserCrypto';

const DATABASE_ENTRY = 'database.sqlite';

/** One simulated phone, kept in the browser across reloads. */
export interface Install {
  name: string;
  phone: PhoneStore;
  files: MemoryFileStore;
  database: Database;
  /** Runs many writes and stores the database once, at the end. */
  runBatch(task: () => Promise<unknown>): Promise<void>;
  eraseData(): Promise<void>;
}

function readPhoneState(storageKey: string): Partial<PhoneState> {
  return JSON.parse(localStorage.getItem(storageKey) ?? '{}') as Partial<PhoneState>;
}

/** Each browser profile has its own test accounts, so that two profiles share no backup. */
export function getStoreAccount(installName: string): string {
  const profileId = localStorage.getItem('profileId') ?? browserCrypto.createUuid();
  localStorage.setItem('profileId', profileId);
  return `${installName}-${profileId}`;
}

function openPhone(name: string): PhoneStore {
  const phone = createPhoneStore({
    storeAccount: getStoreAccount(name),
    ...readPhoneState(name),
    ...readPhoneState('store'),
    lifecycleState: 'active',
  });
  phone.subscribe(({ receipts, ...state }) => {
    localStorage.setItem(name, JSON.stringify(state));
    localStorage.setItem('store', JSON.stringify({ receipts }));
  });
  return phone;
}

export async function openInstall(): Promise<Install> {
  const name = sessionStorage.getItem('install') ?? 'first';
  const disk = createStore(`hearthfile-${name}`, 'files');
  const contents = new Map(await entries<string, Uint8Array>(disk));
  const databaseBytes = contents.get(DATABASE_ENTRY);
  contents.delete(DATABASE_ENTRY);

  const sqlite = initSqlJs({ locateFile: () => sqlWasmUrl }).then(
    (sql) => new sql.Database(databaseBytes),
  );
  let isBatching = false;

  async function storeDatabase(): Promise<void> {
    if (!isBatching) await set(DATABASE_ENTRY, exportDatabase(await sqlite), disk);
  }

  const database = createDatabase(createSqlJsConnection(sqlite, storeDatabase));
  return {
    name,
    phone: openPhone(name),
    files: createMemoryFileStore(
      contents,
      (path) => void (contents.has(path) ? set(path, contents.get(path), disk) : del(path, disk)),
    ),
    database,
    async runBatch(task) {
      isBatching = true;
      await task().finally(() => {
        isBatching = false;
      });
      await database.runTransaction(async () => undefined);
    },
    async eraseData() {
      await clear(disk);
      localStorage.removeItem(name);
    },
  };
}
