import { notFound } from '@pg-booking/shared/errors';
import { CITIES, cityById } from '@pg-booking/shared/places/cities';
import { groupBy } from '@pg-booking/shared/rules/bedsFree';
import type { Context } from '../../context';
import type { Catalogue } from './catalogue/Catalogue';
import { currentCatalogue } from './catalogue/current';
import { offersIn } from './catalogue/offers';

const BUSIEST_LOCALITIES = 8;
const SHARINGS = [1, 2, 3, 4, 5, 6];

const largestFirst = <Item>(groups: Map<string, Item[]>) =>
  [...groups].sort(([keyA, a], [keyB, b]) => b.length - a.length || (keyA < keyB ? -1 : 1));

/** The spellings of one locality count together, under the commonest. */
function busiestLocalities({ places }: Catalogue, slots: number[]) {
  const byKey = groupBy(slots, (slot) => places[slot]!.localityKey);
  return largestFirst(byKey)
    .slice(0, BUSIEST_LOCALITIES)
    .map(([, here]) => ({
      name: largestFirst(groupBy(here, (slot) => places[slot]!.locality))[0]![0],
      pgCount: here.length,
    }));
}

/** Each PG counts once for a sharing type, at its lowest rent, however many rooms it has. */
const medianRents = ({ records }: Catalogue, slots: number[]) =>
  SHARINGS.flatMap((sharing) => {
    const offers = offersIn(records, { sharing });
    const rents = Float64Array.from(slots, (slot) => offers.lowestPrice(slot, 'month'))
      .filter(Number.isFinite)
      .sort();
    if (rents.length === 0) return [];
    const middle = (rents.length - 1) / 2;
    return { sharing, rent: Math.round((rents[Math.floor(middle)]! + rents[Math.ceil(middle)]!) / 2) };
  });

function overviewOf(catalogue: Catalogue, city: string) {
  const slots = catalogue.sets.under(city).slots.list();
  return {
    pgCount: slots.length,
    localities: busiestLocalities(catalogue, slots),
    medianRents: medianRents(catalogue, slots),
  };
}

export async function listCities({ db }: Context) {
  const { sets } = await currentCatalogue(db);
  const items = CITIES.map(({ id, name }) => ({ id, name, pgCount: sets.under(id).size }));
  return { items, nextCursor: null };
}

export async function cityOverview({ db }: Context, city: string) {
  if (!cityById(city)) throw notFound('city');
  return (await currentCatalogue(db)).figureOf(city, overviewOf);
}
