import FlatQueue from 'flatqueue';
import type { Catalogue } from './Catalogue';
import type { Matching } from './matching';
import type { Found, Window } from './page';

/** Queueing a candidate costs about as much as this many steps along the ranking. */
const STEPS_PER_CANDIDATE = 8;

// Shared, so that its arrays grow once. A search never pauses while it holds it.
const queue = new FlatQueue<number>();

/** The first PGs that pass, by rating or by "Best reviewed". */
export function topRanked(
  { rankings }: Catalogue,
  { candidates, passes }: Matching,
  by: 'rating' | 'best',
  { after, count }: Window,
) {
  const ranking = rankings[by];
  const slots = ranking.slots();
  const firstRank = after ? ranking.rankAfter(after) : 0;
  const found: Found[] = [];
  const offer = (slot: number) => passes(slot) && found.push({ slot, key: ranking.keys[slot]! });

  // Ordering a few candidates takes fewer steps than looking for a page of them along the whole ranking.
  const many = Math.sqrt((count * slots.length) / STEPS_PER_CANDIDATE);
  const listed = candidates.list(many);
  if (listed.length < many) {
    const ranks = ranking.ranks();
    queue.clear();
    for (const slot of listed) if (ranks[slot]! >= firstRank) queue.push(slot, ranks[slot]!);
    while (queue.length > 0 && found.length < count) offer(queue.pop()!);
  } else {
    for (let rank = firstRank; rank < slots.length && found.length < count; rank++)
      if (candidates.has(slots[rank]!)) offer(slots[rank]!);
  }
  return found;
}
