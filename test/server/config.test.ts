import { X509Certificate } from 'node:crypto';

import { readConfig } from '../../server/src/config/config';
import { encodeBase64 } from './support/apiClient';
import { createAppleSigner } from './support/appleSigner';
import { appleKeys, createTestSettings, googleKeys } from './support/testSettings';

let settings;
beforeAll(async () => {
  settings = createTestSettings((await createAppleSigner()).rootPem);
});

const readChangedConfig = (name, changeValue) =>
  readConfig({ ...settings, [name]: changeValue(settings[name]) });

it('defaults to port 8787 and no trusted proxy', () => {
  expect(readConfig(settings)).toMatchObject({ address: { port: 8787 }, trustedProxyCount: 0 });
});

describe.each([
  ['unchanged', (pem) => pem],
  ['with CRLF', (pem) => pem.replaceAll('\n', '\r\n')],
  ['with escaped line breaks', (pem) => pem.replaceAll('\n', '\\n')],
  ['with spaces for line breaks', (pem) => pem.replaceAll('\n', ' ')],
  ['on one line', (pem) => pem.replaceAll('\n', '')],
  ['in quotes', (pem) => JSON.stringify(pem)],
  ['without BEGIN and END lines', (pem) => pem.replace(/-----.+-----/g, '')],
  ['in base64', encodeBase64],
])('PEM %s', (_name, changeValue) => {
  it('is accepted as APPLE_PRIVATE_KEY', () => {
    const { apple } = readChangedConfig('APPLE_PRIVATE_KEY', changeValue);
    expect(apple.privateKey).toBe(appleKeys.privateKey);
  });

  it('is accepted as APPLE_ROOT_CERTIFICATES', () => {
    const { apple } = readChangedConfig('APPLE_ROOT_CERTIFICATES', changeValue);
    expect(apple.rootCertificates).toEqual([
      new X509Certificate(settings.APPLE_ROOT_CERTIFICATES).raw,
    ]);
  });
});

it('accepts several root certificates', () => {
  const { apple } = readChangedConfig('APPLE_ROOT_CERTIFICATES', (pem) => `${pem}\n${pem}`);
  expect(apple.rootCertificates).toHaveLength(2);
});

it.each([
  ['in single quotes', (json) => `'${json}'`],
  ['in base64', encodeBase64],
  ['with expanded line breaks', (json) => json.replaceAll('\\n', '\n')],
  ['with doubly escaped line breaks', (json) => json.replaceAll('\\n', '\\\\n')],
])('accepts GOOGLE_SERVICE_ACCOUNT %s', (_name, changeValue) => {
  const { google } = readChangedConfig('GOOGLE_SERVICE_ACCOUNT', changeValue);
  expect(google.serviceAccount.privateKey).toBe(googleKeys.privateKey);
});

it.each([
  ['APPLE_KEY_ID', 'is missing', ' '],
  ['DATABASE_URL', 'must start with postgres://', 'localhost:5432'],
  ['PORT', 'must be at most 65535', '70000'],
  ['APPLE_APP_ID', 'must be a non-negative integer', 'app.hearthfile.vault'],
  ['APPLE_PRIVATE_KEY', 'is a file path', './AuthKey_KEYID12345.p8'],
  ['APPLE_PRIVATE_KEY', 'lacks its BEGIN or END line', appleKeys.privateKey.split('\n')[0]],
  ['APPLE_PRIVATE_KEY', 'is not a PKCS #8 P-256 private key', googleKeys.privateKey],
  ['APPLE_ROOT_CERTIFICATES', 'is not an X.509 certificate', appleKeys.publicKey],
  ['GOOGLE_SERVICE_ACCOUNT', 'is not valid JSON', '{client_email: a}'],
  ['GOOGLE_SERVICE_ACCOUNT', 'lacks client_email or private_key', '{"installed": {}}'],
])('reports that %s %s', (name, problem, value) => {
  expect(() => readConfig({ ...settings, [name]: value })).toThrow(`${name} ${problem}`);
});
