import fc from 'fast-check';

import {
  buildKitBytes,
  computeSha256,
  createBytes,
  createContents,
  createDocument,
  createPage,
  IDENTITY,
  MESSAGE,
  openKitBytes,
  readAllPages,
} from '../../../test/kit/sampleKit';
import { CATEGORY_IDS } from '../../domain/categories';
import { estimateKitSize } from '../limits';

const SEED = 20270108;

const anyText = fc.oneof(
  fc.string({ unit: 'binary', maxLength: 40 }),
  fc.string({ unit: fc.constantFrom('}', '{', '\\', '"', '/', '.', '\0', '\ud800', 'a') }),
);
const anyDocument = fc
  .record({
    id: fc.uuid(),
    title: fc.oneof(anyText, fc.constant('Duplicate title')),
    category: fc.constantFrom(...CATEGORY_IDS),
    notes: anyText,
    originalLocation: anyText,
    expiryDate: fc.constantFrom(null, '2028-02-29'),
    pages: fc.array(fc.uint8Array({ maxLength: 40 }).map(createPage), { maxLength: 3 }),
  })
  .map(createDocument);
const anyMessage = fc
  .record({ id: fc.uuid(), recipientLabel: anyText, title: anyText, body: anyText })
  .map((fields) => ({ ...MESSAGE, ...fields }));
const anyKit = fc.record({
  identity: anyText.map((vaultName) => ({ ...IDENTITY, vaultName })),
  contents: fc.record({ documents: fc.array(anyDocument), messages: fc.array(anyMessage) }),
});

const assertForAnyKit = (predicate) =>
  fc.assert(fc.asyncProperty(anyKit, predicate), { seed: SEED, numRuns: 60 });
const omitPages = (document) => ({ ...document, pages: undefined });

test('any text survives the round trip', () =>
  assertForAnyKit(async ({ identity, contents }) => {
    const kit = await openKitBytes(await buildKitBytes({ identity, contents }));

    expect(kit.identity).toEqual(identity);
    expect(kit.manifest.messages).toEqual(contents.messages);
    expect(kit.manifest.documents.map(omitPages)).toEqual(contents.documents.map(omitPages));
  }));

test('every page survives the round trip, whatever its document’s title', () =>
  assertForAnyKit(async ({ contents }) => {
    const pages = contents.documents.flatMap((document) => document.pages);

    const kit = await openKitBytes(await buildKitBytes({ contents }));

    expect(await readAllPages(kit)).toEqual(pages.flatMap((page) => page.readChunks()));
  }));

test('estimateKitSize is an upper bound within 8 KiB', () =>
  assertForAnyKit(async (options) => {
    const excessBytes = estimateKitSize(options.contents) - (await buildKitBytes(options)).length;

    expect(excessBytes).toBeGreaterThanOrEqual(0);
    expect(excessBytes).toBeLessThanOrEqual(8192);
  }));

test('pages with sizes around block and chunk boundaries survive the round trip', () => {
  const anySize = fc
    .tuple(
      fc.constantFrom(1, 16, 2 ** 14, 2 ** 18, 2 ** 19, 2 ** 20, 2 ** 21),
      fc.constantFrom(-1, 0, 1),
    )
    .map(([boundary, difference]) => boundary + difference);
  const property = fc.asyncProperty(
    fc.array(anySize, { minLength: 3, maxLength: 5 }),
    async (sizes) => {
      const pageContents = sizes.map(createBytes);
      const document = createDocument({ pages: pageContents.map((bytes) => createPage(bytes)) });

      const kit = await openKitBytes(await buildKitBytes({ contents: createContents([document]) }));

      expect((await readAllPages(kit)).map(computeSha256)).toEqual(pageContents.map(computeSha256));
    },
  );
  return fc.assert(property, { seed: SEED, numRuns: 25 });
});
