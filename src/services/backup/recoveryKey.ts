// The backup key as the recovery sheet shows it: 64 digits and a checksum of 8. The checksum finds
// typing mistakes, and the length tells a typed recovery key from a Family Kit key.
import { formatKeyGroups, KEY_DIGIT_COUNT } from '../../kit/keyText';
import type { CryptoProvider } from '../../platform/crypto';
import { decodeHex, encodeHex, encodeUtf8 } from '../../utils/bytes';
import { computeSha256 } from './backupCipher';

const CHECKSUM_DIGIT_COUNT = 8;

export const RECOVERY_KEY_DIGIT_COUNT = KEY_DIGIT_COUNT + CHECKSUM_DIGIT_COUNT;
export const CONFIRMATION_DIGIT_COUNT = 8;

function normalizeDigits(text: string): string {
  return formatKeyGroups(text).replace(/ /g, '').toLowerCase();
}

export function encodeRecoveryKey(crypto: CryptoProvider, backupKey: Uint8Array): string {
  const checksum = computeSha256(crypto, encodeUtf8('checksum:'), backupKey);
  return encodeHex(backupKey) + checksum.slice(0, CHECKSUM_DIGIT_COUNT);
}

export function formatSheetPayload(recoveryKey: string): string {
  return `hearthfile-backup:1:${recoveryKey}`;
}

/** Returns the backup key in a scanned or typed recovery key, or null for any other text. */
export function parseRecoveryKey(crypto: CryptoProvider, text: string): Uint8Array | null {
  const digits = normalizeDigits(text);
  if (digits.length !== RECOVERY_KEY_DIGIT_COUNT || /[^0-9a-f]/.test(digits)) return null;
  const backupKey = decodeHex(digits.slice(0, KEY_DIGIT_COUNT));
  return encodeRecoveryKey(crypto, backupKey) === digits ? backupKey : null;
}

export function isStartOfKey(backupKey: Uint8Array, text: string): boolean {
  return normalizeDigits(text).startsWith(encodeHex(backupKey).slice(0, CONFIRMATION_DIGIT_COUNT));
}
