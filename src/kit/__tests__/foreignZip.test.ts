// Every kit here has a valid tag, so only the ZIP and manifest checks can reject it.
import fc from 'fast-check';

import { createZip, encryptKit } from '../../../test/kit/independentFormat';
import {
  computeSha256,
  createBytes,
  createDocument,
  IDENTITY,
  KEY,
  MESSAGE,
  openKitBytes,
  tryReadKit,
} from '../../../test/kit/sampleKit';
import { MAX_ENTRY_SIZE_BYTES } from '../limits';

const SEED = 20270108;
const CORRUPT_FILE = { failure: { code: 'corrupt_file', isKeyVerified: true } };
const EXTRA_FIELD = Buffer.from([0x55, 0x54, 5, 0, 1, 0, 0, 0, 0]);
const PAGES = [
  { path: 'first.pdf', content: Buffer.from('page one '.repeat(20)) },
  { path: 'other.pdf', content: Buffer.from('page two '.repeat(20)) },
];
const PAGE_CONTENTS = { pages: PAGES.map((page) => page.content) };

function createManifest(pageEntries = PAGES, documentOverrides = {}) {
  const pages = pageEntries.map(({ path, content, declaredSize }) => ({
    path,
    mimeType: 'application/pdf',
    sizeBytes: declaredSize ?? content.length,
  }));
  const documents = [createDocument({ pages, ...documentOverrides })];
  return { version: 1, categories: [], documents, messages: [MESSAGE] };
}

function listEntries(pageEntries = PAGES, manifest = createManifest(pageEntries)) {
  return [{ path: 'manifest.json', content: JSON.stringify(manifest) }, ...pageEntries];
}

const tryReadZip = (zipBytes) => tryReadKit(encryptKit(zipBytes, KEY, IDENTITY));
const tryReadEntries = (entries) => tryReadZip(createZip(entries));
const tryReadManifest = (manifest) => tryReadEntries(listEntries(PAGES, manifest));

describe('accepts', () => {
  test.each([
    ['DEFLATE', { isDeflated: true }],
    ['data descriptors', { hasDescriptor: true }],
    ['DEFLATE with data descriptors', { isDeflated: true, hasDescriptor: true }],
    ['extra fields', { extraField: EXTRA_FIELD }],
    ['entry comments', { comment: 'scanned' }],
  ])('%s', async (_name, options) => {
    const entries = listEntries().map((entry) => ({ ...entry, ...options }));
    expect(await tryReadEntries(entries)).toEqual(PAGE_CONTENTS);
  });

  test.each([
    ['of the maximum length', 'x'.repeat(0xffff)],
    ['that contains an end record', `PK\x05\x06${'\0'.repeat(18)}`],
  ])('a ZIP comment %s', async (_name, comment) => {
    expect(await tryReadZip(createZip(listEntries(), comment))).toEqual(PAGE_CONTENTS);
  });

  test('any entry order', async () => {
    expect(await tryReadEntries(listEntries().reverse())).toEqual(PAGE_CONTENTS);
  });

  test('entries that the manifest does not mention', async () => {
    const entries = [{ path: 'documents/', content: '' }, ...listEntries()];
    expect(await tryReadEntries(entries)).toEqual(PAGE_CONTENTS);
  });

  test.each(['../../page', '/page', '__proto__', '遺言.pdf'])(
    '%s as a lookup key',
    async (path) => {
      const entries = listEntries([{ ...PAGES[0], path }, PAGES[1]]);
      expect(await tryReadEntries(entries)).toEqual(PAGE_CONTENTS);
    },
  );

  test('unknown manifest keys', async () => {
    const manifest = { ...createManifest(PAGES, { tags: [] }), writer: 'other' };
    expect(await tryReadManifest(manifest)).toEqual(PAGE_CONTENTS);
  });

  test.each([0, 2 ** 14, 3_000_000])('a DEFLATE page of %i bytes', async (sizeBytes) => {
    const content = createBytes(sizeBytes);
    const { pages } = await tryReadEntries(
      listEntries([{ path: 'page', content, isDeflated: true }]),
    );
    expect(pages.map(computeSha256)).toEqual([computeSha256(content)]);
  });
});

describe('rejects', () => {
  const oversizedEntry = {
    path: 'large',
    content: '',
    isDeflated: true,
    declaredSize: MAX_ENTRY_SIZE_BYTES + 1,
  };

  test.each([
    ['a missing manifest', PAGES],
    ['a manifest that is not JSON', [{ path: 'manifest.json', content: '{' }]],
    ['a missing page', listEntries().slice(0, -1)],
    ['duplicate entry names', [...listEntries(), PAGES[0]]],
    ['an entry above the size limit', [...listEntries(), oversizedEntry]],
    [
      'a page of another size',
      listEntries(PAGES, createManifest([{ ...PAGES[0], declaredSize: 1 }])),
    ],
    [
      'a page that inflates to too few bytes',
      listEntries([{ ...PAGES[0], isDeflated: true, declaredSize: 999 }]),
    ],
  ])('%s', async (_name, entries) => {
    expect(await tryReadEntries(entries)).toEqual(CORRUPT_FILE);
  });

  test.each([
    { category: 'pets' },
    { expiryDate: '2027-02-30' },
    { lastReviewedAt: 'last week' },
    { title: null },
  ])('a document with %j', async (overrides) => {
    expect(await tryReadManifest(createManifest(PAGES, overrides))).toEqual(CORRUPT_FILE);
  });

  test('a zip bomb, before yielding more than its declared size', async () => {
    const bomb = {
      path: 'bomb',
      content: Buffer.alloc(2 ** 26),
      isDeflated: true,
      declaredSize: 100_000,
    };
    const kit = await openKitBytes(encryptKit(createZip(listEntries([bomb])), KEY, IDENTITY));
    let receivedBytes = 0;

    async function readBomb() {
      const source = kit.getPageSource(kit.manifest.documents[0].pages[0]);
      for await (const chunk of source.readChunks()) receivedBytes += chunk.length;
    }

    await expect(readBomb()).rejects.toMatchObject(CORRUPT_FILE);
    expect(receivedBytes).toBeLessThanOrEqual(bomb.declaredSize);
  });
});

describe('gives corrupt_file or the original pages', () => {
  const largePages = PAGES.map(({ path }, index) => ({
    path,
    content: createBytes(600_000, index),
  }));
  const deflatedPages = PAGES.map((page) => ({ ...page, isDeflated: true }));

  /** Generates copies of `zipBytes` with up to three bytes replaced at or after `startIndex`. */
  function createMutationArbitrary(zipBytes, startIndex) {
    const anyEdit = fc.tuple(
      fc.integer({ min: startIndex, max: zipBytes.length - 1 }),
      fc.nat(255),
    );
    return fc.array(fc.noBias(anyEdit), { minLength: 1, maxLength: 3 }).map((edits) => {
      const mutatedBytes = Buffer.from(zipBytes);
      for (const [index, value] of edits) mutatedBytes[index] = value;
      return mutatedBytes;
    });
  }

  test.each([
    ['small STORE', PAGES, 1000],
    ['large STORE', largePages, 150],
    ['DEFLATE', deflatedPages, 1000],
  ])('for a mutated directory of %s entries', (_name, pageEntries, numRuns) => {
    const zipBytes = createZip(listEntries(pageEntries));
    const expectedHashes = pageEntries.map((page) => computeSha256(page.content));
    const anyZip = createMutationArbitrary(zipBytes, zipBytes.indexOf('PK\x01\x02'));
    const property = fc.asyncProperty(anyZip, async (mutatedBytes) => {
      const result = await tryReadZip(mutatedBytes);
      expect([CORRUPT_FILE, expectedHashes]).toContainEqual(
        result.pages?.map(computeSha256) ?? result,
      );
    });
    return fc.assert(property, { seed: SEED, numRuns });
  });

  test('for a manifest with any value replaced', () => {
    const manifestText = JSON.stringify(createManifest());
    const anyKey = fc.constantFrom(...new Set(manifestText.match(/\w+(?=":)/g)));
    const anyValue = fc.option(fc.jsonValue({ maxDepth: 2 }), { nil: undefined });
    const property = fc.asyncProperty(anyKey, anyValue, async (replacedKey, replacement) => {
      const manifest = JSON.parse(manifestText, (key, value) =>
        key === replacedKey ? replacement : value,
      );
      // An empty list of documents or pages is valid.
      expect([CORRUPT_FILE, PAGE_CONTENTS, { pages: [] }]).toContainEqual(
        await tryReadManifest(manifest),
      );
    });
    return fc.assert(property, { seed: SEED, numRuns: 500 });
  });

  test('for mutated local headers and DEFLATE data', () => {
    const entries = listEntries().map((entry) => ({
      ...entry,
      isDeflated: true,
      extraField: EXTRA_FIELD,
    }));
    const anyZip = createMutationArbitrary(createZip(entries), 4);
    const property = fc.asyncProperty(anyZip, async (mutatedBytes) => {
      expect([CORRUPT_FILE, PAGE_CONTENTS]).toContainEqual(await tryReadZip(mutatedBytes));
    });
    return fc.assert(property, { seed: SEED, numRuns: 1000 });
  });
});
