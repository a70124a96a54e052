import { extractPageTexts } from './support/printedPage';
import { testScreens } from './support/screenChecks';

testScreens('the backup and recovery screens', async (app, checkScreen) => {
  await app.pressPreviewControl('Load the sample vault');
  await app.selectTab('Settings');
  await app.pressButton(/^Encrypted backup/);
  await checkScreen('backup-off', /^Turn on backup/);
  await app.pressButton('Turn on backup');
  await checkScreen('backup-sheet', 'Save as PDF');
  const [sheetText] = extractPageTexts((await app.downloadFile('Save as PDF')).bytes);
  const keyText = sheetText.match(/^([0-9A-F]{4} )+[0-9A-F]{4}$/gm).join(' ');
  await app.fillField('First 8 characters', keyText.slice(0, 9));
  await app.pressButton('Start backing up');
  await checkScreen('backup-on', /^Last backup /);

  await app.pressPreviewControl('Lose the keys');
  await checkScreen('missing-key', 'This vault’s key is missing');
  await app.pressButtons('Restore from a backup', 'Type the key instead');
  await app.getControl('textbox', /key/i).fill(keyText);
  await checkScreen('restore-key', '72 of 72');
  await app.pressButton(/^(Continue|Restore)$/);
  await checkScreen('restore-done', 'Your backup is restored');
});
