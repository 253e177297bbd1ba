import type { Point } from '@pg-booking/shared/rules/distance';
import FlatQueue from 'flatqueue';
import type { Catalogue } from './Catalogue';
import type { Matching } from './matching';
import type { Found, Window } from './page';
import { RADIANS_PER_DEGREE, type Area } from './Positions';

/** From about 200 m to 28 km, in degrees of latitude. */
const RADII = [1, 2, 4, 8, 16, 32, 64, 128].map((steps) => steps / 500);
const WORLD: Area = { south: -90, north: 90, west: -180, east: 180 };

const gapOfRadius = (radius: number) => (2 * Math.sin((radius * RADIANS_PER_DEGREE) / 2)) ** 2;

function boxAround({ lat, lng }: Point, radius: number, bounds: Area): Area {
  // A little over, so that no rounding can leave out a PG on the circle.
  const up = radius * 1.01;
  const across = up / Math.cos(lat * RADIANS_PER_DEGREE);
  return {
    south: Math.max(bounds.south, lat - up),
    north: Math.min(bounds.north, lat + up),
    west: Math.max(bounds.west, lng - across),
    east: Math.min(bounds.east, lng + across),
  };
}

// Shared, so that its arrays grow once. A search never pauses while it holds it.
const queue = new FlatQueue<number>();

/** The first PGs that pass, nearest first. It looks in widening rings, and last of all everywhere. */
export function nearest(
  catalogue: Catalogue,
  match: Matching,
  from: Point,
  window: Window & { area?: Area },
) {
  const { ids, positions } = catalogue;
  const { candidates, passes } = match;
  const { after, count, area } = window;
  const gapOf = positions.gapFrom(from);
  const found: Found[] = [];
  let inner = after?.key ?? 0;

  function searchRing(slots: { forEach(visit: (slot: number) => void): void }, outer: number) {
    queue.clear();
    slots.forEach((slot) => {
      if (!candidates.has(slot)) return;
      const gap = gapOf(slot);
      if (inner <= gap && gap < outer) queue.push(slot, gap);
    });
    // The queue knows nothing of ids, so all that tie for the last place are taken.
    while (queue.length > 0 && (found.length < count || queue.peekValue() === found.at(-1)!.key)) {
      const [key, slot] = [queue.peekValue()!, queue.pop()!];
      const id = ids[slot]!;
      if ((key !== after?.key || id > after.id) && passes(slot)) found.push({ slot, key, id });
    }
    inner = Math.max(inner, outer);
  }

  const candidateCount = candidates.size();
  for (const radius of RADII) {
    const slots = positions.within(boxAround(from, radius, area ?? WORLD));
    searchRing(slots, gapOfRadius(radius));
    // The next ring would hold more PGs than there are candidates.
    if (found.length >= count || slots.length * 4 > candidateCount) break;
    if (area && radius > Math.max(area.north - area.south, area.east - area.west) / 2) break;
  }
  if (found.length < count) searchRing(area ? positions.within(area) : candidates, Infinity);
  return found.sort((a, b) => a.key - b.key || (a.id < b.id ? -1 : 1)).slice(0, count);
}
