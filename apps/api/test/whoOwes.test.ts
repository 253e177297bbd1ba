import { payableNow } from '@pg-booking/shared/rules/dues';
import { sumOf } from '@pg-booking/shared/rules/money';
import type { Ledger, WhoOwes } from '@pg-booking/shared/schemas/dues';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { startWorld } from './world';

const world = await startWorld();

test('through a seeded run of entries, endings and days, Who owes agrees with every ledger', async () => {
  await world.setDay('2027-01-29');
  const place = await world.givenLivePg({ rooms: [{ sharing: 6 }] });
  const { owner } = place;
  const stays = [
    await world.givenConfirmedStay(place, { type: 'month', checkIn: '2027-01-31' }),
    await world.givenConfirmedStay(place, { type: 'month', checkIn: '2027-02-10' }),
    await world.givenConfirmedStay(place, { checkIn: '2027-02-20' }),
  ];
  const steps = fc.sample(fc.tuple(fc.nat(stays.length - 1), fc.nat(9), fc.integer({ min: 1, max: 9 })), {
    seed: 2027,
    numRuns: 70,
  });

  for (const [who, action, size] of steps) {
    const { seeker, booking } = stays[who];
    const path = `/bookings/${booking.id}`;
    const { today, entries, claims } = (await owner.must.get(`${path}/ledger`)) as unknown as Ledger;
    const payment = { amount: size * 1000, paidOn: today, method: 'cash', period: today.slice(0, 7) };
    const actions = [
      () => owner.post(`${path}/payments`, payment),
      () => owner.post(`${path}/entries`, { kind: 'charge', amount: size, label: 'Power' }),
      () => owner.post(`/entries/${entries[0]?.id}/void`, { reason: 'Mistake' }),
      () => seeker.post(`${path}/claims`, payment),
      () => owner.post(`/claims/${claims[0]?.id}/refuse`, { reason: 'Not seen' }),
      () => (size > 7 ? owner.post(`${path}/complete`) : world.advance({ days: 1 })),
    ];
    await (actions[action]?.() ?? world.advance({ days: size }));

    const ledgers = [];
    for (const stay of stays)
      ledgers.push((await owner.must.get(`/bookings/${stay.booking.id}/ledger`)) as unknown as Ledger);
    const listed = ledgers
      .filter((one) => payableNow(one) > 0 || one.claims.some(({ status }) => status === 'waiting'))
      .sort((a, b) => (a.overdueSince ?? '9').localeCompare(b.overdueSince ?? '9'));
    const list = (await owner.must.get('/owner/dues')) as unknown as WhoOwes;
    const paidThisMonth = ledgers
      .flatMap(({ lines }) => lines)
      .filter(({ kind, datedOn }) => kind === 'payment' && datedOn.startsWith(list.today.slice(0, 7)));
    expect(list).toMatchObject({
      items: listed.map(({ bookingId }) => ({ id: bookingId })),
      count: listed.length,
      outstanding: sumOf(ledgers, ({ outstanding }) => outstanding),
      dueNow: sumOf(ledgers, ({ dueNow }) => dueNow),
    });
    expect(list.months.at(-1)?.collected).toBe(sumOf(paidThisMonth, ({ amount }) => -amount));
  }
});
