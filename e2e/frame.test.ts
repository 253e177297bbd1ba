import { expect, test } from 'vitest';
import { press, see, shot, startJourney } from './harness';

const { open } = await startJourney();

test('tabs have links, and the browser goes back from signing in', async () => {
  const page = await open('/profile', { width: 360 });
  await press(page, 'My PGs', 'tab');
  await see(page, 'Your requests, stays and dues appear here.');
  expect(new URL(page.url()).pathname).toBe('/my-pgs');
  await shot(page, 'visitor-my-pgs');

  await press(page, 'Sign in');
  await page.waitForURL('**/sign-in');
  await page.goBack();
  await see(page, 'Your requests, stays and dues appear here.');
});

test('on a desktop the app is a centred column', async () => {
  const page = await open('/profile', { width: 1280 });
  expect(await page.getByRole('tablist').boundingBox()).toMatchObject({ x: 380, width: 520 });
});
