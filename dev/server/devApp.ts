import { chromium } from '@playwright/test';
import cors from 'cors';
import express, { type Express } from 'express';

import { createApp } from '../../server/src/http/app';
import { getLaunchOptions } from '../node/chromium';
import { testVerifier } from './testVerifier';

async function renderPdf(html: string): Promise<Buffer> {
  const browser = await chromium.launch(getLaunchOptions());
  try {
    const page = await browser.newPage({ javaScriptEnabled: false, offline: true });
    await page.setContent(html);
    return await page.pdf({ format: 'A4' });
  } finally {
    await browser.close();
  }
}

/** The real API with the test verifier, plus what the browser preview needs: CORS and PDFs. */
export function createDevApp(options: Omit<Parameters<typeof createApp>[0], 'verifier'>): Express {
  return express()
    .disable('x-powered-by')
    .use(cors({ exposedHeaders: ['ETag', 'Retry-After'] }))
    .post('/preview/pdf', express.text(), async (request, response) => {
      response.type('pdf').send(await renderPdf(String(request.body)));
    })
    .use(createApp({ ...options, verifier: testVerifier }));
}
