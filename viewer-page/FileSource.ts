import type { FileMetadata } from '../src/components/viewer/protocol';
import type { DecodedFile, Decoder } from './decoder';
import { readFile } from './host';

export class UnsupportedFileError extends Error {}

/** One file of the document. Its content is in memory only between `open` and `close`. */
export class FileSource {
  password?: string;
  private decodedFile?: DecodedFile;

  constructor(
    readonly index: number,
    readonly metadata: FileMetadata,
    private readonly decode: Decoder | undefined,
  ) {}

  async open(isCancelled: () => boolean): Promise<DecodedFile> {
    if (!this.decode) throw new UnsupportedFileError(`No decoder for ${this.metadata.mimeType}`);
    this.decodedFile ??= await this.decode({
      sizeBytes: this.metadata.sizeBytes,
      chunks: readFile(this.index, isCancelled),
      password: this.password,
    });
    return this.decodedFile;
  }

  async close(): Promise<void> {
    await this.decodedFile?.close();
    this.decodedFile = undefined;
  }
}
