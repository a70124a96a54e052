import { screen } from 'expo-router/testing-library';

import { addPdfDocument } from '../../test/phone/ownerActions';
import { createOwnerPhone } from '../../test/phone/testPhone';
import { pressButton, renderApp, typeText } from '../../test/screens/renderApp';

let owner;

beforeEach(async () => {
  owner = await createOwnerPhone();
  await addPdfDocument(owner, 'Will');
});

describe('after an error while rendering', () => {
  // React logs each error that a boundary catches.
  beforeEach(() => jest.spyOn(console, 'error').mockImplementation());
  afterEach(() => console.error.mockRestore());

  test('a failed launch can be retried', async () => {
    jest.spyOn(owner.platform.database, 'runScript').mockRejectedValueOnce(new Error('I/O error'));
    await renderApp(owner);
    await pressButton('Back to the start');

    expect(await screen.findByText('Categories')).toBeOnTheScreen();
  });

  test('a screen that keeps failing leads back to Vault Home', async () => {
    await renderApp(owner);
    await owner.platform.database.runScript("UPDATE documents SET expiry_date = 'invalid'");
    await pressButton('Legal, 1 document');
    await pressButton('Back to the start');

    expect(await screen.findByText('Categories')).toBeOnTheScreen();
  });
});

test('a list that fails to load offers to try again', async () => {
  await renderApp(owner);
  jest.spyOn(owner.platform.database, 'getRows').mockRejectedValueOnce(new Error('I/O error'));
  await pressButton('Legal, 1 document');
  await pressButton('Try again');

  expect(await screen.findByText('Will')).toBeOnTheScreen();
});

test('a failed save is shown and keeps the form', async () => {
  await renderApp(owner, '/category/legal');
  await pressButton(/^Will,/);
  await pressButton('Edit');
  await typeText('Notes', 'Signed in 2019');
  jest
    .spyOn(owner.platform.database, 'runTransaction')
    .mockRejectedValueOnce(new Error('I/O error'));
  await pressButton('Save to vault');

  expect(screen.getByText('That didn’t work')).toBeOnTheScreen();
  expect(screen.getByLabelText('Notes')).toHaveDisplayValue('Signed in 2019');
});
