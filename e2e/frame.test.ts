import { expect, test } from 'vitest';
import { audit } from './audit';
import { fill, press, see, startJourney } from './harness';

const { world, open } = await startJourney();

test('tabs have links, and the browser goes back from signing in', async () => {
  const page = await open('/profile', { width: 360 });
  await press(page, 'My PGs', 'tab');
  await see(page, 'Your requests, stays and dues appear here.');
  expect(new URL(page.url()).pathname).toBe('/my-pgs');
  await audit(page, 'visitor-my-pgs');

  await press(page, 'Sign in');
  await page.waitForURL('**/sign-in');
  await page.goBack();
  await see(page, 'Your requests, stays and dues appear here.');
});

test('on a desktop the app is a centred column', async () => {
  const page = await open('/profile', { width: 1280 });
  expect(await page.getByRole('tablist').boundingBox()).toMatchObject({ x: 380, width: 520 });
});

test('a tap outside a sheet closes it, and asks first once something is typed', async () => {
  const page = await open('/profile', { as: await world.givenSeeker() });
  const sheet = page.getByRole('dialog', { name: 'Change name' });
  const tapOutside = () => page.getByLabel('Bottom sheet backdrop').click({ position: { x: 195, y: 100 } });
  await press(page, 'Change name');
  await fill(page, 'Your name', 'Asha R');

  await tapOutside();
  await press(page, 'Discard');
  await sheet.waitFor({ state: 'detached' });

  await press(page, 'Change name');
  expect(await sheet.getByLabel('Your name').inputValue()).toBe('Asha Rao');
  await tapOutside();
  await sheet.waitFor({ state: 'detached' });
});

test('offline, on a dark phone, a page that was never saved says so and offers Retry', async () => {
  const page = await open('/about', { as: await world.givenSeeker(), colorScheme: 'dark' });
  await page.route('**/api/**', (call) => call.abort());

  await page.goto('/notifications');

  await see(page, /^Offline$/);
  await see(page, 'Retry');
  await audit(page, 'offline-error');
});
