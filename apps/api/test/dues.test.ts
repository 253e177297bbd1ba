import { expect, test } from 'vitest';
import { givenResident, toldOf } from './duesWorld';
import { startWorld } from './world';

const world = await startWorld();

test('acceptance check 8: two months at ₹8,000 with one payment leave ₹8,000 outstanding', async () => {
  const { seeker, path, pay } = await givenResident(world);
  await pay();
  await world.setDay('2027-03-10');

  expect(await seeker.must.get(path)).toMatchObject({
    outstanding: 8000,
    dueNow: 8000,
    nextDueDate: '2027-03-10',
    payments: [{ amount: 8000, method: 'upi' }],
  });
  expect(await toldOf(seeker, 'paymentRecorded')).toEqual([
    'Lakeview PG recorded ₹8,000 paid on 5 Jan 2027 (UPI).',
  ]);
});

test('a day stay is paid against its total, and credit never offsets another stay', async () => {
  const { place, owner, seeker, payment, pay } = await givenResident(world);
  const { booking } = await world.givenConfirmedStay(place, { seeker, beds: 2, checkOut: '2027-01-08' });
  await pay({ amount: 9000 });

  const saved = await owner.must.post(`/bookings/${booking.id}/payments`, {
    ...payment,
    amount: 1000,
    period: '2027-06',
  });

  expect(saved).toMatchObject({ period: '2027-01', receiptNumber: 2 });
  expect(await seeker.must.get('/dues')).toMatchObject({
    day: { outstanding: 2600, next: null },
    month: { outstanding: 0, next: { dueOn: '2027-02-10', amount: 7000 } },
  });
});

test('bad amounts and dates get a clear 422 and store nothing', async () => {
  const { owner, path, payment, ledger } = await givenResident(world);
  const faults = [
    { amount: 0 },
    { amount: -5 },
    { amount: 10.5 },
    { amount: 1_000_001 },
    { amount: '8000' },
    { paidOn: '2027-01-06' },
    { paidOn: '2026-02-30' },
    { method: 'card' },
    { period: '2027-13' },
  ];
  for (const fault of faults) {
    const { status, body } = await owner.post(`${path}/payments`, { ...payment, ...fault });
    expect({ status, fields: Object.keys((body as { fields: object }).fields) }).toEqual({
      status: 422,
      fields: Object.keys(fault),
    });
  }
  expect(await ledger()).toMatchObject({ entries: [] });
});

test('a retried payment is stored once, and a like one needs confirming', async () => {
  const { owner, path, payment, pay, ledger } = await givenResident(world);
  const send = () => owner.must.post(`${path}/payments`, payment, { 'idempotency-key': 'rent-for-january' });

  expect(await send()).toEqual(await send());
  expect(await owner.post(`${path}/payments`, payment)).toMatchObject({
    status: 409,
    body: { code: 'confirmation_needed' },
  });
  expect((await ledger()).entries).toHaveLength(1);
  expect(await pay({ confirmed: true })).toMatchObject({ receiptNumber: 2 });
});

test('a pending request takes no payment', async () => {
  const { place, owner, payment } = await givenResident(world);
  const { booking } = await world.givenRequest(place);
  expect(await owner.post(`/bookings/${booking.id}/payments`, payment)).toMatchObject({ status: 409 });
});

test('a voided payment stays in the history, and its receipt says so', async () => {
  const { owner, seeker, pay, ledger } = await givenResident(world);
  await owner.must.put('/owner/receipt-details', { pan: 'abcde1234f' });
  const { id } = await pay({ amount: 180_000 });

  await owner.must.post(`/entries/${id}/void`, { reason: 'Typed wrongly' });
  await owner.must.post(`/entries/${id}/void`, { reason: 'Typed wrongly' });

  expect(await owner.post(`/entries/${id}/void`, { reason: 'Again' })).toMatchObject({ status: 409 });
  expect(await ledger()).toMatchObject({ advance: 0, entries: [{ id, voidReason: 'Typed wrongly' }] });
  expect(await seeker.must.get(`/payments/${id}/receipt`)).toMatchObject({
    receiptNumber: 1,
    residentName: 'Asha Rao',
    ownerName: 'Meera Kulkarni',
    ownerPan: 'ABCDE1234F',
    amountInWords: 'One Lakh Eighty Thousand Rupees Only',
    voidReason: 'Typed wrongly',
  });
  expect(await toldOf(seeker, 'paymentRecorded')).toHaveLength(2);
});

test('a refund cannot pass the credit, nor a deposit’s use what is held', async () => {
  const { owner, pay, adjust, ledger } = await givenResident(world);
  await pay({ amount: 9000 });
  await world.setDay('2027-01-11');
  expect(await adjust('refund', 1001)).toMatchObject({ status: 422 });
  expect(await adjust('refund', 1000)).toMatchObject({ status: 201 });

  const deposit = (await adjust('depositReceived', 5000)).body as { id: string };
  await adjust('charge', 700);
  expect(await adjust('depositApplied', 701)).toMatchObject({ status: 422 });
  await adjust('depositApplied', 700);
  expect(await adjust('depositReturned', 4301)).toMatchObject({ status: 422 });
  expect(await owner.post(`/entries/${deposit.id}/void`, { reason: 'Never got it' })).toMatchObject({
    status: 409,
  });
  expect(await ledger()).toMatchObject({ outstanding: 0, advance: 0, depositHeld: 4300 });
});

test('editing a room changes no dues; only a revision from a future month does', async () => {
  const { place, owner, path, ledger } = await givenResident(world);
  await world.setDay('2027-02-10');
  const before = await ledger();
  await owner.must.patch(`/owner/pgs/${place.pg.id}/rooms/${place.rooms[0]?.id}`, { monthlyRent: 12000 });
  expect(await ledger()).toEqual(before);

  expect(await owner.post(`${path}/rent-revisions`, { rent: 9000, fromMonth: '2027-02' })).toMatchObject({
    status: 422,
  });
  const { id } = await owner.must.post(`${path}/rent-revisions`, { rent: 9000, fromMonth: '2027-03' });
  await world.setDay('2027-03-11');
  expect(await ledger()).toMatchObject({ outstanding: 25000 });
  expect(await owner.post(`/entries/${id}/void`, { reason: 'Too late' })).toMatchObject({ status: 409 });
});

test('an ended stay shows its settlement and can still be paid', async () => {
  const { owner, path, pay, adjust, ledger } = await givenResident(world, { upiId: 'meera@okbank' });
  await adjust('depositReceived', 10000);
  await world.setDay('2027-03-15');
  expect(await owner.must.get(`${path}/settlement`, { endOn: '2027-04-11' })).toMatchObject({ net: 22000 });

  await owner.must.post(`${path}/complete`, { reason: 'Moved out' });
  await world.setDay('2027-06-01');
  expect(await ledger()).toMatchObject({
    outstanding: 24000,
    upiId: 'meera@okbank',
    settlement: { net: 14000 },
  });
  await pay({ amount: 24000 });
  expect(await ledger()).toMatchObject({ outstanding: 0, upiId: null, settlement: { net: -10000 } });
});

test('“I have paid” changes no balance until the owner records, matches or refuses it', async () => {
  const { owner, seeker, path, pay, ledger } = await givenResident(world);
  await world.setDay('2027-01-11');
  const claim = (amount: number) =>
    seeker.must.post(`${path}/claims`, {
      amount,
      paidOn: '2027-01-11',
      method: 'upi',
      reference: 'UTR 4471',
    });
  const [first, second, third] = [await claim(3000), await claim(2000), await claim(1000)];
  await expect(claim(500)).rejects.toThrow('409');
  expect(await ledger()).toMatchObject({ outstanding: 8000 });
  expect(await toldOf(owner, 'paymentRecorded')).toHaveLength(3);

  await owner.must.post(`/claims/${first.id}/record`);
  await owner.must.post(`/claims/${first.id}/record`);
  const { id: paymentId } = await pay({ amount: 2000 });
  await owner.must.post(`/claims/${second.id}/match`, { paymentId });
  expect(await owner.post(`/claims/${third.id}/match`, { paymentId })).toMatchObject({ status: 409 });
  await owner.must.post(`/claims/${third.id}/refuse`, { reason: 'Not in my account' });

  expect(await owner.post(`/claims/${third.id}/record`)).toMatchObject({ status: 409 });
  expect(await ledger()).toMatchObject({
    outstanding: 3000,
    claims: [{ status: 'refused' }, { status: 'matched' }, { status: 'recorded' }],
  });
});

test.each([
  { split: { deposit: 10000 }, outstanding: 0, depositHeld: 10000 },
  { split: { deposit: 18000 }, outstanding: 8000, depositHeld: 18000 },
  { split: { rent: 8000 }, outstanding: 0, depositHeld: 0 },
])('a report of ₹18,000 recorded with $split', async ({ split, ...expected }) => {
  const { owner, seeker, path, payment, ledger } = await givenResident(world);
  await world.setDay('2027-01-11');
  const { id } = await seeker.must.post(`${path}/claims`, { ...payment, amount: 18000, method: 'cash' });
  for (const wrong of [{ rent: 0 }, { deposit: 18001 }, { rent: 9000, deposit: 10000 }])
    expect(await owner.post(`/claims/${id}/record`, wrong)).toMatchObject({ status: 422 });

  await owner.must.post(`/claims/${id}/record`, split);
  await owner.must.post(`/claims/${id}/record`, split);

  expect(await ledger()).toMatchObject({ ...expected, advance: 0, claims: [{ status: 'recorded' }] });
});

test('a report matches a deposit already entered, but no other kind of entry', async () => {
  const { owner, seeker, path, payment } = await givenResident(world);
  const enter = (kind: string) =>
    owner.must.post(`${path}/entries`, { kind, amount: 8000, label: 'As agreed' });
  const { id } = await seeker.must.post(`${path}/claims`, { ...payment, method: 'cash' });
  const match = async (kind: string) =>
    owner.post(`/claims/${id}/match`, { paymentId: (await enter(kind)).id });

  expect(await match('discount')).toMatchObject({ status: 422 });
  expect(await match('depositReceived')).toMatchObject({ status: 200 });
  expect(await toldOf(seeker, 'paymentRecorded')).toContain(
    'Lakeview PG matched the ₹8,000 you reported to the deposit of ₹8,000.',
  );
});

test('nobody else can read or write a ledger or its receipts', async () => {
  const { seeker, path, payment, pay, ledger } = await givenResident(world);
  const { id } = await pay();
  const claim = await seeker.must.post(`${path}/claims`, { ...payment, method: 'cash' });
  const before = await ledger();
  const [otherSeeker, otherOwner] = [await world.givenSeeker(), await world.givenOwner()];

  for (const stranger of [otherSeeker, otherOwner, await world.givenOperator()]) {
    for (const read of [`${path}/ledger`, `${path}/settlement`, `/payments/${id}/receipt`]) {
      expect(await stranger.get(read)).toMatchObject({ status: 404 });
    }
  }
  const anything = {
    ...payment,
    kind: 'charge',
    label: 'x',
    reason: 'x',
    rent: 1,
    fromMonth: '2027-03',
    paymentId: id,
  };
  const writes = [
    ...['payments', 'entries', 'rent-revisions'].map((part) => `${path}/${part}`),
    ...['record', 'match', 'refuse'].map((move) => `/claims/${claim.id}/${move}`),
    `/entries/${id}/void`,
  ];
  for (const write of writes) {
    expect(await otherOwner.post(write, anything)).toMatchObject({ status: 404 });
    expect(await seeker.post(write, anything)).toMatchObject({ status: 403 });
  }
  expect(await otherSeeker.post(`${path}/claims`, { ...payment, method: 'cash' })).toMatchObject({
    status: 404,
  });
  expect(await ledger()).toEqual(before);
});

test('who owes lists all PGs, longest overdue first, with the month’s figures', async () => {
  const { owner, pay } = await givenResident(world);
  const { booking: longest } = await givenResident(world, { owner, name: 'Ravi Nair' });
  await (await givenResident(world, { owner })).pay({ amount: 16000 });
  await world.setDay('2027-02-15');
  await pay({ paidOn: '2027-02-01' });

  const first = await owner.must.get('/owner/dues', { limit: 1 });
  expect(first).toMatchObject({
    count: 2,
    outstanding: 24000,
    items: [{ id: longest.id, overdueSince: '2027-01-10' }],
  });
  expect((first.months as unknown[]).slice(-2)).toEqual([
    { month: '2027-01', expected: 24000, collected: 16000 },
    { month: '2027-02', expected: 24000, collected: 8000 },
  ]);
  expect(await owner.must.get('/owner/dues', { cursor: String(first.nextCursor) })).toMatchObject({
    items: [{ outstanding: 8000, payingFor: '2027-02' }],
    nextCursor: null,
  });
});

test('the export keeps a name like a formula as text, and amounts as numbers', async () => {
  const { owner, booking, pay } = await givenResident(world, { name: '=SUM(A1), आशा' });
  await pay({ amount: 5000 });
  await world.setDay('2027-01-11');

  const { body } = await owner.get('/owner/ledger.csv');

  const who = `Lakeview PG,"'=SUM(A1), आशा",${booking.id}`;
  expect(String(body).split('\r\n')).toEqual([
    expect.stringMatching(/^\uFEFFPG,Resident,/),
    `${who},2027-01-05,Payment,,UPI,1,5000,-5000,-5000,,Room 201`,
    `${who},2027-01-10,Rent,Rent for Jan 2027,,,8000,8000,3000,,Room 201`,
  ]);
});
