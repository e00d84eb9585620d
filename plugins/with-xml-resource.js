const fs = require('node:fs/promises');
const path = require('node:path');

const { withDangerousMod } = require('expo/config-plugins');

/** Writes `contents` as the Android resource `@xml/<name>`. */
module.exports = function withXmlResource(config, { name, contents }) {
  return withDangerousMod(config, [
    'android',
    async (modConfig) => {
      const directory = path.join(modConfig.modRequest.platformProjectRoot, 'app/src/main/res/xml');
      await fs.mkdir(directory, { recursive: true });
      await fs.writeFile(path.join(directory, `${name}.xml`), contents);
      return modConfig;
    },
  ]);
};
