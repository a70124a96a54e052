import { router } from 'expo-router';
import { act, screen } from 'expo-router/testing-library';

import { addPdfDocument } from '../../test/phone/ownerActions';
import { createOwnerPhone, restartApp } from '../../test/phone/testPhone';
import {
  flushEffects,
  leaveApp,
  pressButton,
  pressControl,
  renderApp,
} from '../../test/screens/renderApp';
import { selectVaults } from '../db/vaults';
import { getSession } from '../store/sessionStore';

const INCLUDING_HIDDEN = { includeHiddenElements: true };

let owner;
let documentId;

beforeEach(async () => {
  owner = await createOwnerPhone();
  documentId = await addPdfDocument(owner, 'Last will');
});

async function launchWithResult(authenticationResult, url = '/') {
  owner.device.setState({ authenticationResult });
  const phone = await restartApp(owner);
  await renderApp(phone, url);
  return phone;
}

test('the app is locked at launch', async () => {
  await launchWithResult('cancelled');

  expect(screen.getByText('Your vault is locked')).toBeOnTheScreen();
});

test('the launch prompt opens Vault Home', async () => {
  await launchWithResult('success');

  expect(await screen.findByText('Categories')).toBeOnTheScreen();
});

test('61 seconds in the background lock the vault, and cancelling keeps it hidden', async () => {
  await renderApp(owner, '/category/legal');
  await screen.findByText('Last will');
  owner.device.setState({ authenticationResult: 'cancelled' });
  await leaveApp(owner, 61);

  expect(screen.getByText('Your vault is locked')).toBeOnTheScreen();
  expect(screen.queryByText('Last will', INCLUDING_HIDDEN)).toBeNull();
  expect(getSession()).toBeNull();
});

test('a failed prompt offers a retry', async () => {
  const phone = await launchWithResult('failed');
  phone.device.setState({ authenticationResult: 'success' });
  await pressButton('Try again');

  expect(await screen.findByText('Categories')).toBeOnTheScreen();
});

test('the lock button locks without prompting', async () => {
  await renderApp(owner);
  await pressButton('Lock vault');

  expect(screen.getByRole('button', { name: 'Unlock with Face ID' })).toBeOnTheScreen();
});

test('locking drops decrypted data, so unlocking decrypts it again', async () => {
  await renderApp(owner, '/category/legal');
  await screen.findByText('Last will');
  owner.device.setState({ authenticationResult: 'cancelled' });
  await leaveApp(owner, 61);
  const getRows = owner.connection.getRows;
  jest
    .spyOn(owner.platform.database, 'getRows')
    .mockImplementation((sql, parameters) =>
      sql.includes('title_cipher') ? new Promise(jest.fn()) : getRows(sql, parameters),
    );
  owner.device.setState({ authenticationResult: 'success' });
  await pressButton('Unlock with Face ID');

  expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
});

test('unlocking returns to the same screen', async () => {
  await renderApp(owner, `/document/${documentId}`);
  await leaveApp(owner, 61);

  expect(await screen.findByRole('button', { name: 'Mark reviewed' })).toBeOnTheScreen();
});

test('unlocking returns to the same tab', async () => {
  await renderApp(owner);
  await pressControl('tab', 'Settings');
  await leaveApp(owner, 61);

  expect(await screen.findByRole('tab', { name: 'Settings' })).toBeSelected();
});

test.each(['/category/legal', '/search', '/document-form', '/kit/card', '/settings'])(
  'a link to %s does not get past the lock',
  async (url) => {
    await launchWithResult('cancelled', url);

    expect(screen.getAllByRole('heading', INCLUDING_HIDDEN)).toEqual([
      screen.getByText('Your vault is locked'),
    ]);
  },
);

test('going back does not get past the lock', async () => {
  await launchWithResult('cancelled', `/document/${documentId}`);
  act(() => router.back());
  await flushEffects();

  expect(screen.getAllByRole('heading', INCLUDING_HIDDEN)).toEqual([
    screen.getByText('Your vault is locked'),
  ]);
});

test('a Family Kit can be opened from the lock screen', async () => {
  await launchWithResult('cancelled');
  await pressButton('Open a Family Kit');

  expect(screen.getByText('Scan the printed card')).toBeOnTheScreen();
});

test('screenshots are blocked', async () => {
  await renderApp(owner);

  expect(owner.device.getState().isCaptureBlocked).toBe(true);
});

test('a cover hides the app in the app switcher', async () => {
  await renderApp(owner);
  act(() => owner.device.setState({ lifecycleState: 'inactive' }));

  expect(screen.getByTestId('privacy-cover')).toBeOnTheScreen();
});

test('a missing key shows the recovery screen and changes nothing', async () => {
  owner.device.setState({ secrets: {} });
  const phone = await launchWithResult('success');

  expect(await screen.findByText('This vault’s key is missing')).toBeOnTheScreen();
  expect(phone.device.getState().secrets).toEqual({});
  expect(await selectVaults(phone.platform.database)).toHaveLength(1);
  expect(phone.files.listDirectory('pages')).toHaveLength(1);
});
