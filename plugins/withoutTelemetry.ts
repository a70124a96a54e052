import { AndroidConfig, withAndroidManifest, type ConfigPlugin } from 'expo/config-plugins';

const TRANSPORT_PACKAGE = 'com.google.android.datatransport.runtime';
const SERVICE_NAMES = [
  `${TRANSPORT_PACKAGE}.backends.TransportBackendDiscovery`,
  `${TRANSPORT_PACKAGE}.scheduling.jobscheduling.JobInfoSchedulerService`,
];
const RECEIVER_NAME = `${TRANSPORT_PACKAGE}.scheduling.jobscheduling.AlarmManagerSchedulerBroadcastReceiver`;

interface RemovalMarker {
  $: { 'android:name': string; 'tools:node': 'remove' };
}

function createRemovalMarker(componentName: string): RemovalMarker {
  return { $: { 'android:name': componentName, 'tools:node': 'remove' } };
}

/** Removes the components that upload usage metrics for ML Kit, expo-camera's QR decoder. */
const withoutTelemetry: ConfigPlugin = (config) =>
  withAndroidManifest(config, (mod) => {
    AndroidConfig.Manifest.ensureToolsAvailable(mod.modResults);
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    application.service = [
      ...(application.service ?? []),
      ...SERVICE_NAMES.map(createRemovalMarker),
    ];
    application.receiver = [...(application.receiver ?? []), createRemovalMarker(RECEIVER_NAME)];
    return mod;
  });

export default withoutTelemetry;
