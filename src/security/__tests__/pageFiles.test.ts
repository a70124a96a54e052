import { randomBytes } from 'node:crypto';

import { nodeCrypto } from '../../../dev/node/nodeCrypto';
import { createMemoryFileStore } from '../../../dev/stand-ins/memoryFileStore';
import { CHUNK_SIZE_BYTES, collectBytes } from '../../utils/streams';
import { readPage, writePage } from '../pageFiles';
import { DecryptionError } from '../records';

const KEY = nodeCrypto.getRandomBytes(32);
const files = createMemoryFileStore();
const platform = { crypto: nodeCrypto, files };

const storePage = (bytes) => writePage(platform, KEY, 'image/png', [bytes]);
const readBytes = (page) => collectBytes(readPage(platform, KEY, page));

test.each([1, CHUNK_SIZE_BYTES - 1, CHUNK_SIZE_BYTES, CHUNK_SIZE_BYTES + 1])(
  'a page of %i bytes reads back unchanged',
  async (sizeBytes) => {
    const bytes = randomBytes(sizeBytes);

    expect(bytes.equals(await readBytes(await storePage(bytes)))).toBe(true);
  },
);

test.each([
  ['altered', (path) => (files.contents.get(path)[3] ^= 1)],
  ['truncated', (path) => files.contents.set(path, files.contents.get(path).slice(0, -1))],
  ['missing', (path) => files.removePath(path)],
])('a page whose file is %s is refused', async (_, damageFile) => {
  const page = await storePage(randomBytes(100));
  damageFile(page.path);

  await expect(readBytes(page)).rejects.toThrow(DecryptionError);
});

test('one page cannot be substituted for another', async () => {
  const page = await storePage(randomBytes(100));
  const otherPage = await storePage(randomBytes(100));

  await expect(readBytes({ ...otherPage, id: page.id })).rejects.toThrow(DecryptionError);
});
