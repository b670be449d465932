const { version } = require('../package.json');

const APP_ID = 'app.evenhand';
const BUILD = 1;
const DARK = '#101010';
const LIGHT = '#f6f5f4';

const permissions = (...names) => names.map((name) => `android.permission.${name}`);

/** What both entries' app configs share. `assets` is the path to that folder from the project. */
exports.sharedAppConfig = (assets) => ({
  name: 'Evenhand',
  slug: 'evenhand',
  description:
    'Is that trade a win, fair or a loss? Dated prices, tested codes and a shop tracker.',
  version,
  scheme: 'evenhand',
  platforms: ['ios', 'android', 'web'],
  userInterfaceStyle: 'automatic',
  ios: {
    bundleIdentifier: APP_ID,
    buildNumber: String(BUILD),
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    // By default the user's data would be missing from a phone restored from a backup.
    infoPlist: { RCTAsyncStorageExcludeFromBackup: false },
  },
  android: {
    package: APP_ID,
    versionCode: BUILD,
    permissions: permissions('INTERNET', 'ACCESS_NETWORK_STATE', 'VIBRATE'),
    blockedPermissions: permissions(
      'READ_EXTERNAL_STORAGE',
      'WRITE_EXTERNAL_STORAGE',
      'SYSTEM_ALERT_WINDOW',
    ),
    adaptiveIcon: {
      foregroundImage: `${assets}/adaptive-icon.png`,
      monochromeImage: `${assets}/adaptive-icon.png`,
      backgroundColor: DARK,
    },
  },
  web: { output: 'single', lang: 'en', favicon: `${assets}/favicon.png` },
  plugins: [
    ['expo-router', { sitemap: false }],
    // Its backup rules would leave out the user's data too. It discards a restored token itself.
    ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
    // The app is in English. Mirrored, a curve would have its dates at the wrong ends.
    ['expo-localization', { supportsRTL: false }],
    'expo-web-browser',
    '@react-native-community/datetimepicker',
    [
      'expo-splash-screen',
      {
        image: `${assets}/splash-light.png`,
        imageWidth: 160,
        backgroundColor: LIGHT,
        dark: { image: `${assets}/splash-dark.png`, backgroundColor: DARK },
      },
    ],
  ],
  icon: `${assets}/icon.png`,
  extra: { apiUrl: process.env.EVENHAND_API_URL || undefined },
});
