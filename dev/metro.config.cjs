const { getDefaultConfig } = require('expo/metro-config');
const path = require('node:path');

const config = getDefaultConfig(__dirname);

// Fast Refresh misses src/ unless Metro watches the repository root.
config.watchFolders = [path.resolve(__dirname, '..')];

module.exports = config;
