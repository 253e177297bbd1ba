import type { Random } from '../random';
import { box, HEIGHT, LIGHT, oval, pickPalette, plant, repeat, SHADE, toSvg, WIDTH } from './shapes';

const GROUND = 550;
const STOREY = 108;
const BAY = 124;

const tree = (x: number, crown: string) =>
  box(x - 9, 410, 18, 146, '#6B4A34') +
  oval(x, 370, 82, 78, crown) +
  oval(x - 50, 410, 54, 46, crown) +
  oval(x + 52, 406, 56, 48, crown) +
  oval(x - 20, 346, 40, 30, LIGHT);

export function drawBuilding(random: Random) {
  const { wall, accent, cloth, wood } = pickPalette(random);
  const [storeys, bays] = [random.between(3, 4), random.between(3, 5)];
  const width = bays * BAY + 20;
  const [left, top] = [(WIDTH - width) / 2, GROUND - storeys * STOREY];

  const bay = (x: number, y: number, hasBalcony: boolean) =>
    box(x + 24, y + 20, 76, 66, '#FBF8F2', 3) +
    box(x + 29, y + 25, 66, 56, random.chance(0.3) ? '#F7D98B' : '#7FA9BE') +
    box(x + 60, y + 25, 4, 56, '#FBF8F2') +
    box(x + 16, y + 12, 92, 8, accent, 2) +
    (hasBalcony
      ? box(x + 12, y + 64, 100, 4, cloth) +
        repeat(9, (rail) => box(x + 12 + rail * 12, y + 64, 4, 32, cloth)) +
        box(x + 8, y + 94, 108, 8, cloth)
      : '');

  const surroundings =
    box(0, 0, WIDTH, HEIGHT, random.pick(['#BFE0EE', '#A9D2EA', '#F8D9B8', '#CFE6E4'])) +
    oval(random.between(80, 180), 110, 44, 44, '#FFF3C4') +
    repeat(3, (cloud) => oval(200 + cloud * 320, random.between(50, 130), 90, 20, '#ffffffaa')) +
    repeat(8, (block) => box(block * 124, random.between(290, 410), 110, 300, '#5B7C8A22'));
  const house =
    box(left + 40, top - 56, 56, 48, '#39434B', 10) +
    box(left, top, width, storeys * STOREY, wall) +
    box(left + width - 14, top, 14, storeys * STOREY, SHADE) +
    box(left - 12, top - 16, width + 24, 18, accent, 3) +
    repeat(storeys, (storey) =>
      repeat(bays, (at) =>
        bay(left + 10 + at * BAY, top + storey * STOREY, storey < storeys - 1 && at % 2 === 0),
      ),
    ) +
    box(410, GROUND - STOREY, 140, STOREY, wall) +
    box(440, GROUND - 88, 80, 88, wood, 4) +
    box(478, GROUND - 88, 4, 88, SHADE) +
    box(418, GROUND - 102, 124, 18, cloth, 5);
  const street =
    box(0, GROUND, WIDTH, 30, '#D9D2C5') +
    box(0, GROUND + 30, WIDTH, 60, '#70767C') +
    repeat(7, (dash) => box(dash * 150, 610, 70, 5, '#ffffffaa')) +
    tree(left - 80, '#4F8A5B') +
    tree(left + width + 84, random.pick(['#D9643F', '#6BA26B', '#E0B33F'])) +
    plant(384, GROUND + 12, accent) +
    plant(576, GROUND + 12, accent);
  return toSvg(surroundings + house + street, random.chance(0.5));
}
