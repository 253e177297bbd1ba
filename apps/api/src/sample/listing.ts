import type { City } from '@pg-booking/shared/places/cities';
import { localitiesOf } from '@pg-booking/shared/places/localities';
import { AMENITIES, gender, menuItem } from '@pg-booking/shared/schemas/kinds';
import type { Random } from './random';
import { DISHES, MEDIAN_RENTS, OTHER_CITY_RENTS, PG_KINDS, PG_NAMES, STREETS } from './words';

const roundTo = (step: number, amount: number) => Math.round(amount / step) * step;

function inventRooms(random: Random, city: City, priceLevel: number, hasAc: boolean) {
  const medians = MEDIAN_RENTS[city.id] ?? OTHER_CITY_RENTS;
  const sharings = random.pick([
    [2, 3],
    [2, 1],
    [2, 1, 3],
    [2, 3, 4],
  ]);
  return sharings.flatMap((sharing, floor) =>
    Array.from({ length: random.between(2, 4) }, (_, door) => {
      const isAc = hasAc && door % 2 === 1;
      const rent = roundTo(500, (medians[sharing - 1] ?? 0) * priceLevel * (isAc ? 1.2 : 1));
      return {
        number: String((floor + 1) * 100 + door + 1),
        label: isAc ? 'AC' : '',
        sharing,
        beds: sharing,
        monthlyRent: priceLevel > 1.2 ? rent - 1 : rent,
        dayRate: roundTo(50, rent / 14),
      };
    }),
  );
}

const inventMenu = (random: Random) =>
  [0, 1, 2, 3, 4, 5, 6].flatMap((weekday) =>
    menuItem.shape.meal.options.map((meal) => ({ weekday, meal, items: random.pick(DISHES[meal]) })),
  );

/** A PG as its owner would type it in. */
export function inventListing(random: Random, city: City, takesBothStays: boolean) {
  const locality = random.pickEarly(localitiesOf(city.id).slice(0, 20));
  const near = (known: number | undefined, centre: number) =>
    (known ?? centre) + (random.fraction() - 0.5) * (known ? 0.01 : 0.08);
  const forWhom = random.pick(gender.options);
  const priceLevel = 0.65 + random.fraction() * 0.8;
  const isPremium = priceLevel > 1.15;
  const amenities = AMENITIES.filter((amenity) =>
    random.chance(isPremium || amenity === 'Food' || amenity === 'Wi-Fi' ? 0.8 : 0.4),
  );
  const hasFood = amenities.includes('Food');
  const rooms = inventRooms(random, city, priceLevel, amenities.includes('AC'));

  const pg = {
    name: `${random.pick(PG_NAMES)} ${random.pick(PG_KINDS[forWhom])}`,
    address: `${random.between(1, 240)}, ${random.pick(STREETS)}, ${locality.name}`,
    city: city.id,
    locality: locality.name,
    lat: near(locality.lat, city.lat),
    lng: near(locality.lng, city.lng),
    gender: forWhom,
    category: isPremium ? 'premium' : 'standard',
    allowsDay: random.chance(0.75) || takesBothStays,
    allowsMonth: true,
    amenities,
    menu: hasFood ? inventMenu(random) : [],
    foodIncluded: hasFood,
    electricityIncluded: random.chance(0.5),
    deposit: roundTo(1000, (rooms[0]?.monthlyRent ?? 0) * random.between(1, 2)),
    noticeDays: random.pick([15, 30, 30]),
    gateTime: random.pick(['10 pm', '10:30 pm', '11 pm', 'Open all night']),
    visitors: random.pick(['In the common area until 8 pm', 'Family only, in the daytime']),
    houseRules: random.pick(['No smoking indoors.', 'Quiet hours from 11 pm.']),
  };
  return { pg, rooms };
}
