import { expect, test } from 'vitest';
import type { PgDetail } from '../schemas/pgs';
import { comparisonOf } from './comparison';

const sharingType = (sharing: number, rent: number) => ({
  sharing,
  bedsFree: 2,
  bedsFreeMonthly: 1,
  monthTiers: [{ rate: rent + 2000 }, { rate: rent }],
  dayTiers: [{ rate: 600 }],
});

const pgWith = (fields: object) =>
  ({
    gender: 'women',
    allowsDay: true,
    allowsMonth: true,
    deposit: 0,
    noticeDays: 30,
    ratingCount: 0,
    amenities: [],
    menu: [],
    today: '2027-03-01',
    lat: 18.5,
    lng: 73.8,
    ...fields,
  }) as unknown as PgDetail;

const PGS = [
  pgWith({ sharingTypes: [sharingType(2, 7000)], deposit: 14_000, amenities: ['CCTV'], lat: 18.6 }),
  pgWith({
    sharingTypes: [sharingType(1, 12_000), sharingType(2, 8000)],
    allowsDay: false,
    ratingAvg: 4,
    ratingCount: 3,
    menu: [{ weekday: 1, meal: 'lunch', items: 'Rajma' }],
  }),
];

const cellsOf = (label: string, origin: Parameters<typeof comparisonOf>[1] = null) =>
  comparisonOf(PGS, origin)
    .flatMap(({ rows }) => rows)
    .find((row) => row.label === label)
    ?.cells.map(({ text, mark }) => (mark === 'best' ? `${text} (best)` : text));

test.each([
  ['2-sharing, a month', ['₹7,000 (best)', '₹8,000']],
  ['To move in: lowest rent and deposit', ['₹21,000', '₹8,000 (best)']],
  ['Single, a month', ['Not offered', '₹12,000']],
  ['Day stay, a night', ['₹600', 'Not offered']],
  ['Beds free', ['2', '2']],
  ['Rating', ['New', '4.0 (3)']],
  ['Lunch', ['Not served', 'Rajma']],
  ['CCTV', ['Yes', 'No']],
  ['Food in the rent', ['No', 'No']],
  ['Dinner', undefined],
  ['AC', undefined],
  ['Distance from you', undefined],
])('compares %s', (label, cells) => {
  expect(cellsOf(label)).toEqual(cells);
});

test('distances say what they are measured from', () => {
  const origin = { point: { lat: 18.49, lng: 73.8 }, name: 'your pin' };
  expect(cellsOf('Distance from your pin', origin)).toEqual(['12 km', '1.1 km (best)']);
});
