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
  const page = new PageFiller(ids, passes, window, 'newestFirst');

  // Trying a few candidates takes fewer steps than looking for a page of them along the whole ranking.
  if (candidates.size() ** 2 < window.count * ids.length) {
    candidates.forEach((slot) => page.offer(slot, keys[slot]!));
  } else {
    const slots = rankings[by].sorted();
    for (let at = 0; at < slots.length; at++) {
      const slot = slots[at]!;
      if (!candidates.has(slot)) continue;
      page.offer(slot, keys[slot]!);
      if (page.isFull) break;
    }
  }
  return page.found;
}
