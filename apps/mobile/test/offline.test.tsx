import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, render, screen, waitFor } from '@testing-library/react-native';
import type * as SecureStore from 'expo-secure-store';
import { App } from '@/App';
import { http } from '@/services/http';
import * as secrets from '@/services/secrets';
import { tokens } from '@/services/tokens';
import { userShelf } from '@/services/userStorage';
import { press, quitApp, renderApp, type, world } from './support';
import { timingOut } from './support/calls';

const storedText = async () =>
  JSON.stringify(await AsyncStorage.multiGet([...(await AsyncStorage.getAllKeys())]));

async function givenOpenedRequest() {
  const { seeker } = await world.givenRequest(await world.givenLivePg({ name: 'Hillside PG' }), {
    type: 'month',
  });
  await renderApp({ as: seeker, path: '/my-pgs' });
  await press(/Hillside PG/);
  await screen.findByRole('button', { name: /^Cancel/, disabled: false });
}

test('acceptance check 11: after a cold start offline with an expired token, My PGs is readable and Cancel is disabled', async () => {
  await givenOpenedRequest();
  await quitApp();
  await world.advance({ hours: 1 });
  await world.setNetwork('offline');

  render(<App />);
  await press(/Hillside PG/);

  expect(await screen.findByRole('button', { name: /^Cancel/ })).toBeDisabled();
  expect(screen.getByText('Offline')).toBeOnTheScreen();

  await world.setNetwork('normal');
  await screen.findByRole('button', { name: /^Cancel/, disabled: false });
  expect(screen.queryByText('Offline')).not.toBeOnTheScreen();
});

test('a server that is down behind its proxy counts as offline', async () => {
  await givenOpenedRequest();
  await quitApp();
  await world.setNetwork('badGateway');

  render(<App />);

  await screen.findByText('Hillside PG');
  expect(screen.getByText('Offline')).toBeOnTheScreen();
});

test('signing out, even offline, leaves nothing for the next user', async () => {
  await givenOpenedRequest();
  await world.setNetwork('offline');
  await press('Back');
  await press('Profile', 'tab');
  await press('Sign out');
  await press('Yes, sign out');
  await waitFor(async () => expect(await storedText()).not.toContain('Hillside'));
  expect(await secrets.readSecret('refreshToken')).toBeNull();

  await tokens.set(await (await world.givenSeeker({ name: 'Dev Shah' })).signIn());
  await press('My PGs', 'tab');

  await screen.findByRole('button', { name: 'Retry' });
  expect(screen.queryByText(/Hillside/)).not.toBeOnTheScreen();
});

test('what a user searched for is not stored again once they have signed out', async () => {
  await world.givenLivePg({ locality: 'Bavdhan' });
  await renderApp({ as: await world.givenSeeker() });
  await type('Search', 'bavdh');
  await waitFor(async () => expect(await storedText()).toContain('bavdh'));

  await act(() => tokens.set(null));
  await screen.findAllByText(/Bavdhan/);
  await quitApp();

  expect(await storedText()).not.toContain('bavdh');
});

test('an unreadable secure store starts signed out and drops the old cache', async () => {
  await givenOpenedRequest();
  await quitApp();
  expect(await storedText()).toContain('PendingApproval');
  const readSecret = jest
    .spyOn(jest.requireMock<typeof SecureStore>('expo-secure-store'), 'getItemAsync')
    .mockRejectedValue(new Error('Keystore changed'));

  render(<App />);

  await screen.findByRole('button', { name: 'Sign in' });
  readSecret.mockRestore();
  expect(await storedText()).not.toContain('PendingApproval');
});

test('five calls with an expired token share one refresh', async () => {
  await tokens.set(await (await world.givenSeeker()).signIn());
  await world.advance({ minutes: 15 });
  const renewed = jest.fn();
  const stop = tokens.onChange(renewed);

  const replies = await Promise.all(Array.from({ length: 5 }, () => http.send({ url: '/me' })));
  stop();

  expect(replies).toMatchObject(Array(5).fill({ name: 'Asha Rao' }));
  expect(renewed).toHaveBeenCalledTimes(1);
});

test('a refresh that times out shows the Offline banner and keeps the sign-in', async () => {
  const seeker = await world.givenSeeker();
  await renderApp({ as: seeker, path: '/profile' });
  await screen.findByText('Asha Rao');
  await world.advance({ minutes: 15 });
  timingOut.add('/auth/refresh');

  const calls = await Promise.allSettled(Array.from({ length: 5 }, () => http.send({ url: '/me' })));

  expect(calls).toMatchObject(Array(5).fill({ reason: { code: 'unreachable' } }));
  await screen.findByText('Offline');
  timingOut.clear();
  expect(await http.send({ url: '/me' })).toMatchObject({ id: seeker.id });
});

test('a call that takes 15 seconds offers Retry', async () => {
  timingOut.add('/me');
  await renderApp({ as: await world.givenSeeker(), path: '/profile' });
  await screen.findByText(/took too long/);

  timingOut.clear();
  await press('Retry');

  await screen.findByText('Asha Rao');
});

test('a full shelf drops the entry written longest ago', async () => {
  const shelf = userShelf<string>('someone', 'letters', 2);
  for (const letter of ['a', 'b', 'a', 'c']) await shelf.write(letter, letter);

  expect(await Promise.all(['a', 'b', 'c'].map(shelf.read))).toEqual(['a', undefined, 'c']);
});
