import { File } from 'expo-file-system';
import { printAsync, printToFileAsync } from 'expo-print';

import { StorageFullError } from '../../platform/storage';
import { resolveFile } from '../filePaths';
import { printer } from '../printer';
import { createFile, resetFileSystem, setFreeBytes } from './support/fileSystem';
import { createCodedError } from './support/platforms';

jest.mock('../../../modules/system-calls', () => jest.requireActual('./support/systemCalls'));
jest.mock('expo-print', () => ({ printAsync: jest.fn(), printToFileAsync: jest.fn() }));

const PATH = 'temporary/shared/Key card.pdf';
const CACHE_URI = 'file:///mock/cache/Print/output.pdf';

beforeEach(() => {
  resetFileSystem();
  printToFileAsync.mockImplementation(async () => createFile(CACHE_URI, 'pdf'));
});

test.each([
  ['en-GB', 595, 842],
  ['ca-ES', 595, 842],
  ['en', 595, 842],
  ['en-US', 612, 792],
  ['zh-Hans-CA', 612, 792],
])(
  'prints for %s on %i × %i points, unscaled and without margins',
  async (locale, width, height) => {
    jest.spyOn(Intl.DateTimeFormat.prototype, 'resolvedOptions').mockReturnValue({ locale });
    await printer.printHtml('html');
    expect(printAsync).toHaveBeenCalledWith({ html: 'html', width, height, textZoom: 100 });
  },
);

test('resolves when the print dialog is dismissed', async () => {
  printAsync.mockRejectedValueOnce(createCodedError('ERR_PRINT_INCOMPLETE'));
  await expect(printer.printHtml('html')).resolves.toBeUndefined();
});

test('rejects when the print job fails', async () => {
  printAsync.mockRejectedValueOnce(createCodedError('ERR_PRINTING_JOB_FAILED'));
  await expect(printer.printHtml('html')).rejects.toThrow('ERR_PRINTING_JOB_FAILED');
});

test("moves the PDF out of the library's cache", async () => {
  await printer.writePdf('html', PATH);
  expect(resolveFile(PATH).textSync()).toBe('pdf');
  expect(new File(CACHE_URI).exists).toBe(false);
});

test('deletes the cached PDF when the move fails', async () => {
  jest.spyOn(File.prototype, 'move').mockRejectedValue(new Error('EIO'));
  await expect(printer.writePdf('html', PATH)).rejects.toThrow('EIO');
  expect(new File(CACHE_URI).exists).toBe(false);
});

test('reports a full disk', async () => {
  printToFileAsync.mockRejectedValue(createCodedError('ERR_PDF_SAVING'));
  setFreeBytes(0);
  await expect(printer.writePdf('html', PATH)).rejects.toThrow(StorageFullError);
});
