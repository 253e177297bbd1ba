import { ANY_RENT, describeRent, rentLimits, type RentRange } from '@pg-booking/shared/rules/rentSlider';
import {
  CATEGORY_LABELS,
  GENDER_LABELS,
  sharingLabel,
  type Category,
  type Gender,
  type StayType,
} from '@pg-booking/shared/schemas/kinds';

export interface Filters {
  gender?: Gender;
  duration?: StayType;
  category?: Category;
  sharing?: number;
  rent: RentRange;
  amenities: string[];
  hasBeds: boolean;
}

export const NO_FILTERS: Filters = { rent: ANY_RENT, amenities: [], hasBeds: false };

export const DURATION_LABELS: Record<StayType, string> = { day: 'Day', month: 'Month' };

/** A range chosen for monthly rent makes no sense for a night, so it starts again. */
export const withDuration = (filters: Filters, duration: StayType | undefined): Filters =>
  duration === filters.duration ? filters : { ...filters, duration, rent: ANY_RENT };

export const withAmenityToggled = ({ amenities, ...filters }: Filters, amenity: string): Filters => ({
  ...filters,
  amenities: amenities.includes(amenity)
    ? amenities.filter((each) => each !== amenity)
    : [...amenities, amenity],
});

export const filterQuery = ({ rent, amenities, hasBeds, ...choices }: Filters) => ({
  ...choices,
  ...rentLimits(rent),
  amenities: amenities.join(',') || undefined,
  hasBeds: hasBeds || undefined,
});

/** Each filter in force, with what the filters become once it is removed. */
export function appliedFilters(filters: Filters) {
  const { gender, duration, category, sharing, rent, amenities, hasBeds } = filters;
  const hasRent = rent.low !== ANY_RENT.low || rent.high !== ANY_RENT.high;
  return [
    gender && { label: GENDER_LABELS[gender], without: { ...filters, gender: undefined } },
    duration && { label: DURATION_LABELS[duration], without: withDuration(filters, undefined) },
    category && { label: CATEGORY_LABELS[category], without: { ...filters, category: undefined } },
    hasRent && { label: describeRent(rent), without: { ...filters, rent: ANY_RENT } },
    sharing !== undefined && { label: sharingLabel(sharing), without: { ...filters, sharing: undefined } },
    hasBeds && { label: 'Has free beds', without: { ...filters, hasBeds: false } },
    ...amenities.map((label) => ({ label, without: withAmenityToggled(filters, label) })),
  ].filter((applied) => typeof applied === 'object');
}
