import type { Catalogue } from './Catalogue';
import type { Matching } from './matching';
import type { Found, Window } from './page';

/** Sorting this many costs less than looking for them along the whole ranking. */
const FEW_CANDIDATES = 200;

/** The first PGs that pass, by rating or by "Best reviewed". */
export function topRanked(
  catalogue: Catalogue,
  match: Matching,
  by: 'rating' | 'best',
  { after, count }: Window,
) {
  const { candidates, passes } = match;
  const ranking = catalogue.rankings[by];
  const slots =
    candidates.size() <= FEW_CANDIDATES ? candidates.array().sort(ranking.compare) : ranking.sorted();
  const found: Found[] = [];
  for (let at = 0; at < slots.length && found.length < count; at++) {
    const slot = slots[at]!;
    if (!candidates.has(slot)) continue;
    const [key, id] = [ranking.keys[slot]!, catalogue.ids[slot]!];
    const isNew = !after || key > after.key || (key === after.key && id < after.id);
    if (isNew && passes(slot)) found.push({ slot, key, id });
  }
  return found;
}
