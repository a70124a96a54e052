import { printAsync, printToFileAsync, type FilePrintOptions } from 'expo-print';

import type { Printer } from '../platform/transfer';
import { hasErrorCode } from './errors';
import { moveToStore } from './fileOperations';
import { classifyWriteError } from './storageErrors';

const A4_POINTS = { width: 595, height: 842 };
const LETTER_POINTS = { width: 612, height: 792 };
const LETTER_REGION_PATTERN = /-(BZ|CA|CL|CO|CR|GT|MX|NI|PA|PH|PR|SV|US|VE)\b/;

/** iOS rejects with this code when the dialog is dismissed. */
const CANCELLATION_CODES = ['ERR_PRINT_INCOMPLETE'];

function createPrintOptions(html: string): FilePrintOptions {
  const { locale } = new Intl.DateTimeFormat().resolvedOptions();
  const paperSize = LETTER_REGION_PATTERN.test(locale) ? LETTER_POINTS : A4_POINTS;
  // Without textZoom, Android applies the system font scale and the content overflows its page.
  return { html, ...paperSize, textZoom: 100 };
}

export const printer: Printer = {
  async printHtml(html) {
    try {
      await printAsync(createPrintOptions(html));
    } catch (error) {
      if (!hasErrorCode(error, CANCELLATION_CODES)) throw error;
    }
  },

  async writePdf(html, path) {
    const { uri } = await printToFileAsync(createPrintOptions(html)).catch((error: unknown) => {
      throw classifyWriteError(error);
    });
    await moveToStore(uri, path);
  },
};
