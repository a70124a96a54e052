import { readFileSync } from 'node:fs';
import path from 'node:path';

import vectors from '../../../test/fixtures/kits/cases.json';
import frozenKit from '../../../test/fixtures/kits/frozen-version-1.json';
import { computeSha256, openKitBytes, readAllPages, tryReadKit } from '../../../test/kit/sampleKit';
import { parseCardText } from '../card';

const readFixture = (file) =>
  readFileSync(path.join(__dirname, '../../../test/fixtures/kits', file));

test.each(vectors)('the vector $file gives $expected', async ({ file, cardText, expected }) => {
  const { failure } = await tryReadKit(readFixture(file), parseCardText(cardText));
  expect(failure?.code ?? 'ok').toBe(expected);
});

// Families hold kits like this one. If the test fails, fix the reader: never rebuild the fixture.
test('opens the kit built by release 1.0.0', async () => {
  const kit = await openKitBytes(readFixture(frozenKit.file), parseCardText(frozenKit.cardText));

  expect(kit.identity).toEqual(frozenKit.identity);
  expect(kit.manifest).toEqual(frozenKit.manifest);
  expect((await readAllPages(kit)).map(computeSha256)).toEqual(frozenKit.pageSha256);
});
