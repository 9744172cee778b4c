const { copyFile, mkdir } = require("node:fs/promises");
const { join } = require("node:path");
const { withDangerousMod } = require("expo/config-plugins");

/**
 * Adds the monochrome drawable that services/reminders.ts names as `smallIcon`. Notifee has no config plugin.
 * @type {import("expo/config-plugins").ConfigPlugin}
 */
module.exports = function withNotificationIcon(config) {
  return withDangerousMod(config, [
    "android",
    async (modConfig) => {
      const { projectRoot, platformProjectRoot } = modConfig.modRequest;
      const drawableDirectory = join(platformProjectRoot, "app/src/main/res/drawable-xxxhdpi");
      await mkdir(drawableDirectory, { recursive: true });
      await copyFile(
        join(projectRoot, "assets/icons/notification.png"),
        join(drawableDirectory, "notification_icon.png"),
      );
      return modConfig;
    },
  ]);
};
