import type { DecodedFile, DecodedPage, DecodersByMimeType, EncodedFile } from './decoder';
import { getCanvasContext } from './dom';

async function decodeImage(mimeType: string, { chunks }: EncodedFile): Promise<DecodedFile> {
  let binaryString = '';
  for await (const chunk of chunks) binaryString += chunk;

  // The engine applies EXIF orientation to the natural size and in drawImage.
  const image = new Image();
  await new Promise((resolve, reject) => {
    image.onload = resolve;
    image.onerror = () => reject(new Error(`Cannot decode the file as ${mimeType}`));
    // A data URL stays in memory, whereas Chromium pages large Blobs to disk.
    image.src = `data:${mimeType};base64,${btoa(binaryString)}`;
  });

  const aspectRatio = image.naturalWidth / image.naturalHeight;
  const page: DecodedPage = {
    aspectRatio,
    async render({ canvas, pageWidth, left, top }) {
      const context = getCanvasContext(canvas);
      context.imageSmoothingQuality = 'high';
      context.drawImage(image, -left, -top, pageWidth, pageWidth / aspectRatio);
    },
  };
  return {
    pageCount: 1,
    getPage: async () => page,
    close: async () => image.removeAttribute('src'),
  };
}

export const IMAGE_DECODERS: DecodersByMimeType = new Map(
  ['image/jpeg', 'image/png'].map((mimeType) => [mimeType, (file) => decodeImage(mimeType, file)]),
);
