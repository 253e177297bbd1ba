import { screen, waitForElementToBeRemoved } from '@testing-library/react-native';
import { http } from '@/services/http';
import { tokens } from '@/services/tokens';
import { press, renderApp, world } from './support';

test('a visitor is asked to sign in for My PGs', async () => {
  await renderApp();
  await press('My PGs', 'tab');
  expect(await screen.findByText('Sign in to continue')).toBeOnTheScreen();
});

test("an owner gets the owner's tabs", async () => {
  await renderApp({ as: await world.givenOwner({ verified: false }) });
  expect(await screen.findByRole('tab', { name: 'Dues' })).toBeOnTheScreen();
  expect(screen.queryByRole('tab', { name: 'Explore' })).toBeNull();
});

test("a link to an owner's page is closed to a seeker", async () => {
  await renderApp({ as: await world.givenSeeker(), path: '/owner/verification' });
  expect(await screen.findByText('This page is for PG owners')).toBeOnTheScreen();
});

test('calls that expire together share one refresh and all succeed', async () => {
  const seeker = await world.givenSeeker();
  await tokens.set(await seeker.signIn());
  await world.advance({ hours: 1 });
  const changed = jest.fn();
  const stop = tokens.onChange(changed);

  const replies = await Promise.all([1, 2, 3].map(() => http.send({ url: '/me' })));

  stop();
  expect(replies).toMatchObject([{ id: seeker.id }, { id: seeker.id }, { id: seeker.id }]);
  expect(changed).toHaveBeenCalledTimes(1);
});

test('a sign-in that the server has ended leaves a visitor', async () => {
  await renderApp({ as: await world.givenOwner({ verified: false }) });
  await world.advance({ days: 400 });
  await expect(http.send({ url: '/me' })).rejects.toMatchObject({ httpStatus: 401 });
  expect(await screen.findByRole('tab', { name: 'Explore' })).toBeOnTheScreen();
});

test('a lost connection shows the banner, keeps the sign-in, and clears by itself', async () => {
  const seeker = await world.givenSeeker();
  await world.setNetwork('offline');
  await renderApp({ as: seeker, path: '/my-pgs' });
  expect(await screen.findByText('Offline')).toBeOnTheScreen();
  expect(tokens.get()).not.toBeNull();

  const bannerGone = waitForElementToBeRemoved(() => screen.queryByText('Offline'), {
    timeout: 60_000,
    interval: 250,
  });
  await world.setNetwork('normal');
  await bannerGone;
});
