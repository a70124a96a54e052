import { expect } from '@playwright/test';

import { createSamplePdf } from '../dev/sample/samplePdf';
import { test } from './support/app';

test.beforeEach(({ app }) => app.pressPreviewControl('Load the sample vault'));

test('swiping a row deletes its document after confirmation', async ({ app }) => {
  await app.pressButton(/^Identity,/);
  const { x, y, width, height } = await app
    .getControl('button', /^Birth certificate,/)
    .boundingBox();
  await app.page.mouse.move(x + width - 20, y + height / 2);
  await app.page.mouse.down();
  await app.page.mouse.move(x + width - 180, y + height / 2, { steps: 12 });
  await app.page.mouse.up();
  await app.pressButtons('Delete Birth certificate', 'Delete document');

  await app.expectText(/^3 documents/);
});

test('the preview keeps its vault across a reload', async ({ app }) => {
  await app.pressButtons(/^Legal,/, /^Last will,/);
  await app.page.reload();

  await expect(app.screen.getByText('1 of 2')).toBeVisible();
});

test('a double tap on a sheet does not press the button under it', async ({ app }) => {
  await app.pressButtons(/^Legal,/, /^Last will,/, 'Edit');
  await app.pickFiles('File', [{ name: 'codicil.pdf', bytes: createSamplePdf('Codicil') }]);
  await app.pressButton('Page 1 of 2');
  await app.getControl('button', 'Remove').dblclick({ delay: 40 });
  await app.expectText('Tap it to view or remove it');
  await app.pressButton('Back');

  await app.expectText('Leave without saving?');
});

test('deleting the last row from its viewer returns to the list', async ({ app }) => {
  await app.pressButtons(
    /^Property,/,
    /^House deeds,/,
    'More actions',
    'Delete',
    'Delete document',
  );

  await app.expectText(/^1 document$/);
});
