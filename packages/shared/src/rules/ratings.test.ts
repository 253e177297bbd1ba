import { expect, test } from 'vitest';
import { figuresOf, replaceInTally, tallyOfPerson, type Scores } from './ratings';

const review = (stars: number, more: Partial<Scores> = {}): Scores => ({
  stars,
  food: null,
  cleanliness: null,
  safety: null,
  helpfulness: null,
  depositReturned: null,
  ...more,
});

const figuresFrom = (people: Scores[][]) =>
  figuresOf(people.reduce((whole, own) => replaceInTally(whole, {}, tallyOfPerson(own)), {}));

const strangers = (stars: number[]) => stars.map((given) => [review(given)]);

test.each([
  { stars: [], ratingAvg: 0 },
  { stars: [4, 5], ratingAvg: 4.5 },
  { stars: [4, 4, 5], ratingAvg: 4.3 },
  { stars: [4, 4, 4, 5], ratingAvg: 4.3 },
])('$stars average $ratingAvg', ({ stars, ratingAvg }) => {
  expect(figuresFrom(strangers(stars))).toMatchObject({ ratingAvg, ratingCount: stars.length });
});

test('one 5-star vote does not outrank forty that average 4.7', () => {
  expect(figuresFrom(strangers([5])).bestScore).toBe(3.75);
  expect(figuresFrom(strangers([...Array(28).fill(5), ...Array(12).fill(4)])).bestScore).toBeCloseTo(4.57);
});

test("a person's repeat stays are one vote, their latest", () => {
  expect(figuresFrom([[review(1), review(5), review(5)]])).toMatchObject({ ratingCount: 3, bestScore: 3.75 });
});

test('part scores and deposit answers show from three answers up', () => {
  const two = [
    [review(4, { food: 2, safety: 5, depositReturned: true })],
    [review(4, { food: 3, safety: 5, depositReturned: false })],
  ];
  expect(figuresFrom(two)).toMatchObject({ parts: [], deposit: null });
  expect(figuresFrom([...two, [review(4, { food: 3, depositReturned: true })]])).toMatchObject({
    parts: [{ part: 'food', average: 2.7, answers: 3 }],
    deposit: { returned: 2, answers: 3 },
  });
});
