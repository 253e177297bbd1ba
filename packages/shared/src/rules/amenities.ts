import { AMENITIES } from '../schemas/kinds';
import { searchKey } from './searchText';

const keyOf = (amenity: string) => searchKey(amenity).replaceAll('/', '');

const OTHER_NAMES: Partial<Record<(typeof AMENITIES)[number], string[]>> = {
  AC: ['Air conditioner', 'Air conditioning'],
  Fridge: ['Refrigerator'],
  Lift: ['Elevator'],
  TV: ['Television'],
};

const STANDARD_BY_KEY = new Map(
  AMENITIES.flatMap((standard) =>
    [standard, ...(OTHER_NAMES[standard] ?? [])].map((name) => [keyOf(name), standard] as const),
  ),
);

/** Lists each amenity once, under its standard name if it has one, since search matches only those. */
export function mergeAmenities(typed: string[]) {
  const merged = new Map<string, string>();
  for (const amenity of typed) {
    const name = STANDARD_BY_KEY.get(keyOf(amenity)) ?? amenity;
    if (!merged.has(keyOf(name))) merged.set(keyOf(name), name);
  }
  return [...merged.values()];
}
