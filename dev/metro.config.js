const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

const productionConfig = require('../metro.config');

const config = getDefaultConfig(__dirname);
config.transformer.getTransformOptions = productionConfig.transformer.getTransformOptions;
// The app's source is outside this project root, so Metro would not see edits to it.
config.watchFolders = [path.dirname(__dirname)];

module.exports = config;
