import type { Point } from '@pg-booking/shared/rules/distance';
import type { PinsQuery } from '@pg-booking/shared/schemas/search';
import KDBush from 'kdbush';

export type Area = Pick<PinsQuery, 'north' | 'south' | 'east' | 'west'>;

export const RADIANS_PER_DEGREE = Math.PI / 180;
const WIDTH = 5;

function onUnitSphere({ lat, lng }: Point) {
  const [up, round] = [lat * RADIANS_PER_DEGREE, lng * RADIANS_PER_DEGREE];
  return [Math.cos(up) * Math.cos(round), Math.cos(up) * Math.sin(round), Math.sin(up)] as const;
}

/** Where each slot is. */
export class Positions {
  /** For each slot: x, y and z on the sphere of radius 1, then longitude and latitude. */
  private readonly numbers: number[] = [];
  private tree: KDBush | undefined;

  set(slot: number, point: Point) {
    const at = slot * WIDTH;
    if (this.numbers[at + 3] === point.lng && this.numbers[at + 4] === point.lat) return;
    [...onUnitSphere(point), point.lng, point.lat].forEach(
      (value, part) => (this.numbers[at + part] = value),
    );
    this.tree = undefined;
  }

  /** The square of the straight line through the sphere, which orders as the distance over the ground does. */
  gapFrom(origin: Point) {
    const { numbers } = this;
    const [x, y, z] = onUnitSphere(origin);
    return (slot: number) => {
      const at = slot * WIDTH;
      return (numbers[at]! - x) ** 2 + (numbers[at + 1]! - y) ** 2 + (numbers[at + 2]! - z) ** 2;
    };
  }

  within({ west, south, east, north }: Area) {
    this.tree ??= this.buildTree();
    return this.tree.range(west, south, east, north);
  }

  /** The tree cannot change, but a PG is seldom added or moved. */
  private buildTree() {
    const { numbers } = this;
    const tree = new KDBush(numbers.length / WIDTH);
    for (let at = 0; at < numbers.length; at += WIDTH) tree.add(numbers[at + 3]!, numbers[at + 4]!);
    return tree.finish();
  }
}
