import { START_TIME } from '@pg-booking/fake-api/world';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { configure } from '@testing-library/react-native';
import axios from 'axios';
import { adapter, callsEnded, timingOut } from './calls';
import { control } from './fakeApi';

require('react-native-reanimated').setUpTests();
configure({ asyncUtilTimeout: 15_000 });
Object.assign(axios.defaults, { adapter, proxy: false });

jest.mock('expo-constants', () => {
  const actual = jest.requireActual('expo-constants');
  const extra = { apiUrl: require('./fakeApi').url, hasMapsKey: { android: true, ios: true } };
  return { ...actual, __esModule: true, default: { ...actual.default, expoConfig: { extra } } };
});
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-maps', () => {
  const { View } = require('react-native');
  // The preset's View is a class, so a ref to the map finds this method.
  View.prototype.animateToRegion = jest.fn();
  return { __esModule: true, default: View, Marker: View };
});
// Android's picker is four native dialogs, of which the app opens one.
jest.mock('@react-native-community/datetimepicker/src/specs/NativeModuleDatePicker', () => ({
  open: jest.fn(() => new Promise(() => undefined)),
  dismiss: jest.fn(),
}));
for (const dialog of ['TimePicker', 'MaterialDatePicker', 'MaterialTimePicker'])
  jest.doMock(`@react-native-community/datetimepicker/src/specs/NativeModule${dialog}`, () => ({}));
jest.mock('@sentry/react-native', () => ({
  init: jest.fn(),
  wrap: (component: unknown) => component,
  setUser: jest.fn(),
  captureException: jest.fn(),
  captureMessage: jest.fn(),
}));
jest.mock('expo-secure-store', () => {
  const secrets = new Map<string, string>();
  return {
    getItemAsync: async (key: string) => secrets.get(key) ?? null,
    setItemAsync: async (key: string, value: string) => void secrets.set(key, value),
    deleteItemAsync: async (key: string) => void secrets.delete(key),
  };
});
jest.mock('expo-location', () => {
  const permission = async () => ({ status: 'denied', granted: false, canAskAgain: true });
  return {
    ...jest.requireActual<object>('expo-location'),
    getForegroundPermissionsAsync: jest.fn(permission),
    requestForegroundPermissionsAsync: jest.fn(permission),
    getLastKnownPositionAsync: jest.fn(async () => null),
    getCurrentPositionAsync: jest.fn(),
  };
});
jest.mock('expo-notifications', () => ({
  AndroidImportance: {},
  SchedulableTriggerInputTypes: { DATE: 'date' },
  cancelScheduledNotificationAsync: jest.fn(async () => undefined),
  getLastNotificationResponse: jest.fn(() => null),
  clearLastNotificationResponse: jest.fn(),
  cancelAllScheduledNotificationsAsync: jest.fn(async () => undefined),
  dismissAllNotificationsAsync: jest.fn(async () => undefined),
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(async () => null),
  getPermissionsAsync: jest.fn(async () => ({ status: 'granted', granted: true })),
  requestPermissionsAsync: jest.fn(async () => ({ status: 'granted', granted: true })),
  scheduleNotificationAsync: jest.fn(async () => 'notification'),
  addNotificationResponseReceivedListener: jest.fn(() => ({ remove: jest.fn() })),
}));

// Replies from a real server arrive whenever they do, not inside `act`.
const logError = console.error;
jest.spyOn(console, 'error').mockImplementation((...parts) => {
  if (!String(parts[0]).includes('act(...)')) logError(...parts);
});

// The stack navigator warns about this on import.
const logWarning = console.warn;
jest.spyOn(console, 'warn').mockImplementation((...parts) => {
  if (!String(parts[0]).startsWith('InteractionManager')) logWarning(...parts);
});

beforeEach(async () => {
  await callsEnded();
  timingOut.clear();
  await Promise.all([control.setTime(START_TIME), control.setNetwork('normal'), AsyncStorage.clear()]);
});
