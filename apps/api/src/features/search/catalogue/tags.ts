import { AMENITIES, stayType, type StayType } from '@pg-booking/shared/schemas/kinds';
import { MAX_RUPEES } from '@pg-booking/shared/rules/money';
import type { Criteria } from '@pg-booking/shared/schemas/search';
import { askedUnit, eachPrice } from '../offers';
import type { Listing } from '../tables';

/** The name of a set of PGs. Sets only narrow a search down: each PG found is still checked. */
export type Tag = string | number;

const ANY_SHARING = 0;
const PRICE_BAND_RATIO = 1.5;

export const LISTED: Tag = 'listed';

const bandOf = (price: number) => Math.floor(Math.log(Math.max(1, price)) / Math.log(PRICE_BAND_RATIO));
const roomTag = (unit: StayType, sharing: number) => `${unit} ${sharing}`;

/** One for each pair of neighbouring characters. All scripts share 1,024 tags, and no two pairs of a to z collide. */
export function textTags(key: string) {
  const tags: Tag[] = [];
  for (let at = 1; at < key.length; at++)
    tags.push((key.charCodeAt(at - 1) % 32) * 32 + (key.charCodeAt(at) % 32));
  return tags;
}

export function tagsOf({ card, amenities, prices }: Listing, keys: string[]) {
  const tags = [LISTED, card.city, card.gender, card.category, ...keys.flatMap(textTags)];
  tags.push(...AMENITIES.filter((amenity) => amenities.includes(amenity)));
  for (const unit of stayType.options) {
    eachPrice(prices, unit, (price, sharing) => {
      for (const room of [roomTag(unit, sharing), roomTag(unit, ANY_SHARING)])
        tags.push(room, `${room} ${bandOf(price)}`);
    });
  }
  return tags;
}

function priceTags(criteria: Criteria) {
  const { sharing = ANY_SHARING, rentMin = 0, rentMax = MAX_RUPEES } = criteria;
  const unit = askedUnit(criteria);
  if (!unit) return stayType.options.map((each) => roomTag(each, sharing));
  const room = roomTag(unit, sharing);
  if (rentMin === 0 && rentMax === MAX_RUPEES) return [room];
  const lowest = bandOf(rentMin);
  return Array.from({ length: bandOf(rentMax) - lowest + 1 }, (_, at) => `${room} ${lowest + at}`);
}

/** A PG that passes the filters has at least one tag from each of these lists. Text and city are left to readings. */
export function filterTags(criteria: Criteria): Tag[][] {
  const { gender, category, amenities = [], sharing } = criteria;
  const exact = [gender, category, ...amenities].flatMap((tag) => (tag ? [[tag]] : []));
  return askedUnit(criteria) || sharing ? [...exact, priceTags(criteria)] : exact;
}
