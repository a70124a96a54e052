import { listLocalEntries } from '../../../test/kit/independentFormat';
import { createBytes, createPage } from '../../../test/kit/sampleKit';
import { CHUNK_SIZE_BYTES, collectBytes } from '../../utils/streams';
import { generateZipChunks } from '../zipWriter';

const createEntry = (path, content = path) => ({ path, source: createPage(content) });

test('writes entries with Unicode names and empty content', async () => {
  const zipBytes = await collectBytes(
    generateZipChunks([createEntry('遺言 1.pdf', 'will'), createEntry('empty', '')]),
  );

  expect(listLocalEntries(Buffer.from(zipBytes))).toMatchObject([
    { path: '遺言 1.pdf', data: Buffer.from('will'), isCrcValid: true },
    { path: 'empty', data: Buffer.alloc(0), isCrcValid: true },
  ]);
});

test('reads a source only after the previous entry has been consumed', async () => {
  const entries = [createEntry('first'), createEntry('second')];
  const readSecond = jest.spyOn(entries[1].source, 'readChunks');
  const chunks = generateZipChunks(entries);

  await chunks.next();
  const { value: firstContent } = await chunks.next();
  await new Promise((resolve) => setTimeout(resolve, 0));

  expect(Buffer.from(firstContent).toString()).toBe('first');
  expect(readSecond).not.toHaveBeenCalled();
});

test('splits a large source chunk, so that the consumer can yield', async () => {
  const chunkSizes = [];
  for await (const chunk of generateZipChunks([createEntry('large', createBytes(3_000_000))])) {
    chunkSizes.push(chunk.length);
  }
  expect(Math.max(...chunkSizes)).toBeLessThanOrEqual(CHUNK_SIZE_BYTES);
});

test('rejects duplicate paths, which jszip would overwrite', async () => {
  const chunks = generateZipChunks([createEntry('page'), createEntry('page')]);
  await expect(collectBytes(chunks)).rejects.toThrow('Duplicate ZIP entry: path=page');
});
