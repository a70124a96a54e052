import {
  authenticateAsync,
  AuthenticationType,
  getEnrolledLevelAsync,
  SecurityLevel,
  supportedAuthenticationTypesAsync,
  type LocalAuthenticationError,
} from 'expo-local-authentication';
import { Platform } from 'react-native';

import type { Authenticator, UnlockMethod } from '../platform/device';
import { waitUntilForeground } from './lifecycle';

const CANCELLATION_ERRORS: LocalAuthenticationError[] = [
  'user_cancel',
  'app_cancel',
  'system_cancel',
];

async function getUnlockMethod(): Promise<UnlockMethod> {
  const level = await getEnrolledLevelAsync();
  if (level === SecurityLevel.NONE) return 'none';
  if (level === SecurityLevel.SECRET) return 'passcode';
  if (Platform.OS === 'android') return 'biometrics';
  const types = await supportedAuthenticationTypesAsync();
  return types.includes(AuthenticationType.FACIAL_RECOGNITION) ? 'faceId' : 'touchId';
}

export const authenticator: Authenticator = {
  getUnlockMethod,

  async authenticate(promptMessage) {
    // Android drops a prompt from a stopped activity, and the library then refuses every later one.
    await waitUntilForeground();
    // biometricsSecurityLevel keeps its default: 'strong' with a passcode crashes Android 9 and 10.
    const result = await authenticateAsync({ promptMessage });
    if (result.success) return 'success';
    if (CANCELLATION_ERRORS.includes(result.error)) return 'cancelled';
    return (await getUnlockMethod()) === 'none' ? 'noPasscode' : 'failed';
  },
};
