import { Paths } from 'expo-file-system';

import { resolveFile } from '../filePaths';

/** The ASCII characters that java.net.URI accepts in a path. */
const VALID_URI_PATTERN = /^file:\/\/(\/([\w\-.!~*'()]|%[0-9A-F]{2})+)+$/;

test('resolves a temporary path in the cache directory', () => {
  expect(resolveFile('temporary/page').uri).toBe(`${Paths.cache.uri}temporary/page`);
});

test.each(['pages/temporary', 'temporary-kits/kit'])(
  'resolves %s in the document directory',
  (path) => {
    expect(resolveFile(path).uri).toBe(`${Paths.document.uri}${path}`);
  },
);

test.each([
  'My will.pdf',
  '100%.pdf',
  '%20.pdf',
  'Flat #2?.pdf',
  '[copy] {1} (2).pdf',
  'a|b^c.pdf',
  '遺言 🏠 é.pdf',
])('builds a valid URI that keeps the name %s', (name) => {
  const file = resolveFile(`temporary/${name}`);
  expect(file.uri).toMatch(VALID_URI_PATTERN);
  expect(file.name).toBe(name);
});

test('replaces an unpaired surrogate', () => {
  expect(resolveFile('temporary/a\uD83C').name).toBe('a\uFFFD');
});

test.each(['', '/pages', 'pages/', 'pages/../SQLite', './pages'])(
  'rejects the path "%s"',
  (path) => {
    expect(() => resolveFile(path)).toThrow('path must be relative');
  },
);
