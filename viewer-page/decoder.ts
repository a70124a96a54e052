/** A canvas that covers part of a page. All lengths are in the canvas's pixels. */
export interface RenderTarget {
  canvas: HTMLCanvasElement;
  pageWidth: number;
  /** Position of the canvas on the page. */
  left: number;
  top: number;
}

export interface DecodedPage {
  /** Width divided by height, after rotation. */
  aspectRatio: number;
  render(target: RenderTarget): Promise<void>;
  /** Detects a failure that `render` did not report, given the canvas of the whole page. */
  isDamaged?(canvas: HTMLCanvasElement): boolean;
  /** Frees what `render` has cached. */
  release?(): void;
}

export interface DecodedFile {
  pageCount: number;
  getPage(pageIndex: number): Promise<DecodedPage>;
  close(): Promise<void>;
}

export interface EncodedFile {
  sizeBytes: number;
  /** Binary strings. A decoder reads to the end, which authenticates them, before parsing any. */
  chunks: AsyncIterable<string>;
  password?: string;
}

/** Rejects with PasswordError if `file.password` is missing or incorrect. */
export type Decoder = (file: EncodedFile) => Promise<DecodedFile>;

export type DecodersByMimeType = ReadonlyMap<string, Decoder>;

export class PasswordError extends Error {}
