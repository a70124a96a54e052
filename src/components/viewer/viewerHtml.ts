import type { FileMetadata } from './protocol';
import { getImageViewerHtml, getPdfViewerHtml } from './viewerHtml.generated';

/** Returns the page with pdf.js, which is about 5 MB, only if `files` contains a PDF. */
export function getViewerHtml(files: readonly FileMetadata[]): string {
  const hasPdf = files.some((file) => file.mimeType === 'application/pdf');
  return hasPdf ? getPdfViewerHtml() : getImageViewerHtml();
}
