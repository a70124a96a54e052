import notifee, { AuthorizationStatus, type NotificationSettings } from '@notifee/react-native';
import { Camera } from 'expo-camera';
import { Linking, PermissionsAndroid, Platform } from 'react-native';

import type { PermissionName, Permissions } from '../platform/device';
import { REMINDER_CHANNEL_ID } from './notifier';

const ANDROID_9_API_LEVEL = 28;
const WRITE_EXTERNAL_STORAGE = 'android.permission.WRITE_EXTERNAL_STORAGE';

interface SystemPermission {
  isGranted(): Promise<boolean>;
  requestGrant(): Promise<boolean>;
}

const cameraPermission: SystemPermission = {
  isGranted: async () => (await Camera.getCameraPermissionsAsync()).granted,
  requestGrant: async () => (await Camera.requestCameraPermissionsAsync()).granted,
};

const storagePermission: SystemPermission = {
  isGranted: () => PermissionsAndroid.check(WRITE_EXTERNAL_STORAGE),
  requestGrant: async () =>
    (await PermissionsAndroid.request(WRITE_EXTERNAL_STORAGE)) === 'granted',
};

const notificationPermission: SystemPermission = {
  isGranted: async () => canShowReminders(await notifee.getNotificationSettings()),
  requestGrant: async () => canShowReminders(await notifee.requestPermission()),
};

async function canShowReminders({ authorizationStatus }: NotificationSettings): Promise<boolean> {
  const isAuthorized = authorizationStatus >= AuthorizationStatus.AUTHORIZED;
  return isAuthorized && !(await notifee.isChannelBlocked(REMINDER_CHANNEL_ID));
}

function listSystemPermissions(name: PermissionName): SystemPermission[] {
  switch (name) {
    case 'camera':
      // Up to Android 9, expo-image-picker opens the camera only with the storage permission.
      return Platform.OS === 'android' && Platform.Version <= ANDROID_9_API_LEVEL
        ? [cameraPermission, storagePermission]
        : [cameraPermission];
    case 'notifications':
      return [notificationPermission];
    case 'photos':
      // The system picker grants access to the chosen photos.
      return [];
  }
}

export const permissions: Permissions = {
  async isGranted(name) {
    const grants = listSystemPermissions(name).map((permission) => permission.isGranted());
    return (await Promise.all(grants)).every(Boolean);
  },

  async requestPermission(name) {
    for (const permission of listSystemPermissions(name)) {
      // On Android even a request that shows no prompt pauses the activity.
      if (await permission.isGranted()) continue;
      if (!(await permission.requestGrant())) return false;
    }
    return true;
  },

  openAppSettings: () => Linking.openSettings(),
};
