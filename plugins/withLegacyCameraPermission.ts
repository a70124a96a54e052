import { withAndroidManifest, type ConfigPlugin } from 'expo/config-plugins';

const ANDROID_9_API_LEVEL = '28';

/** Limits WRITE_EXTERNAL_STORAGE to the versions on which expo-image-picker's camera needs it. */
const withLegacyCameraPermission: ConfigPlugin = (config) =>
  withAndroidManifest(config, (mod) => {
    for (const permission of mod.modResults.manifest['uses-permission'] ?? []) {
      if (permission.$['android:name'] === 'android.permission.WRITE_EXTERNAL_STORAGE') {
        Object.assign(permission.$, {
          'android:maxSdkVersion': ANDROID_9_API_LEVEL,
          'tools:replace': 'android:maxSdkVersion',
        });
      }
    }
    return mod;
  });

export default withLegacyCameraPermission;
