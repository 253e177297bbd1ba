import { CITIES } from '@pg-booking/shared/places/cities';
import { distanceKm, type Point } from '@pg-booking/shared/rules/distance';
import { useCityLocalitiesQuery } from '@/store/searchApi';

/** The cities, and the known localities of the one nearest to `point`, for labelling a map. */
export function usePlaceNames(point: Point) {
  const nearest = CITIES.reduce((best, city) =>
    distanceKm(point, city) < distanceKm(point, best) ? city : best,
  );
  const { data } = useCityLocalitiesQuery(
    { query: { city: nearest.id } },
    { refetchOnMountOrArgChange: false },
  );
  const localities = data?.items.flatMap(({ name, lat, lng }) => (lat && lng ? [{ name, lat, lng }] : []));
  return [...CITIES, ...(localities ?? [])];
}
