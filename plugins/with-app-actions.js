const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

const withXmlResource = require('./with-xml-resource');

const RESOURCE_NAME = 'shortcuts';
const META_DATA_NAME = 'android.app.shortcuts';

// A URL template puts the query in the link, which the router reads, instead of an intent extra.
function buildShortcutsXml(scheme) {
  return `<?xml version="1.0" encoding="utf-8"?>
<shortcuts xmlns:android="http://schemas.android.com/apk/res/android">
  <capability android:name="actions.intent.GET_THING">
    <intent android:action="android.intent.action.VIEW">
      <url-template android:value="${scheme}://search{?q}" />
      <parameter android:name="thing.name" android:key="q" />
    </intent>
  </capability>
</shortcuts>
`;
}

function referenceShortcuts(modConfig) {
  const activity = AndroidConfig.Manifest.getMainActivityOrThrow(modConfig.modResults);
  activity['meta-data'] = [
    ...(activity['meta-data'] ?? []).filter((item) => item.$['android:name'] !== META_DATA_NAME),
    { $: { 'android:name': META_DATA_NAME, 'android:resource': `@xml/${RESOURCE_NAME}` } },
  ];
  return modConfig;
}

/** Declares the App Actions capability that routes a voice query to the search screen. */
module.exports = function withAppActions(config) {
  const resource = { name: RESOURCE_NAME, contents: buildShortcutsXml(config.scheme) };
  return withAndroidManifest(withXmlResource(config, resource), referenceShortcuts);
};
