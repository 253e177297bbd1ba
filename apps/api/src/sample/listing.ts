import type { City } from '@pg-booking/shared/places/cities';
import { localitiesOf } from '@pg-booking/shared/places/localities';
import { AMENITIES, menuItem, type Gender } from '@pg-booking/shared/schemas/kinds';
import type { Random } from './random';
import { DISHES, MEDIAN_RENTS, OTHER_CITY_RENTS, PG_KINDS, PG_NAMES, STREETS, SURNAMES } from './words';

const roundTo = (step: number, amount: number) => Math.round(amount / step) * step;

const AC = 'AC';

/** What a room costs in this city, at a PG that charges `level` times the median. */
export function pricesOf(room: { sharing: number; label: string }, city: string, level: number) {
  const median = (MEDIAN_RENTS[city] ?? OTHER_CITY_RENTS)[room.sharing - 1] ?? 0;
  const rent = roundTo(500, median * level * (room.label === AC ? 1.2 : 1));
  return { monthlyRent: level > 1.2 ? rent - 1 : rent, dayRate: roundTo(50, rent / 14) };
}

export function inventRooms(random: Random, { pg, priceLevel }: ReturnType<typeof inventListing>) {
  const sharings = random.pick([
    [2, 3],
    [2, 1],
    [2, 1, 3],
    [2, 3, 4],
  ]);
  return sharings.flatMap((sharing, floor) =>
    Array.from({ length: random.between(3, 5) }, (_, door) => {
      const label = pg.amenities.includes(AC) && door % 2 === 1 ? AC : '';
      const room = { number: String((floor + 1) * 100 + door + 1), label, sharing, beds: sharing };
      return { ...room, ...pricesOf(room, pg.city, priceLevel) };
    }),
  );
}

const inventMenu = (random: Random) =>
  [0, 1, 2, 3, 4, 5, 6].flatMap((weekday) =>
    menuItem.shape.meal.options.map((meal) => ({ weekday, meal, items: random.pick(DISHES[meal]) })),
  );

/** A PG as its owner would type it in. */
export function inventListing(random: Random, city: City, forWhom: Gender) {
  const locality = random.pickEarly(localitiesOf(city.id).slice(0, 100));
  const near = (known: number | undefined, centre: number) =>
    (known ?? centre) + (random.fraction() - 0.5) * (known ? 0.025 : 0.12);
  const priceLevel = 0.65 + random.fraction() * 0.8;
  const isPremium = priceLevel > 1.15;
  const amenities = AMENITIES.filter((amenity) =>
    random.chance(isPremium || amenity === 'Food' || amenity === 'Wi-Fi' ? 0.8 : 0.4),
  );
  const hasFood = amenities.includes('Food');
  const { monthlyRent } = pricesOf({ sharing: 2, label: '' }, city.id, priceLevel);
  const family = random.chance(0.4) ? `${random.pick(SURNAMES)} ` : '';

  const pg = {
    name: `${family}${random.pick(PG_NAMES)} ${random.pick(PG_KINDS[forWhom])}`,
    address: `${random.between(1, 240)}, ${random.pick(STREETS)}, ${locality.name}`,
    city: city.id,
    locality: locality.name,
    lat: near(locality.lat, city.lat),
    lng: near(locality.lng, city.lng),
    gender: forWhom,
    category: isPremium ? ('premium' as const) : ('standard' as const),
    amenities,
    menu: hasFood ? inventMenu(random) : [],
    foodIncluded: hasFood,
    electricityIncluded: random.chance(0.5),
    deposit: roundTo(1000, monthlyRent * random.between(1, 2)),
    noticeDays: random.pick([15, 30, 30]),
    gateTime: random.pick(['10 pm', '10:30 pm', '11 pm', 'Open all night']),
    visitors: random.pick(['In the common area until 8 pm', 'Family only, in the daytime']),
    houseRules: random.pick(['No smoking indoors.', 'Quiet hours from 11 pm.']),
  };
  return { pg, priceLevel };
}
