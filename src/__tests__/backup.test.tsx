import { act, screen } from 'expo-router/testing-library';

import { switchOnBackup } from '../../test/backup/backupActions';
import { createMemoryBackupApi } from '../../test/fakes/memoryBackupApi';
import { addPdfDocument, damageDocument } from '../../test/phone/ownerActions';
import { createOwnerPhone } from '../../test/phone/testPhone';
import {
  flushEffects,
  leaveApp,
  pressButton,
  pressControl,
  renderApp,
  typeText,
} from '../../test/screens/renderApp';
import { BackupError } from '../domain/backup';

let owner;
let server;
let documentId;

beforeEach(async () => {
  owner = await createOwnerPhone({ isPaid: false });
  server = owner.platform.backupApi = createMemoryBackupApi();
  documentId = await addPdfDocument(owner, 'Last will');
});

const getIndexVersion = () => server.vaults[owner.vault.id]?.index?.version;

describe('switching on', () => {
  async function printSheet() {
    await renderApp(owner, '/settings');
    await pressButton('Encrypted backup, Off');
    await pressButton('Turn on backup');
    await pressButton('Print');
    return owner.platform.printer.printHtml.mock.calls[0][0];
  }

  test('reading about backup makes no request', async () => {
    await renderApp(owner, '/encrypted-backup');

    expect(screen.getByText('For you, not your family')).toBeOnTheScreen();
    expect(server.createClient).not.toHaveBeenCalled();
  });

  test('confirming the printed key starts the first backup', async () => {
    const [, keyStart] = (await printSheet()).match(/class="key mono">(.{9})/);
    await typeText('First 8 characters', keyStart);
    await pressButton('Start backing up');

    expect(await screen.findByText(/^Last backup /)).toBeOnTheScreen();
    expect(getIndexVersion()).toBeDefined();
  });

  test('a wrong confirmation leaves backup off', async () => {
    await printSheet();
    await typeText('First 8 characters', 'no idea');
    await pressButton('Start backing up');

    expect(screen.getByText(/^That doesn’t match/)).toBeOnTheScreen();
    expect(server.vaults).toEqual({});
  });

  test('a backup under another sheet leads to scanning that sheet', async () => {
    await server.client.putWrappedKey('other-vault', 'AAAA');
    await renderApp(owner, '/encrypted-backup');
    await pressButton('Turn on backup');
    await pressButton('Scan that sheet');

    expect(screen.getByText('Scan your recovery sheet')).toBeOnTheScreen();
  });

  test('a store that needs a purchase says so first', async () => {
    owner.platform.billing.isPurchaseRequiredForToken = true;
    await renderApp(owner, '/encrypted-backup');

    expect(screen.getByText('Backup needs a paid plan on this phone')).toBeOnTheScreen();
    expect(screen.queryByText('Turn on backup')).not.toBeOnTheScreen();
  });
});

describe('with backup on', () => {
  beforeEach(() => switchOnBackup(owner));

  test('a change is backed up', async () => {
    await renderApp(owner, `/document/${documentId}`);
    const firstVersion = getIndexVersion();
    await pressButton(/reviewed/i);

    expect(firstVersion).toBeDefined();
    expect(getIndexVersion()).not.toBe(firstVersion);
  });

  test('an offline backup says that it will retry, and does', async () => {
    owner.device.setState({ isOnline: false });
    await renderApp(owner, '/encrypted-backup');
    await screen.findByText('Will retry when online');
    act(() => owner.device.setState({ isOnline: true }));
    await flushEffects();

    expect(screen.getByText('Up to date')).toBeOnTheScreen();
  });

  test('an unreachable server is retried after a minute', async () => {
    jest.spyOn(server.client, 'listVaults').mockRejectedValueOnce(new BackupError('offline'));
    await renderApp(owner, '/encrypted-backup');
    await screen.findByText('Will retry when online');
    await act(() => jest.advanceTimersByTimeAsync(61_000));

    expect(screen.getByText('Up to date')).toBeOnTheScreen();
  });

  test('a timeout is retried after the next unlock', async () => {
    jest.spyOn(server.client, 'putBlob').mockRejectedValueOnce(new BackupError('timeout'));
    await renderApp(owner, '/encrypted-backup');
    await screen.findByText('The connection was too slow');
    await leaveApp(owner, 3600);

    expect(await screen.findByText('Up to date')).toBeOnTheScreen();
  });

  test('Vault Home leads to the name of a damaged document', async () => {
    await damageDocument(owner, documentId);
    await renderApp(owner);
    await pressButton('Encrypted backup, Needs attention');

    expect(screen.getByText('“Last will” is damaged')).toBeOnTheScreen();
  });

  test('another phone’s backup is explained, and replaced only after confirmation', async () => {
    await renderApp(owner, '/encrypted-backup');
    server.vaults[owner.vault.id].index.version = 'other-phone';
    await pressButton('Back up now');
    await screen.findByText('Another phone has backed up “Margaret’s papers”');
    await pressButton('Use this phone’s copy');
    expect(getIndexVersion()).toBe('other-phone');
    await pressButton('Replace the backup');

    expect(await screen.findByText('Up to date')).toBeOnTheScreen();
    expect(getIndexVersion()).not.toBe('other-phone');
  });

  test('the backup can be deleted', async () => {
    await renderApp(owner, '/encrypted-backup');
    await pressButton(/^Delete the backup/);
    await typeText('Type DELETE to confirm', 'DELETE');
    await pressButton('Delete for good');

    expect(await screen.findByText('Turn on backup')).toBeOnTheScreen();
    expect(server.vaults).toEqual({});
  });

  async function openTurnOffDialog() {
    await renderApp(owner, '/encrypted-backup');
    await pressControl('switch', /^Back up this phone/);
  }

  async function openDeleteVaultDialog() {
    await renderApp(owner, '/vaults');
    await pressButton(/^Margaret’s papers/);
    await pressButton('Delete');
    await typeText('Type DELETE to confirm', 'DELETE');
  }

  async function openEraseDialog() {
    await renderApp(owner, '/settings');
    await pressButton(/^Erase everything,/);
    await typeText('Type DELETE to confirm', 'DELETE');
  }

  describe.each([
    ['switching off', openTurnOffDialog, /^Turn off/],
    ['deleting a vault', openDeleteVaultDialog, 'Delete vault'],
    ['erasing everything', openEraseDialog, 'Erase everything'],
  ])('%s', (_, openDialog, confirmLabel) => {
    test('keeps the backup by default', async () => {
      await openDialog();
      await pressButton(confirmLabel);

      expect(getIndexVersion()).toBeDefined();
    });

    test('deletes the backup when that is ticked', async () => {
      await openDialog();
      await pressControl('checkbox', /^Also delete/);
      await pressButton(confirmLabel);

      expect(server.vaults).toEqual({});
    });
  });
});
