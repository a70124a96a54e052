import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { enableAppSwitcherProtectionAsync, preventScreenCaptureAsync } from 'expo-screen-capture';
import { setImmediate as flushPromises } from 'node:timers/promises';
import { Platform } from 'react-native';

import { display } from '../display';

jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));
jest.mock('expo-keep-awake');
jest.mock('expo-screen-capture');

beforeEach(() => jest.clearAllMocks());

test('enables the app switcher blur on iOS only', async () => {
  await display.blockCapture();
  expect(enableAppSwitcherProtectionAsync).toHaveBeenCalledTimes(
    Platform.select({ ios: 1, android: 0 }),
  );
});

test('blocks capture under a new key at each call', async () => {
  await display.blockCapture();
  await display.blockCapture();
  expect(new Set(preventScreenCaptureAsync.mock.calls.flat()).size).toBe(2);
});

test('releases only its own wake lock', async () => {
  activateKeepAwakeAsync.mockResolvedValue();
  const releaseFirstLock = display.keepAwake();
  display.keepAwake();
  releaseFirstLock();
  await flushPromises();
  const [firstTag, secondTag] = activateKeepAwakeAsync.mock.calls.flat();
  expect(firstTag).not.toBe(secondTag);
  expect(deactivateKeepAwake.mock.calls).toEqual([[firstTag]]);
});
