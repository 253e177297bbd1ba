import { expect, test } from 'vitest';
import { seededRandom } from '../../../sample/random';
import { sift } from './sift';
import { SlotSet } from './SlotSet';

const SLOTS = Array.from({ length: 700 }, (_, slot) => slot);

test('in 100 seeded rounds, sifting sets of any range agrees with a plain filter', () => {
  const random = seededRandom('sift');
  const several = <Item>(least: number, make: () => Item) =>
    Array.from({ length: random.between(least, 3) }, make);
  const someSlots = () =>
    SLOTS.slice(random.between(0, 400), random.between(200, 700)).filter(() => random.chance(0.7));

  for (let round = 0; round < 100; round++) {
    const sieves = several(0, () => several(1, () => several(0, someSlots)));
    const expected = SLOTS.filter((slot) =>
      sieves.some((sieve) => sieve.every((sets) => sets.some((set) => set.includes(slot)))),
    );

    const found = sift(sieves.map((sieve) => sieve.map((sets) => sets.map((set) => new SlotSet(set)))));

    expect(found.list()).toEqual(expected);
    expect(SLOTS.filter((slot) => found.has(slot))).toEqual(expected);
  }
});
