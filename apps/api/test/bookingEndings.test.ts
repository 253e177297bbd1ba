import { describe, expect, test } from 'vitest';
import { pathOf, toldAbout } from './bookingSteps';
import { startWorld } from './world';

const world = await startWorld();

/** A stay in a PG's only bed. */
async function givenStay(stay: Record<string, unknown>) {
  const place = await world.givenLivePg({ rooms: [{ sharing: 1 }], noticeDays: 30 });
  const { seeker, booking } = await world.givenConfirmedStay(place, stay);
  const { owner, pg } = place;
  return {
    place,
    owner,
    seeker,
    booking,
    complete: (body: object) => owner.post(pathOf(booking, 'complete'), body),
    freeOn: async (date: string) =>
      (await world.visitor.must.get(`/pgs/${pg.id}/availability`, { date, sharing: 1 })).bedsFree,
  };
}

describe('a day stay', () => {
  const dates = { checkIn: '2027-03-10', checkOut: '2027-03-13' };

  test('closed on its check-in day costs nothing, and its payments become credit', async () => {
    const { owner, seeker, booking, complete, freeOn } = await givenStay(dates);
    await owner.must.post(pathOf(booking, 'payments'), {
      amount: 1000,
      paidOn: '2027-03-01',
      method: 'upi',
      period: '2027-03',
    });

    expect((await complete({ endOn: '2027-03-10', reason: 'Plans changed' })).body).toMatchObject({
      status: 'Completed',
      nights: 0,
      total: 0,
      outstanding: 0,
      advance: 1000,
    });
    expect(await freeOn('2027-03-10')).toBe(1);
    expect(await toldAbout(seeker, booking)).toContainEqual(expect.stringContaining('Did not stay'));
  });

  test('left early keeps its total and frees the remaining nights', async () => {
    const { complete, freeOn } = await givenStay(dates);
    await world.setDay('2027-03-11');

    expect((await complete({ endOn: '2027-03-09' })).status).toBe(422);
    expect((await complete({ endOn: '2027-03-14' })).status).toBe(422);
    expect((await complete({})).body).toMatchObject({
      status: 'Completed',
      checkOut: '2027-03-11',
      total: 1800,
    });
    expect((await complete({})).status).toBe(200);
    expect(await freeOn('2027-03-11')).toBe(1);
  });
});

describe('a monthly stay', () => {
  async function givenResidentOn(today: string) {
    await world.setDay('2027-01-10');
    const stay = await givenStay({ type: 'month' });
    await world.setDay(today);
    return stay;
  }

  test.each([
    ['2027-03-10', 16_000],
    ['2027-03-15', 24_000],
  ])('ended on %s owes %i for good', async (today, outstanding) => {
    const { seeker, booking, complete } = await givenResidentOn(today);
    await complete({});
    await world.advance({ days: 60 });

    expect(await seeker.must.get(pathOf(booking))).toMatchObject({
      status: 'Completed',
      checkOut: today,
      outstanding,
    });
  });

  test('a past end that removes rent needs confirming, and months cannot become "Did not stay"', async () => {
    const { complete } = await givenResidentOn('2027-03-15');

    expect((await complete({ endOn: '2027-01-10', confirm: true })).status).toBe(422);
    expect((await complete({ endOn: '2027-03-10' })).body).toMatchObject({
      code: 'confirmation_needed',
      amount: 8000,
    });
    expect((await complete({ endOn: '2027-03-10', confirm: true })).body).toMatchObject({
      outstanding: 16_000,
    });
  });

  test('shows a revised rent from its month, beside the booked one', async () => {
    const { owner, booking } = await givenResidentOn('2027-03-01');
    await owner.must.post(pathOf(booking, 'rent-revisions'), { rent: 9000, fromMonth: '2027-04' });

    expect(await owner.must.get(pathOf(booking))).toMatchObject({ rate: 8000, currentRate: 8000 });
    await world.setDay('2027-04-10');
    expect(await owner.must.get(pathOf(booking))).toMatchObject({ rate: 8000, currentRate: 9000 });
  });

  test('a future end can be withdrawn or moved only while the bed is free', async () => {
    const { place, owner, booking, complete, freeOn } = await givenResidentOn('2027-03-01');

    expect((await complete({ endOn: '2027-05-31' })).status).toBe(422);
    expect((await complete({ endOn: '2027-04-01' })).body).toMatchObject({ status: 'Confirmed' });
    expect(await owner.must.delete(pathOf(booking, 'end'))).toMatchObject({ checkOut: null });
    expect(await freeOn('2027-04-01')).toBe(0);

    await complete({ endOn: '2027-04-01' });
    await world.givenConfirmedStay(place, { checkIn: '2027-04-02' });
    expect((await owner.delete(pathOf(booking, 'end'))).status).toBe(409);
    expect((await complete({ endOn: '2027-04-03' })).status).toBe(409);
    await world.setDay('2027-04-01', 0);
    expect(await owner.must.get(pathOf(booking))).toMatchObject({
      status: 'Completed',
      checkOut: '2027-04-01',
    });
  });

  test('an accepted notice sets the end and frees the bed from that day', async () => {
    const { owner, seeker, booking, freeOn } = await givenResidentOn('2027-03-01');
    const notice = { leavingOn: '2027-03-31' };
    const accept = (seen: object) => owner.post(pathOf(booking, 'notice/accept'), seen);

    expect((await accept({})).status).toBe(409);
    expect((await seeker.post(pathOf(booking, 'notice'), { leavingOn: '2027-02-28' })).status).toBe(422);
    await seeker.must.post(pathOf(booking, 'notice'), notice);
    expect((await owner.must.get('/bookings', { notice: 'waiting' })).items).toMatchObject([notice]);
    expect(await freeOn('2027-03-31')).toBe(0);

    expect((await accept({ leavingOn: '2027-03-20' })).status).toBe(409);
    expect((await accept(notice)).body).toMatchObject({
      status: 'Confirmed',
      checkOut: '2027-03-31',
      leavingOn: null,
    });
    expect((await accept(notice)).status).toBe(200);
    expect([await freeOn('2027-03-30'), await freeOn('2027-03-31')]).toEqual([0, 1]);
  });

  test('a notice can be taken back, and a later end date does not answer it', async () => {
    const { seeker, booking, complete } = await givenResidentOn('2027-03-01');
    await seeker.must.post(pathOf(booking, 'notice'), { leavingOn: '2027-03-31' });

    expect((await complete({ endOn: '2027-05-01' })).body).toMatchObject({ leavingOn: '2027-03-31' });
    expect(await seeker.must.delete(pathOf(booking, 'notice'))).toMatchObject({ leavingOn: null });
  });

  test('a far later end is explained to the resident, who can still raise the notice or agree', async () => {
    const { owner, seeker, booking, complete } = await givenResidentOn('2027-03-01');
    await seeker.must.post(pathOf(booking, 'notice'), { leavingOn: '2027-03-10' });
    await complete({ endOn: '2027-05-01' });

    expect(await toldAbout(seeker, booking)).toContain(
      'Your stay at Lakeview PG will end on 1 May 2027. That is later than your notice for 10 Mar 2027.',
    );
    await world.setDay('2027-03-11');
    expect((await seeker.post(pathOf(booking, 'notice/raise'))).status).toBe(200);
    await seeker.must.delete(pathOf(booking, 'notice'));
    expect(await toldAbout(owner, booking)).toContain(
      'Asha Rao at Lakeview PG agreed to leave on 1 May 2027.',
    );
  });

  test.each([
    ['2027-03-10', 21, '10 Mar 2027. That is 21 days short of the 30-day notice period.'],
    ['2027-03-30', 1, '30 Mar 2027. That is 1 day short of the 30-day notice period.'],
    ['2027-03-31', 0, '31 Mar 2027.'],
  ])('a notice for %s is %i days short, also when read later', async (leavingOn, noticeShortBy, told) => {
    const { owner, seeker, booking } = await givenResidentOn('2027-03-01');
    await seeker.must.post(pathOf(booking, 'notice'), { leavingOn });
    await world.setDay('2027-03-05');

    expect(await owner.must.get(pathOf(booking))).toMatchObject({ noticeDays: 30, noticeShortBy });
    expect(await toldAbout(owner, booking)).toContain(
      `Asha Rao at Lakeview PG gave notice to leave on ${told}`,
    );
  });

  test('an operator ends the stay on the date of a notice that was ignored and raised', async () => {
    const { owner, seeker, booking } = await givenResidentOn('2027-03-01');
    const operator = await world.givenOperator();
    const endOnNotice = () => operator.post(`/admin/bookings/${booking.id}/end-on-notice`);
    await seeker.must.post(pathOf(booking, 'notice'), { leavingOn: '2027-03-10' });

    expect((await seeker.post(pathOf(booking, 'notice/raise'))).status).toBe(409);
    await world.setDay('2027-03-12');
    expect((await endOnNotice()).status).toBe(404);
    await seeker.must.post(pathOf(booking, 'notice/raise'));
    const { items } = await operator.must.get('/admin/notices');
    expect(items).toMatchObject([{ id: booking.id, leavingOn: '2027-03-10' }]);
    expect(JSON.stringify(items)).not.toContain('outstanding');

    expect([(await endOnNotice()).status, (await endOnNotice()).status]).toEqual([200, 200]);
    expect(await seeker.must.get(pathOf(booking))).toMatchObject({
      status: 'Completed',
      checkOut: '2027-03-10',
      outstanding: 16_000,
    });
    expect(await toldAbout(owner, booking)).toContainEqual(expect.stringContaining('Ended by support'));
  });
});
