const path = require("node:path");
const { getDefaultConfig } = require("expo/metro-config");

/** Expo's defaults, plus the repository directories that an entry imports. */
module.exports = function createMetroConfig(projectRoot) {
  return {
    ...getDefaultConfig(projectRoot),
    watchFolders: [path.resolve(__dirname, "..")],
  };
};
