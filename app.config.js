const path = require('node:path');

const SETTING_NAMES = [
  'FIREBASE_API_KEY',
  'FIREBASE_PROJECT_ID',
  'FIREBASE_APP_ID',
  'SUPPORT_EMAIL',
  'SENTRY_DSN',
];
const BUNDLE_IDENTIFIER = process.env.BUNDLE_IDENTIFIER ?? 'app.foyer.mobile';
const BRAND_COLOR = '#6C4DF4';

// Absolute, because dev/app.config.js reuses this configuration from another project root.
const getAssetPath = (fileName) => path.join(__dirname, 'assets', fileName);

module.exports = {
  name: 'Foyer',
  slug: 'foyer',
  scheme: 'foyer',
  version: require('./package.json').version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: getAssetPath('icon.png'),
  ios: { bundleIdentifier: BUNDLE_IDENTIFIER, config: { usesNonExemptEncryption: false } },
  android: {
    package: BUNDLE_IDENTIFIER,
    // A backup would copy cached messages off the phone.
    allowBackup: false,
    adaptiveIcon: { foregroundImage: getAssetPath('mark.png'), backgroundColor: BRAND_COLOR },
  },
  plugins: [
    'expo-font',
    'expo-secure-store',
    'expo-web-browser',
    // Uploads source maps during a release build.
    ...(process.env.SENTRY_DSN ? ['@sentry/react-native/expo'] : []),
    [
      'expo-splash-screen',
      { image: getAssetPath('mark.png'), imageWidth: 200, backgroundColor: BRAND_COLOR },
    ],
    [
      'expo-image-picker',
      {
        photosPermission:
          'Foyer uses the photos you choose for your profile and for items you add.',
        cameraPermission: false,
        microphonePermission: false,
      },
    ],
  ],
  extra: {
    ...Object.fromEntries(SETTING_NAMES.map((name) => [name, process.env[name] ?? ''])),
    ...(process.env.EAS_PROJECT_ID && { eas: { projectId: process.env.EAS_PROJECT_ID } }),
  },
};
