import path from 'node:path';

import { FORMAT_SECTIONS, type FormatBlock } from '../../src/kit/formatDocument';

export const FORMAT_MARKDOWN_PATH = path.join(__dirname, '../../docs/kit-format.md');

function renderBlock(block: FormatBlock): string {
  switch (block.kind) {
    case 'paragraph':
      return block.text;
    case 'list':
      return block.items.map((item) => `- ${item}`).join('\n');
    case 'code':
      return ['```' + block.language, block.text, '```'].join('\n');
  }
}

export function renderFormatMarkdown(): string {
  const parts = [
    '<!-- Generated from src/kit/formatDocument.ts by `npm run docs:format`. -->',
    '# Family Kit format',
    ...FORMAT_SECTIONS.flatMap(({ heading, blocks }) => [
      `## ${heading}`,
      ...blocks.map(renderBlock),
    ]),
  ];
  return `${parts.join('\n\n')}\n`;
}
