import { getItemAsync, setItemAsync } from 'expo-secure-store';

import { keyStore } from '../keyStore';

jest.mock('expo-secure-store', () => ({
  getItemAsync: jest.fn(),
  setItemAsync: jest.fn(),
  WHEN_UNLOCKED: 'WHEN_UNLOCKED',
}));

test('stores a secret that survives a change of passcode or fingerprint', async () => {
  await keyStore.setSecret('vault.1', 'secret');
  expect(setItemAsync).toHaveBeenCalledWith('vault.1', 'secret', {
    keychainAccessible: 'WHEN_UNLOCKED',
  });
});

test('does not report a keystore failure as a missing key', async () => {
  getItemAsync.mockRejectedValue(new Error('User interaction is not allowed'));
  await expect(keyStore.getSecret('vault.1')).rejects.toThrow('not allowed');
});
