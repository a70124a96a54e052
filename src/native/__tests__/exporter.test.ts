import { Directory, File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import { SystemCalls } from '../../../modules/system-calls';
import { exporter } from '../exporter';
import { resolveFile } from '../filePaths';
import { createFile, resetFileSystem } from './support/fileSystem';
import { createCodedError, describeOn } from './support/platforms';

jest.mock('../../../modules/system-calls', () => jest.requireActual('./support/systemCalls'));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const PATH = 'kits/Family.afterme';
const MIME_TYPE = 'application/octet-stream';
const drive = new Directory('file:///mock/drive/');

async function saveKit() {
  return (await exporter.pickDirectory()).saveFile(PATH, MIME_TYPE);
}

function readDrive() {
  return Object.fromEntries(drive.list().map((file) => [file.name, file.textSync()]));
}

beforeEach(() => {
  resetFileSystem();
  drive.create({ intermediates: true });
  createFile(resolveFile(PATH).uri, 'new kit');
  jest.spyOn(Directory, 'pickDirectoryAsync').mockResolvedValue(drive);
});

test('shares a file by its URI and MIME type', async () => {
  await exporter.shareFile(PATH, MIME_TYPE);
  expect(shareAsync).toHaveBeenCalledWith(resolveFile(PATH).uri, { mimeType: MIME_TYPE });
});

test('returns null when the directory picker is cancelled', async () => {
  const code = Platform.select({
    ios: 'ERR_FILE_PICKING_CANCELLED',
    android: 'ERR_PICKER_CANCELLED',
  });
  Directory.pickDirectoryAsync.mockRejectedValue(createCodedError(code));
  expect(await exporter.pickDirectory()).toBeNull();
});

test('rejects when the directory picker fails', async () => {
  Directory.pickDirectoryAsync.mockRejectedValue(createCodedError('ERR_PICKING_IN_PROGRESS'));
  await expect(exporter.pickDirectory()).rejects.toThrow('ERR_PICKING_IN_PROGRESS');
});

test('saves a file under its own name', async () => {
  await saveKit();
  expect(readDrive()).toEqual({ 'Family.afterme': 'new kit' });
});

test('reads back the bytes on the drive', async () => {
  const savedFile = await saveKit();
  new File(drive, 'Family.afterme').write('damaged');
  await savedFile.copyTo('temporary/check');
  expect(resolveFile('temporary/check').textSync()).toBe('damaged');
});

test('deletes the partial file after a failed save', async () => {
  const lastCallName = Platform.select({ ios: 'syncFile', android: 'copyContent' });
  jest.spyOn(SystemCalls, lastCallName).mockRejectedValue(new Error('EIO'));
  await expect(saveKit()).rejects.toThrow('EIO');
  expect(readDrive()).toEqual({});
});

describe('when the name is in use', () => {
  beforeEach(() => {
    createFile(new File(drive, 'Family.afterme').uri, 'old kit');
    jest
      .spyOn(drive, 'createFile')
      .mockImplementation(() => createFile(new File(drive, 'document-42').uri, ''));
  });

  describeOn('ios', () => {
    test('numbers the new file', async () => {
      await saveKit();
      expect(readDrive()).toEqual({ 'Family.afterme': 'old kit', 'Family (2).afterme': 'new kit' });
    });
  });

  describeOn('android', () => {
    test('writes to the document that the provider created', async () => {
      await saveKit();
      expect(drive.createFile).toHaveBeenCalledWith('Family.afterme', MIME_TYPE);
      expect(readDrive()).toEqual({ 'Family.afterme': 'old kit', 'document-42': 'new kit' });
    });
  });

  test('removeFile deletes only the new file', async () => {
    (await saveKit()).removeFile();
    expect(readDrive()).toEqual({ 'Family.afterme': 'old kit' });
  });
});
