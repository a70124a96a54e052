import { act, fireEvent, screen } from 'expo-router/testing-library';
import { AccessibilityInfo } from 'react-native';

import { getDeliveredFiles } from '../../test/fakes/FakeSandboxedPage';
import { addPdfDocument, damageDocument } from '../../test/phone/ownerActions';
import { createPdfFile } from '../../test/phone/sampleFiles';
import { createOwnerPhone } from '../../test/phone/testPhone';
import { pressButton, pressControl, renderApp, typeText } from '../../test/screens/renderApp';
import { createVault } from '../services/vaults/manageVaults';

let owner;
let willId;

beforeEach(async () => {
  owner = await createOwnerPhone();
  willId = await addPdfDocument(owner, 'Will', {
    expiryDate: '2090-01-01',
    reviewIntervalMonths: 6,
    originalLocation: 'With Renée',
  });
});

test('an empty category says so and offers to add', async () => {
  await renderApp(owner, '/category/medical');

  expect(await screen.findByText('No documents in Medical yet')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Add document' })).toBeOnTheScreen();
});

test('a category can be sorted by title', async () => {
  await addPdfDocument(owner, 'Trust');
  await renderApp(owner, '/category/legal');
  await pressButton('Sort documents');
  await pressControl('radio', 'Title');

  expect(screen.getAllByText(/^(Will|Trust)$/).map((text) => text.props.children)).toEqual([
    'Trust',
    'Will',
  ]);
});

test('a screen reader can delete a row, after confirmation', async () => {
  await renderApp(owner, '/category/legal');
  fireEvent(await screen.findByRole('button', { name: /^Will,/ }), 'accessibilityAction', {
    nativeEvent: { actionName: 'delete' },
  });
  await pressButton('Delete document');

  expect(await screen.findByText('No documents in Legal yet')).toBeOnTheScreen();
});

test('search finds a document by where its original is kept', async () => {
  await addPdfDocument(owner, 'Trust');
  await renderApp(owner, '/search');
  await typeText('Search documents', 'renee');

  expect(await screen.findByText('1 result')).toBeOnTheScreen();
  expect(screen.getByText('Will')).toBeOnTheScreen();
});

test('the viewer receives the decrypted page', async () => {
  await renderApp(owner, `/document/${willId}`);
  await screen.findByLabelText('Pages of Will');

  expect(getDeliveredFiles()).toEqual([createPdfFile('Will').bytes]);
});

test('marking a document reviewed makes it current', async () => {
  owner.device.setState({ clockOffsetMs: 200 * 24 * 60 * 60 * 1000 });
  await renderApp(owner, `/document/${willId}`);
  await screen.findByText('Review');
  await pressButton('Mark reviewed');

  expect(await screen.findByText('Current')).toBeOnTheScreen();
});

test('exporting asks first, then shares the original bytes', async () => {
  await renderApp(owner, `/document/${willId}`);
  await pressButton('Export');
  expect(owner.exportedFiles).toEqual([]);
  await pressButton('Share');

  expect(owner.exportedFiles).toEqual([createPdfFile('Will')]);
});

test('a dialog announces its title to screen readers', async () => {
  await renderApp(owner, `/document/${willId}`);
  await pressButton('Export');

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    'Export an unlocked copy?',
  );
});

test('deleting from the viewer returns to an updated Vault Home', async () => {
  await renderApp(owner, `/document/${willId}`);
  await pressButton('More actions');
  await pressButton('Delete');
  await pressButton('Delete document');

  expect(await screen.findByRole('button', { name: 'Legal, 0 documents' })).toBeOnTheScreen();
});

test('a damaged page can be replaced from the viewer', async () => {
  await damageDocument(owner, willId);
  owner.chooseFiles.mockResolvedValue([createPdfFile('Fresh copy')]);
  await renderApp(owner, `/document/${willId}`);
  await pressButton('Replace this page');
  await pressButton('Replace with a file');
  await pressButton('Save to vault');
  await pressButton(/^Will,/);

  expect(getDeliveredFiles()).toEqual([createPdfFile('Fresh copy').bytes]);
});

test('a reminder opens its document after unlocking, in whichever vault holds it', async () => {
  await createVault(owner.platform, { name: 'Other' });
  await renderApp(owner);
  await pressButton('Lock vault');
  act(() =>
    owner.device.setState(({ notifications }) => ({ pressedNotification: notifications[0] })),
  );
  await pressButton('Unlock with Face ID');

  expect(await screen.findByText('With Renée')).toBeOnTheScreen();
});
