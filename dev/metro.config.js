const { getDefaultConfig } = require('expo/metro-config');
const path = require('node:path');

const previewDirectory = path.dirname(require.resolve('./package.json'));
const config = getDefaultConfig(previewDirectory);

// The app's source and node_modules are in the repository root, outside this Expo project.
config.watchFolders = [path.dirname(previewDirectory)];

module.exports = config;
