import type { SortOrder } from './sorting';

export const AUTO_LOCK_DELAYS_SECONDS = [5, 15, 30, 60] as const;

export type Appearance = 'system' | 'light' | 'dark';

export interface Settings {
  /** Local hour, 0 to 23. */
  reminderHour: number;
  autoLockSeconds: number;
  appearance: Appearance;
  sortOrder: SortOrder;
  /** When the app showed the notification permission prompt, which it does once. */
  notificationsRequestedAt: string | null;
}
