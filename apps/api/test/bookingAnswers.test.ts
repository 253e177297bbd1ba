import { expect, test } from 'vitest';
import { pathOf, toldAbout } from './bookingSteps';
import { startWorld } from './world';

const world = await startWorld();

test('acceptance check 6: approving with room 204 confirms the stay, with its warden and a notification', async () => {
  const place = await world.givenLivePg({ rooms: [{ number: '204' }] });
  const { seeker, booking } = await world.givenRequest(place);

  await place.owner.must.post(pathOf(booking, 'approve'), { roomId: place.rooms[0]?.id });

  expect(await seeker.must.get(pathOf(booking))).toMatchObject({
    status: 'Confirmed',
    rooms: [{ number: '204', beds: 1 }],
    warden: { name: 'Suresh Patil', phone: place.warden.phone },
    outstanding: 600,
  });
  expect(await toldAbout(seeker, booking)).toEqual([expect.stringContaining('confirmed in room 204')]);
});

test('acceptance check 7: a request is rejected with "no response" at 48 hours, with no job', async () => {
  const place = await world.givenLivePg();
  const { seeker, booking } = await world.givenRequest(place, { checkIn: '2027-03-10' });

  await world.advance({ hours: 47, minutes: 59, seconds: 59 });
  expect(await seeker.must.get(pathOf(booking))).toMatchObject({ status: 'PendingApproval' });
  await world.advance({ seconds: 1 });

  expect(await place.owner.post(pathOf(booking, 'approve'), { roomId: place.rooms[0]?.id })).toMatchObject({
    status: 409,
    body: { code: 'status_changed', status: 'Rejected' },
  });
  expect((await seeker.must.get('/bookings', { tab: 'history' })).items).toMatchObject([
    { status: 'Rejected', rejectReason: 'no response' },
  ]);
  await world.runJobs();
  expect(await toldAbout(seeker, booking)).toEqual([expect.stringContaining('no response')]);
});

test('the jobs catch up after downtime and tell both sides once', async () => {
  const place = await world.givenLivePg();
  const unanswered = await world.givenRequest(place);
  const finished = await world.givenConfirmedStay(place);

  await world.advance({ days: 9 });
  await world.runJobs();
  await world.runJobs();

  for (const [{ seeker, booking }, words] of [
    [unanswered, 'no response'],
    [finished, 'completed'],
  ] as const) {
    for (const person of [seeker, place.owner])
      expect((await toldAbout(person, booking)).filter((text) => text.includes(words))).toHaveLength(1);
  }
});

test('a day stay completes at the midnight after its check-out day, even unpaid', async () => {
  const place = await world.givenLivePg();
  const { seeker, booking } = await world.givenConfirmedStay(place, {
    checkIn: '2027-03-10',
    checkOut: '2027-03-13',
  });

  await world.setDay('2027-03-13', 23);
  expect(await seeker.must.get(pathOf(booking))).toMatchObject({ status: 'Confirmed' });
  await world.setDay('2027-03-14', 0);
  expect(await seeker.must.get(pathOf(booking))).toMatchObject({
    status: 'Completed',
    outstanding: 1800,
    warden: { phone: null },
  });
});

test('a booking can span rooms, which must add up to its beds', async () => {
  const place = await world.givenLivePg();
  const { booking } = await world.givenRequest(place, { beds: 3 });
  const approve = (...beds: number[]) =>
    place.owner.post(pathOf(booking, 'approve'), {
      rooms: beds.map((count, at) => ({ roomId: place.rooms[at]?.id, beds: count })),
    });

  expect((await approve(1, 1)).status).toBe(422);
  expect((await approve(3)).body).toMatchObject({ code: 'room_clash' });
  expect((await approve(2, 1)).body).toMatchObject({
    roomId: place.rooms[0]?.id,
    rooms: [
      { number: '201', beds: 2 },
      { number: '202', beds: 1 },
    ],
  });
});

test('approving names the room that is taken on one of the nights', async () => {
  const place = await world.givenLivePg({ rooms: [{ sharing: 1 }, { sharing: 1 }] });
  await world.givenConfirmedStay(place, { checkIn: '2027-03-11' });
  await world.givenConfirmedStay(place, { checkIn: '2027-03-10', roomId: place.rooms[1]?.id });
  const { seeker, booking } = await world.givenRequest(place, {
    checkIn: '2027-03-10',
    checkOut: '2027-03-12',
  });

  expect(await place.owner.post(pathOf(booking, 'approve'), { roomId: place.rooms[0]?.id })).toMatchObject({
    status: 409,
    body: { message: expect.stringMatching(/201.*11 Mar/) },
  });
  expect(await seeker.must.get(pathOf(booking))).toMatchObject({ status: 'PendingApproval', rooms: [] });
});

test('a day late, a day request cannot be approved and a monthly one moves in that day', async () => {
  const place = await world.givenLivePg();
  const day = await world.givenRequest(place);
  const month = await world.givenRequest(place, { type: 'month' });
  const room = { roomId: place.rooms[0]?.id };

  await world.setDay('2027-03-02', 0);

  expect(await place.owner.post(pathOf(day.booking, 'approve'), room)).toMatchObject({
    status: 422,
    body: { message: 'Check-in date has passed' },
  });
  expect(await day.seeker.must.get(pathOf(day.booking))).toMatchObject({ checkInPassed: true });
  expect(await place.owner.must.post(pathOf(month.booking, 'approve'), room)).toMatchObject({
    checkIn: '2027-03-02',
    dueDay: 2,
  });
});

test('repeating a move answers 200 and tells nobody twice; another body or move is refused', async () => {
  const place = await world.givenLivePg();
  const { seeker, booking } = await world.givenConfirmedStay(place);
  const approve = (at: number) =>
    place.owner.post(pathOf(booking, 'approve'), { roomId: place.rooms[at]?.id });
  const refused = { status: 409, body: { status: 'Confirmed' } };

  expect((await approve(0)).status).toBe(200);
  expect(await approve(1)).toMatchObject(refused);
  expect(await seeker.post(pathOf(booking, 'cancel'))).toMatchObject(refused);
  expect(await toldAbout(seeker, booking)).toHaveLength(1);
});

test('rejecting needs a reason, and each answer reaches the other party', async () => {
  const place = await world.givenLivePg();
  const rejected = await world.givenRequest(place);
  const cancelled = await world.givenRequest(place);

  expect((await place.owner.post(pathOf(rejected.booking, 'reject'), { reason: ' ' })).status).toBe(422);
  expect(
    await place.owner.must.post(pathOf(rejected.booking, 'reject'), { reason: 'Painting' }),
  ).toMatchObject({
    status: 'Rejected',
    rejectReason: 'Painting',
    guestPhone: null,
  });
  expect(await cancelled.seeker.must.post(pathOf(cancelled.booking, 'cancel'))).toMatchObject({
    status: 'Cancelled',
  });
  expect(await toldAbout(rejected.seeker, rejected.booking)).toEqual([expect.stringContaining('Painting')]);
  expect(await toldAbout(place.owner, cancelled.booking)).toContainEqual(
    expect.stringContaining('cancelled'),
  );
});

test('another person’s booking, room or warden is not found', async () => {
  const place = await world.givenLivePg();
  const other = await world.givenLivePg();
  const { seeker, booking } = await world.givenRequest(place);
  const stranger = await world.givenSeeker();
  const roomId = place.rooms[0]?.id;

  const replies = [
    await stranger.get(pathOf(booking)),
    await stranger.post(pathOf(booking, 'cancel')),
    await (await world.givenOperator()).get(pathOf(booking)),
    await other.owner.get(pathOf(booking)),
    await other.owner.post(pathOf(booking, 'approve'), { roomId }),
    await place.owner.post(pathOf(booking, 'approve'), { roomId: other.rooms[0]?.id }),
    await place.owner.post(pathOf(booking, 'approve'), { roomId, wardenId: other.warden.id }),
    await seeker.get('/bookings/not-an-id'),
  ];

  expect(replies.map(({ status }) => status)).toEqual(replies.map(() => 404));
  expect((await seeker.post(pathOf(booking, 'approve'), { roomId })).status).toBe(403);
  expect((await place.owner.post(pathOf(booking, 'approve'))).status).toBe(422);
  expect(await seeker.must.get(pathOf(booking))).toMatchObject({ status: 'PendingApproval' });
});

test('a confirmed stay lists the seeker’s other requests for its nights, which stay open', async () => {
  const elsewhere = await world.givenLivePg({ name: 'Hillside PG' });
  const { seeker, booking: sameNight } = await world.givenRequest(elsewhere);
  await world.givenRequest(elsewhere, { seeker, checkIn: '2027-03-02' });

  const { booking } = await world.givenConfirmedStay(await world.givenLivePg(), { seeker });

  expect(booking.otherRequests).toEqual([]);
  expect((await seeker.must.get(pathOf(booking))).otherRequests).toEqual([
    { id: sameNight.id, pgName: 'Hillside PG' },
  ]);
});
