import { expect, test } from 'vitest';
import { alternativesTo } from './alternatives';
import { bedsFree, findClash, nextOpening, nightsFrom, offeredRates, pooled, sharingTypes } from './bedsFree';
import { OPEN_END } from './dates';

const march = (day: number) => `2027-03-${String(day).padStart(2, '0')}`;
const span = (from: number, to?: number) => ({ startsOn: march(from), endsOn: to ? march(to) : OPEN_END });
const room = (id: string, beds: number, dayRate = 600, sharing = 4) => ({
  id,
  label: '',
  sharing,
  beds,
  dayRate,
  monthlyRent: 8000,
});
const hold = (roomId: string, beds: number, from: number, to?: number) => ({
  roomId,
  beds,
  ...span(from, to),
});

test.each([
  { name: 'the check-out day is free', holds: [hold('a', 4, 10, 13)], asked: span(13, 14), free: 4 },
  { name: 'the night before check-in is free', holds: [hold('a', 4, 10, 13)], asked: span(9, 10), free: 4 },
  {
    name: 'a range has its worst night',
    holds: [hold('a', 1, 10, 13), hold('a', 2, 11, 12), hold('a', 1, 12, 13)],
    asked: span(10, 13),
    free: 1,
  },
  {
    name: 'back-to-back stays do not add up',
    holds: [hold('a', 2, 10, 11), hold('a', 2, 11, 12)],
    asked: span(10, 12),
    free: 2,
  },
  { name: 'a later day stay stops a move-in', holds: [hold('a', 4, 20, 22)], asked: span(1), free: 0 },
  { name: 'a move-in works after that stay', holds: [hold('a', 4, 20, 22)], asked: span(22), free: 4 },
  { name: 'other rooms do not count', holds: [hold('b', 4, 1)], asked: span(1), free: 4 },
])('$name', ({ holds, asked, free }) => {
  expect(bedsFree({ rooms: [room('a', 4)], holds }, asked)).toBe(free);
});

test('a clash names the room and its first night over', () => {
  const beds = { rooms: [room('a', 2), room('b', 2)], holds: [hold('b', 2, 10, 12), hold('b', 1, 11)] };
  expect(findClash(beds, march(1))).toMatchObject({ room: { id: 'b' }, night: march(11), taken: 3 });
  expect(findClash(beds, march(12))).toBeNull();
});

test('a bed opens only once it stays free', () => {
  const rooms = [room('a', 2)];
  const holds = [hold('a', 1, 1), hold('a', 1, 1, 10), hold('a', 1, 20, 22)];
  expect(nextOpening({ rooms, holds }, march(1))).toEqual({ on: march(22), beds: 1 });
  expect(nextOpening({ rooms, holds: [hold('a', 2, 1)] }, march(1))).toBeNull();
  expect(sharingTypes({ rooms, holds }, march(12))).toMatchObject([
    { bedsFree: 1, bedsFreeMonthly: 0, nextOpen: { on: march(22) } },
  ]);
});

test.each([
  [1, [600, 900]],
  [2, [900]],
  [3, [900]],
  [4, []],
])('%i beds are offered at %j', (wanted, rates) => {
  const beds = { rooms: [room('ac', 2, 900), room('plain', 2)], holds: [hold('plain', 1, 1)] };
  expect(offeredRates(beds, 'day', span(10, 12), wanted)).toEqual(rates);
});

test('pooling alike rooms keeps the count', () => {
  const pools = pooled(
    { rooms: [room('a', 2), room('b', 2)], holds: [hold('a', 1, 1), hold('b', 2, 5, 7)] },
    march(2),
  );
  expect(pools.rooms).toHaveLength(1);
  expect([bedsFree(pools, nightsFrom(march(2))), bedsFree(pools, nightsFrom(march(7)))]).toEqual([1, 3]);
});

test('alternatives are the nearest dates that are not past, then other sharing types', () => {
  const beds = { rooms: [room('a', 2), room('b', 2, 600, 2)], holds: [hold('a', 1, 10, 14)] };
  const wanted = { sharing: 4, beds: 2, checkIn: march(10), checkOut: march(12) };
  const later = { ...wanted, checkIn: march(14), checkOut: march(16) };
  const otherType = { ...wanted, sharing: 2 };
  expect(alternativesTo(wanted, beds, march(1))).toEqual([
    { ...wanted, checkIn: march(8), checkOut: march(10) },
    later,
    otherType,
  ]);
  expect(alternativesTo(wanted, beds, march(9))).toEqual([later, otherType]);
});
