import { test } from 'vitest';
import { audit } from './audit';
import { press, see, startJourney } from './harness';

const { world, open } = await startJourney();
const MOST = 1_000_000;
const LAST_ID = 'ffffffff-ffff-ffff-ffff-ffffffffffff';

/** The longest names and the largest amounts, with a payment, a reported one and a pending request. */
async function givenFullHouse() {
  await world.setDay('2027-01-10');
  const place = await world.givenLivePg({
    name: 'Sri Sai Balaji Luxury PG for Working Men & Students | Co-living (Gachibowli)',
    deposit: MOST,
    upiId: 'srisaibalajiluxurypg@okhdfcbank',
    rooms: [
      { sharing: 6, label: 'AC', monthlyRent: MOST },
      { sharing: 6, label: 'Non-AC', dayRate: 450 },
      {},
    ],
  });
  const seeker = await world.givenSeeker({ name: 'वेंकटनरसिंहराजू सुब्रमण्यम Krishnamurthy' });
  const { booking } = await world.givenConfirmedStay(place, { seeker, type: 'month', rate: MOST });
  const stay = `/bookings/${booking.id}`;
  const paid = {
    amount: MOST,
    paidOn: '2027-01-10',
    method: 'bank',
    period: '2027-01',
    reference: 'UTR 4471',
  };
  const payment = await place.owner.must.post(`${stay}/payments`, paid);
  await seeker.must.post(`${stay}/claims`, paid);
  await world.setDay('2027-03-01');
  await world.givenRequest(place, { beds: 4 });
  for (const person of [seeker, place.owner])
    await person.must.post('/notifications/read', { upToId: LAST_ID });
  return { ...place, seeker, stay, receipt: `${stay}/receipts/${payment.id}` };
}

test('a seeker’s booking and dues screens suit small phones and large text', async () => {
  const { seeker, pg, stay, receipt } = await givenFullHouse();
  const page = await open(`/pgs/${pg.id}/day`, { as: seeker });
  await press(page, /^9 March/);
  await press(page, /^12 March/);
  await audit(page, 'day-booking');

  for (const [name, path, text] of [
    ['monthly-request', `/pgs/${pg.id}/month`, 'Move-in total'],
    ['my-pgs', '/my-pgs', 'Outstanding on monthly stays'],
    ['receipt', receipt, 'Ten Lakh Rupees Only'],
    ['booking-detail', stay, 'Rent schedule'],
  ] as const) {
    await page.goto(path);
    await see(page, text);
    await audit(page, name);
  }
});

test('an owner’s beds and dues screens suit small phones and large text', async () => {
  const { owner, pg, stay } = await givenFullHouse();
  const page = await open('/owner', { as: owner });
  await see(page, 'Pending Approval');
  await audit(page, 'owner-home');
  await press(page, /Pending Approval/);
  await press(page, 'Approve');
  await press(page, /^Room 202/, 'radio');
  await audit(page, 'approve');

  for (const [name, path, text] of [
    ['who-owes', '/owner/dues', 'Says they paid'],
    ['room-grid', `/owner/pgs/${pg.id}/rooms`, 'beds free'],
    ['add-resident', `/owner/pgs/${pg.id}/add-resident`, 'Room 201'],
    ['owner-stay', `/owner${stay}`, 'Rent schedule'],
  ] as const) {
    await page.goto(path);
    await see(page, text);
    await audit(page, name);
  }
  await press(page, 'Record payment');
  await audit(page, 'record-payment');
});
