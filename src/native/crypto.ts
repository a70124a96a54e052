import { getRandomValues, randomUUID } from 'expo-crypto';
import QuickCrypto from 'react-native-quick-crypto';

import { createCryptoProvider } from '../security/cryptoProvider';

// expo-crypto's getRandomBytes is not used: it falls back to Math.random in development builds.
export const crypto = createCryptoProvider(QuickCrypto, { getRandomValues, randomUUID });
