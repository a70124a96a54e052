import { addCalendarDays, type CalendarDate } from '../utils/dates';
import type { RecordKind } from './drafts';

const STALE_CHANGE_COUNT = 3;
const STALE_AGE_DAYS = 180;

export interface VaultChange {
  id: string;
  vaultId: string;
  kind: 'add' | 'edit' | 'delete' | 'fileReplace';
  subject: RecordKind;
  at: string;
}

/** The latest kit of a vault. */
export interface KitRecord {
  /** The kit ID. */
  id: string;
  vaultId: string;
  /** The vault's name at the build, as the file and the card show it. */
  vaultName: string;
  /** ISO 8601 with the owner's UTC offset. */
  builtAt: string;
  docCount: number;
  messageCount: number;
  changesSince: number;
  /** When a change made the kit out of date. */
  staleAt: string | null;
  fileSha256: string;
  fileSizeBytes: number;
  /** The directory that holds the app's copy of the file, until the vault changes. */
  fileDirectory: string | null;
  /** The kit key under the vault key. */
  keyCipher: Uint8Array;
  /** `verified` by reading the copy back, or `confirmed` by the owner after sharing. */
  fileSaveStatus: 'unsaved' | 'confirmed' | 'verified';
  cardPrintedAt: string | null;
  testedAt: string | null;
}

export function applyChange(kit: KitRecord, change: VaultChange): KitRecord {
  const changesSince = kit.changesSince + 1;
  const isDocumentDeletion = change.kind === 'delete' && change.subject === 'document';
  const isStale = changesSince >= STALE_CHANGE_COUNT || isDocumentDeletion;
  return {
    ...kit,
    changesSince,
    staleAt: kit.staleAt ?? (isStale ? change.at : null),
    fileDirectory: null,
  };
}

/** Returns the day on which age alone makes the kit out of date. */
export function getAgeLimitDate(kit: Pick<KitRecord, 'builtAt'>): CalendarDate {
  return addCalendarDays(kit.builtAt.slice(0, 10), STALE_AGE_DAYS);
}

function isKitStale(kit: KitRecord, today: CalendarDate): boolean {
  return kit.staleAt !== null || today >= getAgeLimitDate(kit);
}

/** `unsavable` means that the vault changed before the file was saved anywhere. */
export type KitStatus = 'stale' | 'unsavable' | 'unfinished' | 'ready';

export function getKitStatus(kit: KitRecord, today: CalendarDate): KitStatus {
  if (isKitStale(kit, today)) return 'stale';
  if (kit.fileSaveStatus === 'unsaved')
    return kit.fileDirectory === null ? 'unsavable' : 'unfinished';
  return kit.cardPrintedAt === null ? 'unfinished' : 'ready';
}

/** Someone else's kit, re-encrypted under a key in this phone's keystore. */
export interface KeptKit {
  id: string;
  kitId: string;
  vaultName: string;
  builtAt: string;
  keyRef: string;
  path: string;
}
