import { ImageManipulator, SaveFormat, type ImageRef } from 'expo-image-manipulator';

import type { ImageConverter } from '../platform/transfer';
import { moveToStore } from './fileOperations';
import { resolveFile } from './filePaths';
import { classifyWriteError } from './storageErrors';

const JPEG_QUALITY = 0.85;

async function saveJpeg(image: ImageRef, targetPath: string): Promise<void> {
  const { uri } = await image
    .saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY })
    .catch((error: unknown) => {
      throw classifyWriteError(error);
    });
  await moveToStore(uri, targetPath);
}

export const imageConverter: ImageConverter = {
  async convertToJpeg(sourcePath, targetPath, maxDimension) {
    // Both systems detect the format from the content and apply the EXIF orientation.
    const context = ImageManipulator.manipulate(resolveFile(sourcePath).uri);
    let image: ImageRef | undefined;
    let scaledImage: ImageRef | undefined;
    try {
      image = await context.renderAsync();
      const { width, height } = image;
      if (maxDimension !== null && Math.max(width, height) > maxDimension) {
        context.resize(width >= height ? { width: maxDimension } : { height: maxDimension });
        scaledImage = await context.renderAsync();
      }
      await saveJpeg(scaledImage ?? image, targetPath);
    } finally {
      scaledImage?.release();
      image?.release();
      context.release();
    }
  },
};
