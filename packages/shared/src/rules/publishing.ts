import { cityById } from '../places/cities';
import type { Gender } from '../schemas/kinds';
import { distanceKm } from './distance';

const MAX_KM_FROM_CENTRE = 60;

interface Pin {
  city: string;
  lat: number;
  lng: number;
}

interface Listing extends Pin {
  allowsDay: boolean;
  allowsMonth: boolean;
  rooms: { number: string; dayRate: number; monthlyRent: number }[];
}

export interface Problem {
  field: 'lat' | 'allowsMonth' | 'rooms';
  message: string;
}

export function pinProblem(pin: Pin) {
  const city = cityById(pin.city);
  if (!city || distanceKm(city, pin) <= MAX_KM_FROM_CENTRE) return null;
  return `The pin must be within ${MAX_KM_FROM_CENTRE} km of the centre of ${city.name}.`;
}

export const stayTypeProblem = (pg: Pick<Listing, 'allowsDay' | 'allowsMonth'>) =>
  pg.allowsDay || pg.allowsMonth ? null : 'Choose monthly stays, day stays or both.';

function roomsProblem({ rooms, allowsDay, allowsMonth }: Listing) {
  if (rooms.length === 0) return 'Add at least one room.';
  const withoutRent = allowsMonth && rooms.find((room) => room.monthlyRent === 0);
  if (withoutRent) return `Give room ${withoutRent.number} a monthly rent before taking monthly stays.`;
  const withoutRate = allowsDay && rooms.find((room) => room.dayRate === 0);
  if (withoutRate) return `Give room ${withoutRate.number} a day rate before taking day stays.`;
  return null;
}

/** What keeps a PG from being shown to seekers; empty when it is ready. */
export function publishingProblems(pg: Listing): Problem[] {
  const checks = [
    { field: 'lat', message: pinProblem(pg) },
    { field: 'allowsMonth', message: stayTypeProblem(pg) },
    { field: 'rooms', message: roomsProblem(pg) },
  ] as const;
  return checks.flatMap(({ field, message }) => (message ? [{ field, message }] : []));
}

/** Opening a PG to everyone is the only change of gender that can put no resident out. */
export const couldExcludeResidents = (from: Gender, to: Gender) => from !== to && to !== 'coed';
