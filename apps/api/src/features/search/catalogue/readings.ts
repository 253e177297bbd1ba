import { citiesMatching, searchKey, twoPartKeys, withoutLeadIn } from '@pg-booking/shared/rules/searchText';

/** One way for a PG to match: its name or locality holds every key, and it lies in one of the cities. */
export interface Reading {
  keys: string[];
  cities?: string[];
}

const idsMatching = (key: string) => citiesMatching(key).map(({ id }) => id);

function readingsOfText(q: string): Reading[] {
  const whole = searchKey(q);
  return [
    { keys: [whole] },
    { keys: [], cities: idsMatching(whole) },
    ...twoPartKeys(q).flatMap(([first, second]) => [
      { keys: [first, second] },
      { keys: [first], cities: idsMatching(second) },
      { keys: [second], cities: idsMatching(first) },
    ]),
  ];
}

/** Every way to read a search, kept to the chosen city if there is one. */
export function readingsOf(q: string | undefined, city: string | undefined): Reading[] {
  const readings = (q === undefined ? [{ keys: [] }] : readingsOfText(withoutLeadIn(q)))
    .map(({ keys, cities }: Reading) => ({
      keys,
      cities: city === undefined ? cities : (cities ?? [city]).filter((id) => id === city),
    }))
    .filter(({ cities }) => cities?.length !== 0);
  const wholeCity = city === undefined ? undefined : readings.find(({ keys }) => keys.length === 0);
  return wholeCity ? [wholeCity] : readings;
}
