const fs = require('node:fs/promises');
const path = require('node:path');

const { withDangerousMod } = require('expo/config-plugins');

// 96 pixels are 24 dp at this density. device/notifier.js refers to the resource by its name.
const RESOURCE_PATH = 'app/src/main/res/drawable-xxxhdpi/notification_icon.png';

/** Copies the 96-pixel PNG at `iconPath` into the Android project as the status bar icon. */
module.exports = function withNotificationIcon(config, { iconPath }) {
  return withDangerousMod(config, [
    'android',
    async (modConfig) => {
      const { projectRoot, platformProjectRoot } = modConfig.modRequest;
      await fs.cp(path.join(projectRoot, iconPath), path.join(platformProjectRoot, RESOURCE_PATH));
      return modConfig;
    },
  ]);
};
