import { toCalendarDate, type CalendarDate } from './dates';

function createDateFormatter(options: Intl.DateTimeFormatOptions): (date: CalendarDate) => string {
  const formatter = new Intl.DateTimeFormat(undefined, { ...options, timeZone: 'UTC' });
  return (date) => formatter.format(new Date(`${date}T12:00:00Z`));
}

/** "8 Jan 2027" in British English. */
export const formatDate = createDateFormatter({ day: 'numeric', month: 'short', year: 'numeric' });
/** "8 January 2027" in British English. */
export const formatLongDate = createDateFormatter({
  day: 'numeric',
  month: 'long',
  year: 'numeric',
});
/** "8 Jan" in British English. */
export const formatDayAndMonth = createDateFormatter({ day: 'numeric', month: 'short' });

/** Formats the day of an ISO 8601 timestamp in the phone's time zone. */
export function formatTimestamp(timestamp: string): string {
  return formatDate(toCalendarDate(new Date(timestamp)));
}

export function formatExpiry(expiryDate: CalendarDate, today: CalendarDate): string {
  return `${expiryDate < today ? 'Expired' : 'Expires'} ${formatDate(expiryDate)}`;
}

export function formatHour(hour: number): string {
  return new Date(2000, 0, 1, hour).toLocaleTimeString(undefined, {
    hour: 'numeric',
    minute: '2-digit',
  });
}

/** "1 document" or "2,000 documents". `noun` must have a regular plural. */
export function formatCount(count: number, noun: string): string {
  return `${count.toLocaleString()} ${noun}${count === 1 ? '' : 's'}`;
}

/** "A, B and C". */
export function formatList(items: readonly string[], conjunction: 'and' | 'or'): string {
  if (items.length < 2) return items.join('');
  return `${items.slice(0, -1).join(', ')} ${conjunction} ${items[items.length - 1]}`;
}

export function formatByteSize(sizeBytes: number): string {
  const kilobytes = sizeBytes / 1024;
  const megabytes = kilobytes / 1024;
  if (kilobytes < 1000) return `${Math.ceil(kilobytes)} KB`;
  if (megabytes < 10) return `${Number(megabytes.toFixed(1))} MB`;
  if (megabytes < 1000) return `${Math.round(megabytes)} MB`;
  return `${Number((megabytes / 1024).toFixed(1))} GB`;
}
