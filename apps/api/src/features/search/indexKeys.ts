import type { Point } from '@pg-booking/shared/rules/distance';

/** A position as a `cube` on the sphere of radius 1. */
export function spotOf({ lat, lng }: Point) {
  const up = (lat * Math.PI) / 180;
  const round = (lng * Math.PI) / 180;
  const axes = [Math.cos(up) * Math.cos(round), Math.cos(up) * Math.sin(round), Math.sin(up)];
  return `(${axes.map((axis) => axis.toFixed(12)).join(',')})`;
}

function runsOf(key: string, length: number) {
  const characters = Array.from(key);
  return characters.slice(length - 1).map((_, start) => characters.slice(start, start + length).join(''));
}

export const gramsToStore = (keys: string[]) => [
  ...new Set(keys.flatMap((key) => [...runsOf(key, 2), ...runsOf(key, 3)])),
];

/** Any text that holds `key` has all of these stored. */
export function gramsToFind(key: string) {
  const triples = runsOf(key, 3);
  return triples.length > 0 ? triples : [key];
}
