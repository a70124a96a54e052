import { truncateText } from './text';

/** At four UTF-8 bytes each, this leaves room for an extension within 255 bytes. */
const MAX_STEM_CHARACTERS = 60;
/** Control characters, direction overrides, and what FAT drives and Windows refuse. */
const UNSAFE_CHARACTERS = /[\p{Cc}\u202A-\u202E\u2066-\u2069/\\:*?"<>|]/gu;
const WINDOWS_DEVICE_NAME = /^(con|prn|aux|nul|com\d|lpt\d)(\.|$)/i;

/** Returns a readable file name for `title` that is valid on every common file system. */
export function createSafeFileName(title: string, extension: string): string {
  const cleanedTitle = title
    .replace(UNSAFE_CHARACTERS, ' ')
    .replace(/\s+/g, ' ')
    .replace(/^[. ]+/, '');
  const stem = truncateText(cleanedTitle, MAX_STEM_CHARACTERS).replace(/[. ]+$/, '') || 'Document';
  return `${WINDOWS_DEVICE_NAME.test(stem) ? '_' : ''}${stem}.${extension}`;
}
