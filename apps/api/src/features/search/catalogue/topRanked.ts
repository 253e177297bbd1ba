import { TypedFastBitSet } from 'typedfastbitset';
import type { Catalogue } from './Catalogue';
import type { Matching } from './matching';
import { PageFiller, type Window } from './page';

/** The first PGs that pass, by rating or by "Best reviewed". */
export function topRanked(
  { ids, rankings }: Catalogue,
  match: Matching,
  by: 'rating' | 'best',
  window: Window,
) {
  const { candidates, passes } = match;
  const { keys } = rankings[by];
  const { slots, ranks } = rankings[by].order();
  const page = new PageFiller(ids, passes, window, 'newestFirst');
  const offer = (slot: number) => page.offer(slot, keys[slot]!);

  // Ordering a few candidates takes fewer steps than looking for a page of them along the whole ranking.
  if (candidates.size() ** 2 < window.count * slots.length) {
    const theirRanks = new TypedFastBitSet(null, new Uint32Array(Math.ceil(slots.length / 32)));
    candidates.forEach((slot) => theirRanks.add(ranks[slot]!));
    theirRanks.forEach((rank) => page.isFull || offer(slots[rank]!));
  } else {
    for (let rank = 0; rank < slots.length; rank++) {
      if (!candidates.has(slots[rank]!)) continue;
      offer(slots[rank]!);
      if (page.isFull) break;
    }
  }
  return page.found;
}
