import { localitiesOf } from '@pg-booking/shared/places/localities';
import { searchRoutes } from '@pg-booking/shared/schemas/search';
import { endpoint } from '../../http/endpoint';
import { cityOverview, listCities } from './cities';
import { pinsIn, searchPgs } from './results';
import { suggest } from './suggestions';

export const searchEndpoints = [
  endpoint(searchRoutes.searchPgs, (ctx, { query }) => searchPgs(ctx, query)),
  endpoint(searchRoutes.listPins, (ctx, { query }) => pinsIn(ctx, query)),
  endpoint(searchRoutes.suggest, (ctx, { query }) => suggest(ctx, query)),
  endpoint(searchRoutes.listCities, listCities),
  endpoint(searchRoutes.cityOverview, (ctx, { params }) => cityOverview(ctx, params.city)),
  endpoint(searchRoutes.listLocalities, async (_, { query }) => ({
    items: localitiesOf(query.city),
    nextCursor: null,
  })),
];
