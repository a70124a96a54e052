import { router } from 'expo-router';
import { act, screen, waitFor } from 'expo-router/testing-library';

import { getDeliveredFiles } from '../../test/fakes/FakeSandboxedPage';
import {
  addPdfDocument,
  addSampleMessage,
  buildKit,
  SAMPLE_MESSAGE,
} from '../../test/phone/ownerActions';
import { createPdfFile } from '../../test/phone/sampleFiles';
import { createOwnerPhone, createTestPhone, restartApp } from '../../test/phone/testPhone';
import {
  flushEffects,
  leaveApp,
  pressButton,
  renderApp,
  scanCode,
  typeText,
} from '../../test/screens/renderApp';
import { decodeUtf8 } from '../utils/bytes';

const CATEGORIES_BY_TITLE = {
  Passport: 'identity',
  Deeds: 'property',
  Medicines: 'medical',
  Will: 'legal',
};

let kitWithoutMessages, kit, phone;

beforeAll(async () => {
  const owner = await createOwnerPhone();
  for (const [title, category] of Object.entries(CATEGORIES_BY_TITLE))
    await addPdfDocument(owner, title, { category, notes: `About ${category}` });
  kitWithoutMessages = await buildKit(owner);
  await addSampleMessage(owner);
  kit = await buildKit(owner);
});

beforeEach(async () => {
  phone = await createTestPhone();
});

async function openGuide({ cardText, file } = kit, path = undefined) {
  phone.chooseFiles.mockResolvedValue([file]);
  await renderApp(phone, path);
  await pressButton('Open a Family Kit');
  await scanCode(cardText);
  await pressButton('Choose the file');
  await screen.findByRole('button', { name: 'Close the kit' });
}

async function keepKitAndRestart() {
  await openGuide();
  await pressButton('Close the kit');
  await pressButton('Keep on this device');
  await screen.findByText('Set up my vault');
  screen.unmount();
  phone = await restartApp(phone);
  await renderApp(phone);
  await pressButton('1 kit kept on this phone');
}

const getListedTitles = () =>
  Object.keys(CATEGORIES_BY_TITLE).filter((title) => screen.queryByText(title));

test('the guide on a second phone shows the messages first, then all four documents', async () => {
  await openGuide();
  expect(screen.getByText(SAMPLE_MESSAGE.body)).toBeOnTheScreen();
  expect(getListedTitles()).toEqual([]);
  await pressButton('Next: documents');

  expect(getListedTitles()).toHaveLength(4);
});

test('the messages step is skipped when there are none', async () => {
  await openGuide(kitWithoutMessages);

  expect(screen.getByText('Step 1 of 2 · Documents')).toBeOnTheScreen();
});

test('an owner on the free plan can open someone else’s kit', async () => {
  phone = await createOwnerPhone({ isPaid: false });
  await openGuide(kit, '/family-kit');

  expect(screen.getByText(SAMPLE_MESSAGE.body)).toBeOnTheScreen();
});

test('an opened kit stays open when the vault on the same phone locks', async () => {
  phone = await createOwnerPhone();
  await openGuide(kit, '/family-kit');
  phone.device.setState({ authenticationResult: 'cancelled' });
  await leaveApp(phone, 3600);

  expect(screen.getByText(SAMPLE_MESSAGE.body)).toBeOnTheScreen();
});

test('the system’s back action revisits the previous step', async () => {
  await openGuide();
  await pressButton('Next: documents');
  act(() => router.back());
  await flushEffects();

  expect(screen.getByText(SAMPLE_MESSAGE.body)).toBeOnTheScreen();
});

test('documents can be searched by their notes', async () => {
  await openGuide(kitWithoutMessages);
  await typeText('Search this kit', 'PROPERTY');

  expect(getListedTitles()).toEqual(['Deeds']);
});

test('a document opens in the viewer with its notes', async () => {
  await openGuide(kitWithoutMessages);
  await pressButton(/^Will,/);

  expect(screen.getByText('About legal')).toBeOnTheScreen();
  await waitFor(() => expect(getDeliveredFiles()).toEqual([createPdfFile('Will').bytes]));
});

test('the advice links to this kit’s categories', async () => {
  await openGuide(kitWithoutMessages);
  await pressButton('Next: what to do');
  await pressButton('After a death');
  expect(screen.queryByRole('button', { name: 'See Financial documents' })).toBeNull();
  await pressButton('See Legal documents');

  expect(getListedTitles()).toEqual(['Will']);
});

test('a message is exported as text', async () => {
  await openGuide();
  await pressButton('Export Read this first as text');
  await pressButton('Share');

  expect(phone.exportedFiles[0].name).toBe('Read this first.txt');
  expect(decodeUtf8(phone.exportedFiles[0].bytes)).toContain(SAMPLE_MESSAGE.body);
});

test('the whole kit is saved as one ZIP', async () => {
  await openGuide(kitWithoutMessages);
  await pressButton('Next: what to do');
  await pressButton(/^Export everything/);
  await pressButton('Save to a folder');

  expect(phone.exportedFiles).toMatchObject([{ name: 'Margaret’s papers.zip' }]);
});

test('closing without keeping leaves no file', async () => {
  await openGuide();
  await pressButton('Close the kit');
  await pressButton('Close without keeping');

  expect(screen.getByText('Set up my vault')).toBeOnTheScreen();
  expect(phone.files.contents.size).toBe(0);
});

test('keeping a kit needs a passcode', async () => {
  phone.device.setState({ unlockMethod: 'none' });
  await openGuide();
  await pressButton('Close the kit');
  await pressButton('Keep on this device');

  expect(
    await screen.findByText('This phone needs a passcode', { includeHiddenElements: true }),
  ).toBeOnTheScreen();
});

test('a kept kit opens after a restart without its card', async () => {
  await keepKitAndRestart();
  await pressButton(/^Margaret’s papers,/);

  expect(await screen.findByText(SAMPLE_MESSAGE.body)).toBeOnTheScreen();
});

test('a kept kit locks like the vault', async () => {
  await keepKitAndRestart();
  await pressButton(/^Margaret’s papers,/);
  phone.device.setState({ authenticationResult: 'cancelled' });
  await leaveApp(phone, 61);

  expect(screen.getByText('This kit is locked')).toBeOnTheScreen();
  expect(screen.queryByText(SAMPLE_MESSAGE.body, { includeHiddenElements: true })).toBeNull();
});

test('removing a kept kit deletes its file and key', async () => {
  await keepKitAndRestart();
  await pressButton('Remove Margaret’s papers');
  await pressButton('Remove from this phone');

  expect(phone.files.contents.size).toBe(0);
  expect(phone.device.getState().secrets).toEqual({});
});
