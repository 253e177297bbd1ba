import { expect, test } from 'vitest';
import { ANY_RENT, moveThumb, rentLimits } from './rentSlider';

test.each([
  ['snaps to ₹500', 'high', 10_240, { low: 5000, high: 10_000 }],
  ['stops above the low thumb', 'high', 100, { low: 5000, high: 5500 }],
  ['stops below the high thumb', 'low', 90_000, { low: 19_500, high: 20_000 }],
  ['stops at the top', 'high', 400_000, { low: 5000, high: 100_000 }],
  ['stops at ₹0', 'low', -500, { low: 0, high: 20_000 }],
] as const)('a thumb %s', (_, thumb, rent, expected) => {
  expect(moveThumb({ low: 5000, high: 20_000 }, thumb, rent)).toEqual(expected);
});

test('the whole track sets no limit', () => {
  expect(rentLimits(ANY_RENT)).toEqual({ rentMin: undefined, rentMax: undefined });
});
