const { getDefaultConfig } = require('expo/metro-config');
const path = require('node:path');

module.exports = {
  ...getDefaultConfig(__dirname),
  // The app's source and node_modules are in the parent directory.
  watchFolders: [path.dirname(__dirname)],
};
