import type { Point } from '@pg-booking/shared/rules/distance';
import { areaAround, type Focus } from './surface';

const KM_PER_DEGREE = 111.2;
const SCALE_STEPS_KM = [500, 200, 100, 50, 20, 10, 5, 2, 1, 0.5, 0.2, 0.1, 0.05, 0.02];
const LONGEST_SCALE = 110;
const SPAN_LIMITS = { min: 0.002, max: 40 };
const FURTHEST = { lat: 60, lng: 160 };

const clamp = (value: number, min: number, max: number) => Math.min(max, Math.max(min, value));

/** A flat projection around the view's middle, which is true enough across one city. */
export function flatView(view: Focus, { width, height }: { width: number; height: number }) {
  const lngPerPixel = view.span / width;
  const latPerPixel = lngPerPixel * Math.cos((view.lat * Math.PI) / 180);
  const kmPerPixel = latPerPixel * KM_PER_DEGREE;
  const scaleKm = SCALE_STEPS_KM.find((km) => km / kmPerPixel <= LONGEST_SCALE) ?? LONGEST_SCALE * kmPerPixel;
  return {
    area: areaAround(view, latPerPixel * height),
    scale: { km: scaleKm, pixels: scaleKm / kmPerPixel },
    pixelOf: ({ lat, lng }: Point) => ({
      left: width / 2 + (lng - view.lng) / lngPerPixel,
      top: height / 2 - (lat - view.lat) / latPerPixel,
    }),
    pointAt: (x: number, y: number): Point => ({
      lat: view.lat - (y - height / 2) * latPerPixel,
      lng: view.lng + (x - width / 2) * lngPerPixel,
    }),
  };
}

export function dragged(view: Focus, size: { width: number; height: number }, dx: number, dy: number): Focus {
  const { lat, lng } = flatView(view, size).pointAt(size.width / 2 - dx, size.height / 2 - dy);
  return {
    ...view,
    lat: clamp(lat, -FURTHEST.lat, FURTHEST.lat),
    lng: clamp(lng, -FURTHEST.lng, FURTHEST.lng),
  };
}

export const zoomed = (view: Focus, factor: number): Focus => ({
  ...view,
  span: clamp(view.span / factor, SPAN_LIMITS.min, SPAN_LIMITS.max),
});
