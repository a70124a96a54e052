import { render, screen } from '@testing-library/react-native';
import 'expo-router/testing-library';
import { openDatabaseSync } from 'expo-sqlite';
import { AppRegistry } from 'react-native';
import initSqlJs from 'sql.js';

import { createSqlJsConnection } from '../../../dev/stand-ins/sqlJsConnection';
import { mockQuickCrypto } from './support/quickCrypto';

jest.mock('../../../modules/system-calls', () => jest.requireActual('./support/systemCalls'));
jest.mock('../../../modules/store-billing', () => {
  const addListener = () => ({ remove: jest.fn() });
  return {
    getAppStoreModule: () => ({ addListener, listEntitlements: async () => [] }),
    getPlayModule: () => ({ addListener, listPurchases: async () => [] }),
  };
});
jest.mock('@notifee/react-native', () => jest.requireActual('@notifee/react-native/jest-mock'));
jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));
jest.mock('expo-network', () => ({
  getNetworkStateAsync: async () => ({ isConnected: false }),
  addNetworkStateListener: () => ({ remove: jest.fn() }),
}));
jest.mock('expo-sqlite', () => ({ openDatabaseSync: jest.fn() }));
jest.mock('react-native-webview', () => ({ WebView: 'WebView' }));

// With an empty Jest cache, this test transforms the whole app.
jest.setTimeout(240_000);

test('the release entry starts at Welcome on a fresh install', async () => {
  const sqlite = createSqlJsConnection(Promise.resolve(new (await initSqlJs()).Database()));
  openDatabaseSync.mockReturnValue({
    execAsync: sqlite.runScript,
    runAsync: sqlite.runStatement,
    getAllAsync: sqlite.getRows,
  });
  const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
  mockQuickCrypto();

  jest.requireActual('../../../index');
  const [, getRootComponent] = registerComponent.mock.calls.find(([name]) => name === 'main');
  const App = getRootComponent();
  render(<App />);

  expect(await screen.findByText('Set up my vault', {}, { timeout: 30_000 })).toBeVisible();
});
