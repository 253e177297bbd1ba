import type { Point } from '@pg-booking/shared/rules/distance';
import { isSearchable, searchKey } from '@pg-booking/shared/rules/searchText';
import { skipToken } from '@reduxjs/toolkit/query';
import { useSettled } from '@/hooks/useSettled';
import { useCityLocalitiesQuery, usePgCardsQuery } from '@/store/searchApi';

const SUGGESTIONS = 5;

/** Names to suggest for what has been typed, and roughly where that locality is, if anything says. */
export function useLocality(city: string, typed: string) {
  const key = searchKey(typed);
  const known = useCityLocalitiesQuery(city ? { query: { city } } : skipToken).currentData?.items ?? [];
  const chosen = known.find(({ name }) => searchKey(name) === key);
  const listedPoint = chosen?.lat && chosen.lng ? { lat: chosen.lat, lng: chosen.lng } : undefined;

  // Many localities are known by name alone, but a PG already listed in one shows where it is.
  const q = useSettled(typed.trim());
  const neighbours = usePgCardsQuery(
    city && !listedPoint && isSearchable(q) ? { query: { city, q } } : skipToken,
  );
  const point: Point | undefined =
    listedPoint ?? neighbours.currentData?.items.find(({ locality }) => searchKey(locality) === key);

  const matches = chosen ? [] : known.filter(({ name }) => searchKey(name).includes(key));
  return { point, suggestions: matches.slice(0, SUGGESTIONS).map(({ name }) => name) };
}
