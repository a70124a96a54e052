import { addPdfDocument, buildKit } from '../../../test/phone/ownerActions';
import { createOwnerPhone } from '../../../test/phone/testPhone';
import { updateSettings } from '../../db/settings';
import { scheduleReminders } from '../reminders';
import { deleteVault } from '../vaults/manageVaults';

let owner, platform;

beforeEach(async () => {
  owner = await createOwnerPhone();
  ({ platform } = owner);
});

async function reconcileSchedule() {
  await scheduleReminders(platform);
  return owner.device.getState();
}

const addPassport = () => addPdfDocument(owner, 'Passport', { expiryDate: '2090-06-01' });

test('permission is not requested while nothing needs a reminder', async () => {
  await addPdfDocument(owner, 'Will');

  expect((await reconcileSchedule()).requestedPermissions).toEqual([]);
});

test('permission is requested once, for the first reminder', async () => {
  await addPassport();
  await reconcileSchedule();

  expect((await reconcileSchedule()).requestedPermissions).toEqual(['notifications']);
});

test('reconciling again repeats no reminder', async () => {
  await addPassport();
  await buildKit(owner);
  await reconcileSchedule();

  expect((await reconcileSchedule()).notifications).toHaveLength(3);
});

test('no reminder holds a title', async () => {
  await addPassport();
  const { notifications } = await reconcileSchedule();

  expect(notifications).toHaveLength(2);
  expect(JSON.stringify(notifications)).not.toContain('Passport');
});

test('a new reminder hour moves every reminder', async () => {
  await addPassport();
  await reconcileSchedule();
  await updateSettings(platform.database, { reminderHour: 18 });

  expect(
    (await reconcileSchedule()).notifications.map(({ timestamp }) =>
      new Date(timestamp).getHours(),
    ),
  ).toEqual([18, 18]);
});

test('deleting a vault cancels its reminders', async () => {
  await addPassport();
  await buildKit(owner);
  await reconcileSchedule();
  await deleteVault(platform, owner.vault);

  expect((await reconcileSchedule()).notifications).toEqual([]);
});
