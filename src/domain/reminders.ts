import { addDays } from 'date-fns/addDays';
import { setHours } from 'date-fns/setHours';

import type { ScheduledNotification } from '../platform/device';
import { parseCalendarDate, toCalendarDate, type CalendarDate } from '../utils/dates';
import { getReviewDeadline, type FreshnessFields } from './freshness';
import { getAgeLimitDate, type KitRecord } from './kitRecords';

/** Android's documented limit; iOS allows 64. */
const MAX_REMINDER_COUNT = 50;

export interface DocumentDates extends FreshnessFields {
  id: string;
  vaultId: string;
}

type KitAge = Pick<KitRecord, 'id' | 'vaultId' | 'builtAt' | 'staleAt'>;

export interface ReminderTarget {
  kind: 'document' | 'kit';
  vaultId: string;
  recordId: string;
}

/** The ID holds the time, so a reminder that moves is a different reminder. */
function formatReminderId({ kind, vaultId, recordId }: ReminderTarget, occasion: string): string {
  return [kind, vaultId, recordId, occasion].join('_');
}

export function parseReminderId(reminderId: string): ReminderTarget | null {
  const [kind, vaultId, recordId] = reminderId.split('_');
  return (kind === 'document' || kind === 'kit') && vaultId && recordId
    ? { kind, vaultId, recordId }
    : null;
}

function getTimestamp(date: CalendarDate, dayOffset: number, hour: number): number {
  return setHours(addDays(parseCalendarDate(date), dayOffset), hour).getTime();
}

function createDocumentReminders(dates: DocumentDates, hour: number): ScheduledNotification[] {
  const { id, vaultId, expiryDate } = dates;
  const occasions = [
    { date: expiryDate, dayOffset: -30, title: 'A document expires in 30 days' },
    { date: expiryDate, dayOffset: -1, title: 'A document expires tomorrow' },
    { date: getReviewDeadline(dates), dayOffset: 1, title: 'A document is due for review' },
  ];
  return occasions.flatMap(({ date, dayOffset, title }) => {
    if (date === null) return [];
    const timestamp = getTimestamp(date, dayOffset, hour);
    return {
      id: formatReminderId(
        { kind: 'document', vaultId, recordId: id },
        `${timestamp}_${dayOffset}`,
      ),
      title,
      body: 'Open Hearthfile to see which one.',
      timestamp,
    };
  });
}

/** Returns the first reminder hour at which the kit is out of date. */
function getKitReminderTimestamp(kit: KitAge, hour: number): number {
  const ageLimitTimestamp = getTimestamp(getAgeLimitDate(kit), 0, hour);
  if (kit.staleAt === null) return ageLimitTimestamp;
  const staleAt = new Date(kit.staleAt);
  const staleDate = toCalendarDate(staleAt);
  const dayOffset = getTimestamp(staleDate, 0, hour) > staleAt.getTime() ? 0 : 1;
  return Math.min(getTimestamp(staleDate, dayOffset, hour), ageLimitTimestamp);
}

function createKitReminder(kit: KitAge, hour: number): ScheduledNotification {
  const timestamp = getKitReminderTimestamp(kit, hour);
  return {
    id: formatReminderId({ kind: 'kit', vaultId: kit.vaultId, recordId: kit.id }, `${timestamp}`),
    title: 'Kit out of date – rebuild',
    body: 'Build a new Family Kit so that your family has your latest papers.',
    timestamp,
  };
}

export interface ReminderSources {
  documents: readonly DocumentDates[];
  /** The latest kit of each vault. */
  kits: readonly KitAge[];
  reminderHour: number;
}

/** Returns the earliest future reminders. Their text never names a document. */
export function deriveReminders(
  { documents, kits, reminderHour }: ReminderSources,
  now: Date,
): ScheduledNotification[] {
  return [
    ...documents.flatMap((dates) => createDocumentReminders(dates, reminderHour)),
    ...kits.map((kit) => createKitReminder(kit, reminderHour)),
  ]
    .filter((reminder) => reminder.timestamp > now.getTime())
    .sort((first, second) => first.timestamp - second.timestamp)
    .slice(0, MAX_REMINDER_COUNT);
}
