import type { CalendarDate } from '../utils/dates';

/** The header fields that identify a kit. They are readable without the key. */
export interface KitIdentity {
  /** Lower-case UUID v4. */
  kitId: string;
  /** ISO 8601 with the owner's UTC offset. */
  builtAt: string;
  vaultName: string;
}

/** "3F9A-2C71". */
export function formatShortKitId(kitId: string): string {
  return `${kitId.slice(0, 4)}-${kitId.slice(4, 8)}`.toUpperCase();
}

/** Returns the owner's date, so that the card, the file name and the app agree in any time zone. */
export function getBuildDate(builtAt: string): CalendarDate {
  return builtAt.slice(0, 'YYYY-MM-DD'.length);
}

export function getKitFileName({ kitId, builtAt }: Pick<KitIdentity, 'kitId' | 'builtAt'>): string {
  return `family-kit-${getBuildDate(builtAt)}-${kitId.slice(0, 8)}.afterme`;
}
