import { duesRoutes } from '@pg-booking/shared/schemas/dues';
import { screen, waitFor } from '@testing-library/react-native';
import { receiptHtml } from '@/components/dues/receiptText';
import { press, renderApp, type, world } from './support';

async function givenOneOfTwoMonthsPaid({ name = 'Asha Rao', deposit = 0 } = {}) {
  await world.setDay('2027-01-10');
  const place = await world.givenLivePg({ deposit });
  const { seeker, booking } = await world.givenConfirmedStay(place, {
    type: 'month',
    seeker: await world.givenSeeker({ name }),
  });
  const path = `/bookings/${booking.id}`;
  const payment = await place.owner.must.post(`${path}/payments`, {
    amount: 8000,
    paidOn: '2027-01-10',
    method: 'cash',
    period: '2027-01',
  });
  await world.setDay('2027-03-10');
  return { owner: place.owner, seeker, path, payment };
}

test('acceptance check 8: Booking Detail shows ₹8,000 outstanding', async () => {
  const { seeker, path } = await givenOneOfTwoMonthsPaid();
  await renderApp({ as: seeker, path });

  expect(await screen.findByLabelText('Outstanding ₹8,000')).toBeTruthy();
  expect(await screen.findByText('Due today')).toBeTruthy();
  expect(await screen.findByText('Overdue')).toBeTruthy();
});

test('a refused payment keeps the form, and a second like it is asked about', async () => {
  const { owner, path } = await givenOneOfTwoMonthsPaid();
  await owner.must.post(`${path}/payments`, {
    amount: 500,
    paidOn: '2027-03-10',
    method: 'upi',
    period: '2027-02',
  });
  await renderApp({ as: owner, path: '/owner/dues' });

  await press('Record payment from Asha Rao');
  await type('Amount', '0');
  await press('Save payment');
  await screen.findByText(/Amount must be whole rupees/);
  await type('Amount', '500');
  await press('Save payment');
  await press('Record again');

  await screen.findByText('₹15,000');
  expect((await owner.must.get(path)).payments).toHaveLength(3);
});

test('the owner voids a payment from its receipt', async () => {
  const { owner, path, payment } = await givenOneOfTwoMonthsPaid();
  await renderApp({ as: owner, path: `${path}/receipts/${payment.id}` });

  await press('Void payment');
  await type('Reason', 'Wrong resident');
  await press('Void it');

  expect(await screen.findByText('Voided on 10 Mar 2027: Wrong resident')).toBeTruthy();
});

test('a printed receipt keeps users’ text as text', async () => {
  const { seeker, payment } = await givenOneOfTwoMonthsPaid({ name: '<b>Asha</b>' });
  const receipt = duesRoutes.receipt.reply.parse(await seeker.must.get(`/payments/${payment.id}/receipt`));
  expect(receiptHtml(receipt)).toContain('&#60;b&#62;Asha&#60;/b&#62;');
});

test('the owner matches one report of payment and refuses another, and the balance stays', async () => {
  const { owner, seeker, path } = await givenOneOfTwoMonthsPaid();
  for (const amount of [8000, 300])
    await seeker.must.post(`${path}/claims`, { amount, paidOn: '2027-01-10', method: 'cash' });
  await renderApp({ as: owner, path: `/owner${path}` });

  await press('Refuse ₹300');
  await type('Reason', 'Not received');
  await press('Refuse it');
  await screen.findByText('Not recorded: Not received');
  await press('I have already recorded it: ₹8,000');
  await press('Match');

  await screen.findByText('Matched');
  expect(await owner.must.get(`${path}/ledger`)).toMatchObject({
    outstanding: 8000,
    claims: [{ status: 'refused' }, { status: 'matched' }],
  });
});

test.each([
  { step: 'set against dues', applied: 0, held: '₹2,000' },
  { step: 'returned', applied: 8000, held: '₹0' },
])('after a stay, the deposit sheet offers the amount to be $step', async ({ applied, held }) => {
  const { owner, path } = await givenOneOfTwoMonthsPaid({ deposit: 10000 });
  await owner.must.post(`${path}/entries`, { kind: 'depositReceived', amount: 10000 });
  await owner.must.post(`${path}/complete`);
  if (applied) await owner.must.post(`${path}/entries`, { kind: 'depositApplied', amount: applied });
  await renderApp({ as: owner, path: `/owner${path}` });
  await screen.findByText('Owner returns');

  await press('Update deposit');
  await press('Save entry');

  await screen.findByText(`Deposit held: ${held}`);
  expect(await owner.must.get(path)).toMatchObject({ outstanding: 0 });
});

test('when the reply to a payment is lost, saving again records it once', async () => {
  const { owner, path } = await givenOneOfTwoMonthsPaid();
  await renderApp({ as: owner, path: '/owner/dues' });
  await press('Record payment from Asha Rao');

  await world.setNetwork('losing');
  await press('Save payment');
  await screen.findByText('Offline');
  await world.setNetwork('normal');
  await waitFor(() => expect(screen.queryByText('Offline')).not.toBeOnTheScreen());
  await press('Save payment');

  await screen.findByText('₹16,000 recorded, receipt 2');
  expect((await owner.must.get(path)).payments).toHaveLength(2);
});

test('a reported sum that includes the deposit is recorded as both', async () => {
  const { owner, seeker, path } = await givenOneOfTwoMonthsPaid({ deposit: 10000 });
  await seeker.must.post(`${path}/claims`, { amount: 26000, paidOn: '2027-03-10', method: 'cash' });
  await renderApp({ as: owner, path: `/owner${path}` });

  await press('Record it');
  await press('Save');

  await screen.findByText('Deposit held: ₹10,000');
  expect(await owner.must.get(path)).toMatchObject({ outstanding: 0, dueNow: 0, advance: 0 });
});

test('a payment of another amount is matched only by choice, with a warning', async () => {
  const { owner, seeker, path } = await givenOneOfTwoMonthsPaid();
  await seeker.must.post(`${path}/claims`, { amount: 300, paidOn: '2027-03-10', method: 'cash' });
  await renderApp({ as: owner, path: `/owner${path}` });

  await press('I have already recorded it: ₹300');
  await press('Match');
  await screen.findByText('Choose which one it is.');
  await press('₹8,000 · 10 Jan 2027 · Payment', 'radio');

  expect(await screen.findByText('The amounts differ')).toBeTruthy();
});

test('the deposit sheet drops its suggestion for a kind that has none', async () => {
  const { owner, path } = await givenOneOfTwoMonthsPaid({ deposit: 10000 });
  await renderApp({ as: owner, path: `/owner${path}` });
  await press('Update deposit');
  expect(await screen.findByLabelText('Amount')).toHaveDisplayValue(/10,?000/);

  await press('Deposit returned', 'radio');

  expect(screen.getByLabelText('Amount')).toHaveDisplayValue('');
});

test('My PGs opens with a past stay’s dues and its review to write', async () => {
  const { owner, seeker, path } = await givenOneOfTwoMonthsPaid();
  await owner.must.post(`${path}/complete`);
  await renderApp({ as: seeker, path: '/my-pgs' });

  expect(await screen.findByText('₹8,000 due on a past stay')).toBeTruthy();
  expect(await screen.findByText('How was your stay?')).toBeTruthy();
});

test('a row of My PGs does not name rent already paid as the next', async () => {
  const { seeker } = await givenOneOfTwoMonthsPaid();
  await world.setDay('2027-01-10');
  await renderApp({ as: seeker, path: '/my-pgs' });

  expect(await screen.findByText('Rent for 10 Jan is paid')).toBeTruthy();
});
