import { readFile } from 'node:fs/promises';
import { expect, test } from 'vitest';
import { fill, press, see, shot, startJourney } from './harness';

const { world, open } = await startJourney();

test('three months of one stay, from both sides', async () => {
  await world.setDay('2027-01-10');
  const place = await world.givenLivePg({ deposit: 10000, upiId: 'meera@okbank' });
  const { seeker, booking } = await world.givenConfirmedStay(place, { type: 'month' });
  const stay = `/bookings/${booking.id}`;

  // January: the owner records the first rent in two taps.
  let owner = await open('/owner/dues', { as: place.owner, width: 360 });
  await press(owner, 'Record payment from Asha Rao');
  await shot(owner, 'dues-record-payment');
  await press(owner, 'Save payment');
  await see(owner, 'Nobody owes you anything');
  await place.owner.must.post(`${stay}/entries`, { kind: 'depositReceived', amount: 10000, label: 'Cash' });

  // February: the resident reports a part payment, and the owner records it and adds a charge.
  await world.setDay('2027-02-14');
  let resident = await open(stay, { as: seeker });
  await see(resident, 'Overdue since 10 Feb');
  await press(resident, 'I have paid');
  await fill(resident, 'Amount', '5,000');
  await fill(resident, 'Reference', 'UTR 4471');
  await press(resident, 'Send to owner');
  await see(resident, 'Waiting for the owner to check');
  await shot(resident, 'dues-resident');
  expect(await resident.getByText('Discard what you typed?').count()).toBe(0);

  owner = await open('/owner/dues', { as: place.owner, width: 360 });
  await see(owner, '4 days overdue');
  await shot(owner, 'dues-who-owes');
  await press(owner, 'Check payment from Asha Rao');
  await owner.getByRole('button', { name: 'Record payment', exact: true }).scrollIntoViewIfNeeded();
  await shot(owner, 'dues-owner');
  await press(owner, 'Record it');
  await see(owner, 'Part paid');
  await press(owner, 'Charge, discount or refund');
  await fill(owner, 'Amount', '450');
  await fill(owner, 'Description', 'Electricity');
  await press(owner, 'Save entry');
  await owner.getByLabel('Outstanding ₹3,450').waitFor();

  // March: the new rent stands on its own line, and every rupee traces to the statement.
  await world.setDay('2027-03-10');
  resident = await open('/my-pgs', { as: seeker, width: 360 });
  await see(resident, 'Rent of ₹8,000 is due now');
  await shot(resident, 'dues-my-pgs');
  await resident.goto(stay);
  await see(resident, 'Due today');
  await resident.getByLabel('Outstanding ₹3,450').waitFor();
  await resident.getByRole('button', { name: 'See how it adds up' }).scrollIntoViewIfNeeded();
  await shot(resident, 'dues-history');
  await press(resident, 'See how it adds up');
  await see(resident, 'Rent for Feb 2027');
  await shot(resident, 'dues-statement');
  await press(resident, 'Close');
  await press(resident, /^Payment, 14 Feb 2027/);
  await see(resident, 'Five Thousand Rupees Only');
  await shot(resident, 'dues-receipt');
  await press(resident, 'Print or save as PDF');

  owner = await open('/owner/dues', { as: place.owner });
  const [download] = await Promise.all([
    owner.waitForEvent('download'),
    press(owner, 'Export ledger as CSV'),
  ]);
  expect(await readFile(await download.path(), 'utf8')).toMatch(
    /^\uFEFFPG,[^]*Electricity,,,450,450,3450,,Room 201$/,
  );
});

test('closing a half-filled sheet asks first, and keeps the text', async () => {
  const place = await world.givenLivePg({ deposit: 10000 });
  const { booking } = await world.givenConfirmedStay(place, { type: 'month' });
  const owner = await open(`/owner/bookings/${booking.id}`, { as: place.owner, width: 360 });

  await press(owner, 'Update deposit');
  await fill(owner, 'Amount', '10000');
  await fill(owner, 'Description (optional)', 'In cash');
  await shot(owner, 'dues-deposit');
  await press(owner, 'Close');
  await press(owner, 'Keep editing');
  await press(owner, 'Save entry');
  await see(owner, 'Deposit held: ₹10,000');

  await press(owner, 'Revise rent');
  await fill(owner, 'New monthly rent', '8500');
  await shot(owner, 'dues-revise');
  await press(owner, 'Save new rent');
  await see(owner, 'Apr 2027 · ₹8,500');
  await shot(owner, 'dues-actions');
});

test('a move-in total is recorded as rent and deposit, and a past stay’s dues stay in sight', async () => {
  await world.setDay('2027-04-10');
  const place = await world.givenLivePg({ deposit: 10000 });
  const { seeker, booking } = await world.givenConfirmedStay(place, { type: 'month' });
  const stay = `/bookings/${booking.id}`;
  for (const amount of [300, 18000])
    await seeker.must.post(`${stay}/claims`, { amount, paidOn: '2027-04-10', method: 'cash' });
  const owner = await open(`/owner${stay}`, { as: place.owner, width: 360 });

  await owner.getByRole('button', { name: 'Record it' }).first().click();
  await shot(owner, 'dues-split');
  await press(owner, 'Save');
  await see(owner, 'Deposit held: ₹10,000');
  await see(owner, 'Nothing due');
  await press(owner, 'I have already recorded it: ₹300');
  await press(owner, /Deposit received$/, 'radio');
  await see(owner, 'The amounts differ');
  await shot(owner, 'dues-match');

  await world.setDay('2027-05-20');
  await place.owner.must.post(`${stay}/complete`);
  const resident = await open('/my-pgs', { as: seeker, width: 360 });
  await see(resident, 'How was your stay?');
  await shot(resident, 'dues-past-stay');
  await press(resident, /^₹8,000 due on a past stay/);
  await see(resident, 'Owner returns');
});
