import { screen, waitFor } from '@testing-library/react-native';
import Constants from 'expo-constants';
import { navigationRef } from '@/navigation/ref';
import { http } from '@/services/http';
import { press, pressAndroidBack, renderApp, testOnAndroid, type, world } from './support';

test('a visitor is asked to sign in for My PGs', async () => {
  await renderApp();
  await press('My PGs', 'tab');
  expect(await screen.findByText('Sign in to continue')).toBeOnTheScreen();
});

test("an owner gets the owner's tabs", async () => {
  await renderApp({ as: await world.givenOwner({ verified: false }) });
  expect(await screen.findByRole('tab', { name: 'Dues' })).toBeOnTheScreen();
  expect(screen.queryByRole('tab', { name: 'Explore' })).not.toBeOnTheScreen();
});

test("a link to an owner's page is closed to a seeker", async () => {
  await renderApp({ as: await world.givenSeeker(), path: '/owner/verification' });
  expect(await screen.findByText('This page is for PG owners')).toBeOnTheScreen();
});

test('a sign-in that the server has ended leaves a visitor', async () => {
  await renderApp({ as: await world.givenOwner({ verified: false }) });
  await world.advance({ days: 400 });
  await expect(http.send({ url: '/me' })).rejects.toMatchObject({ httpStatus: 401 });
  expect(await screen.findByRole('tab', { name: 'Explore' })).toBeOnTheScreen();
});

test('a build without a Maps key says so where the map would be', async () => {
  const withoutKey = jest.replaceProperty(Constants.expoConfig!.extra!, 'hasMapsKey', {});
  const { pg } = await world.givenLivePg();

  await renderApp({ path: `/pgs/${pg.id}` });

  await screen.findByText(/built without a Google Maps key/);
  expect(screen.queryByTestId('map')).not.toBeOnTheScreen();
  withoutKey.restore();
});

async function givenHalfTypedName() {
  await renderApp({ as: await world.givenSeeker(), path: '/profile' });
  await press('Change name');
  await type('Your name', 'Asha R');
}

test('closing a sheet with typed text asks first', async () => {
  await givenHalfTypedName();

  await press('Close');
  await press('Keep editing');

  expect(screen.getByLabelText('Your name')).toHaveDisplayValue('Asha R');
});

testOnAndroid('Back goes to an open sheet, not to the screen under it', async () => {
  await givenHalfTypedName();

  pressAndroidBack();

  await screen.findByText('Discard what you typed?');
  expect(navigationRef.getCurrentRoute()?.name).toBe('Profile');
});

testOnAndroid('Back leaves a step for the one before, and only then the screen', async () => {
  await renderApp({ path: '/sign-in' });
  const phone = world.newPhone().slice(3);
  await type('Phone number', phone);
  await press('Send code');
  await screen.findByText('Enter your code');

  pressAndroidBack();
  expect(await screen.findByLabelText('Phone number')).toHaveDisplayValue(phone);

  pressAndroidBack();
  await waitFor(() => expect(navigationRef.getCurrentRoute()?.name).not.toBe('SignIn'));
});
