import { act, screen } from 'expo-router/testing-library';

import {
  addPdfDocument,
  buildKit,
  damageDocument,
  editDocument,
  getLatestKit,
} from '../../test/phone/ownerActions';
import { createOwnerPhone, restartApp } from '../../test/phone/testPhone';
import {
  flushEffects,
  leaveApp,
  pressButton,
  renderApp,
  scanCode,
} from '../../test/screens/renderApp';
import { saveKitFile } from '../services/familyKit/handOver';
import { useOpenedKitStore } from '../store/openedKitStore';

let owner;
let willId;

beforeEach(async () => {
  owner = await createOwnerPhone();
  willId = await addPdfDocument(owner, 'Will');
});

/** Starts a build that waits, with its file written, until the returned function is called. */
async function startPausedBuild() {
  let resolveSync;
  owner.files.syncFile = () => new Promise((resolve) => (resolveSync = resolve));
  await renderApp(owner, '/family-kit');
  await pressButton('Build kit');
  return async () => {
    await act(async () => resolveSync());
    await flushEffects();
  };
}

async function openOwnKitAsTest() {
  const { cardText, file } = await buildKit(owner);
  owner.chooseFiles.mockResolvedValue([file]);
  await renderApp(owner, '/family-kit');
  await pressButton(/^Test it,/);
  await scanCode(cardText);
  await pressButton('Choose the file');
  await screen.findByText('Your card and file work');
}

test('building a kit of four documents produces a .afterme file and a card PDF', async () => {
  for (const title of ['Deeds', 'Passport', 'Policy']) await addPdfDocument(owner, title);
  await renderApp(owner, '/family-kit');
  await pressButton('Build kit');
  await pressButton('Save the file');
  await pressButton('Save to a folder');
  await pressButton('Print the card');
  await pressButton('Save as PDF');

  expect(owner.exportedFiles.map(({ name }) => name)).toEqual([
    expect.stringMatching(/^family-kit-.+\.afterme$/),
    expect.stringMatching(/^Family Kit card .+\.pdf$/),
  ]);
  expect((await getLatestKit(owner)).docCount).toBe(4);
});

test('an empty vault is asked to add something', async () => {
  await renderApp(await createOwnerPhone(), '/family-kit');

  expect(await screen.findByText('Add something first')).toBeOnTheScreen();
});

test('three edits after a build show the rebuild banner on Vault Home', async () => {
  await buildKit(owner);
  for (const notes of ['1', '2', '3']) await editDocument(owner, willId, { notes });
  await renderApp(owner);

  expect(await screen.findByText('Kit out of date – rebuild')).toBeOnTheScreen();
});

test('a rebuild warns about the old card before, and asks to give out the new one after', async () => {
  await buildKit(owner);
  await renderApp(owner, '/family-kit');
  await pressButton('Rebuild kit');
  expect(screen.getByText('The old card will not open the new file')).toBeOnTheScreen();
  await pressButton('Build a new kit');

  expect(await screen.findByText('Give out the new card')).toBeOnTheScreen();
});

test('the screen stays awake only during a build', async () => {
  const resumeBuild = await startPausedBuild();
  expect(owner.device.getState().keepAwakeCount).toBe(1);
  await resumeBuild();
  await screen.findByText('Hand it over');

  expect(owner.device.getState().keepAwakeCount).toBe(0);
});

test.each([
  ['cancelling', () => pressButton('Cancel')],
  ['locking', () => leaveApp(owner, 61)],
])('%s during a build leaves no record or file', async (_, interruptBuild) => {
  const resumeBuild = await startPausedBuild();
  owner.device.setState({ authenticationResult: 'cancelled' });
  await interruptBuild();
  await resumeBuild();

  expect(await getLatestKit(owner)).toBeNull();
  expect(owner.files.listDirectory('kits')).toEqual([]);
});

test('a failed build names the damaged document', async () => {
  await damageDocument(owner, willId);
  await renderApp(owner, '/family-kit');
  await pressButton('Build kit');

  expect(await screen.findByText('“Will” is damaged')).toBeOnTheScreen();
});

test.each([
  ['/kit/save', 'Send to another app', 'Yes, it’s saved', 'fileSaveStatus'],
  ['/kit/card', 'Print', 'Yes, it printed', 'cardPrintedAt'],
])(
  'on %s, "%s" counts only once the owner confirms it',
  async (path, action, confirmation, field) => {
    const { record } = await buildKit(owner);
    await renderApp(owner, path);
    await pressButton(action);
    expect((await getLatestKit(owner))[field]).toBe(record[field]);
    await pressButton(confirmation);

    expect((await getLatestKit(owner))[field]).not.toBe(record[field]);
  },
);

test('after a restart, Vault Home asks to finish the checklist', async () => {
  await saveKitFile(owner.platform, (await buildKit(owner)).record);
  await renderApp(await restartApp(owner));

  expect(
    await screen.findByRole('button', { name: 'Finish your Family Kit, Next: print the card' }),
  ).toBeOnTheScreen();
});

test('Vault Home says that the vault is only on this phone until a kit is saved', async () => {
  const { record } = await buildKit(owner);
  await renderApp(owner);
  await screen.findByText('Only on this phone');
  await Promise.all([saveKitFile(owner.platform, record), flushEffects()]);
  await leaveApp(owner, 1);

  expect(screen.queryByText('Only on this phone')).toBeNull();
});

test('testing the current kit records the date', async () => {
  await openOwnKitAsTest();
  await pressButton('Close the kit');

  expect(await screen.findByRole('button', { name: /^Test it, done, Tested/ })).toBeOnTheScreen();
});

test('the owner’s test locks like the vault and resumes at the same step', async () => {
  await openOwnKitAsTest();
  await pressButton('Next: what to do');
  owner.device.setState({ authenticationResult: 'cancelled' });
  await leaveApp(owner, 61);
  expect(useOpenedKitStore.getState().opening).toEqual({ status: 'idle' });
  owner.device.setState({ authenticationResult: 'success' });
  await pressButton('Unlock with Face ID');

  expect(await screen.findByText('What to do next')).toBeOnTheScreen();
});
