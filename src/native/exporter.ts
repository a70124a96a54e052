import { Directory } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import type { Exporter } from '../platform/transfer';
import { hasErrorCode } from './errors';
import { createExternalDirectory } from './externalDirectory';
import { resolveFile } from './filePaths';

/** The codes on iOS and on Android. */
const CANCELLATION_CODES = ['ERR_FILE_PICKING_CANCELLED', 'ERR_PICKER_CANCELLED'];

export const exporter: Exporter = {
  isFileReadAfterSharing: Platform.OS === 'android',

  shareFile: async (path, mimeType) => shareAsync(resolveFile(path).uri, { mimeType }),

  async pickDirectory() {
    try {
      return createExternalDirectory(await Directory.pickDirectoryAsync());
    } catch (error) {
      if (hasErrorCode(error, CANCELLATION_CODES)) return null;
      throw error;
    }
  },
};
