import { expect } from '@playwright/test';

import { createSamplePdf } from '../dev/sample/samplePdf';
import { renderSheetHtml } from '../src/services/backup/sheetHtml';
import { openApp, test } from './support/app';
import { launchBrowserWithCamera } from './support/camera';
import { decodeQrCode, extractPageTexts, printToPdf, scanPdf } from './support/printedPage';

const WILL = { name: 'last-will.pdf', bytes: createSamplePdf('Last will', 3) };

test('a backup made on one install is restored on another from its printed sheet', async ({
  app: owner,
}, testInfo) => {
  await test.step('set up and add a document', async () => {
    await owner.pressButton('Set up my vault');
    await owner.pressButton('Create my vault');
    await owner.pressButton('Add document');
    await owner.pickFiles('File', [WILL]);
    await owner.selectRadio('Legal');
    await owner.pressButton('Save to vault');
    await owner.expectText('Current');
    await owner.page.goto('/settings');
  });

  const sheet = await test.step('switch backup on', async () => {
    await owner.pressButton('Encrypted backup, Off');
    await owner.pressButton('Turn on backup');
    const sheetFile = await owner.downloadFile('Save as PDF');
    const [keyStart] = extractPageTexts(sheetFile.bytes)[0].match(/[0-9A-F]{4} [0-9A-F]{4}/);
    await owner.fillField('First 8 characters', keyStart);
    await owner.pressButton('Start backing up');
    await owner.expectText(/^Last backup /);
    return sheetFile;
  });

  await using browser = await launchBrowserWithCamera(sheet.bytes, testInfo);
  // The preview derives the store account from this ID.
  const profileId = await owner.page.evaluate(() => localStorage.getItem('profileId'));
  const context = await browser.newContext();
  await context.addInitScript(
    (id) => window === top && localStorage.setItem('profileId', id),
    profileId,
  );
  const nextPhone = await openApp(context);

  await test.step('scan the sheet', async () => {
    await nextPhone.pressButton('Restore from a backup');
    await nextPhone.expectText('Your backup is restored');
    await nextPhone.pressButton('Open my vault');
  });

  await test.step('export the restored document', async () => {
    await nextPhone.pressButton(/^Legal/);
    await nextPhone.pressButton(/^Last will/);
    await nextPhone.pressButton(/^Export/);
    const exportedFile = await nextPhone.downloadFile('Save to a folder');
    expect(exportedFile.bytes).toEqual(Buffer.from(WILL.bytes));
  });
  expect(nextPhone.problems).toEqual([]);
});

for (const format of ['A4', 'Letter']) {
  test(`the recovery sheet is one scannable ${format} page`, async ({ page }) => {
    const recoveryKey = '0123456789abcdef00'.repeat(4);
    const html = renderSheetHtml({
      recoveryKey,
      storeName: 'the App Store',
      printDate: '2027-09-30',
    });
    const pdf = await printToPdf(page, html, { format });

    expect(extractPageTexts(pdf)).toHaveLength(1);
    expect(decodeQrCode(await scanPdf(page, pdf)).data).toBe(`hearthfile-backup:1:${recoveryKey}`);
  });
}
