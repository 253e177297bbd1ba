import { expect, test } from 'vitest';
import { mergeAmenities } from './amenities';

test.each([
  { typed: ['wifi', 'ac', 'Gym', 'gym'], merged: ['Wi-Fi', 'AC', 'Gym'] },
  { typed: ['Wi-Fi', 'WI FI', 'A/C', 'a.c.', 'air-conditioning'], merged: ['Wi-Fi', 'AC'] },
  { typed: ['power back-up', 'House keeping', 'elevator'], merged: ['Power backup', 'Housekeeping', 'Lift'] },
  { typed: ['Non-AC', 'TV room', 'छत', 'छत'], merged: ['Non-AC', 'TV room', 'छत'] },
])('$typed becomes $merged', ({ typed, merged }) => {
  expect(mergeAmenities(typed)).toEqual(merged);
});
