// Usage: npm run -s kit:open -- KIT_FILE CARD_TEXT OUTPUT_DIRECTORY
import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { parseCardText } from '../../src/kit/card';
import { KitError } from '../../src/kit/errors';
import { openKit } from '../../src/kit/openKit';
import { nodeCrypto } from '../node/nodeCrypto';
import { createNodeFileStore } from '../node/nodeFileStore';
import { reportFailure, resolveArgumentPath } from './commandLine';

async function extractKit(): Promise<void> {
  const [kitArgument, cardText, outputArgument] = process.argv.slice(2);
  if (!kitArgument || cardText === undefined || !outputArgument)
    throw new Error('Usage: kit:open KIT_FILE CARD_TEXT OUTPUT_DIRECTORY');
  const kitPath = resolveArgumentPath(kitArgument);
  const outputDirectory = resolveArgumentPath(outputArgument);

  const platform = { crypto: nodeCrypto, files: createNodeFileStore(path.dirname(kitPath)) };
  const kit = await openKit(platform, path.basename(kitPath), parseCardText(cardText)).catch(
    (error: unknown) => {
      throw error instanceof KitError
        ? error
        : new KitError({ code: 'read_failed' }, String(error));
    },
  );

  await mkdir(outputDirectory, { recursive: true });
  await writeFile(
    path.join(outputDirectory, 'manifest.json'),
    JSON.stringify(kit.manifest, null, 2),
  );
  for (const [documentIndex, { pages }] of kit.manifest.documents.entries()) {
    for (const [pageIndex, page] of pages.entries()) {
      await writeFile(
        path.join(outputDirectory, `${documentIndex}-${pageIndex}`),
        kit.getPageSource(page).readChunks(),
      );
    }
  }
}

extractKit().catch(reportFailure);
