import { execFileSync } from 'node:child_process';
import { requireReleaseApiUrl } from '../config/apiUrl';

/** The native projects' settings as Expo would write them, which needs neither platform's SDK. */
function nativeConfig(settings: Record<string, string>) {
  const command = [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'];
  const env = { ...process.env, EXPO_OFFLINE: '1', ...settings };
  const { extra, _internal } = JSON.parse(execFileSync(process.execPath, command, { env, encoding: 'utf8' }));
  return { extra, plist: _internal.modResults.ios.infoPlist, android: _internal.modResults.android };
}

test('the build takes its settings from the environment, and asks only for the permissions in use', () => {
  const { extra, plist, android } = nativeConfig({
    API_URL: 'https://pg.example.com/',
    GOOGLE_MAPS_ANDROID_KEY: 'android-key',
    GOOGLE_MAPS_IOS_KEY: '',
    SENTRY_DSN: 'https://key@sentry.invalid/1',
  });
  const { 'uses-permission': permissions, application } = android.manifest.manifest;

  expect(extra).toEqual({
    apiUrl: 'https://pg.example.com',
    sentryDsn: 'https://key@sentry.invalid/1',
    hasMapsKey: { android: true, ios: false },
  });
  expect(JSON.stringify(application)).toContain('android-key');
  expect(
    (permissions as { $: Record<string, string> }[])
      .filter(({ $ }) => $['tools:node'] !== 'remove')
      .map(({ $ }) => $['android:name']?.replace('android.permission.', ''))
      .sort(),
  ).toEqual([
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'INTERNET',
    'VIBRATE',
    'WRITE_EXTERNAL_STORAGE',
  ]);
  expect(
    Object.keys(plist)
      .filter((key) => key.endsWith('UsageDescription'))
      .sort(),
  ).toEqual([
    'NSCameraUsageDescription',
    'NSLocalNetworkUsageDescription',
    'NSLocationWhenInUseUsageDescription',
    'NSPhotoLibraryUsageDescription',
  ]);
  expect(plist.NSAppTransportSecurity.NSAllowsArbitraryLoads).toBe(false);
  expect(plist.UIUserInterfaceStyle).toBe('Light');
  expect(JSON.stringify(android.styles)).toContain('android:forceDarkAllowed');
});

test.each([
  { API_URL: undefined, refusal: 'needs API_URL' },
  { API_URL: '', refusal: 'needs API_URL' },
  { API_URL: 'http://pg.example.com', refusal: 'needs an https API_URL' },
  { API_URL: 'pg.example.com', refusal: 'must be an address' },
])('a release build refuses API_URL=$API_URL', ({ API_URL, refusal }) => {
  expect(() => requireReleaseApiUrl({ API_URL })).toThrow(refusal);
});
