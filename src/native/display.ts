import { randomUUID } from 'expo-crypto';
import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { enableAppSwitcherProtectionAsync, preventScreenCaptureAsync } from 'expo-screen-capture';
import { Platform } from 'react-native';

import type { Display } from '../platform/device';
import { ignoreError } from './errors';

const MAX_BLUR_INTENSITY = 1;
const FEEDBACK_TYPES = {
  success: NotificationFeedbackType.Success,
  error: NotificationFeedbackType.Error,
};

export const display: Display = {
  async blockCapture() {
    if (Platform.OS === 'ios') await enableAppSwitcherProtectionAsync(MAX_BLUR_INTENSITY);
    // The library skips a repeated key, which would leave a recreated Android activity unprotected.
    await preventScreenCaptureAsync(randomUUID());
  },

  keepAwake() {
    const tag = randomUUID();
    // Both calls reject while Android has no activity, and so no screen to keep on.
    const activation = activateKeepAwakeAsync(tag).catch(ignoreError);
    return () => void activation.then(() => deactivateKeepAwake(tag)).catch(ignoreError);
  },

  playHaptic: (kind) => void notificationAsync(FEEDBACK_TYPES[kind]).catch(ignoreError),
};
