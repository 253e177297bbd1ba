import type { Beds } from '@pg-booking/shared/rules/bedsFree';
import type { PgSummary } from '@pg-booking/shared/schemas/search';
import type { Offers } from './catalogue/offers';

/** The part of a card that is the same for every search. */
export type CardFacts = Omit<PgSummary, 'lowestPrice' | 'priceUnit' | 'bedsFree'>;

/** Stored as JSON. After changing its shape, empty `listings` in a migration. */
export interface Listing extends Offers {
  card: CardFacts;
  bestScore: number;
  amenities: string[];
}

export interface ListingRow {
  id: string;
  version: number;
  listing: Listing | null;
  beds: Beds;
}

export interface SearchTables {
  listings: ListingRow;
}
