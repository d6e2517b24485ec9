const config = require('expo/metro-config').getDefaultConfig(__dirname);
const path = require('node:path');

config.watchFolders = [path.dirname(__dirname)];
config.resolver.sourceExts.push('sql');
// expo-sqlite runs as WebAssembly in the browser preview.
config.resolver.assetExts.push('wasm');

module.exports = config;
