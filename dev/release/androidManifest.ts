import { AndroidConfig, XML, type AndroidManifest } from 'expo/config-plugins';
import JSZip from 'jszip';
import assert from 'node:assert/strict';
import fs from 'node:fs';
import path from 'node:path';

import { listAndroidLibraryDirectories } from './autolinking';

const EXPECTED_PERMISSIONS = [
  'android.permission.ACCESS_NETWORK_STATE', // The offline message.
  'android.permission.CAMERA',
  'android.permission.DETECT_SCREEN_CAPTURE', // expo-screen-capture crashes at launch without it.
  'android.permission.INTERNET',
  'android.permission.POST_NOTIFICATIONS',
  'android.permission.RECEIVE_BOOT_COMPLETED', // Reminders after a reboot.
  'android.permission.USE_BIOMETRIC',
  'android.permission.USE_FINGERPRINT',
  'android.permission.VIBRATE',
  'android.permission.WAKE_LOCK', // WorkManager, which delivers reminders.
  'android.permission.WRITE_EXTERNAL_STORAGE', // The camera, up to Android 9.
  'com.android.vending.BILLING',
];

const EXPECTED_REMOVED_COMPONENTS = [
  'backends.TransportBackendDiscovery',
  'scheduling.jobscheduling.AlarmManagerSchedulerBroadcastReceiver',
  'scheduling.jobscheduling.JobInfoSchedulerService',
].map((name) => `com.google.android.datatransport.runtime.${name}`);

interface ManifestElement {
  $: { 'android:name': string; 'android:maxSdkVersion'?: string; 'tools:node'?: string };
}

function listPermissions({ manifest }: AndroidManifest): ManifestElement[] {
  return manifest['uses-permission'] ?? [];
}

function listNames(elements: ManifestElement[]): string[] {
  return [...new Set(elements.map((element) => element.$['android:name']))].sort();
}

function listRemovedNames(elements: ManifestElement[]): string[] {
  return listNames(elements.filter((element) => element.$['tools:node'] === 'remove'));
}

/** Reads a library's own manifest and those of the AAR files that it ships in libs/. */
async function readLibraryManifests(libraryDirectory: string): Promise<string[]> {
  const manifestPath = path.join(libraryDirectory, 'src/main/AndroidManifest.xml');
  const manifests = fs.existsSync(manifestPath) ? [fs.readFileSync(manifestPath, 'utf8')] : [];

  const archiveDirectory = path.join(libraryDirectory, 'libs');
  if (!fs.existsSync(archiveDirectory)) return manifests;
  for (const name of fs.readdirSync(archiveDirectory, { recursive: true, encoding: 'utf8' })) {
    if (!name.endsWith('.aar')) continue;
    const archive = await JSZip.loadAsync(fs.readFileSync(path.join(archiveDirectory, name)));
    const entry = archive.file('AndroidManifest.xml');
    if (entry) manifests.push(await entry.async('string'));
  }
  return manifests;
}

async function listLibraryPermissions(): Promise<ManifestElement[]> {
  const texts = await Promise.all(listAndroidLibraryDirectories().map(readLibraryManifests));
  const manifests = await Promise.all(texts.flat().map((text) => XML.parseXMLAsync(text)));
  return (manifests as AndroidManifest[]).flatMap(listPermissions);
}

/** Applies Gradle's manifest merge to permissions. Libraries from Maven are not available to it. */
async function checkPermissions(appManifest: AndroidManifest): Promise<void> {
  const appPermissions = listPermissions(appManifest);
  const removedNames = listRemovedNames(appPermissions);
  const mergedNames = listNames([...appPermissions, ...(await listLibraryPermissions())]);
  assert.deepEqual(
    mergedNames.filter((name) => !removedNames.includes(name)),
    EXPECTED_PERMISSIONS,
  );

  const storagePermission = appPermissions.find(({ $ }) =>
    $['android:name'].endsWith('.WRITE_EXTERNAL_STORAGE'),
  );
  assert.equal(
    storagePermission?.$['android:maxSdkVersion'],
    '28',
    'WRITE_EXTERNAL_STORAGE must have maxSdkVersion="28"',
  );
}

export async function checkAndroidManifest(projectDirectory: string): Promise<void> {
  const mainDirectory = path.join(projectDirectory, 'android/app/src/main');
  const appManifest = await AndroidConfig.Manifest.readAndroidManifestAsync(
    path.join(mainDirectory, 'AndroidManifest.xml'),
  );
  await checkPermissions(appManifest);

  const {
    $: attributes,
    service = [],
    receiver = [],
  } = AndroidConfig.Manifest.getMainApplicationOrThrow(appManifest);
  assert.deepEqual(listRemovedNames([...service, ...receiver]), EXPECTED_REMOVED_COMPONENTS);

  assert.equal(attributes['android:allowBackup'], 'false', 'allowBackup must be "false"');
  assert.equal(attributes['android:dataExtractionRules'], '@xml/data_extraction_rules');
  const rules = fs.readFileSync(
    path.join(mainDirectory, 'res/xml/data_extraction_rules.xml'),
    'utf8',
  );
  assert.match(rules, /<cloud-backup>\s*<exclude domain="root" path="\."/);
  assert.match(rules, /<device-transfer>\s*<exclude domain="root" path="\."/);
}
