import { CITIES } from '@pg-booking/shared/places/cities';
import { localitiesOf } from '@pg-booking/shared/places/localities';
import { groupBy } from '@pg-booking/shared/rules/bedsFree';
import { searchKey, wordsOf } from '@pg-booking/shared/rules/searchText';
import { distance } from 'fastest-levenshtein';

const LETTERS_PER_SLIP = 4;
const MOST_WORDS_IN_A_NAME = 4;

const PLACES = CITIES.flatMap(({ id: city, name, aliases }) => [
  ...[name, ...aliases].map((spelling) => ({
    kind: 'city' as const,
    label: name,
    city,
    key: searchKey(spelling),
  })),
  ...localitiesOf(city).map(({ name: label }) => ({
    kind: 'locality' as const,
    label,
    city,
    key: searchKey(label),
  })),
]);
const PLACES_BY_KEY = groupBy(PLACES, ({ key }) => key);

/** The place that takes the fewest changed letters to reach, unless `key` already spells part of it. */
function nearSpelling(key: string, city: string | undefined) {
  let nearest = null;
  let slips = Math.ceil(key.length / LETTERS_PER_SLIP) + 1;
  for (const place of PLACES) {
    const isElsewhere = city && place.kind === 'locality' && place.city !== city;
    if (isElsewhere || Math.abs(place.key.length - key.length) >= slips) continue;
    const apart = distance(place.key, key);
    if (apart < slips) [nearest, slips] = [place, apart];
  }
  return nearest?.key.includes(key) ? null : nearest;
}

/** The place that some of the words name, as in "ladies pg kothrud". A locality comes before its city. */
function namedPlace(text: string, chosenCity: string | undefined) {
  const words = wordsOf(text).map(searchKey);
  const named = words
    .flatMap((_, from) =>
      words
        .slice(from, from + MOST_WORDS_IN_A_NAME)
        .map((__, more) => words.slice(from, from + more + 1).join('')),
    )
    .sort((a, b) => b.length - a.length)
    .flatMap((key) => PLACES_BY_KEY.get(key) ?? []);
  const localities = named.filter(({ kind }) => kind === 'locality');
  const city = named.find(({ kind }) => kind === 'city');
  const nearby = localities.find((place) => place.city === (city?.city ?? chosenCity));
  return nearby ?? city ?? localities[0];
}

/** The place most likely meant by text that finds nothing, unless that would be the same search again. */
export function meantPlace(text: string, city: string | undefined) {
  const key = searchKey(text);
  const named = namedPlace(text, city);
  const isSameSearch = named?.key === key && named.city === (city ?? named.city);
  return nearSpelling(key, city) ?? (named && !isSameSearch ? named : null);
}
