import { test } from 'vitest';
import { fill, press, see, shot, startJourney } from './harness';

const { world, open } = await startJourney();

test('a monthly stay runs from request to notice to its end', async () => {
  const place = await world.givenLivePg({
    name: 'Sri Sai Balaji Luxury PG for Working Men (Co-living)',
    deposit: 16_000,
  });
  const { seeker } = await world.givenConfirmedStay(place, { beds: 2, roomId: place.rooms[1]?.id });
  const { booking } = await world.givenRequest(place, {
    seeker,
    type: 'month',
    note: 'I will arrive after 7 pm.',
  });

  const resident = await open('/my-pgs', { as: seeker, width: 360 });
  await press(resident, 'Day', 'radio');
  await see(resident, '₹1,200 due');
  await shot(resident, 'my-pgs');
  await press(resident, 'Monthly', 'radio');
  await press(resident, /Pending Approval/);
  await see(resident, 'No bed is held until the owner approves');
  await shot(resident, 'booking-pending');

  const owner = await open('/owner', { as: place.owner, width: 360 });
  await see(owner, '1 request waiting for your answer');
  await shot(owner, 'owner-home');
  await press(owner, /Asha Rao, Pending Approval/);
  await see(owner, 'Answer by 3 Mar, 10:00 am');
  await shot(owner, 'request-review');
  await press(owner, 'Approve');
  await press(owner, /Room 201/, 'radio');
  await shot(owner, 'request-approve');
  await press(owner, 'Confirm booking');
  await see(owner, 'Approved into room 201');

  await resident.reload();
  await see(resident, 'Suresh Patil');
  await shot(resident, 'booking-confirmed');
  await press(resident, 'Give notice');
  await fill(resident, 'Leaving date', '2027-04-01');
  await shot(resident, 'booking-notice');
  await press(resident, 'Send notice');
  await see(resident, 'Notice given for 1 Apr 2027');

  await owner.goto('/owner');
  await press(owner, 'Notices: 1');
  await see(owner, 'Notice for 1 Apr');
  await shot(owner, 'owner-stays');
  await press(owner, /Asha Rao, Confirmed, From/);
  await press(owner, 'Accept notice');
  await see(owner, 'Leaving on 1 Apr 2027');
  await shot(owner, 'stay-leaving');
  await press(owner, 'Complete stay');
  await fill(owner, 'End date', '2027-03-20');
  await shot(owner, 'stay-end');
  await press(owner, 'Save end date');
  await see(owner, 'Leaving on 20 Mar 2027');

  await world.setDay('2027-03-20');
  await resident.goto(`/bookings/${booking.id}`);
  await see(resident, /^Completed$/);
  await shot(resident, 'booking-completed');
});

test('a short notice is answered with a later end, which the resident agrees to', async () => {
  const place = await world.givenLivePg({ noticeDays: 30 });
  const { seeker, booking } = await world.givenConfirmedStay(place, { type: 'month' });
  await seeker.must.post(`/bookings/${booking.id}/notice`, { leavingOn: '2027-03-10' });

  const owner = await open(`/owner/bookings/${booking.id}`, { as: place.owner, width: 360 });
  await see(owner, '21 days short of the 30-day notice period');
  await press(owner, 'Complete stay');
  await fill(owner, 'End date', '2027-03-31');
  await press(owner, 'Save end date');
  await see(owner, 'Leaving on 31 Mar 2027');
  await owner.reload();
  await see(owner, 'The resident has not agreed to your later date.');
  await shot(owner, 'stay-short-notice');

  const resident = await open(`/bookings/${booking.id}`, { as: seeker, width: 360 });
  await see(resident, 'The owner has set a later end, 31 Mar 2027');
  await shot(resident, 'booking-later-end');
  await press(resident, 'Agree to 31 Mar');
  await see(resident, 'Leaving date agreed');
});
