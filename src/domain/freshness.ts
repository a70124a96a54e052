import { addMonths } from 'date-fns/addMonths';

import { countDaysBetween, toCalendarDate, type CalendarDate } from '../utils/dates';
import type { DocumentSummary } from './documents';

export const EXPIRING_WITHIN_DAYS = 30;

export type Freshness = 'current' | 'review' | 'expiring' | 'expired';

export type FreshnessFields = Pick<
  DocumentSummary,
  'expiryDate' | 'reviewIntervalMonths' | 'lastReviewedAt'
>;

/** Returns the last day before a review is due, or null when the document needs no reviews. */
export function getReviewDeadline({
  reviewIntervalMonths,
  lastReviewedAt,
}: FreshnessFields): CalendarDate | null {
  if (reviewIntervalMonths === null) return null;
  return toCalendarDate(addMonths(new Date(lastReviewedAt), reviewIntervalMonths));
}

export function getFreshness(fields: FreshnessFields, today: CalendarDate): Freshness {
  const { expiryDate } = fields;
  if (expiryDate !== null) {
    if (expiryDate < today) return 'expired';
    if (countDaysBetween(today, expiryDate) <= EXPIRING_WITHIN_DAYS) return 'expiring';
  }
  const reviewDeadline = getReviewDeadline(fields);
  return reviewDeadline !== null && reviewDeadline < today ? 'review' : 'current';
}
