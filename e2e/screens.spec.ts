import { readFileSync } from 'node:fs';

import { createSamplePdf } from '../dev/sample/samplePdf';
import { testScreens } from './support/screenChecks';

const LONG_NAME = 'Bartholomew Featherstonehaugh’s archives';
const LONG_TITLE =
  'Lasting power of attorney for property and financial affairs, registered in 2019';

function readFixture(path: string) {
  return { name: path.split('/').pop(), bytes: readFileSync(`test/fixtures/${path}`) };
}

testScreens('the first-run and empty screens', async (app, checkScreen) => {
  await checkScreen('welcome', 'Set up my vault');
  await app.pressButton('Set up my vault');
  await checkScreen('onboarding', 'Only you can open it');
  await app.selectPreviewOption('Screen lock', 'None');
  await checkScreen('onboarding-no-passcode', 'This phone needs a passcode');
  await app.selectPreviewOption('Screen lock', 'Face ID');
  await app.fillField('Vault name', LONG_NAME);
  await app.pressButton('Create my vault');
  await checkScreen('home-empty', 'Add your first document');
  await app.pressButton('Legal, 0 documents');
  await checkScreen('category-empty', 'No documents in Legal yet');
  await app.pressButton('Back');
  await app.selectTab('Family Kit');
  await checkScreen('kit-empty', 'Add something first');
  await app.selectTab('Messages');
  await checkScreen('messages-empty', 'No messages yet');
  await app.pressButton('Write a message');
  await checkScreen('upgrade', '£59.99');
  await app.pressPreviewControl('Offline');
  await checkScreen('upgrade-offline', 'Will retry when online');
  await app.pressButton('Close');
  await app.selectTab('Vault');
  await app.pressButton('Lock vault');
  await checkScreen('lock', 'Your vault is locked');
  await app.selectPreviewOption('Biometrics', 'Refuse');
  await app.pressButton('Unlock with Face ID');
  await checkScreen('lock-failed', 'We couldn’t confirm it’s you');
});

testScreens('the document screens', async (app, checkScreen) => {
  await app.pressPreviewControl('Load the sample vault');
  await checkScreen('home', 'Expiring soon');
  await app.pressButton('Search documents');
  await checkScreen('search-empty', 'Find a document');
  await app.getControl('searchbox', 'Search documents').fill('solicitor');
  await checkScreen('search', '2 results');
  await app.pressButton(/^Last will,/);
  await checkScreen('viewer', '1 of 2');
  await app.pressButton('Export');
  await checkScreen('export', 'Export an unlocked copy?');
  await app.pressButtons('Cancel', 'Back', 'Back', /^Identity,/);
  await checkScreen('category', '2 need attention');
  await app.pressButtons('Add document', 'Save to vault');
  await checkScreen('form-errors', 'Add a scan, photo or file.');
  await app.pickFiles('File', [
    readFixture('documents/quadrants-protected.pdf'),
    readFixture('documents/quadrants-exif-6.jpg'),
    { name: 'Letter to the bank.docx', bytes: createSamplePdf('').slice(9) },
  ]);
  await checkScreen('form', '2 files');
  await app.pressButton('Page 2 of 2');
  await checkScreen('form-page-menu', 'Move earlier');
  await app.pressButton('Close');
  await app.fillField('Title', LONG_TITLE);
  await app.fillField('Where the original is kept', LONG_TITLE);
  await app.fillField('Notes', `${LONG_TITLE}. `.repeat(10));
  await app.pressButton('Back');
  await checkScreen('form-discard', 'Leave without saving?');
  await app.pressButtons('Keep editing', 'Save to vault');
  await checkScreen('category-long-text', '5 documents');
  await app.pressButton(/^Lasting power/);
  await checkScreen('viewer-password', /Put the password/);
});

testScreens('the message and settings screens', async (app, checkScreen) => {
  await app.pressPreviewControl('Load the sample vault');
  await app.pressButton(/switch vault$/);
  await checkScreen('vault-switcher', 'Your vaults');
  await app.pressButton('New vault');
  await checkScreen('vault-name', 'Create vault');
  await app.pressButton('Cancel');
  await app.selectTab('Messages');
  await checkScreen('messages', 'About the garden');
  await app.pressButton(/^Read this first/);
  await checkScreen('message-form', 'Edit message');
  await app.pressButton('Back');
  await app.selectTab('Settings');
  await checkScreen('settings', 'Preferences');
  await app.pressButton(/^Reminder time/);
  await checkScreen('settings-reminder-time', '23:00');
  await app.pressButtons('Close', /^Plan,/);
  await checkScreen('plan', 'In your plan');
  await app.pressButtons('Back', /^Privacy/);
  await checkScreen('privacy', 'We collect nothing');
  await app.pressButtons('Back', /^File format/);
  await checkScreen('file-format', 'Overview');
  await app.pressButtons('Back', /^Vaults/);
  await checkScreen('vaults', 'Open now');
  await app.pressButtons(/Open now$/, 'Delete');
  await checkScreen('vault-delete', 'Type DELETE to confirm');
});

testScreens('the Family Kit and recipient screens', async (app, checkScreen) => {
  await app.pressPreviewControl('Load the sample vault');
  await app.selectTab('Family Kit');
  await checkScreen('kit-preview', 'Nothing in Digital yet');
  await app.pressButtons('Build kit', 'Save the file');
  await checkScreen('kit-save', 'Keep two copies');
  const kitFile = await app.downloadFile('Save to a folder');
  await app.pressButton('Print the card');
  await checkScreen('kit-card', 'Install the app');
  const keyText = await app.screen.getByText(/^([0-9A-F]{4} ){15}/).innerText();
  await app.pressButton('Back');
  await checkScreen('kit-built', '1 of 3 done');
  await app.pressButton('Rebuild kit');
  await checkScreen('kit-rebuild', 'Build a new kit');
  await app.pressButtons('Back', 'Open a Family Kit');
  await checkScreen('scan', 'Scan the printed card');
  await app.pressButton('Type the key instead');
  await app.fillField('Key', keyText);
  await checkScreen('type-key', '64 of 64');
  await app.pressButton('Continue');
  await checkScreen('pick-file', 'Key typed');
  await app.pickFiles('Choose the file', [readFixture('kits/valid.afterme')]);
  await checkScreen('pick-file-error', 'File damaged or wrong card.');
  await app.pickFiles('Choose another file', [kitFile]);
  await checkScreen('guide-messages', 'Two messages were left');
  await app.pressButton('Next: documents');
  await checkScreen('guide-documents', 'Identity · 4');
  await app.pressButton(/^Passport,/);
  await checkScreen('guide-viewer', '1 of 2');
  await app.pressButtons('Back', 'Next: what to do');
  await checkScreen('guide-advice', 'Export everything');
  await app.pressButton(/^When someone/);
  await checkScreen('guide-advice-list', 'Talk to the care team');
  await app.pressButton('Finish');
  await checkScreen('guide-close', 'Keep this kit for later?');
  await app.pressButtons('Keep on this device', '1 kit kept on this phone');
  await checkScreen('kept-kits', /^Kept on this phone/);
  await app.pressButton('Back');
  await app.pressPreviewControl('Move the clock 366 days on');
  await checkScreen('kit-stale', /^Out of date/);
});
