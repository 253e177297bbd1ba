import { expect, test } from 'vitest';
import { distanceKm, formatDistance } from './distance';

test('Pune is about 120 km from Mumbai', () => {
  expect(distanceKm({ lat: 18.51957, lng: 73.85535 }, { lat: 19.07283, lng: 72.88261 })).toBeCloseTo(
    119.5,
    0,
  );
});

test.each([
  [0.234, '230 m'],
  [0.998, '1.0 km'],
  [2.44, '2.4 km'],
  [9.97, '10 km'],
  [119.5, '120 km'],
])('%s km reads %s', (km, text) => {
  expect(formatDistance(km)).toBe(text);
});
