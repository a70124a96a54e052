import type { DocumentSummary } from './documents';

export type SortOrder = 'expiry' | 'title' | 'newest';

type Comparator = (first: DocumentSummary, second: DocumentSummary) => number;

const NO_EXPIRY_SORT_KEY = '9999-99-99';
const titleCollator = new Intl.Collator(undefined, { numeric: true });

function compareDates(first: string, second: string): number {
  if (first === second) return 0;
  return first < second ? -1 : 1;
}

const compareTitles: Comparator = (first, second) =>
  titleCollator.compare(first.title, second.title);

const COMPARATORS: Record<SortOrder, Comparator> = {
  title: compareTitles,
  newest: (first, second) => compareDates(second.createdAt, first.createdAt),
  expiry: (first, second) =>
    compareDates(first.expiryDate ?? NO_EXPIRY_SORT_KEY, second.expiryDate ?? NO_EXPIRY_SORT_KEY) ||
    compareTitles(first, second),
};

export function sortDocuments(
  documents: readonly DocumentSummary[],
  order: SortOrder,
): DocumentSummary[] {
  return [...documents].sort(COMPARATORS[order]);
}
