/** Parsers for pasted keys and certificates. An error message never quotes the value. */
import { createPrivateKey, X509Certificate, type KeyObject } from 'node:crypto';

import { z } from 'zod';

const PEM_BLOCK = /-----BEGIN [A-Z ]+-----([^-]*)-----END [A-Z ]+-----/g;

const serviceAccountSchema = z.object({ client_email: z.string(), private_key: z.string() });

export interface ServiceAccount {
  email: string;
  privateKey: string;
}

/** Returns the key as PEM. */
export function parseApplePrivateKey(value: string): string {
  const key = parsePrivateKey(value);
  if (key?.asymmetricKeyDetails?.namedCurve !== 'prime256v1') {
    throw new Error('is not a PKCS #8 P-256 private key; use the .p8 file from App Store Connect');
  }
  return exportPem(key);
}

/** Returns each certificate as DER. */
export function parseCertificates(value: string): Buffer[] {
  const blocks = decodeDerBlocks(value);
  try {
    return blocks.map((block) => new X509Certificate(block).raw);
  } catch {
    throw new Error('is not an X.509 certificate; use PEM, or the .cer file in base64');
  }
}

export function parseServiceAccount(value: string): ServiceAccount {
  const account = serviceAccountSchema.safeParse(parseJson(unwrapValue(value))).data;
  if (!account) {
    throw new Error("lacks client_email or private_key; use a service account's JSON key");
  }
  const key = parsePrivateKey(account.private_key);
  if (key?.asymmetricKeyType !== 'rsa') {
    throw new Error('has a private_key that is not a PKCS #8 RSA private key');
  }
  return { email: account.client_email, privateKey: exportPem(key) };
}

function parseJson(text: string): unknown {
  try {
    // Environment file loaders expand \n in private_key to line breaks, which JSON strings forbid.
    return JSON.parse(text.replace(/[\r\n]/g, ''));
  } catch {
    throw new Error('is not valid JSON; check that the shell kept its quotes, or use base64');
  }
}

function parsePrivateKey(value: string): KeyObject | null {
  const [block] = decodeDerBlocks(value);
  try {
    return block ? createPrivateKey({ key: block, format: 'der', type: 'pkcs8' }) : null;
  } catch {
    return null;
  }
}

function exportPem(key: KeyObject): string {
  return key.export({ format: 'pem', type: 'pkcs8' }).toString();
}

/** Accepts bare base64, and PEM whose line breaks are intact, escaped, spaces or removed. */
function decodeDerBlocks(value: string): Buffer[] {
  const text = unwrapValue(value).replace(/\\+[rn]/g, '');
  if (!text.includes('-----')) return [Buffer.from(text, 'base64')];
  const blocks = [...text.matchAll(PEM_BLOCK)].map(([, body = '']) => Buffer.from(body, 'base64'));
  if (blocks.length === 0) {
    throw new Error('lacks its BEGIN or END line; quote a value that has several lines');
  }
  return blocks;
}

/** Removes surrounding quotes, and the base64 encoding of a whole PEM or JSON file. */
function unwrapValue(value: string): string {
  const text = value.trim().replace(/^(["'])(.*)\1$/s, '$2');
  if (/\.(p8|pem|cer|crt|der|key|json)$/i.test(text)) {
    throw new Error("is a file path; use the file's content");
  }
  const decodedText = Buffer.from(text, 'base64').toString().trim();
  return /^(-----BEGIN|\{\s*")/.test(decodedText) ? decodedText : text;
}
