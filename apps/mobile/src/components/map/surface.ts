import type { Point } from '@pg-booking/shared/rules/distance';
import type { ReactElement } from 'react';

/** A map's middle, and its width in degrees of longitude. */
export interface Focus extends Point {
  span: number;
}

export interface Area {
  north: number;
  south: number;
  east: number;
  west: number;
}

export const SPANS = { street: 0.015, neighbourhood: 0.06, city: 0.25, country: 28 };

export const INDIA: Focus = { lat: 22, lng: 80, span: SPANS.country };

export interface MapMarker extends Point {
  key: string;
  label: string;
  /** Drawn with the middle of its bottom edge on the point. */
  view: ReactElement;
  onPress?: () => void;
}

export interface MapSurfaceProps {
  /** The map moves here each time this is a new object. */
  focus: Focus;
  markers: MapMarker[];
  /** Names for a surface that has no tiles of its own. */
  places?: (Point & { name: string })[];
  onMove?: (area: Area) => void;
  onPress?: (point: Point) => void;
  /** A picture of the place, which leaves drags to the page around it. */
  isStill?: boolean;
}

export function areaAround({ lat, lng, span }: Focus, latSpan = span): Area {
  const within = (limit: number, degrees: number) => Math.min(limit, Math.max(-limit, degrees));
  return {
    north: within(90, lat + latSpan / 2),
    south: within(90, lat - latSpan / 2),
    east: within(180, lng + span / 2),
    west: within(180, lng - span / 2),
  };
}

export const middleOf = ({ north, south, east, west }: Area): Point => ({
  lat: (north + south) / 2,
  lng: (east + west) / 2,
});

export const focusOn = ({ lat, lng }: Point, span: number): Focus => ({ lat, lng, span });
