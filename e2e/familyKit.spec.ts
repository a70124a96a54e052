import { readFileSync } from 'node:fs';

import { expect } from '@playwright/test';

import { createSamplePdf } from '../dev/sample/samplePdf';
import { openApp, test } from './support/app';
import { launchBrowserWithCamera } from './support/camera';

const readFixture = (name: string) => readFileSync(`test/fixtures/documents/${name}`);

const DOCUMENTS = [
  {
    title: 'Last will',
    name: 'last-will.pdf',
    category: 'Legal',
    source: 'File',
    bytes: createSamplePdf('Last will', 3),
  },
  {
    title: 'House deeds',
    name: 'house_deeds.PDF',
    category: 'Property',
    source: 'File',
    bytes: createSamplePdf('Deeds'),
  },
  {
    title: 'Passport',
    name: 'passport.jpg',
    category: 'Identity',
    source: 'Photos',
    bytes: readFixture('quadrants-exif-6.jpg'),
  },
  {
    title: 'Medication',
    name: 'medication',
    category: 'Medical',
    source: 'File',
    bytes: readFixture('quadrants-transparent.png'),
  },
];
const MESSAGE_BODY = 'The will is under Legal. Make some tea first.';

test('a kit built on one install opens on another from its printed card', async ({
  app: owner,
}, testInfo) => {
  await test.step('set up and buy a plan', async () => {
    await owner.pressButton('Set up my vault');
    await owner.fillField('Vault name', 'Margaret’s papers');
    await owner.pressButton('Create my vault');
    await owner.selectTab('Messages');
    await owner.pressButton('Write a message');
    await owner.pressButton('Continue');
    await expect(owner.screen.getByRole('dialog')).toBeHidden();
  });

  await test.step('write a message and add four documents', async () => {
    await owner.pressButton('Write a message');
    await owner.fillField('Who it is for', 'Anna');
    await owner.fillField('Title', 'Read this first');
    await owner.fillField('Message', MESSAGE_BODY);
    await owner.pressButton('Save message');
    await owner.selectTab('Vault');
    for (const file of DOCUMENTS) {
      await owner.pressButton('Add document');
      await owner.selectRadio(file.category);
      await owner.pickFiles(file.source, [file]);
      await expect(owner.getControl('textbox', 'Title')).toHaveValue(file.title);
      await owner.pressButton('Save to vault');
      await owner.expectText('Often kept here');
      await owner.pressButton('Back');
    }
  });

  const { kitFile, cardPdf } =
    await test.step('build the kit and save its file and card', async () => {
      await owner.selectTab('Family Kit');
      await owner.pressButton('Build kit');
      await owner.pressButton('Save the file');
      const kitFile = await owner.downloadFile('Save to a folder');
      await owner.pressButton('Print the card');
      return { kitFile, cardPdf: await owner.downloadFile('Save as PDF') };
    });

  await using secondBrowser = await launchBrowserWithCamera(cardPdf.bytes, testInfo);
  const recipient = await openApp(await secondBrowser.newContext());

  await test.step('scan the card, pick the file and read the message first', async () => {
    await recipient.pressButton('Open a Family Kit');
    await recipient.expectText('Card scanned');
    await recipient.page.context().setOffline(true);
    await recipient.pickFiles('Choose the file', [kitFile]);
    await recipient.expectText(MESSAGE_BODY);
  });

  await test.step('export each document unchanged', async () => {
    await recipient.pressButton('Next: documents');
    await recipient.expectText('4 documents');
    for (const { title, bytes } of DOCUMENTS) {
      await recipient.pressButton(`Export ${title}`);
      expect((await recipient.downloadFile('Share')).bytes).toEqual(Buffer.from(bytes));
    }
  });

  await test.step('view a document', async () => {
    await recipient.pressButton(/^Last will,/);
    await recipient.expectText(/^1 of 3$/);
  });

  expect(recipient.problems).toEqual([]);
});
