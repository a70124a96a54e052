import { generateKeyPairSync } from 'node:crypto';

const PEM_ENCODING = {
  privateKeyEncoding: { format: 'pem', type: 'pkcs8' },
  publicKeyEncoding: { format: 'pem', type: 'spki' },
};

export const APP_ID = 'app.hearthfile.vault';
export const appleKeys = generateKeyPairSync('ec', { namedCurve: 'P-256', ...PEM_ENCODING });
export const googleKeys = generateKeyPairSync('rsa', { modulusLength: 2048, ...PEM_ENCODING });

export const APP_TRANSACTION = {
  receiptType: 'Production',
  bundleId: APP_ID,
  appAppleId: 1234567890,
  appTransactionId: '704289572311208',
  receiptCreationDate: Date.now(),
};

export function createTestSettings(appleRootPem) {
  return {
    DATABASE_URL: 'postgres://127.0.0.1/unused',
    APPLE_BUNDLE_ID: APP_ID,
    APPLE_APP_ID: String(APP_TRANSACTION.appAppleId),
    APPLE_ISSUER_ID: 'issuer-id',
    APPLE_KEY_ID: 'KEYID12345',
    APPLE_PRIVATE_KEY: appleKeys.privateKey,
    APPLE_ROOT_CERTIFICATES: appleRootPem,
    GOOGLE_PACKAGE_NAME: APP_ID,
    GOOGLE_SERVICE_ACCOUNT: JSON.stringify(
      { client_email: 'verifier@example.invalid', private_key: googleKeys.privateKey },
      null,
      2,
    ),
  };
}
