import type { Point } from '@pg-booking/shared/rules/distance';
import FlatQueue from 'flatqueue';
import type { Catalogue } from './Catalogue';
import type { Matching } from './matching';
import { PageFiller, type Window } from './page';
import { FAN_OUT, type Area } from './Positions';

// Shared, so that their arrays grow once. A search never pauses while it holds them.
const regions = new FlatQueue<number>();
const blocks = new FlatQueue<number>();

/** The first PGs that pass, nearest first. It opens the nearest box until no box can hold a PG for the page. */
export function nearest(
  { ids, positions }: Catalogue,
  match: Matching,
  from: Point,
  window: Window & { area?: Area },
) {
  const { words } = match.candidates;
  const page = new PageFiller(ids, match.passes, window, 'oldestFirst');
  const gaps = positions.gapsFrom(from, window.area);

  function openRegion(region: number) {
    const end = Math.min(words.length, (region + 1) * FAN_OUT);
    for (let block = region * FAN_OUT; block < end; block++)
      if (words[block]) blocks.push(block, gaps.toBlock(block));
  }

  function openBlock(block: number) {
    for (let bits = words[block]! | 0; bits !== 0; bits &= bits - 1) {
      const slot = (block + 1) * FAN_OUT - 1 - Math.clz32(bits & -bits);
      page.offer(slot, gaps.toSlot(slot));
    }
  }

  regions.clear();
  blocks.clear();
  for (let region = 0; region < positions.regionCount; region++) regions.push(region, gaps.toRegion(region));
  for (;;) {
    const regionGap = regions.peekValue() ?? Infinity;
    const blockGap = blocks.peekValue() ?? Infinity;
    if (!page.couldTake(Math.min(regionGap, blockGap))) return page.found;
    if (regionGap <= blockGap) openRegion(regions.pop()!);
    else openBlock(blocks.pop()!);
  }
}
