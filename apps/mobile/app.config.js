const { env } = require('node:process');
const { readApiUrl } = require('./config/apiUrl');
const { version } = require('./package.json');

const { APP_ID, GOOGLE_MAPS_ANDROID_KEY, GOOGLE_MAPS_IOS_KEY, SENTRY_DSN } = env;
const appId = APP_ID || 'in.pgbooking.app';
const buildNumber = Number(env.BUILD_NUMBER || 1);
if (!Number.isInteger(buildNumber) || buildNumber < 1)
  throw new Error('BUILD_NUMBER must be a whole number from 1.');

const BRAND = '#274B46';
const ICON = './assets/icon.png';
/** The icon without its ground. */
const MARK = './assets/mark.png';

/** @type {import('expo/config').ExpoConfig} */
module.exports = {
  name: 'PG Booking',
  slug: 'pg-booking',
  scheme: 'pgbooking',
  version,
  icon: ICON,
  orientation: 'portrait',
  userInterfaceStyle: 'light',
  ios: {
    bundleIdentifier: appId,
    buildNumber: String(buildNumber),
    infoPlist: { NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true } },
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: appId,
    versionCode: buildNumber,
    adaptiveIcon: { foregroundImage: MARK, monochromeImage: MARK, backgroundColor: BRAND },
    // Stays saved for offline reading are private, so they stay out of cloud backups.
    allowBackup: false,
    // Expo's template asks for these. The system's photo and file pickers need no permission.
    blockedPermissions: [
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.READ_EXTERNAL_STORAGE',
    ],
  },
  web: { output: 'single', bundler: 'metro', favicon: ICON, themeColor: BRAND, lang: 'en-IN' },
  plugins: [
    'expo-font',
    ['expo-splash-screen', { image: MARK, imageWidth: 240, backgroundColor: BRAND }],
    ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
    ['expo-notifications', { icon: './assets/notification.png', color: BRAND }],
    '@react-native-community/datetimepicker',
    [
      'expo-location',
      {
        locationWhenInUsePermission:
          'Your location is used to show the nearest PGs, or to place your own PG on the map.',
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
      },
    ],
    [
      'expo-image-picker',
      {
        photosPermission: 'Choose photos for your profile, your PG or your documents.',
        cameraPermission: 'Take photos for your profile, your PG or your documents.',
        microphonePermission: false,
      },
    ],
    [
      'react-native-maps',
      { androidGoogleMapsApiKey: GOOGLE_MAPS_ANDROID_KEY, iosGoogleMapsApiKey: GOOGLE_MAPS_IOS_KEY },
    ],
    './config/withoutForcedDark',
    // Uploads source maps, and fails the build if it cannot.
    ...(env.SENTRY_AUTH_TOKEN ? ['@sentry/react-native/expo'] : []),
  ],
  extra: {
    apiUrl: readApiUrl(env),
    sentryDsn: SENTRY_DSN,
    hasMapsKey: { android: Boolean(GOOGLE_MAPS_ANDROID_KEY), ios: Boolean(GOOGLE_MAPS_IOS_KEY) },
  },
};
