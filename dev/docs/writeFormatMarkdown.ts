import { writeFileSync } from 'node:fs';

import { FORMAT_MARKDOWN_PATH, renderFormatMarkdown } from './formatMarkdown';

writeFileSync(FORMAT_MARKDOWN_PATH, renderFormatMarkdown());
