import type { Actor } from '@pg-booking/fake-api/actor';
import { createWorld } from '@pg-booking/fake-api/world';
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { DeviceEventEmitter, Linking, Platform } from 'react-native';
import { App } from '@/App';
import { navigationRef } from '@/navigation/ref';
import { tokens } from '@/services/tokens';
import { callsEnded } from './calls';
import { control } from './fakeApi';

export const world = createWorld(control);

/** Starts the whole app at a link, as a visitor or signed in. */
export async function renderApp({ as, path = '/' }: { as?: Actor; path?: string } = {}) {
  await tokens.set(as ? await as.signIn() : null);
  jest.spyOn(Linking, 'getInitialURL').mockResolvedValue(`pgbooking://${path.slice(1)}`);
  render(<App />);
  await waitFor(() => expect(navigationRef.isReady()).toBe(true));
}

export async function quitApp() {
  screen.unmount();
  await callsEnded();
}

/** Waits until the control is there and enabled, then presses it. */
export async function press(name: string | RegExp, role = 'button') {
  fireEvent.press(await screen.findByRole(role, { name, disabled: false }));
}

/** For what only Android has, such as the Back button. */
export const testOnAndroid = (...args: Parameters<typeof test>) => Platform.OS === 'android' && test(...args);

export const pressAndroidBack = () => act(() => DeviceEventEmitter.emit('hardwareBackPress'));

/** Answers the phone's own date picker, with a moment in the phone's time zone. */
export async function pickDate(label: string, date: Date) {
  if (Platform.OS === 'android') {
    jest
      .requireMock('@react-native-community/datetimepicker/src/specs/NativeModuleDatePicker')
      .open.mockResolvedValueOnce({ action: 'dateSetAction', timestamp: date.getTime() });
    await press(label);
    // Lets the dialog's answer arrive.
    await act(async () => undefined);
  } else {
    await press(label);
    fireEvent(await screen.findByTestId('date-picker'), 'valueChange', {}, date);
  }
}

export async function type(label: string | RegExp, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}
