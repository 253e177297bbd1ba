import { z } from 'zod';
import { route } from '../contract';
import { cityById } from '../places/cities';
import { isSearchable, MAX_SEARCH_LENGTH, MIN_SEARCH_LENGTH } from '../rules/searchText';
import { idField, pageOf, pageQuery, queryFlag, queryNumber, rupeesField, sharingField } from './fields';
import { AMENITIES, category, gender, stayType } from './kinds';

export const MAX_SAVED_PGS = 50;
export const MAX_PINS = 500;

const cityQuery = z.string().refine((id) => cityById(id) !== undefined, 'Choose a city from the list.');
const latitude = queryNumber(z.number().min(-90, 'Not a latitude.').max(90, 'Not a latitude.'));
const longitude = queryNumber(z.number().min(-180, 'Not a longitude.').max(180, 'Not a longitude.'));

const searchText = z
  .string()
  .trim()
  .max(MAX_SEARCH_LENGTH, { error: `Search for at most ${MAX_SEARCH_LENGTH} characters.`, abort: true })
  .refine(isSearchable, `Type at least ${MIN_SEARCH_LENGTH} characters to search.`);

const commaList = <Items extends z.ZodType<unknown, string[]>>(items: Items) =>
  z
    .string()
    .transform((text) => text.split(','))
    .pipe(items);

const criteria = z.object({
  q: searchText.optional(),
  city: cityQuery.optional(),
  gender: gender.optional(),
  duration: stayType.optional(),
  category: category.optional(),
  rentMin: queryNumber(rupeesField('The lowest rent', 0)).optional(),
  rentMax: queryNumber(rupeesField('The highest rent', 0)).optional(),
  sharing: queryNumber(sharingField).optional(),
  amenities: commaList(z.array(z.enum(AMENITIES)).max(AMENITIES.length)).optional(),
  hasBeds: queryFlag.optional(),
  ids: commaList(z.array(idField).max(MAX_SAVED_PGS)).optional(),
});
export type Criteria = z.output<typeof criteria>;

export const searchOrder = z.enum(['nearest', 'rating', 'best']);
export type SearchOrder = z.infer<typeof searchOrder>;

const searchQuery = criteria
  .extend({ ...pageQuery.shape, lat: latitude.optional(), lng: longitude.optional() })
  .extend({ sort: searchOrder.optional() })
  .refine(({ rentMin = 0, rentMax = Infinity }) => rentMin <= rentMax, {
    path: ['rentMax'],
    error: 'The highest rent cannot be below the lowest.',
  })
  .refine(({ lat, lng }) => (lat === undefined) === (lng === undefined), {
    path: ['lng'],
    error: 'Send lat and lng together.',
  })
  .refine(({ sort, lat }) => sort !== 'nearest' || lat !== undefined, {
    path: ['sort'],
    error: 'Sorting by distance needs lat and lng.',
  });
export type SearchQuery = z.output<typeof searchQuery>;

const pinsQuery = criteria
  .extend({ north: latitude, south: latitude, east: longitude, west: longitude })
  .refine(({ north, south, east, west }) => south <= north && west <= east, {
    path: ['north'],
    error: 'The area’s corners are the wrong way round.',
  });
export type PinsQuery = z.output<typeof pinsQuery>;

const pgPin = z.object({
  id: z.string(),
  name: z.string(),
  locality: z.string(),
  lat: z.number(),
  lng: z.number(),
  /** The lowest price that the filters match, for a bed by `priceUnit`. */
  lowestPrice: z.number(),
  priceUnit: stayType,
});
export type PgPin = z.infer<typeof pgPin>;

const pgCard = pgPin.extend({
  city: z.string(),
  gender,
  category,
  /** Tonight, or under `duration=month` on every night from today. Under `sharing`, of that type alone. */
  bedsFree: z.number(),
  ratingAvg: z.number(),
  ratingCount: z.number(),
  thumbnailUrl: z.string().nullable(),
  isSample: z.boolean(),
});
export type PgSummary = z.infer<typeof pgCard>;

const suggestion = z.object({
  kind: z.enum(['city', 'locality', 'pg']),
  label: z.string(),
  city: z.string(),
  pgId: z.string().optional(),
});
export type Suggestion = z.infer<typeof suggestion>;

export const searchRoutes = {
  searchPgs: route({
    method: 'GET',
    path: '/pgs',
    summary: 'Live PGs, nearest first when a position is sent and otherwise by rating',
    access: 'public',
    query: searchQuery,
    reply: pageOf(pgCard),
  }),
  listPins: route({
    method: 'GET',
    path: '/search/pins',
    summary: `The live PGs in an area of the map: at most the ${MAX_PINS} nearest to its middle`,
    access: 'public',
    query: pinsQuery,
    reply: z.object({ items: z.array(pgPin), hasMore: z.boolean() }),
  }),
  suggest: route({
    method: 'GET',
    path: '/search/suggestions',
    summary: 'Cities, localities and PGs for what was typed, or else the nearest spelling of a place',
    access: 'public',
    query: z.object({ q: searchText, city: cityQuery.optional() }),
    reply: z.object({ items: z.array(suggestion), nearSpelling: suggestion.nullable() }),
  }),
  listCities: route({
    method: 'GET',
    path: '/cities',
    summary: 'Every city, with its count of live PGs',
    access: 'public',
    reply: pageOf(z.object({ id: z.string(), name: z.string(), pgCount: z.number() })),
  }),
  cityOverview: route({
    method: 'GET',
    path: '/cities/:city',
    summary: 'A city’s busiest localities and median monthly rents, from its live PGs',
    access: 'public',
    reply: z.object({
      pgCount: z.number(),
      localities: z.array(z.object({ name: z.string(), pgCount: z.number() })),
      medianRents: z.array(z.object({ sharing: z.number(), rent: z.number() })),
    }),
  }),
  listLocalities: route({
    method: 'GET',
    path: '/localities',
    summary: 'The known localities of a city, well-known PG areas first',
    access: 'public',
    query: z.object({ city: cityQuery }),
    reply: pageOf(z.object({ name: z.string(), lat: z.number().optional(), lng: z.number().optional() })),
  }),
};
