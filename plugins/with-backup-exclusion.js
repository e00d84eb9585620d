const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

const withXmlResource = require('./with-xml-resource');

const RESOURCE_NAME = 'data_extraction_rules';

// Each domain needs its own rule: excluding "root" does not exclude the others.
const EXCLUDE_RULES = ['root', 'file', 'database', 'sharedpref', 'external']
  .map((domain) => `    <exclude domain="${domain}" path="." />`)
  .join('\n');

const RULES_XML = `<?xml version="1.0" encoding="utf-8"?>
<data-extraction-rules>
  <cloud-backup>
${EXCLUDE_RULES}
  </cloud-backup>
  <device-transfer>
${EXCLUDE_RULES}
  </device-transfer>
</data-extraction-rules>
`;

function referenceRules(modConfig) {
  const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
  application.$['android:dataExtractionRules'] = `@xml/${RESOURCE_NAME}`;
  return modConfig;
}

/** From Android 12, `allowBackup: false` no longer disables device-to-device transfer. */
module.exports = function withBackupExclusion(config) {
  const resource = { name: RESOURCE_NAME, contents: RULES_XML };
  return withAndroidManifest(withXmlResource(config, resource), referenceRules);
};
