import type { Point } from '@pg-booking/shared/rules/distance';
import type { PinsQuery } from '@pg-booking/shared/schemas/search';
import { spotOf, type Catalogue } from './Catalogue';
import type { Matching } from './matching';
import { placeIn, type Ranking } from './Ranking';

/** Up to this many candidates, trying each costs less than walking an order until the page is full. */
const FEW_CANDIDATES = 800;

type Area = Pick<PinsQuery, 'north' | 'south' | 'east' | 'west'>;

export type Order = { by: 'rating' | 'best' } | { by: 'nearest'; from: Point; within?: Area };

/** A place in an order. Lower keys come first. */
export interface Place {
  key: number;
  id: string;
}

export interface Selection {
  order: Order;
  /** The last PG already sent. */
  after?: Place;
  count: number;
}

/** Keeps the first `count` PGs of those offered that pass. */
function collector({ cards }: Catalogue, { passes }: Matching, { order, after, count }: Selection) {
  const kept: (Place & { slot: number })[] = [];
  const precedes = (a: Place, b: Place) =>
    a.key === b.key ? (order.by === 'nearest' ? a.id < b.id : a.id > b.id) : a.key < b.key;
  /** No PG with a higher key can still get in. */
  const worstKey = () => (kept.length < count ? Infinity : kept[count - 1]!.key);

  function offer(slot: number, key: number) {
    if (key > worstKey() || (after && key < after.key) || !passes(slot)) return;
    const found = { slot, key, id: cards[slot]!.id };
    if (after && !precedes(after, found)) return;
    const place = placeIn(kept, (each) => precedes(each, found));
    kept.splice(place, 0, found);
    if (kept.length > count) kept.pop();
  }
  return { kept, offer, worstKey, precedes };
}

function byRanking(catalogue: Catalogue, match: Matching, selection: Selection, ranking: Ranking) {
  const { kept, offer, precedes } = collector(catalogue, match, selection);
  const { candidates } = match;
  const { after, count } = selection;
  const { keys } = ranking;
  if (candidates.size() <= FEW_CANDIDATES) {
    candidates.forEach((slot) => offer(slot, keys[slot]!));
    return kept;
  }

  const slots = ranking.sorted();
  const placeOf = (slot: number) => ({ key: keys[slot]!, id: catalogue.cards[slot]!.id });
  let at = after ? placeIn(slots, (slot) => precedes(placeOf(slot), after)) : 0;
  for (; at < slots.length && kept.length < count; at++) {
    const slot = slots[at]!;
    if (candidates.has(slot)) offer(slot, keys[slot]!);
  }
  return kept;
}

const inArea = ({ lat, lng }: Point, { north, south, east, west }: Area) =>
  south <= lat && lat <= north && west <= lng && lng <= east;

function byDistance(catalogue: Catalogue, match: Matching, selection: Selection, from: Point, area?: Area) {
  const { candidates } = match;
  const passes = (slot: number) => (!area || inArea(catalogue.cards[slot]!, area)) && match.passes(slot);
  const { kept, offer, worstKey } = collector(catalogue, { ...match, passes }, selection);
  const { x, y } = catalogue;
  const z = catalogue.z.keys;
  const origin = spotOf(from);
  const tryOne = (slot: number) =>
    offer(slot, (x[slot]! - origin.x) ** 2 + (y[slot]! - origin.y) ** 2 + (z[slot]! - origin.z) ** 2);
  if (candidates.size() <= FEW_CANDIDATES) {
    candidates.forEach(tryOne);
    return kept;
  }

  // Walks north and south from the origin's latitude, until latitude alone puts the rest too far away.
  const slots = catalogue.z.sorted();
  const placeOf = (lat: number) => {
    const height = spotOf({ lat, lng: 0 }).z;
    return placeIn(slots, (slot) => z[slot]! < height);
  };
  const [first, end] = area ? [placeOf(area.south), placeOf(area.north + 1e-9)] : [0, slots.length];
  const goesOn = (at: number) => {
    if (at < first || at >= end) return false;
    const slot = slots[at]!;
    if (!candidates.has(slot)) return true;
    tryOne(slot);
    return (z[slot]! - origin.z) ** 2 <= worstKey();
  };
  let north = placeOf(from.lat);
  let south = north - 1;
  for (let [goNorth, goSouth] = [true, true]; goNorth || goSouth;) {
    goNorth &&= goesOn(north++);
    goSouth &&= goesOn(south--);
  }
  return kept;
}

/** The first PGs that pass, in order. Ties go by id. */
export function select(catalogue: Catalogue, match: Matching, selection: Selection) {
  const { order } = selection;
  return order.by === 'nearest'
    ? byDistance(catalogue, match, selection, order.from, order.within)
    : byRanking(catalogue, match, selection, catalogue.rankings[order.by]);
}
