import {
  authenticateAsync,
  AuthenticationType,
  getEnrolledLevelAsync,
  SecurityLevel,
  supportedAuthenticationTypesAsync,
} from 'expo-local-authentication';
import { Platform } from 'react-native';

import { authenticator } from '../authenticator';
import { enterBackground, enterForeground } from './support/appState';

jest.mock('expo-local-authentication', () => ({
  ...jest.requireActual('expo-local-authentication'),
  authenticateAsync: jest.fn(),
  getEnrolledLevelAsync: jest.fn(),
  supportedAuthenticationTypesAsync: jest.fn(),
}));

beforeEach(() => getEnrolledLevelAsync.mockResolvedValue(SecurityLevel.BIOMETRIC_STRONG));

test.each([
  ['none', SecurityLevel.NONE],
  ['passcode', SecurityLevel.SECRET],
])('reports the method %s without enrolled biometrics', async (expectedMethod, level) => {
  getEnrolledLevelAsync.mockResolvedValue(level);
  expect(await authenticator.getUnlockMethod()).toBe(expectedMethod);
});

test.each([
  ['faceId', AuthenticationType.FACIAL_RECOGNITION],
  ['touchId', AuthenticationType.FINGERPRINT],
])('reports %s on iOS only', async (iosMethod, type) => {
  supportedAuthenticationTypesAsync.mockResolvedValue([type]);
  expect(await authenticator.getUnlockMethod()).toBe(
    Platform.select({ ios: iosMethod, android: 'biometrics' }),
  );
});

test('authenticates with the default passcode fallback', async () => {
  authenticateAsync.mockResolvedValue({ success: true });
  expect(await authenticator.authenticate('Unlock')).toBe('success');
  expect(authenticateAsync).toHaveBeenLastCalledWith({ promptMessage: 'Unlock' });
});

test.each([
  ['user_cancel', 'cancelled'],
  ['app_cancel', 'cancelled'],
  ['system_cancel', 'cancelled'],
  ['authentication_failed', 'failed'],
  ['lockout', 'failed'],
  ['not_enrolled', 'failed'],
  ['unknown: -1004, User interaction required.', 'failed'],
])('maps the error "%s" to %s', async (error, expectedResult) => {
  authenticateAsync.mockResolvedValue({ success: false, error });
  expect(await authenticator.authenticate('Unlock')).toBe(expectedResult);
});

test('reports a phone without a screen lock', async () => {
  const error = Platform.select({ ios: 'passcode_not_set', android: 'not_enrolled' });
  authenticateAsync.mockResolvedValue({ success: false, error });
  getEnrolledLevelAsync.mockResolvedValue(SecurityLevel.NONE);
  expect(await authenticator.authenticate('Unlock')).toBe('noPasscode');
});

test('prompts only once the app has returned from the background', async () => {
  authenticateAsync.mockClear().mockResolvedValue({ success: true });
  enterBackground();
  const authentication = authenticator.authenticate('Unlock');
  await new Promise(setImmediate);
  expect(authenticateAsync).not.toHaveBeenCalled();

  enterForeground();
  expect(await authentication).toBe('success');
});
