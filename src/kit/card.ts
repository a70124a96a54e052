import { decodeHex, encodeHex } from '../utils/bytes';
import { KitError } from './errors';
import { inspectKeyText, KEY_DIGIT_COUNT } from './keyText';

const QR_PAYLOAD = /^afterme:1:([0-9a-f-]{36}):([0-9a-f]{64})$/;

export interface KitCard {
  /** Null for a typed key. */
  kitId: string | null;
  key: Uint8Array;
}

export function formatQrPayload(kitId: string, key: Uint8Array): string {
  return `afterme:1:${kitId}:${encodeHex(key)}`;
}

/** Parses a QR payload or a typed key. Throws KitError with the code `invalid_card`. */
export function parseCardText(text: string): KitCard {
  const [, kitId, keyHex] = QR_PAYLOAD.exec(text.trim().toLowerCase()) ?? [];
  if (kitId && keyHex) return { kitId, key: decodeHex(keyHex) };

  const { digitCount, invalidCharacter, key } = inspectKeyText(text);
  if (key) return { kitId: null, key };
  throw new KitError(
    { code: 'invalid_card', digitCount, invalidCharacter },
    `Expected a QR payload or ${KEY_DIGIT_COUNT} hexadecimal digits: digitCount=${digitCount}`,
  );
}
