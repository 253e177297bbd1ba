import { cityName } from '../places/cities';
import { GENDER_LABELS, type MenuItem, type StayType } from '../schemas/kinds';
import type { PgDetail } from '../schemas/pgs';
import { dayInIndia, daysBetween, type Day, type Instant } from './dates';
import { formatRupees, sumOf } from './money';

const STALE_AFTER_DAYS = 14;

/** By `MenuItem['weekday']`. */
const WEEKDAY_NAMES = ['Sunday', 'Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Saturday'];

export const MEALS: { meal: MenuItem['meal']; label: string }[] = [
  { meal: 'breakfast', label: 'Breakfast' },
  { meal: 'lunch', label: 'Lunch' },
  { meal: 'dinner', label: 'Dinner' },
];

const WEEK = WEEKDAY_NAMES.map((name, weekday) => ({ name, weekday }));

export const weekFrom = (first: number) => [...WEEK.slice(first), ...WEEK.slice(0, first)];

export const mealOn = (menu: MenuItem[], weekday: number, meal: MenuItem['meal']) =>
  menu.find((each) => each.weekday === weekday && each.meal === meal)?.items;

export function bedsFreshness(bedsUpdatedAt: Instant, today: Day) {
  const days = daysBetween(dayInIndia(bedsUpdatedAt), today);
  const when = days <= 0 ? 'today' : days === 1 ? 'yesterday' : `${days} days ago`;
  return { when, isStale: days > STALE_AFTER_DAYS };
}

export const RATE_UNITS: Record<StayType, string> = { day: 'a night', month: 'a month' };

/** The cheapest bed for that kind of stay, in one sharing type or in any. Null where the PG has none. */
export function lowestRate(pg: PgDetail, stay: StayType, sharing?: number) {
  if (!(stay === 'day' ? pg.allowsDay : pg.allowsMonth)) return null;
  const types = pg.sharingTypes.filter((type) => sharing === undefined || type.sharing === sharing);
  const rates = types.flatMap((type) => type[`${stay}Tiers`].map(({ rate }) => rate));
  return rates.length > 0 ? Math.min(...rates) : null;
}

/** Tonight's count, unless the PG takes only monthly stays, which need a bed on every later night too. */
export const bedsFreeIn = (pg: PgDetail, types = pg.sharingTypes) =>
  sumOf(types, (type) => (pg.allowsDay ? type.bedsFree : type.bedsFreeMonthly));

/** "From ₹8,000 a month · ₹600 a night", or empty for a PG with no rooms. */
export function priceLine(pg: PgDetail) {
  const [month, day] = [lowestRate(pg, 'month'), lowestRate(pg, 'day')];
  const prices = [month && `${formatRupees(month)} a month`, day && `${formatRupees(day)} a night`].filter(
    Boolean,
  );
  return prices.length > 0 ? `From ${prices.join(' · ')}` : '';
}

export const shareText = (pg: PgDetail, link: string) =>
  [`${pg.name} (${GENDER_LABELS[pg.gender]}), ${pg.locality}, ${cityName(pg.city)}`, priceLine(pg), link]
    .filter(Boolean)
    .join('\n');
