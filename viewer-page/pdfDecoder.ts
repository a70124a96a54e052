import { getDocument, type PDFPageProxy } from 'pdfjs-dist/legacy/build/pdf.mjs';

import { PasswordError, type DecodedFile, type DecodedPage, type EncodedFile } from './decoder';
import { getCanvasContext } from './dom';
import {
  CMapReaderFactory,
  getPdfWorker,
  StandardFontDataFactory,
  VERBOSITY,
  WasmFactory,
} from './pdfResources';

async function readBytes({ sizeBytes, chunks }: EncodedFile): Promise<Uint8Array> {
  const bytes = new Uint8Array(sizeBytes);
  let offset = 0;
  for await (const chunk of chunks) {
    for (let index = 0; index < chunk.length; index++) bytes[offset++] = chunk.charCodeAt(index);
  }
  if (offset !== sizeBytes) throw new Error(`Expected ${sizeBytes} bytes, received ${offset}`);
  return bytes;
}

/** pdf.js skips an image that it cannot decode, and records it as null. */
function hasUndecodableImage(page: PDFPageProxy): boolean {
  return [...page.objs].some(([, data]) => data === null);
}

function isBlank(canvas: HTMLCanvasElement): boolean {
  const { data } = getCanvasContext(canvas).getImageData(0, 0, canvas.width, canvas.height);
  return data.every((channel) => channel === 255);
}

function toDecodedPage(page: PDFPageProxy): DecodedPage {
  const { width, height } = page.getViewport({ scale: 1 });
  return {
    aspectRatio: width / height,
    async render({ canvas, pageWidth, left, top }) {
      const viewport = page.getViewport({
        scale: pageWidth / width,
        offsetX: -left,
        offsetY: -top,
      });
      await page.render({ canvas, viewport }).promise;
    },
    isDamaged: (canvas) => hasUndecodableImage(page) && isBlank(canvas),
    release: () => page.cleanup(),
  };
}

/** Draws to canvases only. Without an annotation layer or scripting, no link or script is active. */
export async function decodePdf(file: EncodedFile): Promise<DecodedFile> {
  const [worker, data] = await Promise.all([getPdfWorker(), readBytes(file)]);
  const loadingTask = getDocument({
    data,
    password: file.password,
    worker,
    CMapReaderFactory,
    StandardFontDataFactory,
    WasmFactory,
    isEvalSupported: false,
    // The embedded standard fonts have the same metrics on every phone.
    useSystemFonts: false,
    verbosity: VERBOSITY,
  });
  try {
    const pdf = await loadingTask.promise;
    return {
      pageCount: pdf.numPages,
      getPage: async (pageIndex) => toDecodedPage(await pdf.getPage(pageIndex + 1)),
      close: () => loadingTask.destroy(),
    };
  } catch (error) {
    await loadingTask.destroy();
    throw error instanceof Error && error.name === 'PasswordException'
      ? new PasswordError()
      : error;
  }
}
