import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import {
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  UIImagePickerPreferredAssetRepresentationMode,
  type ImagePickerOptions,
  type ImagePickerResult,
} from 'expo-image-picker';

import type { PickedFile, Pickers } from '../platform/transfer';
import { copyToStore, deleteIfExists, moveToStore } from './fileOperations';
import { clearCaches, isPickerCopy } from './pickerCaches';

/** A quality of 1 skips the library's recompression. */
const PHOTO_OPTIONS: ImagePickerOptions = { mediaTypes: ['images'], quality: 1 };

function toPickedPhotos(result: ImagePickerResult): PickedFile[] {
  if (result.canceled) return [];
  return result.assets.map(({ uri, fileName }) => ({
    uri,
    name: fileName ?? null,
    // On Android, the asset's fileSize describes the original, which can differ from the copy.
    sizeBytes: isPickerCopy(uri) ? new File(uri).size : null,
  }));
}

export const pickers: Pickers = {
  async pickFiles({ allowsMultiple }) {
    const result = await getDocumentAsync({
      type: '*/*',
      multiple: allowsMultiple,
      copyToCacheDirectory: false,
    });
    if (result.canceled) return [];
    return result.assets.map(({ uri, name, size }) => ({ uri, name, sizeBytes: size ?? null }));
  },

  async pickPhotos({ allowsMultiple }) {
    const result = await launchImageLibraryAsync({
      ...PHOTO_OPTIONS,
      allowsMultipleSelection: allowsMultiple,
      orderedSelection: true,
      preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Compatible,
    });
    return toPickedPhotos(result);
  },

  capturePhoto: async () => toPickedPhotos(await launchCameraAsync(PHOTO_OPTIONS)),

  async takePendingPhotos() {
    const result = await getPendingResultAsync();
    if (!result) return [];
    if ('code' in result) throw new Error(`The pending picker failed: ${result.code}`);
    return toPickedPhotos(result);
  },

  importFile: ({ uri }, path) =>
    isPickerCopy(uri) ? moveToStore(uri, path) : copyToStore(uri, path),

  discardFile({ uri }) {
    if (isPickerCopy(uri)) deleteIfExists(new File(uri));
  },

  clearCaches,
};
