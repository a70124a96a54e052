import { screen } from 'expo-router/testing-library';

import { addSampleMessage } from '../../test/phone/ownerActions';
import { createOwnerPhone, restartApp } from '../../test/phone/testPhone';
import { leaveApp, pressButton, renderApp, typeText } from '../../test/screens/renderApp';

let owner;

beforeEach(async () => {
  owner = await createOwnerPhone();
});

test('a saved message appears in the list', async () => {
  await renderApp(owner, '/messages');
  await pressButton('Write a message');
  await typeText('Who it is for', 'Tom');
  await typeText('Title', 'The garden');
  await typeText('Message', 'Prune the roses.');
  await pressButton('Save message');

  expect(await screen.findByRole('button', { name: 'The garden, for Tom' })).toBeOnTheScreen();
});

test('a half-written message survives a lock', async () => {
  await renderApp(owner, '/message-form');
  await typeText('Message', 'Dear Tom,');
  await leaveApp(owner, 120);

  expect(await screen.findByLabelText('Message')).toHaveDisplayValue('Dear Tom,');
});

test('a half-edited message reopens after a restart', async () => {
  await renderApp(owner, `/message-form?messageId=${await addSampleMessage(owner)}`);
  await typeText('Message', 'On second thoughts');
  screen.unmount();
  await renderApp(await restartApp(owner));

  expect(await screen.findByLabelText('Message')).toHaveDisplayValue('On second thoughts');
});

test('a message over 10,000 characters gets an inline error', async () => {
  await renderApp(owner, '/message-form');
  await typeText('Message', 'x'.repeat(10_001));

  expect(screen.getByText(/^Use 10.000 characters or fewer/)).toBeOnTheScreen();
});

test('a message can be deleted', async () => {
  await addSampleMessage(owner);
  await renderApp(owner, '/messages');
  await pressButton(/^Read this first/);
  await pressButton('Delete');
  await pressButton('Delete message');

  expect(await screen.findByText('No messages yet')).toBeOnTheScreen();
});
