import type { ExpoConfig } from 'expo/config';

const APP_ID = process.env.APP_ID ?? 'in.pgbooking.app';

const ICON = './assets/icon.png';

const config: ExpoConfig = {
  name: 'PG Booking',
  slug: 'pg-booking',
  scheme: 'pgbooking',
  version: '0.1.0',
  icon: ICON,
  orientation: 'portrait',
  userInterfaceStyle: 'light',
  ios: { bundleIdentifier: APP_ID },
  android: { package: APP_ID, adaptiveIcon: { foregroundImage: ICON } },
  web: { output: 'single', bundler: 'metro', favicon: ICON },
  plugins: [
    'expo-font',
    ['expo-splash-screen', { image: ICON, imageWidth: 200, backgroundColor: '#274B46' }],
    'expo-secure-store',
    'expo-notifications',
    '@react-native-community/datetimepicker',
    ['expo-location', { locationWhenInUsePermission: 'Your location is used to show the nearest PGs.' }],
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
      {
        androidGoogleMapsApiKey: process.env.GOOGLE_MAPS_ANDROID_KEY,
        iosGoogleMapsApiKey: process.env.GOOGLE_MAPS_IOS_KEY,
      },
    ],
  ],
  extra: { apiUrl: process.env.API_URL, sentryDsn: process.env.SENTRY_DSN },
};

export default config;
