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
