import type { PgPin } from '@pg-booking/shared/schemas/search';
import { clustersIn } from '@/components/map/clusters';

// 300 PGs on a grid of 15 rows and 20 columns, a hundredth of a degree apart.
const PINS = Array.from({ length: 300 }, (_, at) => ({
  id: String(at),
  lat: 18.4 + Math.floor(at / 20) / 100,
  lng: 73.7 + (at % 20) / 100,
})) as PgPin[];

test('of 300 PGs, only the 40 in view get pins', () => {
  const clusters = clustersIn(PINS, { south: 18.395, north: 18.495, west: 73.695, east: 73.735 });
  expect(clusters.map(({ pgs }) => pgs.length)).toEqual(Array(40).fill(1));
});

test('seen from further away they merge, and each is counted once', () => {
  const clusters = clustersIn(PINS, { south: 18.2, north: 18.8, west: 73.5, east: 74.1 });
  expect(clusters.length).toBeLessThan(20);
  expect(clusters.flatMap(({ pgs }) => pgs.map(({ id }) => Number(id))).sort((a, b) => a - b)).toEqual(
    PINS.map((_, at) => at),
  );
});
