import { searchKey } from '@pg-booking/shared/rules/searchText';
import type { Listing } from '../tables';
import { fragmentOf } from './fragments';
import { OfferTable } from './offers';
import { Positions } from './Positions';
import { Ranking } from './Ranking';
import { tagsOf } from './tags';
import { TagSets } from './TagSets';

const MOST_REVIEWS = 1e9;

/** Every live PG, in memory. Each has a slot: its place in these lists, which it keeps while the process runs. */
export class Catalogue {
  readonly slotOf = new Map<string, number>();
  readonly ids: string[] = [];
  readonly cities: string[] = [];
  readonly localities: string[] = [];
  /** The keys of the name and the locality. No key holds a space, so a match cannot run from one into the other. */
  readonly texts: string[] = [];
  /** Fragments: what a pin shows, and the three that a card adds to that. */
  readonly pins: string[] = [];
  readonly kinds: string[] = [];
  readonly ratings: string[] = [];
  readonly photos: string[] = [];
  readonly sets = new TagSets();
  readonly offers = new OfferTable();
  readonly positions = new Positions();
  readonly rankings = { rating: new Ranking(this.ids), best: new Ranking(this.ids) };
  private readonly cityFigures = new Map<string, Map<unknown, unknown>>();
  private readonly sharedTexts = new Map<string, string>();

  /** Works a figure out once, and again only after a PG of that city has changed. */
  figureOf<Figure>(city: string, workOut: (catalogue: Catalogue, city: string) => Figure) {
    const figures = this.cityFigures.get(city) ?? new Map();
    if (!figures.has(workOut)) this.cityFigures.set(city, figures.set(workOut, workOut(this, city)));
    return figures.get(workOut) as Figure;
  }

  put(id: string, listing: Listing | null) {
    const known = this.slotOf.get(id);
    if (known !== undefined) {
      this.sets.remove(known);
      this.cityFigures.delete(this.cities[known]!);
    }
    if (listing) this.fill(known ?? this.ids.length, listing);
  }

  private fill(slot: number, listing: Listing) {
    const { id, name, locality, lat, lng, ratingAvg, ratingCount, thumbnailUrl, ...kind } = listing.card;
    const { city } = kind;
    const keys = [name, locality].map(searchKey);
    this.ids[slot] ??= id;
    this.slotOf.set(id, slot);
    this.cities[slot] = this.sharedCopy(city);
    this.localities[slot] = this.sharedCopy(locality);
    this.texts[slot] = keys.join(' ');
    this.pins[slot] = fragmentOf({ id, name, locality, lat, lng });
    this.kinds[slot] = this.sharedCopy(fragmentOf(kind));
    this.ratings[slot] = this.sharedCopy(fragmentOf({ ratingAvg, ratingCount }));
    this.photos[slot] = fragmentOf({ thumbnailUrl });
    this.offers.set(slot, listing);
    this.positions.set(slot, { lat, lng });
    this.rankings.rating.set(slot, -(Math.round(ratingAvg * 10) * MOST_REVIEWS + ratingCount));
    this.rankings.best.set(slot, -listing.bestScore);
    this.cityFigures.delete(city);
    this.sets.add(slot, tagsOf(listing, keys));
  }

  /** Text that many PGs have is kept once. */
  private sharedCopy(text: string) {
    if (!this.sharedTexts.has(text)) this.sharedTexts.set(text, text);
    return this.sharedTexts.get(text)!;
  }
}
