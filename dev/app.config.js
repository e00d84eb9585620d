const { expo: appConfig } = require('../app.json');

// Plugins and assets are omitted: their relative paths would resolve against this directory, and
// they only affect native builds, which use the root config.
module.exports = {
  name: `${appConfig.name} Dev`,
  slug: appConfig.slug,
  // The scheme of the development build, as app.config.ts derives it.
  scheme: `${appConfig.scheme}-dev`,
  version: appConfig.version,
  orientation: appConfig.orientation,
  userInterfaceStyle: appConfig.userInterfaceStyle,
  platforms: [...appConfig.platforms, 'web'],
  web: { name: appConfig.name },
};
