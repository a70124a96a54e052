import { createHash } from 'node:crypto';

import { nodeCrypto } from '../../../../dev/node/nodeCrypto';
import { MAX_BLOB_BYTES, parseRecord, parseRoot } from '../format';
import { downloadRecords, listRecordBlobs } from '../recordBlobs';

const VAULT = { id: 'vault', key: new Uint8Array(32).fill(1) };

function createMessage(id, body = 'The spare keys are in the pantry.') {
  const timestamp = '2027-01-08T10:00:00.000Z';
  return {
    type: 'message' as const,
    id,
    recipientLabel: 'Anna',
    title: 'Keys',
    body,
    createdAt: timestamp,
    updatedAt: timestamp,
  };
}

async function listBlobIds(records, vault = VAULT) {
  return (await listRecordBlobs(nodeCrypto, vault, records)).map(({ id }) => id);
}

test.each([
  ['editing', (record) => [{ ...record, title: 'Edited' }]],
  ['deleting', () => []],
])('%s one of 2,000 records changes one of many blobs', async (_, changeRecord) => {
  const records = Array.from({ length: 2000 }, (_, index) =>
    createMessage(createHash('sha256').update(String(index)).digest('hex')),
  );
  const oldIds = await listBlobIds(records);
  const newIds = await listBlobIds(
    records.flatMap((record, index) => (index === 700 ? changeRecord(record) : [record])),
  );

  expect(oldIds.length).toBeGreaterThan(40);
  expect(newIds.filter((id) => !oldIds.includes(id))).toHaveLength(1);
});

test('a group larger than one blob is split and rejoined', async () => {
  const records = Array.from({ length: 30 }, (_, index) =>
    createMessage(`f${index}`, '🗝'.repeat(10_000)),
  );
  const blobs = new Map();
  for (const blob of await listRecordBlobs(nodeCrypto, VAULT, records))
    blobs.set(blob.id, await blob.readBytes());
  const client = { getBlob: async (_, blobId) => blobs.get(blobId) };

  expect(Math.max(...[...blobs.values()].map(({ length }) => length))).toBe(MAX_BLOB_BYTES);
  expect(await downloadRecords(nodeCrypto, client, VAULT, [...blobs.keys()])).toEqual(records);
});

test('a blob ID depends on the vault key', async () => {
  const records = [createMessage('f0')];

  expect(await listBlobIds(records, { ...VAULT, key: new Uint8Array(32) })).not.toEqual(
    await listBlobIds(records),
  );
});

test('a root of a later format version asks for a newer app', () => {
  expect(() => parseRoot('{"version":2}')).toThrow('code=unsupported_version');
});

test.each(['{"type":"message"}', 'not JSON'])('the record %s is corrupt', (json) => {
  expect(() => parseRecord(json)).toThrow('code=corrupt_backup');
});
