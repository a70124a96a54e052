import { addMonths } from 'date-fns/addMonths';

import { countDaysBetween, toCalendarDate, type CalendarDate } from '../utils/dates';
import type { DocumentSummary } from './documents';

export const EXPIRING_WITHIN_DAYS = 30;

export type Freshness = 'current' | 'review' | 'expiring' | 'expired';

type FreshnessFields = Pick<
  DocumentSummary,
  'expiryDate' | 'reviewIntervalMonths' | 'lastReviewedAt'
>;

export function getFreshness(
  { expiryDate, reviewIntervalMonths, lastReviewedAt }: FreshnessFields,
  today: CalendarDate,
): Freshness {
  if (expiryDate !== null) {
    if (expiryDate < today) return 'expired';
    if (countDaysBetween(today, expiryDate) <= EXPIRING_WITHIN_DAYS) return 'expiring';
  }
  if (reviewIntervalMonths !== null) {
    const reviewDate = toCalendarDate(addMonths(new Date(lastReviewedAt), reviewIntervalMonths));
    if (reviewDate < today) return 'review';
  }
  return 'current';
}
