import { readFileSync } from 'node:fs';
import { gunzipSync } from 'node:zlib';

import { readStoredData } from '../../../test/faults/storedData';
import { createTestPhone, unlockVaults } from '../../../test/phone/testPhone';
import { openMessageDraft } from '../../services/messages';

// The storage of a phone as release 1.0.0 wrote it. Never regenerate it: add a migration instead.
const FIXTURE = JSON.parse(readFileSync('test/fixtures/vaults/frozen-version-1.json', 'utf8'));

function launchFrozenPhone() {
  const decodeBytes = (base64) => new Uint8Array(Buffer.from(base64, 'base64'));
  return createTestPhone({
    disk: {
      database: gunzipSync(decodeBytes(FIXTURE.gzippedDatabase)),
      files: new Map(
        Object.entries(FIXTURE.files).map(([path, base64]) => [path, decodeBytes(base64)]),
      ),
      secrets: FIXTURE.secrets,
    },
  });
}

test('a version 1 vault opens with every document, message, kit and kept kit', async () => {
  expect(await readStoredData(await launchFrozenPhone())).toEqual({
    data: FIXTURE.expectedData,
    strayNames: [],
  });
});

test('a version 1 draft reopens', async () => {
  const { platform } = await launchFrozenPhone();
  const [vault] = await unlockVaults(platform);

  expect((await openMessageDraft(platform, vault, null)).values.body).toBe('Dear Tom,');
});
