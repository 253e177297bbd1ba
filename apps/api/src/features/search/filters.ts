import type { Day } from '@pg-booking/shared/rules/dates';
import type { Criteria } from '@pg-booking/shared/schemas/search';
import { COUNTS_PER_DAY } from './bedTimeline';

/** Adds a parameter to the statement and gives its `$n`. */
export type Bind = (value: unknown) => string;

const PRICES = {
  month: { list: 'rents', min: 'min_rent', max: 'max_rent' },
  day: { list: 'day_rates', min: 'min_day_rate', max: 'max_day_rate' },
};

/** The SQL for a card's price and its unit, and the conditions under which a PG has such a price. */
function priceSql({ duration, rentMin = 0, rentMax, sharing }: Criteria, bind: Bind) {
  const unit = duration ?? (rentMin > 0 || rentMax !== undefined ? 'month' : undefined);
  // With no unit asked for, a PG that takes only day stays shows its day rate.
  const { list, min, max } = unit
    ? PRICES[unit]
    : {
        list: 'CASE WHEN min_rent IS NULL THEN day_rates ELSE rents END',
        min: 'coalesce(min_rent, min_day_rate)',
        max: '',
      };
  const priceUnit = unit ? `'${unit}'::text` : `CASE WHEN min_rent IS NULL THEN 'day' ELSE 'month' END`;

  const conditions = unit ? [`${min} IS NOT NULL`] : [];
  const room = ['price > 0'];
  if (rentMax !== undefined) {
    const highest = bind(rentMax);
    conditions.push(`${min} <= ${highest}`);
    room.push(`price <= ${highest}`);
  }
  if (rentMin > 0) {
    const lowest = bind(rentMin);
    conditions.push(`${max} >= ${lowest}`);
    room.push(`price >= ${lowest}`);
  }
  if (sharing !== undefined) room.push(`sharing = ${bind(sharing)}`);
  if (rentMin === 0 && sharing === undefined) return { lowestPrice: min, priceUnit, conditions };

  const lowestPrice = `(SELECT min(price) FROM unnest(${list}, sharings) room(price, sharing) WHERE ${room.join(' AND ')})`;
  return { lowestPrice, priceUnit, conditions: [...conditions, `${lowestPrice} IS NOT NULL`] };
}

function bedsFreeSql({ duration, sharing = 0 }: Criteria, today: Day, bind: Bind) {
  const counts = duration === 'month' ? 'free_from_then' : 'free_that_night';
  return `${counts}[(width_bucket(${bind(today)}::date, bed_days) - 1) * ${COUNTS_PER_DAY} + ${bind(sharing)} + 1]`;
}

/** Everything but the text and the city: a card's columns and the conditions on `listings`. */
export function filterSql(criteria: Criteria, today: Day, bind: Bind) {
  const { gender, category, amenities, hasBeds, ids } = criteria;
  const { lowestPrice, priceUnit, conditions } = priceSql(criteria, bind);
  const bedsFree = bedsFreeSql(criteria, today, bind);
  if (gender) conditions.push(`gender = ${bind(gender)}`);
  if (category) conditions.push(`category = ${bind(category)}`);
  if (amenities) conditions.push(`amenities @> ${bind(amenities)}`);
  if (ids) conditions.push(`id = ANY(${bind(ids)})`);
  if (hasBeds) conditions.push(`${bedsFree} > 0`);

  const columns = `id, name, city, locality, lat, lng, gender, category, rating_avg, rating_count, photo_url, is_sample,
    ${lowestPrice} AS lowest_price, ${priceUnit} AS price_unit, ${bedsFree} AS beds_free`;
  return { columns, conditions };
}
