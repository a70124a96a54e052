export const MAX_PAGE_SIZE_BYTES = 50 * 1024 * 1024;

export const PAGE_EXTENSIONS = {
  'application/pdf': 'pdf',
  'image/jpeg': 'jpg',
  'image/png': 'png',
} as const;

export type PageMimeType = keyof typeof PAGE_EXTENSIONS;

/** One encrypted file of a document: an image, or a PDF of any length. */
export interface Page {
  id: string;
  mimeType: PageMimeType;
  ivB64: string;
  /** FileStore path of `ciphertext || tag`. */
  path: string;
  /** Size of the plaintext. */
  sizeBytes: number;
}

export function isPageMimeType(mimeType: string): mimeType is PageMimeType {
  return Object.keys(PAGE_EXTENSIONS).includes(mimeType);
}

export function getTotalSize(pages: readonly { sizeBytes: number }[]): number {
  return pages.reduce((totalBytes, page) => totalBytes + page.sizeBytes, 0);
}

/** Returns the paths of the `previousPages` that are not among `remainingPages`. */
export function getRemovedPaths(
  previousPages: readonly Page[],
  remainingPages: readonly Page[],
): string[] {
  const remainingPaths = new Set(remainingPages.map((page) => page.path));
  return previousPages.map((page) => page.path).filter((path) => !remainingPaths.has(path));
}

export function countPdfs(pages: readonly { mimeType: string }[]): number {
  return pages.filter((page) => page.mimeType === 'application/pdf').length;
}
