export interface PickedFile {
  /** Meaningful only to the Pickers that returned it. */
  uri: string;
  name: string | null;
  sizeBytes: number | null;
}

/** The system pickers. A cancelled picker resolves to an empty list. */
export interface Pickers {
  /** Offers files of every type, because providers mislabel them. */
  pickFiles(options: { allowsMultiple: boolean }): Promise<PickedFile[]>;
  /** Resolves to the photos in the order of selection. */
  pickPhotos(options: { allowsMultiple: boolean }): Promise<PickedFile[]>;
  capturePhoto(): Promise<PickedFile[]>;
  /** Returns, once, the photos chosen while Android had destroyed the activity. */
  takePendingPhotos(): Promise<PickedFile[]>;
  /** Moves the picker's copy, or copies the user's original, to `path` in the FileStore. */
  importFile(file: PickedFile, path: string): Promise<void>;
  /** Deletes the picker's copy if one exists; never the user's original. */
  discardFile(file: PickedFile): void;
  /** Deletes everything that the picker, image and print libraries left in their caches. */
  clearCaches(): void;
}

export interface ImageConverter {
  /**
   * Writes the image at `sourcePath` to `targetPath` as an upright JPEG. Neither path has an
   * extension. An image whose longer side exceeds `maxDimension` pixels is scaled down to it.
   */
  convertToJpeg(sourcePath: string, targetPath: string, maxDimension: number | null): Promise<void>;
}

/** A file that the app has just written outside its own storage. */
export interface ExternalFile {
  /** Reads the file back into `path` in the FileStore. */
  copyTo(path: string): Promise<void>;
  removeFile(): void;
}

export interface ExternalDirectory {
  /** Copies the FileStore file at `path` here under its own name. Never overwrites a file. */
  saveFile(path: string, mimeType: string): Promise<ExternalFile>;
}

export interface Exporter {
  /** True where the receiving app may still read a shared file after the sheet has closed. */
  readonly isFileReadAfterSharing: boolean;
  /** Resolves when the sheet closes. The system does not report whether anything was shared. */
  shareFile(path: string, mimeType: string): Promise<void>;
  /** Resolves to null when cancelled. */
  pickDirectory(): Promise<ExternalDirectory | null>;
}

export interface Printer {
  /** Opens the print dialog. Resolves whether or not anything was printed. */
  printHtml(html: string): Promise<void>;
  /** Writes a PDF to `path` in the FileStore, on the paper size of the phone's region. */
  writePdf(html: string, path: string): Promise<void>;
}
