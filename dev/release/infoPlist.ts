import assert from 'node:assert/strict';
import fs from 'node:fs';
import path from 'node:path';

const EXPECTED_USAGE_KEYS = [
  'NSCameraUsageDescription',
  'NSFaceIDUsageDescription',
  'NSLocalNetworkUsageDescription', // expo-dev-client's build phase removes it from a release.
  'NSPhotoLibraryAddUsageDescription',
  'NSPhotoLibraryUsageDescription',
];

/** These would show the vault's files in the Files app, or allow plain HTTP. */
const FORBIDDEN_FLAGS = [
  'UIFileSharingEnabled',
  'UISupportsDocumentBrowser',
  'NSAllowsArbitraryLoads',
];

export function checkInfoPlist(projectDirectory: string): void {
  const plist = fs.readFileSync(path.join(projectDirectory, 'ios/Hearthfile/Info.plist'), 'utf8');
  assert.deepEqual(plist.match(/\w+UsageDescription/g)?.sort(), EXPECTED_USAGE_KEYS);
  assert(
    !plist.includes('Allow $(PRODUCT_NAME)'),
    "Info.plist holds a library's default permission text",
  );
  for (const flag of FORBIDDEN_FLAGS) {
    assert(!new RegExp(`<key>${flag}</key>\\s*<true/>`).test(plist), `${flag} must not be true`);
  }
}
