const { version } = require('./package.json');
const prompts = require('./src/locales/en/prompts.json').ios;

const LANGUAGES = ['en', 'tr', 'de', 'fr', 'it', 'es', 'pt', 'ru'];
const APP_ID = 'app.quirelock';

/** Libraries ask for these, and no feature needs them. A build that hands in an online vendor takes INTERNET out. */
const UNNEEDED_PERMISSIONS = [
  'INTERNET',
  'ACCESS_WIFI_STATE',
  'READ_EXTERNAL_STORAGE',
  'READ_MEDIA_IMAGES',
  'READ_MEDIA_VISUAL_USER_SELECTED',
  'SYSTEM_ALERT_WINDOW',
];

/** @type {import('expo/config').ExpoConfig} */
module.exports = {
  name: 'Quirelock',
  slug: 'quirelock',
  version,
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  platforms: ['ios', 'android'],
  icon: './assets/icon.png',
  locales: Object.fromEntries(LANGUAGES.map((language) => [language, `./src/locales/${language}/prompts.json`])),
  ios: {
    bundleIdentifier: APP_ID,
    infoPlist: {
      ...prompts,
      CFBundleAllowMixedLocalizations: true,
      LSSupportsOpeningDocumentsInPlace: false,
      CFBundleDocumentTypes: [
        {
          CFBundleTypeName: 'PDF',
          CFBundleTypeRole: 'Viewer',
          LSHandlerRank: 'Alternate',
          LSItemContentTypes: ['com.adobe.pdf'],
        },
      ],
    },
  },
  android: {
    package: APP_ID,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundImage: './assets/adaptive-background.png',
    },
    blockedPermissions: UNNEEDED_PERMISSIONS.map((name) => `android.permission.${name}`),
    intentFilters: [
      { action: 'VIEW', category: ['DEFAULT'], data: [{ scheme: 'content', mimeType: 'application/pdf' }] },
    ],
  },
  plugins: [
    [
      'expo-splash-screen',
      {
        image: './assets/splash-icon.png',
        imageWidth: 128,
        backgroundColor: '#F8FAFC',
        dark: { backgroundColor: '#000000' },
      },
    ],
    ['expo-camera', { microphonePermission: false, recordAudioAndroid: false, barcodeScannerEnabled: false }],
    ['expo-image-picker', { microphonePermission: false }],
    ['expo-media-library', { granularPermissions: [] }],
    ['expo-localization', { supportedLocales: LANGUAGES }],
    'expo-local-authentication',
    './plugins/with-android-privacy',
    './plugins/with-latest-intent',
  ],
};
