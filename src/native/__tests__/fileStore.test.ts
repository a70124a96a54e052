import { File } from 'expo-file-system';

import { SystemCalls } from '../../../modules/system-calls';
import { StorageFullError } from '../../platform/storage';
import { writeFile } from '../../utils/streams';
import { resolveFile } from '../filePaths';
import { fileStore } from '../fileStore';
import { resetFileSystem, setFreeBytes } from './support/fileSystem';

jest.mock('../../../modules/system-calls', () => jest.requireActual('./support/systemCalls'));

const PATH = 'pages/vault/page';
const BYTES = Uint8Array.of(1, 2, 3);

function mockWriteBytes(writeBytes) {
  jest.spyOn(File.prototype, 'open').mockReturnValue({ writeBytes });
}

function failWrites(message) {
  mockWriteBytes(() => {
    throw new Error(message);
  });
}

beforeEach(resetFileSystem);

test('reads a range of the appended chunks', async () => {
  await writeFile(fileStore, PATH, [BYTES, BYTES]);
  const reader = fileStore.openReader(PATH);
  expect(reader.sizeBytes).toBe(6);
  expect(reader.read(4, 10)).toEqual(Uint8Array.of(2, 3));
  expect(reader.read(2, 2)).toEqual(Uint8Array.of(3, 1));
});

test('throws when reading a missing file', () => {
  expect(() => fileStore.openReader(PATH)).toThrow();
});

test('reports an existing file as such, even on a full disk', async () => {
  await writeFile(fileStore, PATH, [BYTES]);
  setFreeBytes(0);
  expect(() => fileStore.createWriter(PATH)).toThrow('path already exists');
});

test('passes a Buffer to the library as a plain Uint8Array', () => {
  const writeBytes = jest.fn();
  mockWriteBytes(writeBytes);
  fileStore.createWriter(PATH).write(Buffer.from(BYTES));
  expect(writeBytes.mock.calls[0][0]).toStrictEqual(BYTES);
});

test('syncs a file by its URI', async () => {
  const syncFile = jest.spyOn(SystemCalls, 'syncFile');
  await fileStore.syncFile(PATH);
  expect(syncFile).toHaveBeenCalledWith(resolveFile(PATH).uri);
});

test.each([PATH, 'pages'])('removes the file with the path %s', async (path) => {
  await writeFile(fileStore, PATH, [BYTES]);
  fileStore.removePath(path);
  expect(fileStore.hasFile(PATH)).toBe(false);
});

test('ignores the removal of a missing path', () => {
  expect(() => fileStore.removePath(PATH)).not.toThrow();
});

test('lists direct children only', async () => {
  await writeFile(fileStore, PATH, [BYTES]);
  await writeFile(fileStore, 'pages/draft', [BYTES]);
  expect(fileStore.listDirectory('pages').sort()).toEqual(['draft', 'vault']);
});

test('lists nothing in a missing directory', () => {
  expect(fileStore.listDirectory('pages')).toEqual([]);
});

describe('a full disk', () => {
  test('is detected from ENOSPC while the system reports free space', () => {
    failWrites("Unable to write to a file handle: 'No space left on device'");
    expect(() => fileStore.createWriter(PATH).write(BYTES)).toThrow(StorageFullError);
  });

  test('is detected from the free space when the message is translated', () => {
    failWrites('Das Volume ist voll.');
    setFreeBytes(4096);
    expect(() => fileStore.createWriter(PATH).write(BYTES)).toThrow(StorageFullError);
  });

  test('is detected when the file is silently not created', () => {
    jest.spyOn(File.prototype, 'create').mockReturnValue();
    setFreeBytes(0);
    expect(() => fileStore.createWriter(PATH)).toThrow(StorageFullError);
  });

  test('is detected during a sync', async () => {
    jest.spyOn(SystemCalls, 'syncFile').mockRejectedValue(new Error('sync failed'));
    setFreeBytes(0);
    await expect(fileStore.syncFile(PATH)).rejects.toThrow(StorageFullError);
  });

  test('is not reported for another write error', () => {
    failWrites('EIO');
    expect(() => fileStore.createWriter(PATH).write(BYTES)).toThrow('EIO');
  });
});
