import { expect, test } from 'vitest';
import { citiesMatching, isSearchable, searchKey, twoPartKeys } from './searchText';

test.each([
  ['J P Nagar ', 'JP Nagar'],
  ['Mother’s Nest', "mother's nest"],
  ['Co-Live St. Mary', 'colive st mary'],
])('%s is searched as %s is', (typed, written) => {
  expect(searchKey(typed)).toBe(searchKey(written));
});

test.each([
  ['a', false],
  [' a. - ', false],
  ['😀', false],
  ['j p', true],
  ['%%', true],
])('"%s" is long enough: %s', (text, expected) => {
  expect(isSearchable(text)).toBe(expected);
});

test.each([
  ['Bangalore', 'bengaluru'],
  ['gurgaon', 'gurugram'],
  ['मुंबई', 'mumbai'],
  ['mumbai', 'mumbai'],
])('%s names %s first', (text, id) => {
  expect(citiesMatching(text)[0]?.id).toBe(id);
});

test('initials are never a part of their own', () => {
  expect(twoPartKeys('J P Nagar, Bangalore')).toEqual([['jpnagar', 'bangalore']]);
});
