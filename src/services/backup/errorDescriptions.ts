import type { BackupErrorCode } from '../../domain/backup';
import type { ErrorDescription } from '../describeError';

export const BACKUP_ERROR_DESCRIPTIONS: Record<BackupErrorCode, ErrorDescription> = {
  offline: {
    title: 'We couldn’t connect',
    advice: 'Check your internet connection, then try again.',
  },
  timeout: { title: 'The connection was too slow', advice: 'Try again, on Wi-Fi if you can.' },
  refused: {
    title: 'We couldn’t confirm your store account',
    advice: 'Check that this phone is signed in to its app store, then try again.',
  },
  server_error: {
    title: 'Backup isn’t available just now',
    advice: 'The problem is at our end. Please try again later.',
  },
  plan_required: {
    title: 'Backup needs a paid plan on this phone',
    advice:
      'Google Play tells us which backup is yours only while you have a plan, so restoring needs one too. If it ends, renew it on the phone that made the backup.',
  },
  quota_exceeded: {
    title: 'Your backup is full',
    advice:
      'It holds up to 12 GB, and includes vaults that you deleted only from this phone. Delete some large documents, or delete the backup and start a new one.',
  },
  version_conflict: {
    title: 'Another phone has made a newer backup',
    advice:
      'We have left it as it is. If you now use the other phone, turn off backup here. To bring its copy here, delete the vault from this phone, then restore.',
  },
  backup_deleted: {
    title: 'Your backup is no longer there',
    advice: 'It was deleted from another phone, or this phone now uses a different store account.',
  },
  other_sheet: {
    title: 'You already have another backup',
    advice:
      'Your store account has a backup with its own recovery sheet. Scan that sheet to restore it and carry on with it, or delete it and start again.',
  },
  missing_backup_key: {
    title: 'This phone has lost its backup key',
    advice:
      'Scan your recovery sheet to carry on. If you no longer have it, delete the backup and start again.',
  },
  damaged_record: {
    title: 'A document or message is damaged',
    advice: 'Repair or delete it, and backup will carry on. Any earlier backup is unchanged.',
  },
  unexpected: {
    title: 'The backup didn’t finish',
    advice: 'Any earlier backup is unchanged. Please try again.',
  },
  no_backup: {
    title: 'We found no backup',
    advice:
      'Check that this phone uses the same store account as your old one. A backup can’t move between iPhone and Android.',
  },
  wrong_sheet: {
    title: 'This sheet doesn’t open your backup',
    advice: 'It may be from an earlier backup. Look for a recovery sheet with a later date.',
  },
  backup_changed: {
    title: 'The backup has just changed',
    advice: 'Another phone may be using it. Please try again.',
  },
  corrupt_backup: {
    title: 'The backup is damaged',
    advice:
      'Try again. If you still have your old phone, delete the backup there and make a new one.',
  },
  unsupported_version: {
    title: 'This backup needs a newer Hearthfile',
    advice: 'Update the app, then try again.',
  },
};

export const SHEET_AS_CARD_DESCRIPTION: ErrorDescription = {
  title: 'This is a backup recovery sheet',
  advice:
    'It moves the owner’s vault to their next phone, and can’t open a kit. Look for a page headed “Family Kit key card”.',
};
