import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import {
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
} from 'expo-image-picker';
import { Platform } from 'react-native';

import { SystemCalls } from '../../../modules/system-calls';
import { StorageFullError } from '../../platform/storage';
import { resolveFile } from '../filePaths';
import { pickers } from '../pickers';
import { createFile, resetFileSystem, setFreeBytes } from './support/fileSystem';
import { describeOn } from './support/platforms';

jest.mock('../../../modules/system-calls', () => jest.requireActual('./support/systemCalls'));
jest.mock('expo-document-picker');
jest.mock('expo-image-picker');

const PATH = 'temporary/imports/file';
const CANCELLED_RESULT = { canceled: true, assets: null };
const PHOTO_URI = 'file:///mock/cache/ImagePicker/photo.jpg';
const INBOX_URI = 'file:///mock/tmp/app.hearthfile.vault-Inbox/will.pdf';
const COPY_URIS = Platform.select({
  ios: [PHOTO_URI, INBOX_URI, INBOX_URI.replace('///', '///private/')],
  android: [PHOTO_URI],
});
const ORIGINAL_URIS = [
  'content://provider/document/12',
  'file:///storage/Download/will.pdf',
  'file:///mock/cache-of-another-app/will.pdf',
];

beforeEach(resetFileSystem);

test('picks files of any type without copying them to the cache', async () => {
  getDocumentAsync.mockResolvedValue({
    canceled: false,
    assets: [{ uri: 'uri', name: 'a.afterme' }],
  });
  expect(await pickers.pickFiles({ allowsMultiple: true })).toEqual([
    { uri: 'uri', name: 'a.afterme', sizeBytes: null },
  ]);
  expect(getDocumentAsync).toHaveBeenCalledWith({
    type: '*/*',
    multiple: true,
    copyToCacheDirectory: false,
  });
});

test('returns photos in the order of selection', async () => {
  launchImageLibraryAsync.mockResolvedValue({
    canceled: false,
    assets: [{ uri: 'b', fileName: 'b.jpg' }, { uri: 'a' }],
  });
  expect(await pickers.pickPhotos({ allowsMultiple: true })).toEqual([
    { uri: 'b', name: 'b.jpg', sizeBytes: null },
    { uri: 'a', name: null, sizeBytes: null },
  ]);
  expect(launchImageLibraryAsync.mock.calls[0][0]).toMatchObject({ orderedSelection: true });
});

test("reports the size of a photo's copy, not of its original", async () => {
  const { uri } = createFile(PHOTO_URI, 'jpeg');
  launchCameraAsync.mockResolvedValue({ canceled: false, assets: [{ uri, fileSize: 9000 }] });
  expect(await pickers.capturePhoto()).toMatchObject([{ sizeBytes: 4 }]);
});

test.each([
  ['pickFiles', getDocumentAsync],
  ['pickPhotos', launchImageLibraryAsync],
  ['capturePhoto', launchCameraAsync],
])('%s returns no file when cancelled', async (methodName, launchPicker) => {
  launchPicker.mockResolvedValue(CANCELLED_RESULT);
  expect(await pickers[methodName]({ allowsMultiple: false })).toEqual([]);
});

test.each([
  [null, 0],
  [{ canceled: false, assets: [{ uri: PHOTO_URI }] }, 1],
])('converts the pending result %j to %i photos', async (result, photoCount) => {
  getPendingResultAsync.mockResolvedValue(result);
  expect(await pickers.takePendingPhotos()).toHaveLength(photoCount);
});

test('rejects when the pending result is an error', async () => {
  getPendingResultAsync.mockResolvedValue({ code: 'ERR_FAILED', message: 'failed' });
  await expect(pickers.takePendingPhotos()).rejects.toThrow('ERR_FAILED');
});

describe.each(COPY_URIS)('the picker copy %s', (uri) => {
  test('is moved by importFile', async () => {
    const source = createFile(uri, 'will');
    await pickers.importFile({ uri }, PATH);
    expect(resolveFile(PATH).textSync()).toBe('will');
    expect(source.exists).toBe(false);
  });

  test('is deleted by discardFile', () => {
    const source = createFile(uri);
    pickers.discardFile({ uri });
    expect(source.exists).toBe(false);
  });
});

describe.each(ORIGINAL_URIS)('the original %s', (uri) => {
  test('is copied by importFile', async () => {
    const source = createFile(uri, 'original');
    await pickers.importFile({ uri }, PATH);
    expect([source.textSync(), resolveFile(PATH).textSync()]).toEqual(['original', 'original']);
  });

  test('is kept by discardFile', () => {
    const source = createFile(uri);
    pickers.discardFile({ uri });
    expect(source.exists).toBe(true);
  });
});

test('keeps an existing file at the import path', async () => {
  const existingFile = createFile(resolveFile(PATH).uri, 'existing');
  await expect(pickers.importFile(createFile(PHOTO_URI), PATH)).rejects.toThrow('already exists');
  expect(existingFile.textSync()).toBe('existing');
});

test.each(['DocumentPicker', 'ImagePicker', 'ImageManipulator', 'Print'])(
  'clearCaches empties %s',
  (name) => {
    const file = createFile(`file:///mock/cache/${name}/file`);
    pickers.clearCaches();
    expect(file.exists).toBe(false);
  },
);

test("clearCaches keeps the app's temporary files", () => {
  const file = createFile(resolveFile(PATH).uri);
  pickers.clearCaches();
  expect(file.exists).toBe(true);
});

describeOn('ios', () => {
  test("clearCaches empties the document picker's inbox", () => {
    const file = createFile(INBOX_URI);
    pickers.clearCaches();
    expect(file.exists).toBe(false);
  });

  test('reports a full disk when a failed copy is larger than the free space', async () => {
    jest.spyOn(File.prototype, 'size', 'get').mockReturnValue(2e9);
    jest.spyOn(File.prototype, 'copy').mockRejectedValue(new Error('Espace insuffisant'));
    setFreeBytes(1e9);
    await expect(pickers.importFile({ uri: ORIGINAL_URIS[1] }, PATH)).rejects.toThrow(
      StorageFullError,
    );
  });
});

describeOn('android', () => {
  test('deletes the partial copy when the disk fills', async () => {
    jest.spyOn(SystemCalls, 'copyContent').mockImplementation(async (_sourceUri, targetUri) => {
      createFile(targetUri, 'partial');
      throw new Error('write failed: ENOSPC (No space left on device)');
    });
    await expect(pickers.importFile({ uri: ORIGINAL_URIS[0] }, PATH)).rejects.toThrow(
      StorageFullError,
    );
    expect(resolveFile(PATH).exists).toBe(false);
  });
});
