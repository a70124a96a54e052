import { z } from 'zod';

import type { CalendarDate } from '../utils/dates';
import { truncateText } from '../utils/text';
import { CATEGORY_IDS, type CategoryId } from './categories';
import type { Page } from './pages';
import { createTextSchema } from './textSchema';

const MAX_TITLE_CHARACTERS = 80;

export const REVIEW_INTERVALS_MONTHS = [6, 12, 24] as const;

const categorySchema = z.enum(CATEGORY_IDS, 'Choose a category.');

export const documentFormSchema = z.object({
  title: createTextSchema(MAX_TITLE_CHARACTERS, 'Give the document a title.'),
  category: categorySchema.nullable().pipe(categorySchema),
  expiryDate: z.iso.date('Choose a valid date.').nullable(),
  reviewIntervalMonths: z.literal(REVIEW_INTERVALS_MONTHS).nullable(),
  originalLocation: createTextSchema(200),
  notes: createTextSchema(2000),
});

/** The form while it is being filled in. */
export type DocumentForm = z.input<typeof documentFormSchema>;
export type DocumentFields = z.output<typeof documentFormSchema>;

/** What a list row shows. Only the title needs decrypting. */
export interface DocumentSummary {
  id: string;
  title: string;
  category: CategoryId;
  expiryDate: CalendarDate | null;
  reviewIntervalMonths: DocumentFields['reviewIntervalMonths'];
  lastReviewedAt: string;
  createdAt: string;
  pageCount: number;
  pdfCount: number;
}

export interface VaultDocument extends DocumentSummary, DocumentFields {
  pages: Page[];
  /** True when a text field fails authentication and shows a substitute. */
  hasDamagedText: boolean;
}

export function createEmptyDocumentForm(category: CategoryId | null): DocumentForm {
  return {
    title: '',
    category,
    expiryDate: null,
    reviewIntervalMonths: null,
    originalLocation: '',
    notes: '',
  };
}

/** "last_will-2026-03-01.PDF" becomes "Last will 2026-03-01". */
export function suggestTitle(fileName: string): string {
  const stem = fileName.replace(/\.[a-z][a-z0-9]{1,3}$/i, '');
  const separators = stem.includes(' ') ? /_/g : /_|(?<!\d)-|-(?!\d)/g;
  const words = stem.replace(separators, ' ').replace(/\s+/g, ' ').trim().normalize('NFC');
  return truncateText(words.charAt(0).toUpperCase() + words.slice(1), MAX_TITLE_CHARACTERS);
}
