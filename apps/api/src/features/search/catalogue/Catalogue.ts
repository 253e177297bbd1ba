import { searchKey } from '@pg-booking/shared/rules/searchText';
import { TypedFastBitSet as Slots } from 'typedfastbitset';
import type { Listing } from '../tables';
import { fragmentOf } from './fragments';
import { OfferTable } from './offers';
import { Positions } from './Positions';
import { Ranking } from './Ranking';
import { tagsOf, type Tag } from './tags';

const MOST_REVIEWS = 1e9;
const NONE = new Slots();

/** Every live PG, in memory. Each has a slot: its place in these lists, which it keeps while the process runs. */
export class Catalogue {
  readonly slotOf = new Map<string, number>();
  readonly ids: string[] = [];
  readonly cities: string[] = [];
  readonly localities: string[] = [];
  /** The keys of the name and the locality. No key holds a space, so a match cannot run from one into the other. */
  readonly texts: string[] = [];
  /** Fragments: what a pin shows, and what a card adds to that. */
  readonly pins: string[] = [];
  readonly details: string[] = [];
  readonly offers = new OfferTable();
  readonly positions = new Positions();
  readonly rankings = { rating: new Ranking(this.ids), best: new Ranking(this.ids) };
  private readonly sets = new Map<Tag, Slots>();
  private readonly cityFigures = new Map<string, Map<unknown, unknown>>();
  private readonly placeNames = new Map<string, string>();
  private trimmedAt = 0;

  /** Do not change the result. */
  tagged(tag: Tag) {
    return this.sets.get(tag) ?? NONE;
  }

  /** Works a figure out once, and again only after a PG of that city has changed. */
  figureOf<Figure>(city: string, workOut: (catalogue: Catalogue, city: string) => Figure) {
    const figures = this.cityFigures.get(city) ?? new Map();
    if (!figures.has(workOut)) this.cityFigures.set(city, figures.set(workOut, workOut(this, city)));
    return figures.get(workOut) as Figure;
  }

  put(id: string, listing: Listing | null) {
    const known = this.slotOf.get(id);
    if (known !== undefined) {
      for (const set of this.sets.values()) if (set.has(known)) set.remove(known);
      this.cityFigures.delete(this.cities[known]!);
    }
    if (listing) this.fill(known ?? this.ids.length, listing);
  }

  /** A set doubles as it grows, and every search would read the empty half. */
  trim() {
    if (this.trimmedAt === this.ids.length) return;
    for (const set of this.sets.values()) set.trim();
    this.trimmedAt = this.ids.length;
  }

  private fill(slot: number, listing: Listing) {
    const { id, name, locality, lat, lng, ...details } = listing.card;
    const { city, ratingAvg, ratingCount } = details;
    const keys = [name, locality].map(searchKey);
    this.ids[slot] ??= id;
    this.slotOf.set(id, slot);
    this.cities[slot] = this.sharedCopy(city);
    this.localities[slot] = this.sharedCopy(locality);
    this.texts[slot] = keys.join(' ');
    this.pins[slot] = fragmentOf({ id, name, locality, lat, lng });
    this.details[slot] = fragmentOf(details);
    this.offers.set(slot, listing);
    this.positions.set(slot, { lat, lng });
    this.rankings.rating.set(slot, -(Math.round(ratingAvg * 10) * MOST_REVIEWS + ratingCount));
    this.rankings.best.set(slot, -listing.bestScore);
    this.cityFigures.delete(city);
    for (const tag of tagsOf(listing, keys)) {
      const set = this.sets.get(tag);
      if (set) set.add(slot);
      else this.sets.set(tag, new Slots([slot]));
    }
  }

  private sharedCopy(placeName: string) {
    if (!this.placeNames.has(placeName)) this.placeNames.set(placeName, placeName);
    return this.placeNames.get(placeName)!;
  }
}
