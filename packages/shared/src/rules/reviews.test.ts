import { expect, test } from 'vitest';
import { instantInIndia } from './dates';
import { doubtsAbout, reviewProblem, stayLength } from './reviews';

const STAY = {
  status: 'Completed',
  checkIn: '2027-03-01',
  checkOut: '2027-04-01',
  closedAt: instantInIndia('2027-04-01'),
  addedByOwner: false,
  acceptedAt: null,
} as const;

test.each([
  { name: 'a completed stay', stay: {}, can: true },
  { name: 'a stay under way', stay: { status: 'Confirmed' as const }, can: false },
  {
    name: 'no nights, closed on check-in day',
    stay: { checkOut: '2027-03-01', closedAt: instantInIndia('2027-03-01', 23) },
    can: false,
  },
  {
    name: 'no nights, closed after midnight',
    stay: { checkOut: '2027-03-01', closedAt: instantInIndia('2027-03-02') },
    can: true,
  },
  {
    name: 'added, 30 nights after accepting',
    stay: { addedByOwner: true, acceptedAt: instantInIndia('2027-03-02') },
    can: true,
  },
  {
    name: 'added, 29 nights after accepting',
    stay: { addedByOwner: true, acceptedAt: instantInIndia('2027-03-03') },
    can: false,
  },
])('can be reviewed: $name: $can', ({ stay, can }) => {
  expect(reviewProblem({ ...STAY, ...stay }) === null).toBe(can);
});

test.each([
  ['2027-03-01', 'Stay closed early'],
  ['2027-03-02', 'Stayed 1 night'],
  ['2027-03-31', 'Stayed 30 nights'],
  ['2027-10-15', 'Stayed 7 months'],
])('1 March to %s reads "%s"', (checkOut, words) => {
  expect(stayLength('2027-03-01', checkOut)).toBe(words);
});

test('doubts name what makes a stay cheap to stage', () => {
  expect(doubtsAbout(STAY, '2027-03-18', '2027-04-01')).toEqual([]);
  expect(
    doubtsAbout({ ...STAY, checkOut: '2027-03-02', addedByOwner: true }, '2027-03-19', '2027-04-01'),
  ).toEqual(['newAccount', 'oneNight', 'ownerAdded']);
});
