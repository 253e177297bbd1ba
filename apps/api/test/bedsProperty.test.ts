import { addDays, OPEN_END } from '@pg-booking/shared/rules/dates';
import { sumOf } from '@pg-booking/shared/rules/money';
import type { BedCalendar } from '@pg-booking/shared/schemas/beds';
import type { BookingDetail } from '@pg-booking/shared/schemas/bookings';
import { expect, test } from 'vitest';
import { startWorld } from './world';

const world = await startWorld();
const STEPS = 70;
const NIGHTS = 14;

interface Taken {
  id: string;
  roomId: string;
  beds: number;
  from: string;
  to: string;
}

// The model is a plain list, counted night by night. It predicts which changes the server must refuse.
test.each([1, 2, 3])(
  'random changes never overfill a room, and every view agrees (seed %i)',
  { timeout: 120_000 },
  async (seed) => {
    let state = seed * 7919;
    const below = (limit: number) => (state = (state * 48271) % 2147483647) % limit;
    const pick = <T>(items: T[]) => items[below(items.length || 1)];

    const name = `Property ${seed}`;
    const place = await world.givenLivePg({ name, rooms: Array.from({ length: 4 }, () => ({ sharing: 3 })) });
    const { owner, pg } = place;
    const path = `/owner/pgs/${pg.id}`;
    const seekers = [await world.givenSeeker(), await world.givenSeeker(), await world.givenSeeker()];
    const capacity = new Map(place.rooms.map((room) => [room.id, 3]));
    const requests: { seeker: (typeof seekers)[number]; booking: BookingDetail }[] = [];
    const blockIds = new Set<string>();
    let taken: Taken[] = [];
    let today = await world.today();

    const nights = () => Array.from({ length: NIGHTS }, (_, at) => addDays(today, at));
    const takenIn = (list: Taken[], roomId: string, night: string) =>
      sumOf(list, (one) => (one.roomId === roomId && one.from <= night && night < one.to ? one.beds : 0));
    const fits = (list: Taken[]) =>
      [...capacity].every(([id, beds]) => nights().every((night) => takenIn(list, id, night) <= beds));
    const freeOn = (night: string) => sumOf([...capacity], ([id, beds]) => beds - takenIn(taken, id, night));
    const anyRoom = () => pick(place.rooms)?.id ?? '';
    const anyStay = () => pick(taken.filter((one) => !blockIds.has(one.id) && one.to > addDays(today, 1)));

    function settle(reply: { status: number }, proposed: Taken[]) {
      expect(reply.status < 300 ? 'accepted' : reply.status).toBe(fits(proposed) ? 'accepted' : 409);
      if (reply.status < 300) taken = proposed;
    }

    async function request() {
      const seeker = pick(seekers) ?? (await world.givenSeeker());
      const checkIn = addDays(today, below(6));
      const stay = below(4)
        ? { checkIn, checkOut: addDays(checkIn, 1 + below(4)), beds: 1 + below(3) }
        : { checkIn, type: 'month' };
      const { status, body } = await seeker.post('/bookings', await world.stayAt(place, stay));
      expect([201, 409]).toContain(status);
      if (status === 201) requests.push({ seeker, booking: body as BookingDetail });
    }

    async function approve() {
      const { booking } = requests.pop() ?? {};
      if (!booking) return;
      const { id, beds, checkIn, checkOut } = booking;
      const roomId = anyRoom();
      settle(await owner.post(`/bookings/${id}/approve`, { roomId }), [
        ...taken,
        { id, roomId, beds, from: checkIn, to: checkOut ?? OPEN_END },
      ]);
    }

    async function cancel() {
      const pending = requests.pop();
      await pending?.seeker.must.post(`/bookings/${pending.booking.id}/cancel`);
    }

    async function end() {
      const stay = anyStay();
      if (!stay) return;
      stay.to = stay.from > today ? stay.from : today;
      await owner.must.post(`/bookings/${stay.id}/complete`, {
        endOn: stay.to,
        reason: 'Left',
        confirm: true,
      });
      taken = taken.filter((one) => one !== stay);
    }

    async function move() {
      const [stay, roomId] = [anyStay(), anyRoom()];
      if (stay)
        settle(
          await owner.post(`/bookings/${stay.id}/move`, { roomId }),
          taken.map((one) => (one === stay ? { ...one, roomId } : one)),
        );
    }

    async function importOne() {
      const room = pick(place.rooms);
      const sheet = `Name,Room,DOJ\nResident ${state},${String(room?.number)},1/1/27`;
      const { added } = await owner.must.upload(`${path}/residents/import`, {
        name: 'a.csv',
        base64: btoa(sheet),
      });
      const [newest] = (await owner.must.get('/bookings', { limit: 1 })).items as BookingDetail[];
      settle({ status: added ? 200 : 409 }, [
        ...taken,
        { id: newest?.id ?? '', roomId: room?.id ?? '', beds: 1, from: today, to: OPEN_END },
      ]);
    }

    async function block() {
      const [roomId, from] = [anyRoom(), addDays(today, below(5))];
      const to = addDays(from, 1 + below(4));
      const reply = await owner.post(`${path}/blocks`, {
        roomId,
        beds: 1,
        reason: 'Paint',
        startsOn: from,
        endsOn: to,
      });
      const { id } = reply.body as { id: string };
      blockIds.add(id);
      settle(reply, [...taken, { id, roomId, beds: 1, from, to }]);
    }

    async function editRoom() {
      const [roomId, beds] = [anyRoom(), 1 + below(3)];
      const before = capacity.get(roomId) ?? 0;
      capacity.set(roomId, beds);
      const reply = await owner.patch(`${path}/rooms/${roomId}`, { beds });
      settle(reply, taken);
      if (reply.status >= 300) capacity.set(roomId, before);
    }

    async function nextDay() {
      while (requests.length) await cancel();
      await world.setDay((today = addDays(today, 1)));
      await world.runJobs();
    }

    async function compareViews() {
      const { rooms, holds } = (await world.visitor.get(`/pgs/${pg.id}/calendar`)).body as BedCalendar;
      const inCalendar = (night: string) =>
        sumOf(rooms, (room) => room.beds) -
        sumOf(holds, (hold) => (hold.startsOn <= night && night < hold.endsOn ? hold.beds : 0));
      expect(nights().map(inCalendar)).toEqual(nights().map(freeOn));

      const date = pick(nights()) ?? today;
      expect(await owner.must.get(`${path}/grid`, { date })).toMatchObject({
        rooms: [...capacity].map(([id, beds]) => ({ id, free: beds - takenIn(taken, id, date) })),
      });
      expect(await world.visitor.must.get(`/pgs/${pg.id}`)).toMatchObject({
        sharingTypes: [{ bedsFree: freeOn(today), bedsFreeMonthly: Math.min(...nights().map(freeOn)) }],
      });
      expect(await world.visitor.must.get('/pgs', { q: name })).toMatchObject({
        items: [{ bedsFree: freeOn(today) }],
      });
    }

    const changes = [
      request,
      request,
      request,
      approve,
      approve,
      approve,
      cancel,
      end,
      move,
      importOne,
      block,
      editRoom,
      nextDay,
    ];
    for (let step = 0; step < STEPS; step++) {
      await pick(changes)?.();
      await compareViews();
    }
  },
);
