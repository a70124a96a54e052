import { act, screen } from 'expo-router/testing-library';

import { attemptBackup, createNextPhone, switchOnBackup } from '../../test/backup/backupActions';
import { createMemoryBackupApi } from '../../test/fakes/memoryBackupApi';
import { addPdfDocument } from '../../test/phone/ownerActions';
import { createOwnerPhone, restartApp } from '../../test/phone/testPhone';
import {
  flushEffects,
  leaveApp,
  pressButton,
  renderApp,
  scanCode,
  typeText,
} from '../../test/screens/renderApp';
import { selectVaults } from '../db/vaults';
import { formatQrPayload } from '../kit/card';
import { encodeRecoveryKey, formatSheetPayload } from '../services/backup/recoveryKey';

const OTHER_KEY = new Uint8Array(32);

let owner;
let server;
let recoveryKey;

beforeEach(async () => {
  owner = await createOwnerPhone();
  server = owner.platform.backupApi = createMemoryBackupApi();
  await addPdfDocument(owner, 'Last will');
  recoveryKey = encodeRecoveryKey(owner.platform.crypto, await switchOnBackup(owner));
  await attemptBackup(owner);
});

async function launchAndPress(buttonName, launchPhone = createNextPhone) {
  const phone = await launchPhone(owner);
  phone.platform.backupApi = server;
  await renderApp(phone);
  await pressButton(buttonName);
  return phone;
}

async function submitTypedKey(text) {
  await pressButton('Type the key instead');
  await typeText('Key', text);
  await pressButton('Continue');
}

async function expectRestoredVault() {
  await pressButton('Open my vault');
  await pressButton(/^Legal/);
  expect(await screen.findByText('Last will')).toBeOnTheScreen();
}

test('a scanned sheet restores the vault from Welcome', async () => {
  await launchAndPress('Restore from a backup');
  await scanCode(formatSheetPayload(recoveryKey));

  await expectRestoredVault();
});

test('a typed key restores the vault from the missing-key screen', async () => {
  owner.device.setState({ secrets: {} });
  await launchAndPress('Restore from a backup', restartApp);
  await submitTypedKey(recoveryKey);

  await expectRestoredVault();
});

test('an offline restore can be tried again without the sheet', async () => {
  const phone = await launchAndPress('Restore from a backup');
  act(() => phone.device.setState({ isOnline: false }));
  await scanCode(formatSheetPayload(recoveryKey));
  await screen.findByText('We couldn’t connect');
  act(() => phone.device.setState({ isOnline: true }));
  await pressButton('Try again');

  await expectRestoredVault();
});

test('another backup’s sheet is refused', async () => {
  await launchAndPress('Restore from a backup');
  await submitTypedKey(encodeRecoveryKey(owner.platform.crypto, OTHER_KEY));

  expect(await screen.findByText('This sheet doesn’t open your backup')).toBeOnTheScreen();
});

test('a scanned Family Kit card is explained', async () => {
  await launchAndPress('Restore from a backup');
  await scanCode(formatQrPayload(owner.platform.crypto.createUuid(), OTHER_KEY));

  expect(screen.getByText('This is a Family Kit card')).toBeOnTheScreen();
});

test.each([
  [64, 'This may be a Family Kit card'],
  [72, 'Check the key'],
])('%i typed digits that are no recovery key show "%s"', async (digitCount, title) => {
  await launchAndPress('Restore from a backup');
  await submitTypedKey('0'.repeat(digitCount));

  expect(screen.getByText(title)).toBeOnTheScreen();
});

test.each([
  ['scanned', () => scanCode(formatSheetPayload(recoveryKey))],
  ['typed', () => submitTypedKey(recoveryKey)],
])('the recipient flow explains and refuses a %s sheet', async (_, enterSheet) => {
  await launchAndPress('Open a Family Kit');
  await enterSheet();

  expect(screen.getByText('This is a backup recovery sheet')).toBeOnTheScreen();
});

test.each([
  ['scanned', () => scanCode(formatQrPayload(owner.platform.crypto.createUuid(), OTHER_KEY))],
  ['typed', () => submitTypedKey('0'.repeat(64))],
])('the recipient flow accepts a %s card after refusing a sheet', async (_, enterCard) => {
  await launchAndPress('Open a Family Kit');
  await scanCode(formatSheetPayload(recoveryKey));
  await enterCard();

  expect(screen.getByRole('button', { name: 'Choose the file' })).toBeOnTheScreen();
});

describe('during a download', () => {
  let phone;
  let resumeDownload;

  beforeEach(async () => {
    const { getBlob } = server.client;
    const resumption = new Promise((resolve) => (resumeDownload = resolve));
    server.client.getBlob = (...args) => resumption.then(() => getBlob(...args));
    phone = await launchAndPress('Restore from a backup');
    await scanCode(formatSheetPayload(recoveryKey));
  });

  async function finishDownload() {
    resumeDownload();
    await flushEffects();
  }

  test('the screen stays awake', async () => {
    expect(phone.device.getState().keepAwakeCount).toBe(1);
    await finishDownload();

    expect(phone.device.getState().keepAwakeCount).toBe(0);
  });

  test('cancelling restores nothing', async () => {
    await pressButton('Cancel');
    await finishDownload();

    expect(await selectVaults(phone.platform.database)).toEqual([]);
  });

  test('unlocking explains why the sheet is needed again', async () => {
    await leaveApp(phone, 61);
    await finishDownload();

    expect(screen.getByText('Hearthfile locked during the restore')).toBeOnTheScreen();
  });

  test('the lock hides the screen and restores nothing', async () => {
    phone.device.setState({ authenticationResult: 'cancelled' });
    await leaveApp(phone, 61);
    await finishDownload();

    expect(screen.getByText('Unlock to restore')).toBeOnTheScreen();
    expect(await selectVaults(phone.platform.database)).toEqual([]);
  });
});
