import { CITIES, type City } from '../places/cities';

export const MIN_SEARCH_LENGTH = 2;
export const MAX_SEARCH_LENGTH = 100;
const MIN_PART_LENGTH = 3;
const MAX_SPLITS = 3;

/** The form in which text is compared: "J. P. Nagar" and "jp nagar" both become "jpnagar". */
export const searchKey = (text: string) =>
  text
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[\s.,'‘’ʼ\-‐–—]/g, '');

const lengthOf = (key: string) => Array.from(key).length;

export const isSearchable = (text: string) => lengthOf(searchKey(text)) >= MIN_SEARCH_LENGTH;

/** "PG in Kothrud" asks for Kothrud. */
export function withoutLeadIn(text: string) {
  const rest = text.replace(/^\s*(pg|hostel)s?\s+(in|near|at)\s/i, '');
  return isSearchable(rest) ? rest : text;
}

export const wordsOf = (text: string) => text.split(/[\s,]+/).filter(Boolean);

// A space comes before each of a city's keys, and no key holds one.
const CITY_KEYS = CITIES.map((city) => ({
  city,
  keys: ['', city.name, ...city.aliases].map(searchKey).join(' '),
}));

/** The cities whose name or alias holds `text`, those that start with it first. */
export function citiesMatching(text: string): City[] {
  const key = searchKey(text);
  const holding = CITY_KEYS.filter(({ keys }) => keys.includes(key));
  const starts = ({ keys }: { keys: string }) => Number(keys.includes(` ${key}`));
  return holding.sort((a, b) => starts(b) - starts(a)).map(({ city }) => city);
}

/** The ways to read `text` as two parts, such as an area and its city. Cuts near the end come first. */
export function twoPartKeys(text: string) {
  const words = wordsOf(text);
  return words
    .map((_, cut) => [searchKey(words.slice(0, cut).join('')), searchKey(words.slice(cut).join(''))] as const)
    .filter((parts) => parts.every((part) => lengthOf(part) >= MIN_PART_LENGTH))
    .reverse()
    .slice(0, MAX_SPLITS);
}
