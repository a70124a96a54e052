import { readFileSync } from 'node:fs';

import { act, screen } from 'expo-router/testing-library';

import { addPdfDocument, buildKit } from '../../test/phone/ownerActions';
import { createPdfFile } from '../../test/phone/sampleFiles';
import { createOwnerPhone, createTestPhone } from '../../test/phone/testPhone';
import {
  flushEffects,
  leaveApp,
  pressButton,
  pressControl,
  renderApp,
  scanCode,
  typeText,
} from '../../test/screens/renderApp';
import { getBuildDate } from '../kit/identity';
import { formatDate } from '../utils/format';

let olderKit, kit, phone;

beforeAll(async () => {
  const owner = await createOwnerPhone();
  await addPdfDocument(owner, 'Will');
  olderKit = await buildKit(owner);
  owner.device.setState({ clockOffsetMs: 40 * 24 * 60 * 60 * 1000 });
  kit = await buildKit(owner);
});

async function openScanner(state = {}) {
  phone = await createTestPhone({ state: { unlockMethod: 'none', isOnline: false, ...state } });
  await renderApp(phone);
  await pressButton('Open a Family Kit');
}

async function chooseFile(file) {
  phone.chooseFiles.mockResolvedValue([file]);
  await pressButton(/^Choose (the|another) file$/);
}

describe('with the card scanned', () => {
  beforeEach(async () => {
    await openScanner();
    await scanCode(kit.cardText);
  });

  test('a file from an older kit gives the mismatch message with its build date', async () => {
    await chooseFile(olderKit.file);

    const buildDate = formatDate(getBuildDate(olderKit.record.builtAt));
    expect(
      await screen.findByText(`This card belongs to a different kit (built ${buildDate}).`),
    ).toBeOnTheScreen();
  });

  test('a file with one flipped byte gives "File damaged or wrong card."', async () => {
    await chooseFile({
      ...kit.file,
      bytes: kit.file.bytes.map((byte, index) => (index === 500 ? byte ^ 1 : byte)),
    });

    expect(await screen.findByText('File damaged or wrong card.')).toBeOnTheScreen();
  });

  test.each([
    ["This isn't a Family Kit file", createPdfFile('Letter')],
    [
      'This kit needs a newer Hearthfile',
      { name: 'kit', bytes: readFileSync('test/fixtures/kits/version-2.afterme') },
    ],
  ])('another kind of file gives "%s"', async (expectedTitle, file) => {
    await chooseFile(file);

    expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
  });

  test('a full disk says how much to free', async () => {
    phone.files.availableBytes = 0;
    await chooseFile(kit.file);

    expect(await screen.findByText(/^Free up about 20 MB/)).toBeOnTheScreen();
  });

  test('a file that cannot be copied says so', async () => {
    jest
      .spyOn(phone.platform.pickers, 'importFile')
      .mockRejectedValue(new Error('Provider offline'));
    await chooseFile(kit.file);

    expect(await screen.findByText("We couldn't read that file")).toBeOnTheScreen();
  });

  test('another file can be tried without scanning again, whatever its name', async () => {
    await chooseFile(olderKit.file);
    await chooseFile({ ...kit.file, name: 'download (1).bin' });

    expect(await screen.findByText('Will')).toBeOnTheScreen();
  });

  test('the card survives an hour in the background', async () => {
    await leaveApp(phone, 3600);

    expect(screen.getByText('Card scanned')).toBeOnTheScreen();
  });
});

test('a foreign QR code is explained, and the card can still be scanned', async () => {
  await openScanner();
  await scanCode('WIFI:S:home;;');
  expect(screen.getByText("This isn't a Family Kit card")).toBeOnTheScreen();
  await scanCode(kit.cardText);

  expect(screen.getByText('Card scanned')).toBeOnTheScreen();
});

test('a repeated scan is handled once', async () => {
  await openScanner();
  const playHaptic = jest.spyOn(phone.platform.display, 'playHaptic');
  const { onScan } = (await screen.findByTestId('qr-scanner')).props;
  await act(async () => [kit, kit, olderKit].forEach(({ cardText }) => onScan(cardText)));
  await flushEffects();

  expect(playHaptic).toHaveBeenCalledTimes(1);
});

test('the torch can be switched on', async () => {
  await openScanner();
  await pressControl('switch', 'Torch');

  expect(screen.getByTestId('qr-scanner')).toHaveProp('isTorchOn', true);
});

test('with the camera denied, a pasted key opens the kit', async () => {
  await openScanner({
    deniedPermissions: ['camera'],
    clipboardText: ` ${kit.keyText.replace(/.{8}/g, '$&-\n')}`,
  });
  await screen.findByText('Hearthfile can’t use the camera');
  await pressButton('Type the key instead');
  await pressButton('Paste');
  await pressButton('Continue');
  await chooseFile(kit.file);

  expect(await screen.findByText('Will')).toBeOnTheScreen();
});

describe('typing the key', () => {
  beforeEach(async () => {
    await openScanner();
    await pressButton('Type the key instead');
  });

  test('groups it in fours and counts it', async () => {
    await typeText('Key', '7c1e4b9aO3');

    expect(screen.getByLabelText('Key')).toHaveDisplayValue('7C1E 4B9A 03');
    expect(screen.getByText('10 of 64 characters')).toBeOnTheScreen();
  });

  test('names an invalid character', async () => {
    await typeText('Key', '7c1g');

    expect(screen.getByText(/^“G” can’t be in a key/)).toBeOnTheScreen();
  });

  test('refuses a short key with its length', async () => {
    await typeText('Key', kit.keyText.slice(1));
    await pressButton('Continue');

    expect(screen.getByText('A key has 64 characters. This one has 63.')).toBeOnTheScreen();
  });

  test('keeps a wrong key for correction', async () => {
    await typeText('Key', 'A'.repeat(64));
    await pressButton('Continue');
    await chooseFile(kit.file);
    await screen.findByText(/check the key you typed/);
    await pressButton('Check the key');

    expect(screen.getByText('64 of 64 characters')).toBeOnTheScreen();
  });
});
