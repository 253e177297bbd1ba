import { givenCompletedStay } from '@pg-booking/fake-api/completedStay';
import { expect, test } from 'vitest';
import { audit } from './audit';
import { fill, press, see, shot, startJourney } from './harness';
import { decide, openConsole } from './operator';

const { world, open } = await startJourney();

const TEXT = 'Clean rooms and hot water. खाना अच्छा है <b>really</b>';
const REPLY = 'Thank you. We have changed the menu too.';

test('acceptance check 9: a completed stay is reviewed once, answered, reported and hidden', async () => {
  const place = await world.givenLivePg();
  for (const [name, stars] of [
    ['Imran Shaikh', 5],
    ['Kavya Nair', 3],
  ] as const) {
    const { seeker, booking } = await givenCompletedStay(world, place, {
      seeker: await world.givenSeeker({ name }),
    });
    await seeker.must.post('/reviews', {
      bookingId: booking.id,
      stars,
      food: stars,
      text: 'Close to the college, and quiet at night.',
    });
  }
  const { seeker, booking } = await givenCompletedStay(world, place);
  const secondDevice = await open(`/bookings/${booking.id}/review`, { as: seeker, width: 360 });
  await press(secondDevice, 'Overall: 1 star', 'radio');

  const resident = await open(`/bookings/${booking.id}`, { as: seeker, width: 360 });
  await press(resident, 'Rate & Review');
  await press(resident, 'Overall: 4 stars', 'radio');
  await press(resident, 'Food: 4 stars', 'radio');
  await fill(resident, 'Your review (optional)', TEXT);
  await audit(resident, 'review-form');
  await resident.getByRole('button', { name: 'Post review' }).dblclick({ delay: 100 });
  await see(resident, 'Thank you. Your review is posted.');
  expect(await resident.getByText('Withdraw your review?').count()).toBe(0);
  await shot(resident, 'review-posted');

  await press(secondDevice, 'Post review');
  await see(secondDevice, 'You have already reviewed this stay');
  await secondDevice.getByRole('button', { name: 'Edit my review' }).waitFor();

  const owner = await open('/owner/inbox', { as: place.owner });
  await press(owner, 'Reply to Asha');
  await fill(owner, 'Your reply', REPLY);
  await shot(owner, 'review-reply');
  await press(owner, 'Post reply');
  await see(owner, 'Owner’s reply');
  await audit(owner, 'review-inbox');

  const reader = await open(`/pgs/${place.pg.id}`, { as: await world.givenSeeker(), width: 360 });
  await press(reader, 'View all 3 reviews');
  await see(reader, TEXT);
  await see(reader, REPLY);
  await audit(reader, 'review-list');
  await press(reader, 'Report or hide Asha’s review');
  await fill(reader, 'What is wrong with it?', 'It contains markup');
  await audit(reader, 'review-report');
  await press(reader, 'Send report');
  await see(reader, 'Report sent to the operator');

  const operator = await openConsole(open, await world.givenOperator());
  await press(operator, 'Reviews', 'link');
  await see(operator, 'A reader reported the review: It contains markup');
  await see(operator, TEXT);
  await shot(operator, 'review-queue');
  await decide(operator, 'Hide review', 'Off topic');
  await see(operator, 'No reviews in this list.');
  await reader.reload();
  await see(reader, 'Kavya');
  expect(await reader.getByText(TEXT).count()).toBe(0);
  await see(reader, '2 reviews');

  await resident.goto('/notifications');
  await press(resident, /Your review at Lakeview PG was hidden: Off topic/);
  await see(resident, 'Hidden by the operator');
});

test('a reader filters reviews, hides an author and shows them again', async () => {
  const place = await world.givenLivePg();
  for (const [name, stars] of [
    ['Imran Shaikh', 5],
    ['Kavya Nair', 2],
  ] as const) {
    const { seeker, booking } = await givenCompletedStay(world, place, {
      seeker: await world.givenSeeker({ name }),
    });
    await seeker.must.post('/reviews', { bookingId: booking.id, stars });
  }
  const page = await open(`/pgs/${place.pg.id}/reviews`, { as: await world.givenSeeker() });
  await press(page, 'Monthly stays', 'checkbox');
  await press(page, 'Clear filters');

  await press(page, 'Report or hide Kavya’s review');
  await press(page, 'Close');
  await page.getByRole('dialog').waitFor({ state: 'detached' });
  await press(page, 'Report or hide Kavya’s review');
  await press(page, 'Hide this author for me');
  await page.getByText('Kavya').waitFor({ state: 'hidden' });
  await shot(page, 'review-muted');

  await press(page, 'Show everyone again');
  await see(page, 'Kavya');
});

test.each([360, 390])('at %i px each part’s stars stand in one column, beside its label', async (width) => {
  const { seeker, booking } = await givenCompletedStay(world, await world.givenLivePg());
  const page = await open(`/bookings/${booking.id}/review`, { as: seeker, width });
  const starsOf = (name: string) => page.getByRole('radiogroup', { name });
  await starsOf('helpfulness').scrollIntoViewIfNeeded();
  await shot(page, `review-parts-${width}`);

  for (const name of ['Food', 'Cleanliness', 'Safety', 'helpfulness'])
    expect(await starsOf(name).boundingBox()).toMatchObject({ x: width - 24 - 220, width: 220 });
});

test('leaving a half-written review asks first', async () => {
  const { seeker, booking } = await givenCompletedStay(world, await world.givenLivePg());
  const page = await open(`/bookings/${booking.id}/review`, { as: seeker, width: 360 });
  await fill(page, 'Your review (optional)', 'Half a thought');
  await press(page, 'Back');
  await shot(page, 'review-discard');
  await press(page, 'Keep editing');
  expect(await page.getByLabel('Your review (optional)').inputValue()).toBe('Half a thought');

  await press(page, 'Back');
  await press(page, 'Discard');
  await page.waitForURL((url) => url.pathname === '/');
});
