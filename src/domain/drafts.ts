import type { Page } from './pages';

export type RecordKind = 'document' | 'message';

/** The unsaved state of a form. Its ID is that of the record that saving creates or updates. */
export interface Draft<Form> {
  id: string;
  isNew: boolean;
  values: Form;
  /** The values before any editing. */
  savedValues: Form;
}

export type PageSource = 'camera' | 'photos' | 'files';

export interface PageRequest {
  source: PageSource;
  /** The page to replace, or null to append. */
  replacedPageId: string | null;
}

export function hasChangedValues<Form extends object>(values: Form, savedValues: Form): boolean {
  return Object.entries(values).some(([name, value]) => value !== savedValues[name as keyof Form]);
}

export function hasChangedPages(pages: readonly Page[], savedPages: readonly Page[]): boolean {
  return (
    pages.length !== savedPages.length ||
    pages.some((page, index) => page.id !== savedPages[index]?.id)
  );
}
