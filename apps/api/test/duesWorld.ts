import type { Actor } from '@pg-booking/fake-api/actor';
import type { startWorld } from './world';

type World = Awaited<ReturnType<typeof startWorld>>;

/** A resident who moves in on 10 January 2027 at ₹8,000 a month. The clock is left on 5 January. */
export async function givenResident(
  world: World,
  { name = 'Asha Rao', ...pg }: Record<string, unknown> & { name?: string } = {},
) {
  await world.setDay('2027-01-05');
  const place = await world.givenLivePg(pg);
  const { owner } = place;
  const resident = await world.givenSeeker({ name });
  const { seeker, booking } = await world.givenConfirmedStay(place, {
    seeker: resident,
    type: 'month',
    checkIn: '2027-01-10',
  });
  const path = `/bookings/${booking.id}`;
  const payment = { amount: 8000, paidOn: '2027-01-05', method: 'upi', period: '2027-01' };
  return {
    place,
    owner,
    seeker,
    booking,
    path,
    payment,
    pay: (fields = {}) => owner.must.post(`${path}/payments`, { ...payment, ...fields }),
    adjust: (kind: string, amount: number) =>
      owner.post(`${path}/entries`, { kind, amount, label: 'As agreed' }),
    ledger: () => seeker.must.get(`${path}/ledger`),
  };
}

/** Oldest first. */
export async function toldOf(person: Actor, kind: string) {
  const { items } = await person.must.get('/notifications');
  return (items as { kind: string; text: string }[])
    .filter((item) => item.kind === kind)
    .map(({ text }) => text)
    .reverse();
}
