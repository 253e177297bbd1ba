import type { Point } from '@pg-booking/shared/rules/distance';
import { searchKey } from '@pg-booking/shared/rules/searchText';
import { TypedFastBitSet as Slots } from 'typedfastbitset';
import type { CardFacts, Listing } from '../tables';
import { PackedLists } from './PackedLists';
import { Ranking } from './Ranking';
import { tagsOf, type Tag } from './tags';

const MOST_REVIEWS = 1e9;
const NONE = new Slots();

/** A position on the sphere of radius 1, where straight lines order as distances over the ground do. */
export function spotOf({ lat, lng }: Point) {
  const up = (lat * Math.PI) / 180;
  const round = (lng * Math.PI) / 180;
  return { x: Math.cos(up) * Math.cos(round), y: Math.cos(up) * Math.sin(round), z: Math.sin(up) };
}

/** Every live PG, in memory. Each has a slot: its place in these lists, which it keeps while the process runs. */
export class Catalogue {
  readonly slotOf = new Map<string, number>();
  readonly cards: CardFacts[] = [];
  /** The keys of the name and the locality. No key holds a space, so a match cannot run from one into the other. */
  readonly texts: string[] = [];
  readonly prices = new PackedLists();
  readonly runs = new PackedLists();
  readonly x: number[] = [];
  readonly y: number[] = [];
  /** From south to north. */
  readonly z = new Ranking(() => 0);
  readonly rankings = { rating: this.newestOnTies(), best: this.newestOnTies() };
  private readonly cityFigures = new Map<string, Map<unknown, unknown>>();
  private readonly sets = new Map<Tag, Slots>();

  private newestOnTies() {
    return new Ranking((a, b) => (this.cards[a]!.id < this.cards[b]!.id ? 1 : -1));
  }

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
      this.cityFigures.delete(this.cards[known]!.city);
    }
    if (listing) this.fill(known ?? this.cards.length, listing);
  }

  private fill(slot: number, listing: Listing) {
    const { card } = listing;
    const keys = [card.name, card.locality].map(searchKey);
    const spot = spotOf(card);
    this.slotOf.set(card.id, slot);
    this.cards[slot] = card;
    this.texts[slot] = keys.join(' ');
    this.prices.set(slot, listing.prices);
    this.runs.set(slot, listing.runs);
    this.x[slot] = spot.x;
    this.y[slot] = spot.y;
    this.z.set(slot, spot.z);
    this.rankings.rating.set(slot, -(Math.round(card.ratingAvg * 10) * MOST_REVIEWS + card.ratingCount));
    this.rankings.best.set(slot, -listing.bestScore);
    this.cityFigures.delete(card.city);
    for (const tag of tagsOf(listing, keys)) {
      if (!this.sets.has(tag)) this.sets.set(tag, new Slots());
      this.tagged(tag).add(slot);
    }
  }
}
