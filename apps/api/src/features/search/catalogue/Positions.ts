import type { Point } from '@pg-booking/shared/rules/distance';
import type { PinsQuery } from '@pg-booking/shared/schemas/search';

export type Area = Pick<PinsQuery, 'north' | 'south' | 'east' | 'west'>;

/** The slots in a block, which are one word of a set, and the blocks in a region. */
export const FAN_OUT = 32;

const RADIANS_PER_DEGREE = Math.PI / 180;
/** x, y and z on the sphere of radius 1, then these two. */
const [LNG, LAT, WIDTH] = [3, 4, 5];

function coordinatesOf({ lat, lng }: Point) {
  const [up, round] = [lat * RADIANS_PER_DEGREE, lng * RADIANS_PER_DEGREE];
  return [Math.cos(up) * Math.cos(round), Math.cos(up) * Math.sin(round), Math.sin(up), lng, lat];
}

/** Numbered boxes, each given by its lowest and its highest coordinates. */
class Boxes {
  constructor(
    private readonly lows: number[] = [],
    private readonly highs: number[] = [],
  ) {}

  get count() {
    return this.lows.length / WIDTH;
  }

  stretch(box: number, coordinates: number[]) {
    coordinates.forEach((value, axis) => {
      const at = box * WIDTH + axis;
      this.lows[at] = Math.min(value, this.lows[at] ?? value);
      this.highs[at] = Math.max(value, this.highs[at] ?? value);
    });
  }

  /** Infinity for a box outside the area. */
  gap(box: number, from: number[], area: Area | undefined) {
    const { lows, highs } = this;
    const at = box * WIDTH;
    if (area && (lows[at + LNG]! > area.east || highs[at + LNG]! < area.west)) return Infinity;
    if (area && (lows[at + LAT]! > area.north || highs[at + LAT]! < area.south)) return Infinity;
    let gap = 0;
    for (let axis = 0; axis < LNG; axis++) {
      const apart = Math.max(lows[at + axis]! - from[axis]!, from[axis]! - highs[at + axis]!, 0);
      gap += apart * apart;
    }
    return gap;
  }
}

/** Where each slot is, and the box around each block and region. Those are small while neighbours have slots in a row. */
export class Positions {
  private readonly points: number[] = [];
  private readonly slots = new Boxes(this.points, this.points);
  private readonly blocks = new Boxes();
  private readonly regions = new Boxes();

  get regionCount() {
    return this.regions.count;
  }

  set(slot: number, point: Point) {
    const coordinates = coordinatesOf(point);
    coordinates.forEach((value, axis) => (this.points[slot * WIDTH + axis] = value));
    this.blocks.stretch(Math.floor(slot / FAN_OUT), coordinates);
    this.regions.stretch(Math.floor(slot / FAN_OUT ** 2), coordinates);
  }

  /** A gap is the square of the straight line through the sphere, which orders as the distance over the ground does. */
  gapsFrom(origin: Point, area?: Area) {
    const from = coordinatesOf(origin);
    return {
      toSlot: (slot: number) => this.slots.gap(slot, from, area),
      toBlock: (block: number) => this.blocks.gap(block, from, area),
      toRegion: (region: number) => this.regions.gap(region, from, area),
    };
  }
}
