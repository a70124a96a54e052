import { screen } from 'expo-router/testing-library';

import { createPdfFile } from '../../test/phone/sampleFiles';
import { createTestPhone } from '../../test/phone/testPhone';
import {
  leaveApp,
  pressButton,
  pressControl,
  renderApp,
  typeText,
} from '../../test/screens/renderApp';
import { selectVaults } from '../db/vaults';

test('a new vault shows eight categories, all at 0', async () => {
  await renderApp(await createTestPhone());
  await pressButton('Set up my vault');
  await pressButton('Create my vault');

  expect(await screen.findAllByRole('button', { name: /^\w+, 0 documents$/ })).toHaveLength(8);
});

test('six taps lead from the first launch to a stored document', async () => {
  const phone = await createTestPhone();
  phone.chooseFiles.mockResolvedValue([createPdfFile('last_will')]);
  await renderApp(phone);

  await pressButton('Set up my vault');
  await pressButton('Create my vault');
  await pressButton('Add document');
  await pressButton('File');
  await pressControl('radio', 'Legal');
  await pressButton('Save to vault');

  expect(await screen.findByRole('button', { name: /^Last will, Current/ })).toBeOnTheScreen();
});

test('a phone without biometrics offers its passcode', async () => {
  await renderApp(await createTestPhone({ state: { unlockMethod: 'passcode' } }), '/onboarding');

  expect(await screen.findByText('Opened with your passcode')).toBeOnTheScreen();
});

test('a phone without a screen lock is told to set one, and continues once it has', async () => {
  const phone = await createTestPhone({ state: { unlockMethod: 'none' } });
  await renderApp(phone, '/onboarding');
  expect(await screen.findByText('This phone needs a passcode')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Create my vault' })).toBeDisabled();

  phone.device.setState({ unlockMethod: 'passcode' });
  await leaveApp(phone, 30);

  expect(screen.getByRole('button', { name: 'Create my vault' })).toBeEnabled();
});

test('cancelling the prompt creates no vault', async () => {
  const phone = await createTestPhone({ state: { authenticationResult: 'cancelled' } });
  await renderApp(phone, '/onboarding');
  await pressButton('Create my vault');

  expect(await selectVaults(phone.platform.database)).toEqual([]);
});

test.each([
  ['  ', 'Give your vault a name.'],
  ['x'.repeat(41), 'Use 40 characters or fewer. This has 41.'],
])('the vault name %j gets an inline error', async (name, expectedError) => {
  await renderApp(await createTestPhone(), '/onboarding');
  await typeText('Vault name', name);

  expect(screen.getByText(expectedError)).toBeOnTheScreen();
});
