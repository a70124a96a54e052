import { KEY_SIZE_BYTES } from '../security/records';
import { decodeHex } from '../utils/bytes';

export const KEY_DIGIT_COUNT = KEY_SIZE_BYTES * 2;

/** U+30FC is what the hyphen key produces on a Japanese keyboard. */
const SEPARATORS =
  /[\p{White_Space}\p{Dash}\p{Default_Ignorable_Code_Point}\p{Quotation_Mark}.,\u30fc]/gu;
/** Precedes the key in the QR code of a card or recovery sheet, which can also be pasted. */
const QR_PAYLOAD_PREFIX = /^(AFTERME:1:[0-9A-F]{32}|HEARTHFILEBACKUP:1):/;

export interface KeyTextInspection {
  digitCount: number;
  /** The first character that is neither a digit nor a separator, in upper case. */
  invalidCharacter: string | null;
  /** Null unless the text has exactly KEY_DIGIT_COUNT digits and no invalid character. */
  key: Uint8Array | null;
}

function normalizeKeyText(text: string): string {
  return text
    .normalize('NFKC')
    .replace(SEPARATORS, '')
    .toUpperCase()
    .replace(QR_PAYLOAD_PREFIX, '')
    .replace(/O/g, '0')
    .replace(/[IL]/g, '1');
}

export function inspectKeyText(text: string): KeyTextInspection {
  const keyText = normalizeKeyText(text);
  const digitCount = keyText.match(/[0-9A-F]/g)?.length ?? 0;
  const invalidCharacter = keyText.match(/[^0-9A-F]/u)?.[0] ?? null;
  const isComplete = digitCount === KEY_DIGIT_COUNT && invalidCharacter === null;
  return { digitCount, invalidCharacter, key: isComplete ? decodeHex(keyText) : null };
}

/** "7C1E 4B9A 03". Invalid characters stay, so that they can be seen and corrected. */
export function formatKeyGroups(text: string): string {
  const groups = normalizeKeyText(text).match(/.{1,4}/gu) ?? [];
  return groups.join(' ');
}
