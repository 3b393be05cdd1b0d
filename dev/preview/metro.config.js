const config = require('expo/metro-config').getDefaultConfig(__dirname);

// Without this, Metro ignores edits under src/.
config.watchFolders = [require('node:path').resolve(__dirname, '../..')];

module.exports = config;
