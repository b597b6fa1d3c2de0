import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';

// The publisher fills in these two; see docs/releasing.md.
const APPLICATION_ID = 'org.example.tideover';
const LOOKUP_CONTACT = '';

const BRAND_BACKGROUND = '#0A131B';

const config: ExpoConfig = {
  name: 'Tideover',
  slug: 'tideover',
  scheme: 'tideover',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  locales: { en: './assets/locales/en.json', de: './assets/locales/de.json' },
  ios: { bundleIdentifier: APPLICATION_ID, config: { usesNonExemptEncryption: false } },
  android: {
    package: APPLICATION_ID,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/monochrome-icon.png',
      backgroundColor: BRAND_BACKGROUND,
    },
    blockedPermissions: [
      'android.permission.RECORD_AUDIO',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'com.google.android.c2dm.permission.RECEIVE',
      'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
    ],
  },
  plugins: [
    // Listed first, because mods run in reverse order and it undoes other plugins' additions.
    './plugins/withPrivacyDefaults',
    ['expo-router', { sitemap: false }],
    ['expo-localization', { supportedLocales: ['en', 'de'] }],
    [
      'expo-camera',
      {
        cameraPermission: 'Tideover uses the camera only to read barcodes.',
        microphonePermission: false,
        recordAudioAndroid: false,
      },
    ],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: '#0A62AB' }],
    [
      'expo-splash-screen',
      { image: './assets/adaptive-icon.png', imageWidth: 240, backgroundColor: BRAND_BACKGROUND },
    ],
  ],
  extra: { lookupContact: LOOKUP_CONTACT },
};

export default config;
