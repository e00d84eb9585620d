const fs = require('node:fs');
const path = require('node:path');

const { IOSConfig } = require('expo/config-plugins');

const SOURCE_PATH = require.resolve('../modules/system-search/app-intents/JobIntents.swift');

/** Adds the App Intents to the app target: Xcode extracts no intent metadata from a static pod. */
module.exports = function withAppIntents(config) {
  return IOSConfig.XcodeProjectFile.withBuildSourceFile(config, {
    filePath: path.basename(SOURCE_PATH),
    contents: fs.readFileSync(SOURCE_PATH, 'utf8'),
    overwrite: true,
  });
};
