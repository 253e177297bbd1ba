import { searchKey } from '@pg-booking/shared/rules/searchText';
import type { Listing } from '../tables';
import { bytesOf, FRAGMENT, fragmentOf } from './fragments';
import { firstNot } from './page';
import { Positions } from './Positions';
import { Ranking } from './Ranking';
import { NAME_KEY, PIN, Records } from './Records';
import { tagsOf } from './tags';
import { TagSets } from './TagSets';

const MOST_REVIEWS = 1e9;
/** Where a PG's id lies in its pin. */
const [ID_START, ID_END] = [6, 42];

const placeOf = (city: string, locality: string) => ({
  city,
  locality,
  localityKey: searchKey(locality),
  cityFragment: fragmentOf({ city }),
  localityFragment: fragmentOf({ locality }),
});

function remembered<Key, Value>(known: Map<Key, Value>, key: Key, make: () => Value) {
  if (!known.has(key)) known.set(key, make());
  return known.get(key)!;
}

/** Every live PG, in memory. Each has a slot: its place in these lists, which it keeps while the process runs. */
export class Catalogue {
  readonly records = new Records();
  /** Many PGs share a place, and a fragment with their kind and rating. Each of those is kept once. */
  readonly places: ReturnType<typeof placeOf>[] = [];
  readonly kinds: string[] = [];
  readonly sets = new TagSets();
  readonly positions = new Positions();
  readonly rankings = { rating: new Ranking(this), best: new Ranking(this) };
  private readonly knownPlaces = new Map<string, ReturnType<typeof placeOf>>();
  private readonly knownKinds = new Map<string, string>();
  private readonly cityFigures = new Map<string, Map<unknown, unknown>>();
  private slotsById: number[] | undefined;

  idOf(slot: number) {
    const pin = this.records.firstByteOf(slot, PIN);
    return this.records.bytes.toString(FRAGMENT, pin + ID_START, pin + ID_END);
  }

  nameOf(slot: number) {
    return (JSON.parse(`{${this.records.textOf(slot, PIN, 'utf8')}}`) as { name: string }).name;
  }

  nameKeyOf(slot: number) {
    return this.records.textOf(slot, NAME_KEY, 'utf8');
  }

  /** The one full sort waits for the first reader. */
  newestFirst() {
    if (this.slotsById) return this.slotsById;
    const ids = this.places.map((_, slot) => this.idOf(slot));
    return (this.slotsById = ids.map((_, slot) => slot).sort((a, b) => (ids[a]! < ids[b]! ? 1 : -1)));
  }

  slotOf(id: string) {
    const slot = this.newestFirst()[this.newerThan(id)];
    return slot !== undefined && this.idOf(slot) === id ? slot : undefined;
  }

  /** Works a figure out once, and again only after a PG of that city has changed. */
  figureOf<Figure>(city: string, workOut: (catalogue: Catalogue, city: string) => Figure) {
    const figures = remembered(this.cityFigures, city, () => new Map<unknown, unknown>());
    return remembered(figures, workOut, () => workOut(this, city)) as Figure;
  }

  /** For a PG that is known to have no slot yet. */
  add(listing: Listing) {
    const slot = this.places.length;
    this.slotsById?.splice(this.newerThan(listing.card.id), 0, slot);
    this.fill(slot, listing);
  }

  put(id: string, listing: Listing | null) {
    const slot = this.slotOf(id);
    if (slot === undefined) {
      if (listing) this.add(listing);
      return;
    }
    this.sets.remove(slot);
    this.cityFigures.delete(this.places[slot]!.city);
    if (listing) this.fill(slot, listing);
  }

  private newerThan(id: string) {
    return firstNot(this.newestFirst(), (slot) => this.idOf(slot) > id);
  }

  private fill(slot: number, listing: Listing) {
    const { id, name, city, locality, lat, lng, thumbnailUrl, ...others } = listing.card;
    const nameKey = searchKey(name);
    const place = remembered(this.knownPlaces, `${city} ${locality}`, () => placeOf(city, locality));
    const kind = fragmentOf(others);
    this.records.set(slot, [
      listing.prices,
      listing.runs,
      Buffer.from(nameKey),
      bytesOf({ id, name, lat, lng }),
      Buffer.from(JSON.stringify(thumbnailUrl)),
    ]);
    this.places[slot] = place;
    this.kinds[slot] = remembered(this.knownKinds, kind, () => kind);
    this.positions.set(slot, { lat, lng });
    this.rankings.rating.set(slot, -(Math.round(others.ratingAvg * 10) * MOST_REVIEWS + others.ratingCount));
    this.rankings.best.set(slot, -listing.bestScore);
    this.cityFigures.delete(city);
    this.sets.add(slot, tagsOf(listing, [nameKey, place.localityKey]));
  }
}
