// pdf.js loads its worker and data files from URLs by default. build.ts embeds them in the page as
// data blocks whose ids are their paths in pdfjs-dist.
import { PDFWorker, VerbosityLevel } from 'pdfjs-dist/legacy/build/pdf.mjs';

import { getElement } from './dom';

/** pdf.js's warnings quote document content, and a WebView can copy its console to the system log. */
export const VERBOSITY = VerbosityLevel.ERRORS;

function readResource(path: string): Uint8Array {
  return Uint8Array.from(atob(getElement(path).textContent), (byte) => byte.charCodeAt(0));
}

export class CMapReaderFactory {
  async fetch({ name }: { name: string }): Promise<{ cMapData: Uint8Array; isCompressed: true }> {
    return { cMapData: readResource(`cmaps/${name}.bcmap`), isCompressed: true };
  }
}

export class StandardFontDataFactory {
  async fetch({ filename }: { filename: string }): Promise<Uint8Array> {
    return readResource(`standard_fonts/${filename}`);
  }
}

export class WasmFactory {
  async fetch({ filename }: { filename: string }): Promise<Uint8Array> {
    return readResource(`wasm/${filename}`);
  }
}

/** Starts a classic worker: pdf.js's own module worker cannot load in an opaque origin. */
function startWebWorker(source: string): Promise<Worker> {
  return new Promise((resolve, reject) => {
    const worker = new Worker(URL.createObjectURL(new Blob([source], { type: 'text/javascript' })));
    worker.addEventListener('message', () => resolve(worker), { once: true });
    worker.addEventListener('error', reject, { once: true });
  });
}

async function startPdfWorker(): Promise<PDFWorker> {
  const source = getElement('pdf-worker').textContent;
  try {
    return PDFWorker.create({ port: await startWebWorker(source), verbosity: VERBOSITY });
  } catch {
    // Once the worker's script has run in the page, pdf.js parses on the main thread.
    const script = document.createElement('script');
    script.textContent = source;
    document.head.append(script);
    return PDFWorker.create({ verbosity: VERBOSITY });
  }
}

let workerPromise: Promise<PDFWorker> | undefined;

/** Returns the worker that all PDFs of the document share. */
export function getPdfWorker(): Promise<PDFWorker> {
  workerPromise ??= startPdfWorker();
  return workerPromise;
}
