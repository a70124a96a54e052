import crypto from 'node:crypto';

import { createCryptoProvider } from '../../src/security/cryptoProvider';

export const nodeCrypto = createCryptoProvider(crypto, crypto.webcrypto);
