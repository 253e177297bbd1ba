import type { StayType } from '../schemas/kinds';
import { addDays, laterOf, OPEN_END, type Day } from './dates';
import { sumOf } from './money';

/** The nights from `startsOn` up to, but not including, `endsOn`. */
export interface Span {
  startsOn: Day;
  endsOn: Day;
}

export interface Hold extends Span {
  roomId: string;
  beds: number;
}

export interface Room {
  id: string;
  label: string;
  sharing: number;
  beds: number;
  monthlyRent: number;
  dayRate: number;
}

/** Some rooms and what is taken in them. Holds in other rooms are ignored. */
export interface Beds<R extends Room = Room, H extends Hold = Hold> {
  rooms: R[];
  holds: H[];
}

export interface Tier {
  rate: number;
  label: string;
  beds: number;
  bedsFree: number;
}

export const nightOf = (day: Day): Span => ({ startsOn: day, endsOn: addDays(day, 1) });

export const nightsFrom = (day: Day): Span => ({ startsOn: day, endsOn: OPEN_END });

export const spanOf = (stay: { checkIn: Day; checkOut?: Day | null }): Span => ({
  startsOn: stay.checkIn,
  endsOn: stay.checkOut ?? OPEN_END,
});

export const rateOf = (room: Room, type: StayType) => (type === 'day' ? room.dayRate : room.monthlyRent);

export const roomsWhere = ({ rooms, holds }: Beds, keep: (room: Room) => boolean): Beds => ({
  rooms: rooms.filter(keep),
  holds,
});

export const ofSharing = (beds: Beds, sharing: number) =>
  roomsWhere(beds, (room) => room.sharing === sharing);

export const atRate = (beds: Beds, type: StayType, rate: number) =>
  roomsWhere(beds, (room) => rateOf(room, type) === rate);

export const totalBeds = ({ rooms }: Beds) => sumOf(rooms, (room) => room.beds);

export function groupBy<Item, Key>(items: readonly Item[], keyOf: (item: Item) => Key) {
  const groups = new Map<Key, Item[]>();
  for (const item of items) {
    const key = keyOf(item);
    const group = groups.get(key);
    if (group) group.push(item);
    else groups.set(key, [item]);
  }
  return groups;
}

/** Splits a span into consecutive runs of nights, each with the beds taken on every night of it. */
export function occupancy({ rooms, holds }: Beds, span: Span): (Span & { taken: number })[] {
  const roomIds = new Set(rooms.map((room) => room.id));
  const changes = new Map<Day, number>([[span.startsOn, 0]]);
  const change = (day: Day, beds: number) => changes.set(day, (changes.get(day) ?? 0) + beds);
  for (const hold of holds) {
    if (!roomIds.has(hold.roomId) || hold.endsOn <= span.startsOn || hold.startsOn >= span.endsOn) continue;
    change(laterOf(hold.startsOn, span.startsOn), hold.beds);
    if (hold.endsOn < span.endsOn) change(hold.endsOn, -hold.beds);
  }
  const days = [...changes.keys()].filter((day) => day === span.startsOn || changes.get(day)).sort();
  let taken = 0;
  return days.map((startsOn, at) => {
    taken += changes.get(startsOn) ?? 0;
    return { startsOn, endsOn: days[at + 1] ?? span.endsOn, taken };
  });
}

/** A span has as many beds as its worst night. */
export function bedsFree(beds: Beds, span: Span) {
  const busiest = occupancy(beds, span).reduce((most, run) => Math.max(most, run.taken), 0);
  return Math.max(0, totalBeds(beds) - busiest);
}

/** Each room with only its own holds, so that counting room by room stays linear. */
export function byRoom<R extends Room, H extends Hold>({ rooms, holds }: Beds<R, H>) {
  const holdsOf = groupBy(holds, (hold) => hold.roomId);
  return rooms.map((room) => ({ room, rooms: [room], holds: holdsOf.get(room.id) ?? [] }));
}

/** The first room found with more beds taken than it has, on `from` or any later night. */
export function findClash<R extends Room>(beds: Beds<R>, from: Day) {
  for (const one of byRoom(beds)) {
    const run = occupancy(one, nightsFrom(from)).find(({ taken }) => taken > one.room.beds);
    if (run) return { room: one.room, night: run.startsOn, taken: run.taken };
  }
  return null;
}

/** The first day, `from` or later, from which a bed is free for good. */
export function nextOpening(beds: Beds, from: Day): { on: Day; beds: number } | null {
  const total = totalBeds(beds);
  let opening = null;
  let fewest = total;
  for (const run of occupancy(beds, nightsFrom(from)).reverse()) {
    fewest = Math.min(fewest, total - run.taken);
    if (fewest <= 0) break;
    opening = { on: run.startsOn, beds: fewest };
  }
  return opening;
}

/** The rates among these rooms, cheapest first. */
export function tiersOf(beds: Beds, type: StayType, span: Span): Tier[] {
  return [...groupBy(beds.rooms, (room) => rateOf(room, type))]
    .filter(([rate]) => rate > 0)
    .sort(([a], [b]) => a - b)
    .map(([rate, rooms]) => {
      const tier = { rooms, holds: beds.holds };
      const labels = new Set(rooms.map((room) => room.label).filter(Boolean));
      return {
        rate,
        label: [...labels].sort().join(' / '),
        beds: totalBeds(tier),
        bedsFree: bedsFree(tier, span),
      };
    });
}

/**
 * The rates at which these rooms can supply `wanted` beds, cheapest first: each tier with enough beds,
 * or else the dearest rate needed across tiers. Empty when there are too few beds.
 */
export function offeredRates(beds: Beds, type: StayType, span: Span, wanted: number) {
  const tiers = tiersOf(beds, type, span);
  const enough = tiers.filter((tier) => tier.bedsFree >= wanted);
  if (enough.length) return enough.map((tier) => tier.rate);
  const upTo = (rate: number) => roomsWhere(beds, (room) => rateOf(room, type) <= rate);
  const dearest = tiers.find(({ rate }) => bedsFree(upTo(rate), span) >= wanted);
  return dearest ? [dearest.rate] : [];
}

export const sharingsOf = ({ rooms }: Beds) => [...new Set(rooms.map((room) => room.sharing))].sort();

/** What a PG's page shows. Day figures are for tonight; monthly ones for every night from today. */
export function sharingTypes(beds: Beds, today: Day) {
  const tonight = nightOf(today);
  return sharingsOf(beds).map((sharing) => {
    const type = ofSharing(beds, sharing);
    const bedsFreeMonthly = bedsFree(type, nightsFrom(today));
    return {
      sharing,
      beds: totalBeds(type),
      bedsFree: bedsFree(type, tonight),
      bedsFreeMonthly,
      nextOpen: bedsFreeMonthly ? null : nextOpening(type, today),
      dayTiers: tiersOf(type, 'day', tonight),
      monthTiers: tiersOf(type, 'month', nightsFrom(today)),
    };
  });
}

/** Merges rooms that a seeker cannot tell apart. Every count stays the same, and no single stay shows. */
export function pooled(beds: Beds, from: Day): Beds {
  const alike = groupBy(byRoom(beds), ({ room }) =>
    [room.sharing, room.monthlyRent, room.dayRate, room.label].join('|'),
  );
  const pools: Beds = { rooms: [], holds: [] };
  for (const members of alike.values()) {
    const pool = { rooms: members.map((one) => one.room), holds: members.flatMap((one) => one.holds) };
    const id = String(pools.rooms.length);
    const [first] = pool.rooms;
    if (first) pools.rooms.push({ ...first, id, beds: totalBeds(pool) });
    for (const { taken, ...span } of occupancy(pool, nightsFrom(from)))
      if (taken) pools.holds.push({ ...span, roomId: id, beds: taken });
  }
  return pools;
}
