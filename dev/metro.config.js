const { join } = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

const SOURCE_DIRECTORIES = ['app', 'assets', 'components', 'constants', 'database', 'services'];

const config = getDefaultConfig(__dirname);

// The app's source lies outside this project root, so Metro would not see edits to it.
config.watchFolders = SOURCE_DIRECTORIES.map((name) => join(__dirname, '..', name));

module.exports = config;
