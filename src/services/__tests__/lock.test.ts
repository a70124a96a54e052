import { simulateAbsence } from '../../../dev/stand-ins/simulatedPhone';
import { createOwnerPhone, restartApp } from '../../../test/phone/testPhone';
import { getSession } from '../../store/sessionStore';
import { watchAutoLock } from '../lock/autoLock';
import { AuthenticationError, ensureUnlocked } from '../lock/unlock';

let owner;

beforeEach(async () => {
  owner = await createOwnerPhone();
  watchAutoLock(owner.platform, 60);
});

test.each([
  [59, false],
  [60, true],
])('after %i seconds in the background, locked is %s', (seconds, isLockExpected) => {
  simulateAbsence(owner.device, seconds * 1000);

  expect(getSession() === null).toBe(isLockExpected);
});

test('setting the clock back does not avoid the lock', () => {
  owner.device.setState({ lifecycleState: 'background' });
  owner.device.setState({ elapsedOffsetMs: 61_000, clockOffsetMs: -3_600_000 });
  owner.device.setState({ lifecycleState: 'active' });

  expect(getSession()).toBeNull();
});

test('short absences do not add up', () => {
  simulateAbsence(owner.device, 40_000);
  simulateAbsence(owner.device, 40_000);

  expect(getSession()).not.toBeNull();
});

test.each(['cancelled', 'failed'])('a %s prompt reads no key', async (authenticationResult) => {
  owner.device.setState({ authenticationResult });
  const { platform } = await restartApp(owner);
  const getSecret = jest.spyOn(platform.keyStore, 'getSecret');

  await expect(ensureUnlocked(platform, 'Unlock')).rejects.toThrow(AuthenticationError);
  expect(getSecret).not.toHaveBeenCalled();
});

test('concurrent unlocks share one prompt', async () => {
  const { platform } = await restartApp(owner);
  const authenticate = jest.spyOn(platform.authenticator, 'authenticate');
  await Promise.all([ensureUnlocked(platform, 'Unlock'), ensureUnlocked(platform, 'Unlock')]);

  expect(authenticate).toHaveBeenCalledTimes(1);
});
