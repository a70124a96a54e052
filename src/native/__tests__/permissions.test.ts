import notifee, { AuthorizationStatus } from '@notifee/react-native';
import { Camera } from 'expo-camera';
import { PermissionsAndroid, Platform } from 'react-native';

import { permissions } from '../permissions';
import { describeOn } from './support/platforms';

jest.mock('@notifee/react-native', () => jest.requireActual('@notifee/react-native/jest-mock'));
jest.mock('expo-camera', () => ({
  Camera: { getCameraPermissionsAsync: jest.fn(), requestCameraPermissionsAsync: jest.fn() },
}));

function setApiLevel(apiLevel) {
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(apiLevel);
}

beforeEach(() => {
  jest.clearAllMocks();
  setApiLevel(29);
  Camera.getCameraPermissionsAsync.mockResolvedValue({ granted: true });
  notifee.isChannelBlocked.mockResolvedValue(false);
});

test('needs no permission for photos', async () => {
  expect(await permissions.isGranted('photos')).toBe(true);
  expect(await permissions.requestPermission('photos')).toBe(true);
});

test.each([true, false])('returns granted=%s from the camera prompt', async (granted) => {
  Camera.getCameraPermissionsAsync.mockResolvedValue({ granted: false, canAskAgain: false });
  Camera.requestCameraPermissionsAsync.mockResolvedValue({ granted });
  expect(await permissions.requestPermission('camera')).toBe(granted);
});

test('does not request a granted permission', async () => {
  expect(await permissions.requestPermission('camera')).toBe(true);
  expect(Camera.requestCameraPermissionsAsync).not.toHaveBeenCalled();
});

test.each([
  ['NOT_DETERMINED', false],
  ['DENIED', false],
  ['AUTHORIZED', true],
  ['PROVISIONAL', true],
])('maps the notification status %s to %s', async (statusName, isGranted) => {
  notifee.getNotificationSettings.mockResolvedValue({
    authorizationStatus: AuthorizationStatus[statusName],
  });
  expect(await permissions.isGranted('notifications')).toBe(isGranted);
});

describeOn('android', () => {
  test('treats a blocked reminder channel as a denial', async () => {
    notifee.getNotificationSettings.mockResolvedValue({
      authorizationStatus: AuthorizationStatus.AUTHORIZED,
    });
    notifee.isChannelBlocked.mockResolvedValue(true);
    expect(await permissions.isGranted('notifications')).toBe(false);
  });

  test.each([
    ['granted', true],
    ['never_ask_again', false],
  ])('maps the storage result %s to camera access %s on Android 9', async (result, isGranted) => {
    setApiLevel(28);
    jest.spyOn(PermissionsAndroid, 'check').mockResolvedValue(false);
    jest.spyOn(PermissionsAndroid, 'request').mockResolvedValue(result);
    expect(await permissions.requestPermission('camera')).toBe(isGranted);
  });
});
