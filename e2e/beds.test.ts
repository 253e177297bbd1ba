import { readFile } from 'node:fs/promises';
import { expect, test } from 'vitest';
import { fill, press, see, shot, startJourney } from './harness';

const { world, open } = await startJourney();

test('an owner of 120 beds imports 90 residents, and the count follows an approval and a notice', async () => {
  const place = await world.givenLivePg({ rooms: [{ number: '101', sharing: 3 }] });
  const { owner, pg } = place;
  const rooms = Array.from({ length: 39 }, (_, at) => ({
    number: String(102 + at),
    sharing: 3,
    beds: 3,
    monthlyRent: 8000,
    dayRate: 600,
  }));
  await owner.must.post(`/owner/pgs/${pg.id}/rooms/bulk`, { rooms });
  const rows = Array.from(
    { length: 90 },
    (_, at) =>
      `Resident ${at + 1};${102 + Math.floor(at / 3)};5/6/25;Rs. 7500/-;15,000;${['-1,500', '500'][at] ?? ''};Veg`,
  );
  const sheet = ['Lakeview PG residents', 'Tenant;Room No;DOJ;Rent;Security;Pending;Food', ...rows].join(
    '\r\n',
  );

  const page = await open(`/owner/pgs/${pg.id}/rooms`, { as: owner, width: 360 });
  await see(page, '120 of 120 beds free');
  await press(page, 'Import sheet');
  await shot(page, 'beds-import-guide');
  const [template] = await Promise.all([page.waitForEvent('download'), press(page, 'Download a template')]);
  expect(await readFile(await template.path(), 'utf8')).toMatch(/^Name,Mobile,Room,Joining Date/);
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), press(page, 'Choose a file')]);
  await chooser.setFiles({ name: 'residents.csv', mimeType: 'text/csv', buffer: Buffer.from(sheet) });
  await see(page, '90 residents ready to add');
  await see(page, 'First rent: ₹7,500, due 5 Mar 2027');
  await see(page, '₹1,500 paid ahead');
  await shot(page, 'beds-import-preview');
  await press(page, 'Import 90 residents');
  await see(page, '30 of 120 beds free');

  const { seeker, booking } = await world.givenRequest(place, { type: 'month' });
  await page.goto(`/owner/bookings/${booking.id}`);
  await press(page, 'Approve');
  await press(page, 'Room 101, 3 beds free', 'radio');
  await press(page, /^Confirm/);
  await see(page, /^Confirmed$/);
  await page.goto(`/owner/pgs/${pg.id}/rooms`);
  await see(page, '29 of 120 beds free');

  await seeker.must.post(`/bookings/${booking.id}/notice`, { leavingOn: '2027-03-31' });
  await page.goto(`/owner/bookings/${booking.id}`);
  const accepted = page.waitForResponse((reply) => reply.url().endsWith('/notice/accept') && reply.ok());
  await press(page, 'Accept notice');
  await accepted;
  await page.goto(`/owner/pgs/${pg.id}/rooms`);
  await see(page, '1 more within 30 days');
  await shot(page, 'beds-grid');

  const visitor = await open(`/pgs/${pg.id}/month`);
  await see(visitor, '29 beds free');
  await fill(visitor, 'Move-in date', '2027-03-31');
  await see(visitor, '30 beds free');
  await shot(visitor, 'beds-monthly-request');
});

test('an owner adds a resident, moves them and blocks a bed, and the resident accepts the stay', async () => {
  const { owner, pg } = await world.givenLivePg();
  const seeker = await world.givenSeeker();
  const page = await open(`/owner/pgs/${pg.id}/rooms`, { as: owner, width: 360 });

  await press(page, 'Add resident');
  await fill(page, 'Name', 'Ravi Kumar');
  await fill(page, 'Mobile (optional)', seeker.phone);
  await press(page, 'Room 201, 2 beds free', 'radio');
  await fill(page, 'Move-in date', '2027-02-28');
  await see(page, 'First rent: ₹8,000, due 28 Mar 2027');
  await shot(page, 'beds-add-resident');
  await press(page, 'Save resident');

  await press(page, 'Room 201, 1 taken, 1 free');
  await shot(page, 'beds-room-sheet');
  await press(page, 'Move Ravi Kumar');
  await press(page, 'Room 202, 2 beds free', 'radio');
  await shot(page, 'beds-move');
  await press(page, 'Move guest');
  await see(page, 'Nobody is in this room.');
  await press(page, 'Block beds for repairs');
  await shot(page, 'beds-block');
  await press(page, 'Block beds');
  await see(page, '2 of 4 beds free');

  const resident = await open('/my-pgs', { as: seeker, width: 360 });
  await see(resident, 'Do you live at Lakeview PG?');
  await shot(resident, 'beds-stay-offer');
  await press(resident, 'Accept stay');
  await see(resident, /\b202\b/);
});

test('a room grid left open moves on to the next day', async () => {
  const place = await world.givenLivePg();
  await world.givenConfirmedStay(place, { checkIn: '2027-03-02', checkOut: '2027-03-04' });
  await world.setTime('2027-03-01T18:29:00Z');
  const page = await open(`/owner/pgs/${place.pg.id}/rooms`, { as: place.owner, width: 360 });
  await see(page, '4 of 4 beds free');

  await world.setTime('2027-03-01T18:31:00Z');

  // The app learns the server's time at its next poll, within 15 seconds.
  page.setDefaultTimeout(60_000);
  await see(page, '3 of 4 beds free');
  await shot(page, 'beds-grid-next-day');
});

test.each(['America/Los_Angeles', 'Asia/Kolkata'])(
  'a phone set to %s sends the days that were tapped',
  async (timezoneId) => {
    const place = await world.givenLivePg({
      rooms: [{ label: 'Non-AC' }, { label: 'AC', dayRate: 900 }, { sharing: 3, dayRate: 750 }],
    });
    await world.givenConfirmedStay(place, { beds: 2, checkIn: '2027-03-10', checkOut: '2027-03-13' });
    const seeker = await world.givenSeeker();
    const page = await open(`/pgs/${place.pg.id}/day`, { as: seeker, timezoneId, width: 360 });

    await page.getByRole('button', { name: '11 March 2027, full' }).waitFor();
    await shot(page, 'beds-day-booking');
    await press(page, /^28 March 2027/);
    await press(page, /^31 March 2027/);
    await shot(page, 'beds-day-booking-dates');
    await press(page, 'Submit request');

    await see(page, /Pending approval/i);
    expect(await seeker.must.get('/bookings')).toMatchObject({
      items: [{ checkIn: '2027-03-28', checkOut: '2027-03-31', total: 1800 }],
    });
  },
);
