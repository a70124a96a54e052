import { screen } from 'expo-router/testing-library';

import { addPdfDocument } from '../../test/phone/ownerActions';
import { createOwnerPhone } from '../../test/phone/testPhone';
import {
  leaveApp,
  pressButton,
  pressControl,
  renderApp,
  typeText,
} from '../../test/screens/renderApp';
import { PALETTES } from '../constants/colors';

let owner;

beforeEach(async () => {
  owner = await createOwnerPhone();
  await addPdfDocument(owner, 'Will', { expiryDate: '2090-01-01' });
});

test('each vault shows its own documents', async () => {
  await renderApp(owner);
  await pressButton(/switch vault$/);
  await pressButton('New vault');
  await typeText('Vault name', 'Dad’s papers');
  await pressButton('Create vault');
  expect(await screen.findByRole('button', { name: 'Legal, 0 documents' })).toBeOnTheScreen();
  await pressButton('Dad’s papers, switch vault');
  await pressControl('radio', 'Margaret’s papers');

  expect(await screen.findByRole('button', { name: 'Legal, 1 document' })).toBeOnTheScreen();
});

test('a vault can be renamed', async () => {
  await renderApp(owner, '/vaults');
  await pressButton(/^Margaret’s papers/);
  await pressButton('Rename');
  await typeText('Vault name', 'Our papers');
  await pressButton('Save name');

  expect(await screen.findByText('Our papers')).toBeOnTheScreen();
});

test('deleting the last vault needs the typed word and returns to Welcome', async () => {
  await renderApp(owner, '/vaults');
  await pressButton(/^Margaret’s papers/);
  await pressButton('Delete');
  expect(screen.getByRole('button', { name: 'Delete vault' })).toBeDisabled();
  await typeText('Type DELETE to confirm', 'delete ');
  await pressButton('Delete vault');

  expect(await screen.findByText('Set up my vault')).toBeOnTheScreen();
});

test('erasing everything leaves no file, key or reminder', async () => {
  await renderApp(owner, '/settings');
  await pressButton(/^Erase everything/);
  await typeText('Type DELETE to confirm', 'DELETE');
  await pressButton('Erase everything');
  await screen.findByText('Set up my vault');

  const { secrets, notifications } = owner.device.getState();
  expect([owner.files.contents.size, secrets, notifications]).toEqual([0, {}, []]);
});

test('a shorter auto-lock delay takes effect', async () => {
  await renderApp(owner, '/settings');
  await pressButton(/^Auto-lock/);
  await pressControl('radio', 'After 15 seconds away');
  owner.device.setState({ authenticationResult: 'cancelled' });
  await leaveApp(owner, 16);

  expect(screen.getByText('Your vault is locked')).toBeOnTheScreen();
});

test('the appearance setting overrides the system’s', async () => {
  await renderApp(owner, '/settings');
  await pressButton(/^Appearance/);
  await pressControl('radio', 'Dark');

  expect(screen.getByRole('heading', { name: 'Settings' })).toHaveStyle({
    color: PALETTES.dark.text,
  });
});

test('Settings says when notifications are off', async () => {
  owner.device.setState({ deniedPermissions: ['notifications'] });
  await renderApp(owner, '/settings');

  expect(await screen.findByText('Notifications are off')).toBeOnTheScreen();
});

test('the file format is published in the app', async () => {
  await renderApp(owner, '/settings');
  await pressButton(/^File format/);

  expect(screen.getByText(/createDecipheriv/)).toBeOnTheScreen();
});
