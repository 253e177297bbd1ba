import type { Point } from '@pg-booking/shared/rules/distance';
import FlatQueue from 'flatqueue';
import type { Catalogue } from './Catalogue';
import type { Matching } from './matching';
import type { Found, Window } from './page';
import { FAN_OUT, type Area } from './Positions';

// Shared, so that their arrays grow once. A search never pauses while it holds them.
const [regions, blocks, slots] = [new FlatQueue<number>(), new FlatQueue<number>(), new FlatQueue<number>()];

/** The first PGs that pass, nearest first and then oldest first. It keeps opening the nearest box. */
export function nearest(
  catalogue: Catalogue,
  { candidates, passes }: Matching,
  from: Point,
  { after = { key: -Infinity, id: '' }, count, area }: Window & { area?: Area },
) {
  const { positions } = catalogue;
  const { words } = candidates;
  const gaps = positions.gapsFrom(from, area);
  const found: Found[] = [];

  function openRegion(region: number) {
    const end = Math.min(words.length, (region + 1) * FAN_OUT);
    for (let block = region * FAN_OUT; block < end; block++)
      if (words[block]) blocks.push(block, gaps.toBlock(block));
  }

  function enqueue(slot: number) {
    const gap = gaps.toSlot(slot);
    if (after.key <= gap && gap < Infinity) slots.push(slot, gap);
  }

  const oldestUnsent = (tied: number[], key: number) =>
    tied
      .map((slot) => ({ slot, id: catalogue.idOf(slot) }))
      .filter(({ id }) => key > after.key || id > after.id)
      .sort((a, b) => (a.id < b.id ? -1 : 1))
      .map(({ slot }) => slot);

  function takeAllAt(key: number) {
    const tied = [slots.pop()!];
    while (slots.peekValue() === key) tied.push(slots.pop()!);
    for (const slot of tied.length > 1 || key === after.key ? oldestUnsent(tied, key) : tied)
      if (found.length < count && passes(slot)) found.push({ slot, key });
  }

  for (const queue of [regions, blocks, slots]) queue.clear();
  for (let region = 0; region < positions.regionCount; region++) regions.push(region, gaps.toRegion(region));
  while (found.length < count) {
    const regionGap = regions.peekValue() ?? Infinity;
    const blockGap = blocks.peekValue() ?? Infinity;
    const gap = Math.min(regionGap, blockGap, slots.peekValue() ?? Infinity);
    if (gap === Infinity) break;
    if (gap === regionGap) openRegion(regions.pop()!);
    else if (gap === blockGap) candidates.eachIn(blocks.pop()!, enqueue);
    else takeAllAt(gap);
  }
  return found;
}
