import { act, fireEvent, screen } from 'expo-router/testing-library';

import { addPdfDocument } from '../../test/phone/ownerActions';
import { createJpegFile, createPdfFile } from '../../test/phone/sampleFiles';
import { createOwnerPhone, restartApp } from '../../test/phone/testPhone';
import {
  flushEffects,
  leaveApp,
  pressButton,
  pressControl,
  renderApp,
  typeText,
} from '../../test/screens/renderApp';
import { countAllDocuments } from '../db/documents';
import { selectDrafts } from '../db/drafts';
import { addCalendarDays, toCalendarDate } from '../utils/dates';

let owner;

beforeEach(async () => {
  owner = await createOwnerPhone();
  owner.chooseFiles.mockResolvedValue([createPdfFile('Last will')]);
});

const openForm = () => renderApp(owner, '/document-form?category=legal');

test('a document that expires in 20 days reads Expiring and gets a notification', async () => {
  await openForm();
  await pressButton('File');
  await pressButton('Expiry date, No expiry');
  fireEvent(
    screen.getByTestId('date-picker'),
    'change',
    addCalendarDays(toCalendarDate(new Date()), 20),
  );
  await pressButton('Save to vault');

  expect(await screen.findByText('Expiring')).toBeOnTheScreen();
  expect(owner.device.getState().notifications).toMatchObject([
    { title: 'A document expires tomorrow' },
  ]);
});

test('a denied camera is explained with a Settings link, and files still work', async () => {
  owner.device.setState({ deniedPermissions: ['camera'] });
  await openForm();
  await pressButton('Scan');
  expect(await screen.findByText('Hearthfile can’t use the camera')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Open Settings' })).toBeOnTheScreen();
  await pressButton('File');

  expect(await screen.findByLabelText('Page 1 of 1')).toBeOnTheScreen();
});

test('the permission is checked again on return from Settings', async () => {
  owner.device.setState({ deniedPermissions: ['photos'] });
  await openForm();
  await pressButton('Photos');
  await pressButton('Open Settings');

  expect(screen.queryByText('Hearthfile can’t open your photos')).toBeNull();
});

test('the camera scans several pages in a row', async () => {
  owner.chooseFiles.mockResolvedValue([createJpegFile('Photo')]);
  await openForm();
  await pressButton('Scan');
  await pressButton('Scan the next page');
  await pressButton('That’s all');

  expect(screen.getByText('2 pages')).toBeOnTheScreen();
});

test('a typed title is not replaced by the file’s name', async () => {
  await openForm();
  await typeText('Title', 'My will');
  await pressButton('File');

  expect(screen.getByLabelText('Title')).toHaveDisplayValue('My will');
});

test('a rejected file is named with its cause, and the form stays intact', async () => {
  await openForm();
  await pressButton('File');
  owner.chooseFiles.mockResolvedValue([{ name: 'deeds.pdf', bytes: new Uint8Array() }]);
  await pressButton('File');

  expect(await screen.findByText('“deeds.pdf” is empty')).toBeOnTheScreen();
  expect(screen.getByLabelText('Page 1 of 1')).toBeOnTheScreen();
});

test('a full disk says "Not enough space"', async () => {
  owner.files.availableBytes = 0;
  await openForm();
  await pressButton('File');

  expect(await screen.findByText('Not enough space')).toBeOnTheScreen();
});

test('an empty form shows each missing part inline', async () => {
  await renderApp(owner, '/document-form');
  await pressButton('Save to vault');

  for (const message of [
    'Add a scan, photo or file.',
    'Give the document a title.',
    'Choose a category.',
  ]) {
    expect(screen.getAllByText(message)[0]).toBeOnTheScreen();
  }
});

test('a double tap saves once', async () => {
  await openForm();
  await pressButton('File');
  const saveButton = await screen.findByRole('button', { name: 'Save to vault' });
  fireEvent.press(saveButton, { nativeEvent: {} });
  fireEvent.press(saveButton, { nativeEvent: {} });
  await flushEffects();

  expect(await countAllDocuments(owner.platform.database)).toBe(1);
});

test('a file picked while the app locked is in the form after unlocking', async () => {
  let returnFromPicker;
  owner.chooseFiles.mockReturnValue(new Promise((resolve) => (returnFromPicker = resolve)));
  await openForm();
  await typeText('Notes', 'Signed in 2019');
  await pressButton('File');
  owner.device.setState({ authenticationResult: 'cancelled' });
  await leaveApp(owner, 120);
  await act(async () => returnFromPicker([createPdfFile('Last will')]));
  await flushEffects();
  owner.device.setState({ authenticationResult: 'success' });
  await pressButton('Unlock with Face ID');

  expect(await screen.findByLabelText('Page 1 of 1')).toBeOnTheScreen();
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Last will');
  expect(screen.getByLabelText('Notes')).toHaveDisplayValue('Signed in 2019');
});

test('an unsaved form reopens after the app is destroyed', async () => {
  await openForm();
  await pressButton('File');
  screen.unmount();
  await renderApp(await restartApp(owner));

  expect(await screen.findByLabelText('Page 1 of 1')).toBeOnTheScreen();
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Last will');
  expect(screen.getByRole('radio', { name: 'Legal' })).toBeChecked();
});

test('leaving with changes asks first', async () => {
  await openForm();
  await typeText('Title', 'My will');
  await pressButton('Back');
  await pressButton('Keep editing');

  expect(screen.getByLabelText('Title')).toHaveDisplayValue('My will');
});

test('leaving while a file is being added asks first', async () => {
  owner.platform.pickers.importFile = () => new Promise(jest.fn());
  await openForm();
  await pressButton('File');
  await pressButton('Back');

  expect(screen.getByText('Leave without saving?')).toBeOnTheScreen();
});

test('a pressed reminder waits until the form is closed', async () => {
  await addPdfDocument(owner, 'Passport', { expiryDate: '2090-01-01' });
  await openForm();
  act(() =>
    owner.device.setState(({ notifications }) => ({ pressedNotification: notifications[0] })),
  );
  await pressButton('File');
  await pressButton('Save to vault');

  expect(await screen.findByLabelText('Pages of Passport')).toBeOnTheScreen();
});

test('discarding a form removes its pages', async () => {
  await openForm();
  await pressButton('File');
  await pressButton('Back');
  await pressButton('Discard changes');

  expect(await screen.findByText('Categories')).toBeOnTheScreen();
  expect(owner.files.contents.size).toBe(0);
});

test('leaving an untouched form leaves no draft', async () => {
  await openForm();
  await pressButton('Back');

  expect(await selectDrafts(owner.platform.database, owner.vault.id)).toEqual([]);
});

test('an edit returns to the document’s new category', async () => {
  await addPdfDocument(owner, 'Deeds');
  await renderApp(owner, '/category/legal');
  await pressButton(/^Deeds,/);
  await pressButton('Edit');
  await typeText('Title', 'House deeds');
  await pressControl('radio', 'Property');
  await pressButton('Save to vault');

  expect(await screen.findByRole('heading', { name: 'Property' })).toBeOnTheScreen();
  expect(await screen.findByText('House deeds')).toBeOnTheScreen();
});
