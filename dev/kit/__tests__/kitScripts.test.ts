import { spawnSync } from 'node:child_process';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

import { createPdfFile } from '../../../test/phone/sampleFiles';

let workDirectory;

beforeEach(() => {
  workDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'hearthfile-test-'));
});

afterEach(() => fs.rmSync(workDirectory, { recursive: true }));

function runScript(name, ...args) {
  return spawnSync('npm', ['run', '-s', name, '--', ...args], { encoding: 'utf8' });
}

test('kit:open extracts the files that kit:build added', () => {
  const { name, bytes } = createPdfFile('Last will');
  const kitPath = path.join(workDirectory, 'kit.afterme');
  const outputDirectory = path.join(workDirectory, 'output');
  fs.writeFileSync(path.join(workDirectory, name), bytes);

  const cardText = runScript('kit:build', workDirectory, kitPath).stdout;
  runScript('kit:open', kitPath, cardText, outputDirectory);

  expect(fs.readdirSync(outputDirectory)).toEqual(['0-0', 'manifest.json']);
  expect(fs.readFileSync(path.join(outputDirectory, '0-0'))).toEqual(Buffer.from(bytes));
});

test('kit:open exits with 1 and the error code', () => {
  const result = runScript(
    'kit:open',
    'test/fixtures/kits/valid.afterme',
    '0'.repeat(64),
    workDirectory,
  );

  expect(result).toMatchObject({ status: 1, stderr: expect.stringMatching(/^wrong_key/) });
});
