import { AMENITIES, stayType, type StayType } from '@pg-booking/shared/schemas/kinds';
import { MAX_RUPEES } from '@pg-booking/shared/rules/money';
import type { Criteria } from '@pg-booking/shared/schemas/search';
import type { Listing } from '../tables';
import { askedUnit, pricesIn } from './offers';

/** The name of a set of PGs. Sets only narrow a search down: each PG found is still checked. */
export type Tag = string | number;

const ANY_SHARING = 0;
const BAND_RATIO = 1.5;
/** A range of prices this narrow would hold few of the PGs in its band, so it goes by hundreds. */
const NARROW_RANGE = 500;
const HUNDREDS_TAGS = 500;

export const LISTED: Tag = 'listed';

const bandOf = (price: number) => Math.floor(Math.log(Math.max(1, price)) / Math.log(BAND_RATIO));
const hundredsOf = (price: number) => Math.floor(price / 100);
const roomTag = (unit: StayType, sharing: number) => `${unit} ${sharing}`;
const hundredsTag = (unit: StayType, hundreds: number) => `${unit} at ${hundreds % HUNDREDS_TAGS}`;
const from = (first: number, last: number) => Array.from({ length: last - first + 1 }, (_, at) => first + at);

/** One for each pair of neighbouring characters. All scripts share 1,024 tags, and no two pairs of a to z collide. */
export function textTags(key: string) {
  const tags: Tag[] = [];
  for (let at = 1; at < key.length; at++)
    tags.push((key.charCodeAt(at - 1) % 32) * 32 + (key.charCodeAt(at) % 32));
  return tags;
}

export function tagsOf(listing: Listing, keys: string[]) {
  const { card, amenities } = listing;
  const tags = [LISTED, card.city, card.gender, card.category].concat(
    AMENITIES.filter((amenity) => amenities.includes(amenity)),
    ...keys.map(textTags),
  );
  for (const unit of stayType.options) {
    for (const { sharing, price } of pricesIn(listing, unit)) {
      tags.push(hundredsTag(unit, hundredsOf(price)));
      for (const room of [roomTag(unit, sharing), roomTag(unit, ANY_SHARING)])
        tags.push(room, `${room} ${bandOf(price)}`);
    }
  }
  return tags;
}

function priceTags(criteria: Criteria) {
  const { sharing = ANY_SHARING, rentMin = 0, rentMax = MAX_RUPEES } = criteria;
  const unit = askedUnit(criteria);
  if (!unit) return stayType.options.map((each) => roomTag(each, sharing));
  const room = roomTag(unit, sharing);
  if (rentMin === 0 && rentMax === MAX_RUPEES) return [room];
  return rentMax - rentMin <= NARROW_RANGE
    ? from(hundredsOf(rentMin), hundredsOf(rentMax)).map((hundreds) => hundredsTag(unit, hundreds))
    : from(bandOf(rentMin), bandOf(rentMax)).map((band) => `${room} ${band}`);
}

/** A PG that passes the filters has at least one tag from each of these lists. Text and city are left to readings. */
export function filterTags(criteria: Criteria): Tag[][] {
  const { gender, category, amenities = [], sharing } = criteria;
  const exact = [gender, category, ...amenities].flatMap((tag) => (tag ? [[tag]] : []));
  return askedUnit(criteria) || sharing ? [...exact, priceTags(criteria)] : exact;
}
