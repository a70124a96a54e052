import {
  AndroidConfig,
  withAndroidManifest,
  withDangerousMod,
  XML,
  type ConfigPlugin,
} from 'expo/config-plugins';
import path from 'node:path';

const RULES_NAME = 'data_extraction_rules';
const STORAGE_DOMAINS = ['root', 'file', 'database', 'sharedpref', 'external'];

const exclusions = { exclude: STORAGE_DOMAINS.map((domain) => ({ $: { domain, path: '.' } })) };
const rules = {
  'data-extraction-rules': { 'cloud-backup': exclusions, 'device-transfer': exclusions },
};

/**
 * From Android 12, `allowBackup="false"` does not stop a device-to-device transfer. Keystore keys
 * are never transferred, so the new phone would receive a vault that it cannot decrypt.
 */
const withoutDeviceTransfer: ConfigPlugin = (config) => {
  config = withAndroidManifest(config, (mod) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    application.$['android:dataExtractionRules'] = `@xml/${RULES_NAME}`;
    return mod;
  });
  return withDangerousMod(config, [
    'android',
    async (mod) => {
      const { projectRoot } = mod.modRequest;
      const resourceDirectory = await AndroidConfig.Paths.getResourceFolderAsync(projectRoot);
      await XML.writeXMLAsync({
        path: path.join(resourceDirectory, 'xml', `${RULES_NAME}.xml`),
        xml: rules,
      });
      return mod;
    },
  ]);
};

export default withoutDeviceTransfer;
