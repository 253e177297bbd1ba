import type { Point } from '@pg-booking/shared/rules/distance';
import type { PgPin } from '@pg-booking/shared/schemas/search';
import Supercluster from 'supercluster';
import type { Area } from './surface';

/** Pins merge when they are nearer than this share of the map's width, which is about one price tag. */
const MERGE_SHARE = 0.16;
const EXTENT = 512;

export interface Cluster extends Point {
  pgs: PgPin[];
}

/** The pins inside `area`, grouped where they would overlap. A lone pin is a group of one. */
export function clustersIn(pins: PgPin[], { west, south, east, north }: Area): Cluster[] {
  const zoom = Math.max(0, Math.round(Math.log2(360 / (east - west))));
  const level = Math.min(zoom, 20);
  const index = new Supercluster<PgPin>({
    radius: MERGE_SHARE * EXTENT,
    extent: EXTENT,
    minZoom: level,
    maxZoom: level,
  });
  index.load(
    pins.map((pg) => ({
      type: 'Feature',
      properties: pg,
      geometry: { type: 'Point', coordinates: [pg.lng, pg.lat] },
    })),
  );
  return index.getClusters([west, south, east, north], level).map(({ geometry, properties }) => {
    const [lng = 0, lat = 0] = geometry.coordinates;
    const pgs =
      'cluster_id' in properties
        ? index.getLeaves(properties.cluster_id, Infinity).map((leaf) => leaf.properties)
        : [properties];
    return { lat, lng, pgs };
  });
}
