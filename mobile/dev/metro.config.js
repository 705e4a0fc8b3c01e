const { getDefaultConfig } = require('expo/metro-config');
const path = require('node:path');

// The app's source is outside this project root, so Metro has to be told to watch it.
module.exports = { ...getDefaultConfig(__dirname), watchFolders: [path.dirname(__dirname)] };
