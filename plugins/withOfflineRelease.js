const { mkdir, writeFile } = require("node:fs/promises");
const path = require("node:path");
const { withDangerousMod } = require("expo/config-plugins");

// A build type's manifest outranks the main manifest and every library's.
const RELEASE_MANIFEST = `<manifest xmlns:android="http://schemas.android.com/apk/res/android" xmlns:tools="http://schemas.android.com/tools">
  <uses-permission android:name="android.permission.INTERNET" tools:node="remove"/>
</manifest>
`;

/**
 * Removes INTERNET from Android release builds. `android.blockedPermissions`
 * would also remove it from debug builds, which need it to reach Metro.
 */
module.exports = function withOfflineRelease(config) {
  return withDangerousMod(config, [
    "android",
    async (modConfig) => {
      const { platformProjectRoot } = modConfig.modRequest;
      const directory = path.join(platformProjectRoot, "app/src/release");
      await mkdir(directory, { recursive: true });
      await writeFile(
        path.join(directory, "AndroidManifest.xml"),
        RELEASE_MANIFEST,
      );
      return modConfig;
    },
  ]);
};
