import { File } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';

import { StorageFullError } from '../../platform/storage';
import { resolveFile } from '../filePaths';
import { imageConverter } from '../imageConverter';
import { createFile, resetFileSystem } from './support/fileSystem';

jest.mock('../../../modules/system-calls', () => jest.requireActual('./support/systemCalls'));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

const TARGET_PATH = 'temporary/converted';
const CACHE_URI = 'file:///mock/cache/ImageManipulator/output.jpg';

function createImage(content, size) {
  return {
    ...size,
    release: jest.fn(),
    saveAsync: jest.fn(async () => createFile(CACHE_URI, content)),
  };
}

function mockSource(width, height) {
  const image = createImage('full size', { width, height });
  const scaledImage = createImage('scaled');
  const context = {
    renderAsync: jest.fn().mockResolvedValueOnce(image).mockResolvedValueOnce(scaledImage),
    resize: jest.fn(),
    release: jest.fn(),
  };
  ImageManipulator.manipulate.mockReturnValue(context);
  return { context, image, scaledImage };
}

function convertImage(maxDimension) {
  return imageConverter.convertToJpeg('temporary/source', TARGET_PATH, maxDimension);
}

beforeEach(resetFileSystem);

test.each([
  [4000, 3000, { width: 2500 }],
  [3000, 4000, { height: 2500 }],
])('scales a %i × %i image to %j', async (width, height, expectedSize) => {
  const { context } = mockSource(width, height);
  await convertImage(2500);
  expect(context.resize).toHaveBeenCalledWith(expectedSize);
  expect(resolveFile(TARGET_PATH).textSync()).toBe('scaled');
});

test.each([4000, null])(
  'keeps the size of a 4000 px image when maxDimension is %s',
  async (maxDimension) => {
    mockSource(4000, 3000);
    await convertImage(maxDimension);
    expect(resolveFile(TARGET_PATH).textSync()).toBe('full size');
  },
);

test("leaves nothing in the library's cache", async () => {
  mockSource(100, 100);
  await convertImage(null);
  expect(new File(CACHE_URI).exists).toBe(false);
});

test('releases every native object when the disk is full', async () => {
  const nativeObjects = mockSource(4000, 3000);
  nativeObjects.scaledImage.saveAsync.mockRejectedValue(new Error('ENOSPC'));
  await expect(convertImage(2500)).rejects.toThrow(StorageFullError);
  for (const { release } of Object.values(nativeObjects)) expect(release).toHaveBeenCalledTimes(1);
});
