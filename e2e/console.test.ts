import { expect, test } from 'vitest';
import { accessFaults } from './audit';
import { fill, press, see, shot, startJourney } from './harness';
import { decide, openConsole } from './operator';

const { world, open } = await startJourney();
const operator = await world.givenOperator();

const markup = (field: string) => `<i>${field}</i><img src=x>`;

test('only an operator gets in, and signing out forgets the desk', async () => {
  const page = await openConsole(open, await world.givenSeeker());
  await see(page, 'This console is for operators');
  expect(await accessFaults(page)).toEqual([]);
  await shot(page, 'console-sign-in');
  await fill(page, 'Phone number', operator.phone);
  await press(page, 'Sign in');
  await press(page, 'Sign out');
  await page.reload();
  await see(page, 'The operator’s console');
});

test('a failed decision keeps its reason and can be sent again', async () => {
  const owner = await world.givenOwner({ name: 'Zubin Wadia' });
  const page = await openConsole(open, operator);
  await press(page, 'Owners', 'link');
  await fill(page, 'Name or phone', owner.phone);
  await press(page, 'Search');
  await press(page, 'Zubin Wadia', 'link');
  await press(page, 'Suspend owner');
  await press(page, 'Suspend owner');
  await see(page, 'Reason is required.');
  await fill(page, 'Reason', 'Forged lease.');
  await page.keyboard.press('Escape');
  await press(page, 'Suspend owner');
  await world.setNetwork('offline');
  await press(page, 'Suspend owner');
  await see(page, 'We cannot reach the server');
  expect(await accessFaults(page)).toEqual([]);
  await shot(page, 'console-failed-decision');
  await world.setNetwork('normal');
  await press(page, 'Suspend owner');
  await decide(page, 'Reinstate owner');
  await see(page, 'Reinstated the owner');
  await see(page, 'Forged lease.');
  await page.goBack();
  expect(await page.getByLabel('Name or phone').inputValue()).toBe(owner.phone);
});

test('every list can be worked through, and shows users’ markup as text', async () => {
  const owner = await world.givenOwner({ name: markup('owner') });
  const place = await world.givenLivePg({
    owner,
    name: markup('pg'),
    address: markup('address'),
    locality: markup('locality'),
  });
  await world.givenLivePg();
  const seeker = await world.givenSeeker({ name: markup('seeker') });
  await seeker.must.post(`/pgs/${place.pg.id}/reports`, { kind: 'fake', text: markup('report') });
  await seeker.must.post('/feedback', { target: 'support', text: markup('feedback') });
  const dayStay = await world.givenConfirmedStay(place, { seeker });
  const { booking } = await world.givenConfirmedStay(place, { seeker, type: 'month' });
  await seeker.must.post(`/bookings/${booking.id}/notice`, { leavingOn: '2027-04-01' });
  await world.setDay('2027-04-02');
  await world.runJobs();
  await seeker.must.post(`/bookings/${booking.id}/notice/raise`);
  const review = await seeker.must.post('/reviews', {
    bookingId: dayStay.booking.id,
    stars: 1,
    text: markup('review'),
  });
  await owner.must.put(`/reviews/${review.id}/reply`, { text: markup('reply') });
  await owner.must.post(`/reviews/${review.id}/report`, { reason: markup('complaint') });

  const page = await openConsole(open, operator);
  async function visit(link: string, name: string, fields: string[]) {
    await press(page, link, 'link');
    for (const field of fields) await see(page, markup(field));
    expect(await page.locator('main i, main img[src="x"]').count()).toBe(0);
    expect(await accessFaults(page)).toEqual([]);
    await shot(page, `console-${name}`);
  }

  await visit('Queue', 'markup-queue', ['owner']);
  await visit('Owners', 'owners', ['owner']);
  await visit(markup('owner'), 'warnings', ['pg', 'address', 'locality']);
  await see(page, 'Same pin as Lakeview PG');
  await decide(page, 'Hide PG', markup('reason'));
  await decide(page, 'Lift hold');
  await decide(page, 'Erase now', 'It was an Aadhaar card.');
  await see(page, 'This document has been erased.');

  await visit('Reports', 'reports', ['report', 'pg', 'seeker']);
  await decide(page, 'Close report', 'Nothing wrong.');
  await see(page, 'No open reports.');

  await visit('Reviews', 'reviews', ['review', 'reply', 'complaint']);
  await see(page, 'The PG’s owner reported the review');
  await decide(page, 'Hide review', 'Abusive.');
  await press(page, 'Hidden');
  await decide(page, 'Restore review', 'A mistake.');
  await see(page, 'No reviews in this list.');

  await visit('Notices', 'notices', ['seeker', 'pg']);
  await decide(page, 'End the stay');
  await see(page, 'No resident has raised a notice.');

  await visit('Support', 'support', ['feedback']);
  await decide(page, 'Close message');
  await press(page, 'Closed');
  await decide(page, 'Reopen');
  await see(page, 'No closed messages.');

  await visit('Log', 'log', ['reason']);
});

test('a warning says that the other owner is suspended or has left', async () => {
  const shared = { address: '8 Mill Lane', lat: 18.47 };
  const givenListing = (name: string) => world.givenLivePg({ ...shared, name, phone: world.newPhone() });
  const suspended = await givenListing('Mill House');
  const deleted = await givenListing('Mill Nivas');
  await operator.must.post(`/admin/owners/${suspended.owner.id}/suspend`, { reason: 'Took brokerage.' });
  await deleted.owner.must.delete('/me', { password: deleted.owner.password });
  const { owner } = await givenListing('Mill Residency');

  const page = await openConsole(open, operator);
  await press(page, 'Owners', 'link');
  await fill(page, 'Name or phone', owner.phone);
  await press(page, 'Search');
  await page.locator(`a[href$="${owner.id}"]`).click();

  await see(page, /Same address as Mill House of .+ \(suspended\)/);
  await see(page, 'Same address as Mill Nivas of a deleted account');
  await shot(page, 'console-warning-standing');
});
