import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';

/** A day in no particular time zone, as `YYYY-MM-DD`. These strings sort chronologically. */
export type CalendarDate = string;

/** Returns the day of `instant` in the phone's time zone. */
export function toCalendarDate(instant: Date): CalendarDate {
  return lightFormat(instant, 'yyyy-MM-dd');
}

/** Returns local noon, which no daylight-saving change moves into another day. */
export function parseCalendarDate(date: CalendarDate): Date {
  return parseISO(`${date}T12:00:00`);
}

export function addCalendarDays(date: CalendarDate, dayCount: number): CalendarDate {
  return toCalendarDate(addDays(parseCalendarDate(date), dayCount));
}

export function countDaysBetween(startDate: CalendarDate, endDate: CalendarDate): number {
  return differenceInCalendarDays(parseCalendarDate(endDate), parseCalendarDate(startDate));
}
