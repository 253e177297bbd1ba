import { givenCompletedStay } from '@pg-booking/fake-api/completedStay';
import { sumOf } from '@pg-booking/shared/rules/money';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { startWorld } from './world';

const world = await startWorld();

const MOVES = ['post', 'post', 'edit', 'withdraw', 'restore', 'hide', 'unhide'] as const;
const step = fc.record({
  move: fc.constantFrom(...MOVES),
  at: fc.nat(4),
  stars: fc.integer({ min: 1, max: 5 }),
});

type Stay = Awaited<ReturnType<typeof givenCompletedStay>> & {
  pgId: string;
  review?: { id: string; stars: number; order: number; isWithdrawn: boolean; isHidden: boolean };
};

let postCount = 0;

/** Makes the move through the API, and writes down what it should have done. */
async function play(stay: Stay, move: (typeof MOVES)[number], stars: number) {
  const { seeker, booking, review } = stay;
  if (!review) {
    const { id } = await seeker.must.post('/reviews', { bookingId: booking.id, stars });
    stay.review = { id, stars, order: ++postCount, isWithdrawn: false, isHidden: false };
  } else if (move === 'post') {
    expect(await seeker.post('/reviews', { bookingId: booking.id, stars })).toMatchObject({ status: 409 });
  } else if (move === 'edit') {
    await seeker.must.patch(`/reviews/${review.id}`, { stars });
    review.stars = stars;
  } else if (move === 'withdraw' || move === 'restore') {
    const isRefused = move === 'restore' && review.isHidden;
    expect(await seeker.post(`/reviews/${review.id}/${move}`)).toMatchObject({
      status: isRefused ? 403 : 200,
    });
    if (!isRefused) review.isWithdrawn = move === 'withdraw';
  } else {
    await (
      await world.givenOperator()
    ).must.post(`/admin/reviews/${review.id}/${move === 'hide' ? 'hide' : 'restore'}`, { reason: 'Checked' });
    review.isHidden = move === 'hide';
  }
}

function expectedAt(id: string, stays: Stay[]) {
  const shown = stays
    .flatMap(({ pgId, seeker, review }) =>
      pgId === id && review && !review.isWithdrawn && !review.isHidden ? [{ ...review, by: seeker.id }] : [],
    )
    .sort((a, b) => a.order - b.order);
  const votes = [...new Map(shown.map(({ by, stars }) => [by, stars])).values()];
  const ratingAvg = shown.length && Math.round((sumOf(shown, ({ stars }) => stars) * 10) / shown.length) / 10;
  const best = votes.length && (sumOf(votes, Number) + 17.5) / (votes.length + 5);
  return {
    id,
    shown,
    figures: { ratingAvg, ratingCount: shown.length },
    ranks: { rating: ratingAvg * 1000 + shown.length, best },
  };
}

async function expectAgreement(name: string, pgIds: string[], stays: Stay[]) {
  const { get } = world.visitor.must;
  const expected = pgIds.map((id) => expectedAt(id, stays));
  for (const { id, shown, figures } of expected) {
    const bars = [5, 4, 3, 2, 1].map((stars) => ({
      stars,
      count: shown.filter((review) => review.stars === stars).length,
    }));
    expect(await get(`/pgs/${id}`)).toMatchObject(figures);
    expect(await get(`/pgs/${id}/rating`)).toMatchObject({ ...figures, bars });
    expect(await get(`/pgs/${id}/reviews`)).toMatchObject({
      items: shown.map(({ id, stars }) => ({ id, stars })).reverse(),
    });
  }
  for (const sort of ['rating', 'best'] as const) {
    const cards = (await get('/pgs', { q: name, sort })).items as { id: string }[];
    const inOrder = cards.map(({ id }) => expectedAt(id, stays));
    expect(cards).toHaveLength(pgIds.length);
    expect(cards).toMatchObject(inOrder.map(({ figures }) => figures));
    const ranks = inOrder.map((pg) => pg.ranks[sort]);
    expect(ranks).toEqual([...ranks].sort((a, b) => b - a));
  }
}

test('card, page, bars and search order always agree with the visible reviews', async () => {
  let run = 0;
  const property = fc.asyncProperty(fc.array(step, { minLength: 25, maxLength: 25 }), async (steps) => {
    const name = `Tally${++run}x`;
    const first = await world.givenLivePg({ name });
    const second = await world.givenLivePg({ name });
    const [regular, leaver] = [await world.givenSeeker(), await world.givenSeeker()];
    const stays: Stay[] = [];
    for (const [place, seeker] of [
      [first, regular],
      [first, regular],
      [second, regular],
      [first, leaver],
      [second, leaver],
    ] as const) {
      stays.push({ ...(await givenCompletedStay(world, place, { seeker })), pgId: place.pg.id });
    }
    for (const [turn, { move, at, stars }] of steps.entries()) {
      const hasLeft = turn >= 18;
      if (turn === 18) await leaver.must.delete('/me', { password: leaver.password });
      const stay = stays[at] as Stay;
      const isOperatorsMove = stay.review && (move === 'hide' || move === 'unhide');
      if (!hasLeft || stay.seeker !== leaver || isOperatorsMove) await play(stay, move, stars);
      await expectAgreement(name, [first.pg.id, second.pg.id], stays);
    }
  });
  await fc.assert(property, { seed: 7, numRuns: 3, endOnFailure: true });
});

test("a deleted account's review stays, from a former resident", async () => {
  const place = await world.givenLivePg();
  const { seeker, booking } = await givenCompletedStay(world, place);
  await seeker.must.post('/reviews', { bookingId: booking.id, stars: 4 });
  await seeker.must.delete('/me', { password: seeker.password });
  expect(await world.visitor.must.get(`/pgs/${place.pg.id}/reviews`)).toMatchObject({
    items: [{ authorName: 'Former resident', stars: 4 }],
  });
});
