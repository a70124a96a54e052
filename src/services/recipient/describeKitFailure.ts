import type { KitFailure } from '../../kit/errors';
import { formatShortKitId, getBuildDate } from '../../kit/identity';
import { formatDate } from '../../utils/format';
import { describeFullStorage, type ErrorDescription } from '../describeError';

const DAMAGED_TITLE = 'File damaged or wrong card.';

export const FOREIGN_CODE_DESCRIPTION: ErrorDescription = {
  title: "This isn't a Family Kit card",
  advice: 'That code is for something else. Look for a page headed “Family Kit key card”.',
};

/** `cardKitId` is null for a typed key. */
export function describeKitFailure(
  failure: KitFailure,
  cardKitId: string | null,
): ErrorDescription {
  switch (failure.code) {
    case 'invalid_card':
      return FOREIGN_CODE_DESCRIPTION;
    case 'insufficient_storage':
      return describeFullStorage(failure.missingBytes);
    case 'read_failed':
      return {
        title: "We couldn't read that file",
        advice: 'Download or copy it to this phone first, then choose it again.',
      };
    case 'unsupported_version':
      return {
        title: 'This kit needs a newer Hearthfile',
        advice: 'Update the app, then open the kit again.',
      };
    case 'not_a_kit':
      return {
        title: "This isn't a Family Kit file",
        advice:
          'Look for a name that starts with “family-kit” and ends in “.afterme”. The card shows the whole name.',
      };
    case 'corrupt_file':
      return {
        title: DAMAGED_TITLE,
        advice: failure.isKeyVerified
          ? 'Your card is right, but this copy of the file is damaged. Try another copy.'
          : 'Download the file again, or try another copy.',
      };
    case 'kit_id_mismatch': {
      const date = formatDate(getBuildDate(failure.fileBuiltAt));
      return {
        title: `This card belongs to a different kit (built ${date}).`,
        advice: `That is the date of the file you chose. Look for a file with ${cardKitId?.slice(0, 8)} in its name, or for the card marked Kit ${formatShortKitId(failure.fileKitId)}.`,
      };
    }
    case 'wrong_key': {
      const date = formatDate(getBuildDate(failure.fileBuiltAt));
      const nextStep =
        cardKitId === null ? 'check the key you typed' : 'try another copy of the file';
      return {
        title: DAMAGED_TITLE,
        advice: `This file is Kit ${formatShortKitId(failure.fileKitId)}, built ${date}. If your card says the same, ${nextStep}.`,
      };
    }
  }
}
