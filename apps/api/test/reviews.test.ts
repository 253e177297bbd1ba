import type { Actor } from '@pg-booking/fake-api/actor';
import { givenCompletedStay } from '@pg-booking/fake-api/completedStay';
import type { Page } from '@pg-booking/shared/schemas/fields';
import type { ModeratedReview } from '@pg-booking/shared/schemas/reviews';
import { expect, test } from 'vitest';
import { startWorld } from './world';

const world = await startWorld();
const { visitor } = world;
type Place = Awaited<ReturnType<typeof world.givenLivePg>>;

async function givenReview(place: Place, stars: number, text = '') {
  const { seeker, booking } = await givenCompletedStay(world, place);
  const review = await seeker.must.post('/reviews', { bookingId: booking.id, stars, text });
  return { seeker, booking, id: review.id };
}

const pageAt = async (reader: typeof visitor, path: string, query = {}) =>
  (await reader.must.get(path, query)) as unknown as Page<ModeratedReview>;
const reviewsOf = async ({ pg }: Place, query = {}, reader = visitor) =>
  (await pageAt(reader, `/pgs/${pg.id}/reviews`, query)).items;
const pageOfPg = ({ pg }: Place) => visitor.must.get(`/pgs/${pg.id}`);
const latestNotice = async (actor: Actor) => (await pageAt(actor, '/notifications')).items[0]?.text;

async function queued({ pg }: Place, queue: string) {
  const { items } = await pageAt(await world.givenOperator(), '/admin/reviews', { queue, limit: 100 });
  return items.filter(({ pgId }) => pgId === pg.id);
}

test('acceptance check 9: the first review is saved and the second is refused with the one to edit', async () => {
  const place = await world.givenLivePg();
  const { seeker, booking, id } = await givenReview(place, 4);

  const second = await seeker.post('/reviews', { bookingId: booking.id, stars: 1 });

  expect(second).toMatchObject({ status: 409, body: { code: 'already_reviewed', reviewId: id } });
  expect(await reviewsOf(place)).toMatchObject([{ id, stars: 4 }]);
  expect(await latestNotice(place.owner)).toBe('Asha gave Lakeview PG 4 stars. You can reply.');
});

test('4 and 5 average 4.5, and editing the 4 to 2 gives 3.5', async () => {
  const place = await world.givenLivePg();
  const { seeker, id } = await givenReview(place, 4, 'Good food');
  await givenReview(place, 5);
  expect(await pageOfPg(place)).toMatchObject({ ratingAvg: 4.5, ratingCount: 2 });
  expect(await seeker.must.patch(`/reviews/${id}`, {})).toMatchObject({ isEdited: false });

  expect(await seeker.must.patch(`/reviews/${id}`, { stars: 2 })).toMatchObject({
    text: 'Good food',
    isEdited: true,
  });
  expect(await pageOfPg(place)).toMatchObject({ ratingAvg: 3.5, ratingCount: 2 });
});

test('bad stars, long text, other people and unfinished stays are refused, and nothing is stored', async () => {
  const place = await world.givenLivePg();
  const { seeker, booking } = await givenCompletedStay(world, place);
  const current = await world.givenConfirmedStay(place, { seeker });
  const post = (actor: Actor, fields = {}) =>
    actor.post('/reviews', { bookingId: booking.id, stars: 4, ...fields });

  for (const stars of [0, 6, 4.5, '4', null])
    expect(await post(seeker, { stars })).toMatchObject({
      status: 422,
      body: { fields: { stars: 'Choose 1 to 5 whole stars.' } },
    });
  expect(await post(seeker, { text: '😀'.repeat(1001) })).toMatchObject({ status: 422 });
  expect(await post(seeker, { depositReturned: true })).toMatchObject({ status: 422 });
  expect(await post(seeker, { bookingId: current.booking.id })).toMatchObject({
    status: 409,
    body: { message: 'You can review a stay once it is completed.' },
  });
  expect(await post(await world.givenSeeker())).toMatchObject({ status: 404 });
  expect(await post(place.owner)).toMatchObject({ status: 403 });
  await place.owner.must.post(`/owner/pgs/${place.pg.id}/wardens`, { name: 'Asha', phone: seeker.phone });
  expect(await post(seeker)).toMatchObject({ status: 403 });
  expect(await reviewsOf(place)).toEqual([]);
});

test.each([
  ['Hindi', 'खाना अच्छा है'],
  ['emoji', '😀'.repeat(1000)],
  ['markup', '<b>"Tom" & \\n</b>'],
])('%s comes back as typed, with nothing that identifies the author', async (_, text) => {
  const place = await world.givenLivePg();
  const { id } = await givenReview(place, 5, text);
  expect(await reviewsOf(place)).toEqual([
    {
      id,
      pgId: place.pg.id,
      authorName: 'Asha',
      stars: 5,
      text,
      stayType: 'day',
      stay: 'Stayed 1 night · 2-sharing',
      createdAt: expect.any(String),
      isEdited: false,
      isMine: false,
      reply: null,
    },
  ]);
});

test('a review is signed with a name, not a title or an initial', async () => {
  const place = await world.givenLivePg();
  for (const name of ['Dr. आशा Rao', 'K. Priya']) {
    const seeker = await world.givenSeeker({ name });
    const { booking } = await givenCompletedStay(world, place, { seeker });
    await seeker.must.post('/reviews', { bookingId: booking.id, stars: 4 });
  }
  expect(await reviewsOf(place)).toMatchObject([{ authorName: 'Priya' }, { authorName: 'आशा' }]);
});

test('a stay that the owner later closes as not stayed can still be reviewed', async () => {
  const place = await world.givenLivePg();
  const { seeker, booking } = await world.givenConfirmedStay(place, { type: 'month' });
  await world.advance({ days: 3 });
  await place.owner.must.post(`/bookings/${booking.id}/complete`, {
    endOn: '2027-03-01',
    reason: 'Left',
    confirm: true,
  });
  expect(
    await seeker.post('/reviews', { bookingId: booking.id, stars: 1, depositReturned: false }),
  ).toMatchObject({ status: 201 });
});

test('each order pages through every review once, and filters narrow it', async () => {
  const place = await world.givenLivePg();
  for (const [at, stars] of [3, 5, 1, 5, 3].entries()) await givenReview(place, stars, String(at));
  async function walk(sort: string, cursor?: string): Promise<string> {
    const { items, nextCursor } = await pageAt(visitor, `/pgs/${place.pg.id}/reviews`, {
      sort,
      cursor,
      limit: 2,
    });
    return items.map(({ text }) => text).join('') + (nextCursor ? await walk(sort, nextCursor) : '');
  }
  expect([await walk('newest'), await walk('highest'), await walk('lowest')]).toEqual([
    '43210',
    '31402',
    '24031',
  ]);
  expect(await reviewsOf(place, { stars: 5, type: 'day' })).toHaveLength(2);
  expect(await reviewsOf(place, { type: 'month' })).toEqual([]);
});

test("a withdrawn review is still the booking's one review, and only its author can change it", async () => {
  const place = await world.givenLivePg();
  const { seeker, booking, id } = await givenReview(place, 2);
  expect(await place.owner.post(`/reviews/${id}/withdraw`)).toMatchObject({ status: 403 });
  expect(await (await world.givenSeeker()).patch(`/reviews/${id}`, { stars: 5 })).toMatchObject({
    status: 404,
  });

  await seeker.must.post(`/reviews/${id}/withdraw`);
  expect(await pageOfPg(place)).toMatchObject({ ratingAvg: 0, ratingCount: 0 });
  expect(await seeker.post('/reviews', { bookingId: booking.id, stars: 5 })).toMatchObject({ status: 409 });
  await seeker.must.post(`/reviews/${id}/restore`);
  expect(await pageOfPg(place)).toMatchObject({ ratingAvg: 2, ratingCount: 1 });
});

test('the owner has one reply, and one list of reviews and feedback', async () => {
  const place = await world.givenLivePg();
  const { seeker, id } = await givenReview(place, 3);
  await seeker.must.post('/feedback', { target: 'owner', pgId: place.pg.id, text: 'The geyser leaks' });
  await seeker.must.post('/feedback', { target: 'support', pgId: place.pg.id, text: 'Not for the owner' });
  expect(await (await world.givenOwner()).put(`/reviews/${id}/reply`, { text: 'Hello' })).toMatchObject({
    status: 404,
  });

  await place.owner.must.put(`/reviews/${id}/reply`, { text: 'Sorry' });
  await place.owner.must.put(`/reviews/${id}/reply`, { text: 'Fixed now' });

  expect(await latestNotice(seeker)).toBe('The owner of Lakeview PG replied to your review.');
  const first = await pageAt(place.owner, '/owner/inbox', { limit: 1 });
  expect(first.items).toMatchObject([{ kind: 'feedback', text: 'The geyser leaks' }]);
  expect(await pageAt(place.owner, '/owner/inbox', { cursor: first.nextCursor })).toMatchObject({
    items: [{ kind: 'review', reply: { text: 'Fixed now', isEdited: true } }],
    nextCursor: null,
  });
});

test('a report changes nothing until the operator hides it, and only the operator restores that', async () => {
  const place = await world.givenLivePg();
  const operator = await world.givenOperator();
  const { seeker, id } = await givenReview(place, 1);
  await place.owner.must.post(`/reviews/${id}/report`, { reason: 'Abusive' });
  expect(await queued(place, 'reported')).toMatchObject([
    { id, reports: [{ piece: 'review', reason: 'Abusive' }] },
  ]);
  expect(await place.owner.post(`/admin/reviews/${id}/hide`, { reason: 'No' })).toMatchObject({
    status: 403,
  });
  expect(await reviewsOf(place)).toHaveLength(1);

  await operator.must.post(`/admin/reviews/${id}/hide`, { reason: 'Names a resident' });
  expect(await latestNotice(seeker)).toBe('Your review at Lakeview PG was hidden: Names a resident');
  expect(await seeker.post(`/reviews/${id}/restore`)).toMatchObject({ status: 403 });
  expect([
    await reviewsOf(place),
    await queued(place, 'reported'),
    await queued(place, 'hidden'),
  ]).toMatchObject([[], [], [{ id }]]);

  await operator.must.post(`/admin/reviews/${id}/restore`, { reason: 'Name removed' });
  expect(await pageOfPg(place)).toMatchObject({ ratingCount: 1 });
});

test('a hidden reply stays hidden when edited, and leaves its review up', async () => {
  const place = await world.givenLivePg();
  const { id } = await givenReview(place, 1);
  await place.owner.must.put(`/reviews/${id}/reply`, { text: 'Rude' });
  await (
    await world.givenOperator()
  ).must.post(`/admin/reviews/${id}/hide`, { piece: 'reply', reason: 'Abuse' });
  await place.owner.must.put(`/reviews/${id}/reply`, { text: 'Ruder' });
  expect(await reviewsOf(place)).toMatchObject([{ id, reply: null }]);
  expect(await latestNotice(place.owner)).toBe('Your reply at Lakeview PG was hidden: Abuse');
});

test('the log tells a decision on a reply from one on its review', async () => {
  const place = await world.givenLivePg();
  const operator = await world.givenOperator();
  const { seeker, id } = await givenReview(place, 1);
  await place.owner.must.put(`/reviews/${id}/reply`, { text: 'Rude' });

  for (const [piece, reporter] of [
    ['reply', seeker],
    ['review', place.owner],
  ] as const) {
    await reporter.must.post(`/reviews/${id}/report`, { piece, reason: 'Abuse' });
    for (const move of ['keep', 'hide', 'restore'])
      await operator.must.post(`/admin/reviews/${id}/${move}`, { piece, reason: 'Looked at it' });
  }

  expect(
    (await operator.must.get('/admin/decisions', { ownerId: place.owner.id, limit: 6 })).items,
  ).toMatchObject(
    ['restoreReview', 'hideReview', 'keepReview', 'restoreReply', 'hideReply', 'keepReply'].map((action) => ({
      action,
    })),
  );
});

test('the queue says whether the owner, the author or a reader reported', async () => {
  const place = await world.givenLivePg();
  const { seeker, id } = await givenReview(place, 1);
  await place.owner.must.put(`/reviews/${id}/reply`, { text: 'Rude' });
  for (const [reporter, piece] of [
    [place.owner, 'review'],
    [seeker, 'reply'],
    [await world.givenOwner(), 'review'],
  ] as const) {
    await reporter.must.post(`/reviews/${id}/report`, { piece, reason: 'Untrue' });
    await world.advance({ minutes: 1 });
  }

  const [review] = await queued(place, 'reported');
  expect(review?.reports.map(({ reporter }) => reporter)).toEqual(['owner', 'author', 'reader']);
});

test('hiding an author affects only that reader, and can be undone', async () => {
  const place = await world.givenLivePg();
  const { id } = await givenReview(place, 1);
  await place.owner.must.put(`/reviews/${id}/reply`, { text: 'Sorry' });
  const reader = await world.givenSeeker();

  await reader.must.post(`/reviews/${id}/mute-author`, { piece: 'reply' });
  expect(await reviewsOf(place, {}, reader)).toMatchObject([{ reply: null }]);
  await reader.must.post(`/reviews/${id}/mute-author`);
  expect([await reviewsOf(place, {}, reader), await reviewsOf(place)]).toMatchObject([[], [{ id }]]);
  await reader.must.delete('/me/muted-authors');
  expect(await reviewsOf(place, {}, reader)).toMatchObject([{ reply: { text: 'Sorry' } }]);
});

test('three doubtful 5-star reviews in a week are a burst, until kept', async () => {
  const place = await world.givenLivePg();
  for (const stars of [5, 4, 5]) await givenReview(place, stars);
  expect(await queued(place, 'bursts')).toEqual([]);

  const { id } = await givenReview(place, 5);
  expect(await queued(place, 'bursts')).toMatchObject([
    { id, doubts: ['New account', 'One-night stay'] },
    {},
    {},
  ]);
  await (await world.givenOperator()).must.post(`/admin/reviews/${id}/keep`);
  expect(await queued(place, 'bursts')).toHaveLength(2);
});
