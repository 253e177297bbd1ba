import { expect, test } from 'vitest';
import { audit } from './audit';
import { fill, press, see, shot, startJourney } from './harness';

const LONG_NAME = 'आशा वेंकटरामन Subramaniam Chandrasekharan Raghunathan Krishnamurthy Iyengar';

const { world, open } = await startJourney();

test('acceptance check 1: a new seeker signs up, then sets a name and photo and signs out', async () => {
  const phone = world.newPhone();
  const page = await open('/sign-in', { width: 360 });
  await fill(page, 'Phone number', phone.slice(3));
  await audit(page, 'sign-in');
  await press(page, 'Send code');
  await see(page, 'Enter your code');
  await fill(page, '6-digit code', String(await world.codeFor(phone)));
  await audit(page, 'sign-in-code');
  await press(page, 'Continue');
  await fill(page, 'Password', 'abc12345');
  await press(page, 'Agree and create account');
  await see(page, 'too weak');
  await audit(page, 'sign-in-new-account');
  await fill(page, 'Password', 'Abc@12345');
  await press(page, 'Agree and create account');
  await page.getByRole('tab', { name: 'Explore', selected: true }).waitFor();

  await page.goto('/profile');
  await press(page, 'Add your name');
  await fill(page, 'Your name', LONG_NAME);
  await audit(page, 'profile-name');
  await press(page, 'Save name');
  await see(page, LONG_NAME);
  await press(page, 'Change photo');
  const chooser = page.waitForEvent('filechooser');
  await press(page, 'Choose from gallery');
  const buffer = Buffer.from((await world.newPhoto()).base64, 'base64');
  await (await chooser).setFiles({ name: 'me.jpg', mimeType: 'image/jpeg', buffer });
  await page.locator('img[src*="/uploads/"]').first().waitFor();
  await audit(page, 'profile');

  for (const title of [
    'Notification settings',
    'Change password',
    'Write to support',
    'About and privacy',
    'Delete account',
  ]) {
    await press(page, title);
    await audit(page, `profile-${title.split(' ')[0]?.toLowerCase()}`);
    await press(page, 'Back');
  }
  await press(page, 'Sign out');
  await audit(page, 'sign-out');
  await press(page, 'Yes, sign out');
  await expect.poll(() => page.evaluate(() => sessionStorage.getItem('refreshToken'))).toBeNull();
});

test('acceptance check 6: an approval arrives as a push, whose booking shows the room and warden', async () => {
  const place = await world.givenLivePg({ rooms: [{ number: '204' }] });
  const { seeker, booking } = await world.givenRequest(place);
  const page = await open('/notifications', { as: seeker });
  await see(page, 'Nothing yet');

  await place.owner.must.post(`/bookings/${booking.id}/approve`, { roomId: place.rooms[0]?.id });
  const [{ text }] = (await seeker.must.get('/notifications')).items as [{ text: string }];
  // Once in the list and once in the toast, at the next 15-second poll.
  await page.getByText(text).nth(1).waitFor({ timeout: 40_000 });
  await shot(page, 'notification-toast');
  await page.getByText(text).nth(1).waitFor({ state: 'detached' });
  await audit(page, 'notifications');
  await press(page, `Unread: ${text}`);

  await see(page, /^Confirmed$/);
  await see(page, '204');
  await see(page, 'Suresh Patil');
});

test('acceptance check 11: a reload with the API unreachable and an expired token shows saved stays, with Cancel disabled', async () => {
  const { seeker } = await world.givenRequest(await world.givenLivePg(), { type: 'month' });
  const page = await open('/my-pgs', { as: seeker });
  const cancel = (disabled: boolean) => page.getByRole('button', { name: /^Cancel/, disabled }).waitFor();
  await press(page, /Lakeview PG/);
  await cancel(false);
  await world.advance({ hours: 1 });
  await page.route('**/api/**', (call) => call.abort());

  await page.goto('/my-pgs');
  await see(page, /^Offline$/);
  await press(page, /Lakeview PG/);
  await cancel(true);
  await shot(page, 'offline-booking');

  await page.unroute('**/api/**');
  await cancel(false);
});
