const config = require('expo/metro-config').getDefaultConfig(__dirname);

config.resolver.sourceExts.push('sql');

module.exports = config;
