import type { Platform } from '../../platform';
import { toCalendarDate } from '../../utils/dates';
import { savePdf } from '../export/saveFile';
import { getBackupKey } from './backupKey';
import { enableBackup } from './manageBackup';
import { encodeRecoveryKey, isStartOfKey } from './recoveryKey';
import { renderSheetHtml } from './sheetHtml';

async function renderSheet(platform: Platform): Promise<string> {
  return renderSheetHtml({
    recoveryKey: encodeRecoveryKey(platform.crypto, await getBackupKey(platform)),
    storeName: platform.billing.storeName,
    printDate: toCalendarDate(platform.clock.getNow()),
  });
}

export async function printSheet(platform: Platform): Promise<void> {
  await platform.printer.printHtml(await renderSheet(platform));
}

export async function saveSheetPdf(platform: Platform): Promise<void> {
  await savePdf(platform, await renderSheet(platform), 'Hearthfile recovery sheet.pdf');
}

/** Switches backup on if `typedText` is the start of the sheet's key. Returns whether it is. */
export async function confirmSheet(platform: Platform, typedText: string): Promise<boolean> {
  const isConfirmed = isStartOfKey(await getBackupKey(platform), typedText);
  if (isConfirmed) await enableBackup(platform.database);
  return isConfirmed;
}
