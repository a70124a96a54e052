import type { FileStore } from '../../src/platform/storage';
import type { ImageConverter, Printer } from '../../src/platform/transfer';
import { collectBytes, readFileChunks, writeFile } from '../../src/utils/streams';
import type { ChooseFiles, NamedBytes } from '../stand-ins/simulatedTransfer';

async function readBody(body: Blob | Response): Promise<Uint8Array> {
  return new Uint8Array(await body.arrayBuffer());
}

export const chooseFiles: ChooseFiles = async ({ isImageOnly, allowsMultiple }) => {
  const input = Object.assign(document.createElement('input'), {
    type: 'file',
    hidden: true,
    multiple: allowsMultiple,
    accept: isImageOnly ? 'image/*' : '',
  });
  document.body.append(input);
  await new Promise((resolve) => {
    input.onchange = resolve;
    input.oncancel = resolve;
    input.click();
  });
  input.remove();
  return Promise.all(
    [...(input.files ?? [])].map(async (file) => ({
      name: file.name,
      bytes: await readBody(file),
    })),
  );
};

export function downloadFile({ name, bytes }: NamedBytes): void {
  const href = URL.createObjectURL(
    new Blob([new Uint8Array(bytes)], { type: 'application/octet-stream' }),
  );
  Object.assign(document.createElement('a'), { href, download: name }).click();
  URL.revokeObjectURL(href);
}

/** Chromium cannot decode HEIC, so there such a file is rejected as it is on an old phone. */
export function createBrowserImageConverter(files: FileStore): ImageConverter {
  return {
    async convertToJpeg(sourcePath, targetPath, maxDimension) {
      const sourceBytes = await collectBytes(readFileChunks(files, sourcePath));
      const image = await createImageBitmap(new Blob([new Uint8Array(sourceBytes)]));
      const scale = Math.min(1, (maxDimension ?? Infinity) / Math.max(image.width, image.height));
      const canvas = new OffscreenCanvas(
        Math.round(image.width * scale),
        Math.round(image.height * scale),
      );
      canvas.getContext('2d')?.drawImage(image, 0, 0, canvas.width, canvas.height);
      await writeFile(files, targetPath, [
        await readBody(await canvas.convertToBlob({ type: 'image/jpeg', quality: 0.85 })),
      ]);
    },
  };
}

export function createBrowserPrinter(files: FileStore, serverUrl: string): Printer {
  return {
    async printHtml(html) {
      const frame = Object.assign(document.createElement('iframe'), { srcdoc: html, hidden: true });
      await new Promise((resolve) => {
        frame.onload = resolve;
        document.body.append(frame);
      });
      frame.contentWindow?.addEventListener('afterprint', () => frame.remove());
      frame.contentWindow?.print();
    },
    // A page cannot write a PDF, so the development server does it with Chromium.
    async writePdf(html, path) {
      const response = await fetch(`${serverUrl}/preview/pdf`, { method: 'POST', body: html });
      if (!response.ok) throw new Error(`PDF rendering failed: status=${response.status}`);
      await writeFile(files, path, [await readBody(response)]);
    },
  };
}
