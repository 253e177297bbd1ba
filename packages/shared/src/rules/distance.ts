export interface Point {
  lat: number;
  lng: number;
}

/** What distances are measured from, and what to call it: "you" or "your pin". */
export interface Origin {
  point: Point;
  name: string;
}

const EARTH_RADIUS_KM = 6371;

const radians = (degrees: number) => (degrees * Math.PI) / 180;

/** In a straight line, by the haversine formula. */
export function distanceKm(from: Point, to: Point) {
  const haversine =
    Math.sin(radians(to.lat - from.lat) / 2) ** 2 +
    Math.cos(radians(from.lat)) * Math.cos(radians(to.lat)) * Math.sin(radians(to.lng - from.lng) / 2) ** 2;
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

export function formatDistance(km: number) {
  const metres = Math.round(km * 100) * 10;
  if (metres < 1000) return `${metres} m`;
  return `${km < 9.95 ? km.toFixed(1) : Math.round(km)} km`;
}
