import { pagedQuery, query } from '@pg-booking/client';
import { searchRoutes } from '@pg-booking/shared/schemas/search';
import { api } from './api';

export const {
  useSearchPgsInfiniteQuery,
  usePgCardsQuery,
  useMapPinsQuery,
  useSuggestionsQuery,
  useCitiesQuery,
  useCityOverviewQuery,
  useCityLocalitiesQuery,
} = api.injectEndpoints({
  endpoints: (build) => ({
    searchPgs: pagedQuery(build, searchRoutes.searchPgs, ['Search', 'Beds', 'Review']),
    pgCards: query(build, searchRoutes.searchPgs, ['Search', 'Beds', 'Review']),
    mapPins: query(build, searchRoutes.listPins, ['Search']),
    suggestions: query(build, searchRoutes.suggest, ['Search']),
    cities: query(build, searchRoutes.listCities, ['Search']),
    cityOverview: query(build, searchRoutes.cityOverview, ['Search']),
    cityLocalities: query(build, searchRoutes.listLocalities),
  }),
});
