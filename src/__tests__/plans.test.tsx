import { act, screen } from 'expo-router/testing-library';

import { grantPurchase } from '../../dev/stand-ins/simulatedBilling';
import { addPdfDocument } from '../../test/phone/ownerActions';
import { createOwnerPhone } from '../../test/phone/testPhone';
import { pressButton, pressControl, renderApp } from '../../test/screens/renderApp';
import { countAllDocuments } from '../db/documents';

let owner;

beforeEach(async () => {
  owner = await createOwnerPhone({ isPaid: false });
});

async function openUpgradeSheet() {
  await renderApp(owner, '/plan');
  await pressButton('See plans');
}

test('adding a sixth document on the free plan shows the upgrade sheet and creates nothing', async () => {
  for (const title of ['1', '2', '3', '4', '5']) await addPdfDocument(owner, title);
  await renderApp(owner);
  await pressButton('Add document');

  expect(screen.getByText('The free plan holds five documents.')).toBeOnTheScreen();
  expect(await countAllDocuments(owner.platform.database)).toBe(5);
});

test('the plan chosen at the store’s price is the one bought', async () => {
  await openUpgradeSheet();
  await pressControl('radio', 'Annual, Renews each year, £19.99');
  await pressButton('Continue');

  expect(owner.device.getState().receipts).toEqual([expect.stringContaining('.annual.')]);
});

test('a purchase closes the sheet and shows the plan', async () => {
  await openUpgradeSheet();
  await pressButton('Continue');

  expect(await screen.findByText('Lifetime plan')).toBeOnTheScreen();
});

test('a cancelled purchase shows no error', async () => {
  owner.device.setState({ purchaseStatus: 'cancelled' });
  await openUpgradeSheet();
  await pressButton('Continue');

  expect(screen.queryByRole('alert')).toBeNull();
});

test('a failed purchase says so', async () => {
  owner.device.setState({ purchaseStatus: 'failed' });
  await openUpgradeSheet();
  await pressButton('Continue');

  expect(screen.getByText('That didn’t go through')).toBeOnTheScreen();
});

test('a pending purchase starts the plan once it is approved', async () => {
  owner.device.setState({ purchaseStatus: 'pending' });
  await openUpgradeSheet();
  await pressButton('Continue');
  expect(screen.getByText('Waiting for approval')).toBeOnTheScreen();
  await act(async () => grantPurchase(owner.device, 'lifetime'));

  expect(await screen.findByText('Lifetime plan')).toBeOnTheScreen();
});

test('restoring without a purchase says that there is nothing to restore', async () => {
  await renderApp(owner, '/plan');
  await pressButton('Restore purchases');

  expect(screen.getByText('Nothing to restore')).toBeOnTheScreen();
});
