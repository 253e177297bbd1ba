import type { Day } from '@pg-booking/shared/rules/dates';
import type { Category, Gender } from '@pg-booking/shared/schemas/kinds';

export interface Listing {
  id: string;
  lat: number;
  lng: number;
  ratingAvg: number;
  ratingRank: number;
  bestScore: number;
  ratingCount: number;
  minRent: number | null;
  maxRent: number | null;
  minDayRate: number | null;
  maxDayRate: number | null;
  isSample: boolean;
  city: string;
  gender: Gender;
  category: Category;
  spot: string;
  searchText: string;
  name: string;
  locality: string;
  photoUrl: string | null;
  sharings: number[];
  rents: number[];
  dayRates: number[];
  bedDays: Day[];
  freeThatNight: number[];
  freeFromThen: number[];
  amenities: string[];
  grams: string[];
}

export interface SearchTables {
  listings: Listing;
}
