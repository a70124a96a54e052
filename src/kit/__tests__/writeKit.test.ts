import { decryptKit, listLocalEntries } from '../../../test/kit/independentFormat';
import {
  buildKitBytes,
  computeSha256,
  createContents,
  createDocument,
  createKitPlatform,
  createPage,
  IDENTITY,
  KEY,
  KIT_PATH,
  MESSAGE,
  writeSampleKit,
} from '../../../test/kit/sampleKit';
import { CATEGORY_IDS } from '../../domain/categories';
import { StorageFullError } from '../../platform/storage';
import { CancelledError } from '../../utils/scheduling';
import { formatQrPayload } from '../card';
import { MAX_ENTRY_SIZE_BYTES } from '../limits';

async function buildEntries(contents = createContents()) {
  return listLocalEntries(decryptKit(await buildKitBytes({ contents }), KEY).zipBytes);
}

const createContentsWithPages = (...pages) => createContents([createDocument({ pages })]);

describe('read with none of the app’s code', () => {
  test('acceptance check 12: standard AES-GCM and the QR key reveal manifest.json', async () => {
    const qrKey = Buffer.from(formatQrPayload(IDENTITY.kitId, KEY).split(':')[3], 'hex');

    const [entry] = listLocalEntries(decryptKit(await buildKitBytes(), qrKey).zipBytes);

    const page = {
      path: 'documents/legal/001-last-will/page-01.pdf',
      mimeType: 'application/pdf',
      sizeBytes: 8,
    };
    expect(entry.path).toBe('manifest.json');
    expect(JSON.parse(entry.data)).toEqual({
      version: 1,
      categories: CATEGORY_IDS.map((id) => ({ id, name: expect.any(String) })),
      documents: [createDocument({ pages: [page] })],
      messages: [MESSAGE],
    });
  });

  test('the header ends at the first closing brace, even with one in the vault name', async () => {
    const identity = { ...IDENTITY, vaultName: '}\\} 家族 }' };

    const { magic, header } = decryptKit(await buildKitBytes({ identity }), KEY);

    expect(magic).toBe('AFTERME1');
    expect(header).toEqual({
      version: 1,
      ...identity,
      cipher: 'AES-256-GCM',
      ivB64: expect.any(String),
    });
  });

  test('each build has a new IV', async () => {
    const first = decryptKit(await buildKitBytes(), KEY);
    const second = decryptKit(await buildKitBytes(), KEY);
    expect(first.header.ivB64).not.toBe(second.header.ivB64);
  });

  test('entries are STORE, with a valid CRC-32 and no data descriptor', async () => {
    const expected = { method: 0, flags: 0, isCrcValid: true };
    expect(await buildEntries()).toMatchObject([expected, expected, expected]);
  });

  test('page paths are ASCII and unique', async () => {
    const titles = ['Zoë’s Café', 'Zoë’s Café', '遺言書', '../../etc', 'long '.repeat(16)];

    const entries = await buildEntries(
      createContents(titles.map((title) => createDocument({ title }))),
    );

    expect(entries.map((entry) => entry.path)).toEqual([
      'manifest.json',
      'README.txt',
      'documents/legal/001-zoes-cafe/page-01.pdf',
      'documents/legal/002-zoes-cafe/page-01.pdf',
      'documents/legal/003/page-01.pdf',
      'documents/legal/004-etc/page-01.pdf',
      'documents/legal/005-long-long-long-long-long-long-long-long/page-01.pdf',
    ]);
  });

  test.each([
    IDENTITY.vaultName,
    MESSAGE.body,
    'Last will',
    'Notes: Signed in 2019',
    'Where the original is: With my solicitor',
    'File: documents/legal/001-last-will/page-01.pdf',
  ])('README.txt contains %j', async (text) => {
    const [, readme] = await buildEntries();
    expect(readme.data.toString()).toContain(text);
  });

  test('properties outside the format stay out of the manifest', async () => {
    const vaultId = 'private';
    const contents = {
      documents: [createDocument({ vaultId })],
      messages: [{ ...MESSAGE, vaultId }],
    };

    const [manifest] = await buildEntries(contents);

    expect(manifest.data.toString()).not.toContain(vaultId);
  });
});

test('returns the size and SHA-256 of the file', async () => {
  const platform = createKitPlatform();

  const result = await writeSampleKit(platform);

  const kitBytes = platform.files.contents.get(KIT_PATH);
  expect(result).toEqual({ sizeBytes: kitBytes.length, sha256: computeSha256(kitBytes) });
});

test('reports progress in proportion to the bytes read', async () => {
  const documents = ['a', 'bcd'].map((text) => createDocument({ pages: [createPage(text)] }));
  const onProgress = jest.fn();

  await buildKitBytes({ contents: createContents(documents), onProgress });

  expect(onProgress.mock.calls.flat()).toEqual([
    { documentCount: 0, fraction: 0.25 },
    { documentCount: 1, fraction: 1 },
    { documentCount: 2, fraction: 1 },
  ]);
});

describe('leaves no file', () => {
  let platform;
  beforeEach(() => {
    platform = createKitPlatform();
  });

  async function expectFailure(options, expectedError) {
    await expect(writeSampleKit(platform, options)).rejects.toThrow(expectedError);
    expect(platform.files.hasFile(KIT_PATH)).toBe(false);
  }

  test('when a page fails after its last chunk', async () => {
    class PageError extends Error {}
    async function* readChunks() {
      yield Buffer.from('page');
      throw new PageError();
    }
    const contents = createContentsWithPages({ ...createPage('page'), readChunks });
    await expectFailure({ contents }, PageError);
  });

  test('when a page is shorter than its sizeBytes', async () => {
    const contents = createContentsWithPages({ ...createPage('page'), sizeBytes: 5 });
    await expectFailure({ contents }, 'Expected 5 bytes');
  });

  test('when the contents exceed a limit', async () => {
    const page = { ...createPage(''), sizeBytes: MAX_ENTRY_SIZE_BYTES + 1 };
    await expectFailure({ contents: createContentsWithPages(page) }, RangeError);
  });

  test('when the header would be too long to read', async () => {
    await expectFailure({ identity: { ...IDENTITY, vaultName: 'x'.repeat(4096) } }, RangeError);
  });

  test('when the disk fills', async () => {
    platform.files.availableBytes = 500;
    await expectFailure({}, StorageFullError);
  });

  test('when the sync fails', async () => {
    platform.files.syncFile = () => Promise.reject(new Error('EIO'));
    await expectFailure({}, 'EIO');
  });

  test('when aborted during a page', async () => {
    const controller = new AbortController();
    await expectFailure(
      { signal: controller.signal, onProgress: () => controller.abort() },
      CancelledError,
    );
  });

  test('when aborted during the sync', async () => {
    const controller = new AbortController();
    platform.files.syncFile = async () => controller.abort();
    await expectFailure({ signal: controller.signal }, CancelledError);
  });
});
