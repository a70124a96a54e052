import type { ErrorDescription } from '../describeError';
import type { RejectedFile } from './importPages';
import type { RejectionReason } from './stagePages';

const REJECTION_TEXTS: Record<RejectionReason, { cause: string; advice: string }> = {
  empty: {
    cause: 'is empty',
    advice: 'If it is in a cloud drive, download it to this phone first.',
  },
  tooLarge: {
    cause: 'is larger than 50 MB',
    advice: 'Split it into smaller files, or scan it at a lower quality.',
  },
  unsupported: {
    cause: 'isn’t a PDF, JPEG, PNG or HEIC file',
    advice: 'Save it as a PDF or take a photo of it, then add that.',
  },
  unreadable: {
    cause: 'couldn’t be read',
    advice: 'Download it to this phone first, then try again.',
  },
  unconvertible: {
    cause: 'couldn’t be opened on this phone',
    advice: 'Take the photo again, or save it as a JPEG.',
  },
};

export function describeRejection({ name, reason }: RejectedFile): ErrorDescription {
  const { cause, advice } = REJECTION_TEXTS[reason];
  return { title: `${name === null ? 'That photo' : `“${name}”`} ${cause}`, advice };
}
