import { spawnSync } from 'node:child_process';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

import {
  buildKitBytes,
  IDENTITY,
  KEY,
  KEY_HEX,
  openKitBytes,
  readSource,
} from '../../../test/kit/sampleKit';
import { formatQrPayload } from '../card';
import { FORMAT_SECTIONS } from '../formatDocument';
import { formatKeyGroups } from '../keyText';
import { manifestSchema } from '../manifest';

function getCodeBlock(language) {
  const blocks = FORMAT_SECTIONS.flatMap((section) => section.blocks);
  return blocks.find((block) => block.language === language).text;
}

test('the example manifest has exactly the keys of the schema', () => {
  const example = JSON.parse(getCodeBlock('json'));
  expect(manifestSchema.parse(example)).toEqual(example);
});

describe('the published script', () => {
  let directory;
  let kitBytes;

  beforeEach(async () => {
    directory = fs.mkdtempSync(path.join(os.tmpdir(), 'hearthfile-script-'));
    kitBytes = await buildKitBytes({ identity: { ...IDENTITY, vaultName: '家族 {papers}' } });
    fs.writeFileSync(path.join(directory, 'kit.afterme'), kitBytes);
    fs.writeFileSync(path.join(directory, 'decrypt-kit.cjs'), getCodeBlock('js'));
  });

  afterEach(() => fs.rmSync(directory, { recursive: true }));

  function runScript(cardText) {
    const zipPath = path.join(directory, 'kit.zip');
    const args = ['decrypt-kit.cjs', 'kit.afterme', cardText, zipPath];
    const { status } = spawnSync(process.execPath, args, { cwd: directory });
    return { status, zipBytes: fs.existsSync(zipPath) ? fs.readFileSync(zipPath) : null };
  }

  test.each([
    ['printed key', formatKeyGroups(KEY_HEX)],
    ['QR payload', formatQrPayload(IDENTITY.kitId, KEY)],
  ])('decrypts a kit with the %s', async (_name, cardText) => {
    const zipBytes = await readSource((await openKitBytes(kitBytes)).zipSource);
    expect(runScript(cardText)).toEqual({ status: 0, zipBytes });
  });

  test('writes nothing with a wrong key', () => {
    expect(runScript('0'.repeat(64))).toEqual({ status: 1, zipBytes: null });
  });
});
