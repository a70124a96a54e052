// Serves the exported preview and the development API from one loopback origin.
import path from 'node:path';

import express from 'express';

import { createDevApp } from '../../dev/server/devApp';
import { createMemoryStore } from '../../dev/server/memoryStore';
import { createLogger } from '../../server/src/logger';

const previewDirectory = path.resolve('dev/build/preview');

express()
  .use(express.static(previewDirectory))
  .use((request, response, next) =>
    request.get('Sec-Fetch-Dest') === 'document'
      ? response.sendFile('index.html', { root: previewDirectory })
      : next(),
  )
  .use(createDevApp({ store: createMemoryStore(), logger: createLogger('error') }))
  .listen(Number(process.env.PREVIEW_PORT), '127.0.0.1');
