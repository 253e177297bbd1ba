import type { Point } from '@pg-booking/shared/rules/distance';
import type { Criteria, PgSummary, PinsQuery } from '@pg-booking/shared/schemas/search';
import type { Context } from '../../context';
import { prepared } from '../../db/prepared';
import { filterSql, type Bind } from './filters';
import { gramsToFind, spotOf } from './indexKeys';
import { readingsOf, type Reading } from './readings';

/** How many PGs are tried in order for common text, before its index is asked for every match. */
const FIRST_TRIED = 300;

export type Order =
  | { by: 'rating' | 'best' }
  | { by: 'nearest'; from: Point }
  | { by: 'middle'; of: Pick<PinsQuery, 'north' | 'south' | 'east' | 'west'> };

export interface Selection {
  order: Order;
  /** The sort key and id of the last row already sent. */
  after?: [number, string];
  /** Written into the SQL, because the planner guesses badly at a limit that is a parameter. */
  rows: number;
}

export type Found = Omit<PgSummary, 'thumbnailUrl'> & { photoUrl: string | null; sortKey: number };

function orderSql(order: Order, bind: Bind) {
  if (order.by === 'nearest') return { key: `(spot <-> ${bind(spotOf(order.from))}::cube)`, rising: true };
  if (order.by !== 'middle')
    return { key: order.by === 'best' ? 'best_score' : 'rating_rank', rising: false };
  const { north, south, east, west } = order.of;
  const box = `box(point(${bind(west)}, ${bind(south)}), point(${bind(east)}, ${bind(north)}))`;
  return { key: `(point(lng, lat) <-> center(${box}))`, rising: true, within: `point(lng, lat) <@ ${box}` };
}

/** Chooses and fills a page of cards in one statement, which reads `listings` alone. */
export function findListings(ctx: Context, criteria: Criteria, { order, after, rows }: Selection) {
  const values: unknown[] = [];
  const bind: Bind = (value) => `$${values.push(value)}`;
  const { columns, conditions } = filterSql(criteria, ctx.today, bind);
  const { key, rising, within } = orderSql(order, bind);
  if (within) conditions.push(within);
  if (after)
    conditions.push(
      `(${key}, id) ${rising ? '>' : '<'} (${bind(after[0])}::float8, ${bind(after[1])}::uuid)`,
    );

  // A distance index cannot break ties by id, so ties are all taken here and cut by the outer sort.
  const firstRows = (count: number, by: string) =>
    rising
      ? `ORDER BY ${by} FETCH FIRST ${count} ROWS WITH TIES`
      : `ORDER BY ${by} DESC, id DESC LIMIT ${count}`;
  const where = (tests: string[]) => (tests.length > 0 ? `WHERE ${tests.join(' AND ')}` : '');
  const cards = (tests: string[], by = key) =>
    `SELECT ${columns}, ${by} AS sort_key FROM listings ${where(tests)} ${firstRows(rows, by)}`;

  function matching(keys: string[], tests: string[]) {
    if (keys.length === 0) return cards(tests);
    const holdsText = keys.map((text) => `strpos(search_text, ${bind(text)}) > 0`);
    const tried = `SELECT *, ${key} AS sort_key FROM listings ${where(tests)} ${firstRows(FIRST_TRIED, key)}`;
    const tooFew = `(SELECT count(*) FROM early) < ${rows}`;
    const indexed = `grams @> ${bind(keys.flatMap(gramsToFind))}`;
    // `+ 0` keeps the planner from walking the order's index through the whole country for rare text.
    return `WITH early AS (
        SELECT ${columns}, sort_key FROM (${tried}) tried ${where(holdsText)} ${firstRows(rows, 'sort_key')})
      SELECT * FROM early WHERE NOT ${tooFew}
      UNION ALL SELECT * FROM (${cards([indexed, ...holdsText, ...tests], `${key} + 0`)}) late WHERE ${tooFew}`;
  }

  function readingSql({ keys, cities }: Reading) {
    if (!cities) return matching(keys, conditions);
    if (cities.length === 1) return matching(keys, [`city = ${bind(cities[0])}`, ...conditions]);
    return `SELECT found.* FROM unnest(${bind(cities)}::text[]) named_city,
      LATERAL (${matching(keys, ['city = named_city', ...conditions])}) found`;
  }

  const readings = readingsOf(criteria.q, criteria.city).map((reading) => `(${readingSql(reading)})`);
  const direction = rising ? 'ASC' : 'DESC';
  const text = `SELECT * FROM (${readings.join(' UNION ')}) page
    ORDER BY sort_key ${direction}, id ${direction} LIMIT ${rows}`;
  return prepared<unknown[], Found>(text)(ctx.db, ...values);
}
