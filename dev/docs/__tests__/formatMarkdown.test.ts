import { readFileSync } from 'node:fs';

import { FORMAT_MARKDOWN_PATH, renderFormatMarkdown } from '../formatMarkdown';

test('docs/kit-format.md equals the output of `npm run docs:format`', () => {
  expect(readFileSync(FORMAT_MARKDOWN_PATH, 'utf8')).toBe(renderFormatMarkdown());
});
