import { SlotSet } from './SlotSet';

/** A slot gets through if, from each of these lists, some set holds it. There is at least one list, the narrowest first. */
type Sieve = SlotSet[][];

// Shared, since making them costs more than using them. A search never pauses while it holds them.
const [sifted, left, held] = [new SlotSet(), new SlotSet(), new SlotSet()];

const unite = (into: SlotSet, sets: SlotSet[], within?: SlotSet) =>
  sets.reduce((all, set) => all.addAll(set, within), into.clear());

function siftInto(result: SlotSet, [first = [], ...rest]: Sieve) {
  unite(result, first);
  for (const sets of rest) result.keepOnly(sets.length === 1 ? sets[0]! : unite(held, sets, result));
  return result;
}

/** The slots that get through any sieve. The set holds until the next call. */
export const sift = ([first = [], ...rest]: Sieve[]) =>
  rest.reduce((all, sieve) => all.addAll(siftInto(left, sieve)), siftInto(sifted, first));
