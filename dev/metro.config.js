const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// The app's source lies outside this Expo root. Unless Metro watches it, Fast Refresh does nothing.
config.watchFolders = [...config.watchFolders, path.resolve(__dirname, '..')];

module.exports = config;
