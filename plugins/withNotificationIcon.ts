import { AndroidConfig, withDangerousMod, type ConfigPlugin } from 'expo/config-plugins';
import fs from 'node:fs/promises';
import path from 'node:path';

/** Installs the 96 × 96 PNG at `imagePath` as the Android drawable `notification_icon`. */
const withNotificationIcon: ConfigPlugin<{ imagePath: string }> = (config, { imagePath }) =>
  withDangerousMod(config, [
    'android',
    async (mod) => {
      const { projectRoot } = mod.modRequest;
      const resourceDirectory = await AndroidConfig.Paths.getResourceFolderAsync(projectRoot);
      await fs.cp(
        path.join(projectRoot, imagePath),
        path.join(resourceDirectory, 'drawable-xxxhdpi', 'notification_icon.png'),
      );
      return mod;
    },
  ]);

export default withNotificationIcon;
