import { z } from 'zod';

import { getErrorMessage } from '../errors';
import type { ListenAddress } from '../http/httpServer';
import {
  parseApplePrivateKey,
  parseCertificates,
  parseServiceAccount,
  type ServiceAccount,
} from './credentials';

export interface AppleConfig {
  bundleId: string;
  appId: number;
  issuerId: string;
  keyId: string;
  privateKey: string;
  rootCertificates: Buffer[];
}

export interface GoogleConfig {
  packageName: string;
  serviceAccount: ServiceAccount;
}

export interface Config {
  databaseUrl: string;
  address: ListenAddress;
  trustedProxyCount: number;
  apple: AppleConfig;
  google: GoogleConfig;
}

type Environment = Record<string, string | undefined>;

const textSchema = z.string('is missing').trim();
const integerSchema = textSchema.regex(/^\d+$/, 'must be a non-negative integer').transform(Number);

function createCredentialSchema<T>(parseValue: (value: string) => T): z.ZodType<T> {
  return textSchema.transform((value, context) => {
    try {
      return parseValue(value);
    } catch (error) {
      context.addIssue(getErrorMessage(error));
      return z.NEVER;
    }
  });
}

export const settingsSchema = z.object({
  DATABASE_URL: textSchema.regex(/^postgres(ql)?:\/\//, 'must start with postgres://'),
  HOST: textSchema.optional(),
  PORT: integerSchema.pipe(z.number().max(65_535, 'must be at most 65535')).default(8787),
  TRUSTED_PROXY_COUNT: integerSchema.default(0),
  APPLE_BUNDLE_ID: textSchema,
  APPLE_APP_ID: integerSchema,
  APPLE_ISSUER_ID: textSchema,
  APPLE_KEY_ID: textSchema,
  APPLE_PRIVATE_KEY: createCredentialSchema(parseApplePrivateKey),
  APPLE_ROOT_CERTIFICATES: createCredentialSchema(parseCertificates),
  GOOGLE_PACKAGE_NAME: textSchema,
  GOOGLE_SERVICE_ACCOUNT: createCredentialSchema(parseServiceAccount),
});

/** Throws one error that names every missing or invalid variable. A blank value counts as unset. */
export function parseSettings<T>(schema: z.ZodType<T>, environment: Environment): T {
  const entries = Object.entries(environment).filter(([, value]) => value?.trim());
  const result = schema.safeParse(Object.fromEntries(entries));
  if (result.success) return result.data;
  const problems = result.error.issues.map(({ path, message }) => `  ${path.join('.')} ${message}`);
  throw new Error(['Invalid server settings (see docs/server.md):', ...problems].join('\n'));
}

export function readConfig(environment: Environment): Config {
  const settings = parseSettings(settingsSchema, environment);
  return {
    databaseUrl: settings.DATABASE_URL,
    address: { host: settings.HOST, port: settings.PORT },
    trustedProxyCount: settings.TRUSTED_PROXY_COUNT,
    apple: {
      bundleId: settings.APPLE_BUNDLE_ID,
      appId: settings.APPLE_APP_ID,
      issuerId: settings.APPLE_ISSUER_ID,
      keyId: settings.APPLE_KEY_ID,
      privateKey: settings.APPLE_PRIVATE_KEY,
      rootCertificates: settings.APPLE_ROOT_CERTIFICATES,
    },
    google: {
      packageName: settings.GOOGLE_PACKAGE_NAME,
      serviceAccount: settings.GOOGLE_SERVICE_ACCOUNT,
    },
  };
}
