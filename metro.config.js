const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
// Leaves imports and exports to Babel, whose output compiles to less bytecode. See "Bundle size" in
// docs/phone-builds.md.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: false, inlineRequires: false },
});

module.exports = config;
