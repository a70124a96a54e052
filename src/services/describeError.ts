import { NewerSchemaError } from '../db/migrate';
import { BackupError } from '../domain/backup';
import { MAX_VAULT_COUNT, PlanLimitError, VaultLimitError } from '../domain/plans';
import { StorageFullError } from '../platform/storage';
import { DecryptionError } from '../security/records';
import { formatByteSize } from '../utils/format';
import { CancelledError } from '../utils/scheduling';
import { BACKUP_ERROR_DESCRIPTIONS } from './backup/errorDescriptions';
import { UnbuildableVaultError } from './familyKit/buildFamilyKit';
import { KitFileMissingError, SavedCopyMismatchError } from './familyKit/handOver';
import { AuthenticationError } from './lock/unlock';
import { DamagedRecordError, RecordNotFoundError } from './recordErrors';

/** What happened and what to do next, in the user's words. */
export interface ErrorDescription {
  title: string;
  advice: string;
}

export const NO_PASSCODE_DESCRIPTION: ErrorDescription = {
  title: 'This phone needs a passcode',
  advice:
    'Hearthfile uses your phone’s own lock. Open the phone’s Settings, look for “Passcode” or “Screen lock”, set one and come back.',
};

export function describeFullStorage(missingBytes: number | null): ErrorDescription {
  const amount = missingBytes === null ? 'some space' : `about ${formatByteSize(missingBytes)}`;
  return { title: 'Not enough space', advice: `Free up ${amount} on this phone, then try again.` };
}

/** True when the user chose to stop, so there is nothing to report. */
export function isCancellation(error: unknown): boolean {
  return (
    error instanceof CancelledError ||
    (error instanceof AuthenticationError && error.result === 'cancelled')
  );
}

function describeKitError(error: unknown): ErrorDescription | null {
  if (error instanceof DamagedRecordError) {
    return {
      title: `“${error.record.title}” is damaged`,
      advice: `Repair or delete that ${error.kind}, then build the kit again.`,
    };
  }
  if (error instanceof UnbuildableVaultError) {
    return error.reason === 'empty'
      ? { title: 'Your vault is empty', advice: 'Add a document or a message, then build the kit.' }
      : {
          title: 'This vault is too large for one kit',
          advice:
            'A kit holds up to 2 GB. Keep some documents in a second vault, and build a kit for each.',
        };
  }
  if (error instanceof SavedCopyMismatchError) {
    return {
      title: 'The saved copy was faulty',
      advice: 'We checked it and removed it. Try again, or choose another place.',
    };
  }
  if (error instanceof KitFileMissingError) {
    return {
      title: 'This file is no longer on the phone',
      advice: 'Rebuild the kit to get a new file and card.',
    };
  }
  return null;
}

export function describeError(error: unknown): ErrorDescription {
  if (error instanceof StorageFullError) return describeFullStorage(error.missingBytes);
  if (error instanceof BackupError) return BACKUP_ERROR_DESCRIPTIONS[error.code];
  if (error instanceof AuthenticationError) {
    return error.result === 'noPasscode'
      ? NO_PASSCODE_DESCRIPTION
      : {
          title: 'We couldn’t confirm it’s you',
          advice: 'Try again. You can also use your phone’s passcode.',
        };
  }
  if (error instanceof PlanLimitError) {
    return { title: 'This needs a paid plan', advice: 'You can choose one in Settings.' };
  }
  if (error instanceof VaultLimitError) {
    return {
      title: `You already have ${MAX_VAULT_COUNT} vaults`,
      advice: 'Delete one in Settings to make room for another.',
    };
  }
  if (error instanceof DecryptionError) {
    return {
      title: 'Part of this is damaged',
      advice: 'It can’t be read from this phone. Replace it with a fresh copy.',
    };
  }
  if (error instanceof RecordNotFoundError) {
    return {
      title: 'This is no longer in your vault',
      advice: 'It may have been deleted. Go back to carry on.',
    };
  }
  if (error instanceof NewerSchemaError) {
    return {
      title: 'Your vault needs a newer Hearthfile',
      advice: 'Update the app. Your documents are safe.',
    };
  }
  return (
    describeKitError(error) ?? {
      title: 'That didn’t work',
      advice: 'Nothing you saved has been lost. Please try again.',
    }
  );
}
