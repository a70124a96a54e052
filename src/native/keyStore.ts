import { deleteItemAsync, getItemAsync, setItemAsync, WHEN_UNLOCKED } from 'expo-secure-store';

import type { KeyStore } from '../platform/storage';

// requireAuthentication stays off: it has no passcode fallback, and enrolling a new fingerprint
// would destroy every key.
const OPTIONS = { keychainAccessible: WHEN_UNLOCKED };

export const keyStore: KeyStore = {
  getSecret: (keyRef) => getItemAsync(keyRef, OPTIONS),
  setSecret: (keyRef, secret) => setItemAsync(keyRef, secret, OPTIONS),
  deleteSecret: (keyRef) => deleteItemAsync(keyRef, OPTIONS),
};
