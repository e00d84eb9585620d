import type { ConfigContext, ExpoConfig } from 'expo/config';

/** Merged into the Android manifest by dependencies, for features that the app does not use. */
const UNUSED_PERMISSIONS = [
  // The project template and expo-file-system
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.SYSTEM_ALERT_WINDOW',
  'android.permission.WRITE_EXTERNAL_STORAGE',
  // NetInfo, which checks for the permission before it reads Wi-Fi details
  'android.permission.ACCESS_WIFI_STATE',
  // Firebase Messaging, through expo-notifications
  'android.permission.WAKE_LOCK',
  'com.google.android.c2dm.permission.RECEIVE',
  // Play Install Referrer, through expo-application
  'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
  // ShortcutBadger, through expo-notifications
  'android.permission.READ_APP_BADGE',
  'com.anddoes.launcher.permission.UPDATE_COUNT',
  'com.htc.launcher.permission.READ_SETTINGS',
  'com.htc.launcher.permission.UPDATE_SHORTCUT',
  'com.huawei.android.launcher.permission.CHANGE_BADGE',
  'com.huawei.android.launcher.permission.READ_SETTINGS',
  'com.huawei.android.launcher.permission.WRITE_SETTINGS',
  'com.majeur.launcher.permission.UPDATE_BADGE',
  'com.oppo.launcher.permission.READ_SETTINGS',
  'com.oppo.launcher.permission.WRITE_SETTINGS',
  'com.sec.android.provider.badge.permission.READ',
  'com.sec.android.provider.badge.permission.WRITE',
  'com.sonyericsson.home.permission.BROADCAST_BADGE',
  'com.sonymobile.home.permission.PROVIDER_INSERT_BADGE',
  'me.everything.badger.permission.BADGE_COUNT_READ',
  'me.everything.badger.permission.BADGE_COUNT_WRITE',
];

function buildProductionConfig(config: ExpoConfig): ExpoConfig {
  return {
    ...config,
    android: { ...config.android, blockedPermissions: UNUSED_PERMISSIONS },
    plugins: [
      ...(config.plugins ?? []),
      './plugins/with-local-network-keys-removed',
      ['expo-dev-client', { addGeneratedScheme: false }],
    ],
  };
}

/** Has its own identifiers and scheme, so that it installs beside the production app. */
function buildDevelopmentConfig(config: ExpoConfig): ExpoConfig {
  return {
    ...config,
    name: `${config.name} Dev`,
    scheme: `${config.scheme}-dev`,
    ios: { ...config.ios, bundleIdentifier: `${config.ios?.bundleIdentifier}.dev` },
    android: { ...config.android, package: `${config.android?.package}.dev` },
  };
}

export default function buildConfig({ config }: ConfigContext): ExpoConfig {
  // app.json supplies the required fields that ConfigContext types as optional.
  const staticConfig = config as ExpoConfig;
  const variant = process.env.APP_VARIANT || 'production';
  if (variant === 'production') return buildProductionConfig(staticConfig);
  if (variant === 'development') return buildDevelopmentConfig(staticConfig);
  throw new Error(`APP_VARIANT must be "production" or "development", received "${variant}"`);
}
