import type { Random } from '../random';
import {
  box,
  HEIGHT,
  LIGHT,
  oval,
  pickPalette,
  plant,
  repeat,
  SHADE,
  shape,
  toSvg,
  WIDTH,
  type Palette,
} from './shapes';

const FLOOR = 470;
const LINEN = '#FBF8F2';

const windowAt = (x: number, { accent, wood }: Palette) =>
  box(x, 90, 220, 210, LINEN, 6) +
  box(x + 10, 100, 200, 190, '#BFE0EE') +
  oval(x + 150, 145, 20, 20, '#FFF3C4') +
  shape([x + 10, 290, x + 10, 240, x + 70, 215, x + 130, 250, x + 210, 225, x + 210, 290], '#93BE98') +
  box(x + 106, 100, 8, 190, LINEN) +
  [x - 30, x + 196]
    .map((left) => box(left, 76, 54, 250, accent, 6) + box(left + 20, 76, 10, 250, SHADE))
    .join('') +
  box(x - 44, 70, 308, 9, wood, 4);

const bedFromFoot = (x: number, width: number, { wood, cloth, accent }: Palette) =>
  oval(x + width / 2, 572, width / 2 + 50, 16, SHADE) +
  box(x, 310, width, 130, wood, 16) +
  shape([x + 6, 400, x + width - 6, 400, x + width + 28, 500, x - 28, 500], LINEN) +
  box(x + width * 0.2, 368, width * 0.6, 50, '#FFFFFF', 20) +
  shape([x - 6, 434, x + width + 6, 434, x + width + 30, 500, x - 30, 500], cloth) +
  box(x - 30, 496, width + 60, 52, cloth, 8) +
  box(x - 30, 500, width + 60, 48, SHADE, 8) +
  shape([x - 16, 462, x + width + 16, 462, x + width + 23, 482, x - 23, 482], accent) +
  box(x - 22, 548, 16, 24, wood) +
  box(x + width + 6, 548, 16, 24, wood);

const bunk = (x: number, { wood, cloth, accent }: Palette) =>
  oval(x + 190, 548, 220, 14, SHADE) +
  repeat(2, (deck) => {
    const y = 230 + deck * 210;
    return (
      box(x + 26, y - 26, 84, 34, '#FFFFFF', 15) +
      box(x + 10, y, 360, 40, LINEN, 10) +
      box(x + 120, y - 8, 250, 50, deck ? cloth : accent, 12) +
      box(x, y + 38, 380, 22, wood)
    );
  }) +
  [x, x + 364].map((post) => box(post, 160, 16, 388, wood, 6)).join('') +
  box(x + 290, 270, 10, 278, wood) +
  repeat(3, (rung) => box(x + 290, 326 + rung * 44, 80, 9, wood));

const lamp = (x: number, top: number, { accent }: Palette) =>
  oval(x, top - 56, 56, 56, LIGHT) +
  box(x - 3, top - 44, 6, 44, '#4A423B') +
  shape([x - 16, top - 82, x + 16, top - 82, x + 28, top - 42, x - 28, top - 42], accent);

const desk = (x: number, palette: Palette) =>
  box(x, 384, 260, 14, palette.wood, 4) +
  box(x + 8, 398, 12, 130, palette.wood) +
  box(x + 170, 398, 82, 130, palette.wood) +
  repeat(3, (drawer) => box(x + 178, 406 + drawer * 40, 66, 33, LIGHT, 3)) +
  box(x + 60, 326, 90, 58, '#39434B', 5) +
  box(x + 66, 332, 78, 44, '#A9CCD9') +
  lamp(x + 214, 384, palette) +
  box(x + 56, 410, 84, 66, palette.cloth, 14) +
  box(x + 48, 474, 100, 16, palette.cloth, 7) +
  [x + 58, x + 130].map((leg) => box(leg, 490, 8, 66, '#4A423B')).join('');

const framed = (x: number, { wood, cloth, accent }: Palette) =>
  box(x, 140, 96, 116, wood, 3) +
  box(x + 6, 146, 84, 104, LINEN) +
  oval(x + 58, 180, 15, 15, accent) +
  shape([x + 14, 240, x + 42, 192, x + 82, 240], cloth);

const LAYOUTS = [
  (palette: Palette) =>
    windowAt(370, palette) +
    framed(150, palette) +
    framed(714, palette) +
    box(436, 400, 88, 96, palette.wood, 6) +
    box(444, 410, 72, 34, LIGHT, 3) +
    lamp(480, 400, palette) +
    bedFromFoot(100, 220, palette) +
    bedFromFoot(640, 220, palette),
  (palette: Palette) =>
    windowAt(600, palette) +
    framed(130, palette) +
    framed(250, palette) +
    desk(580, palette) +
    bedFromFoot(100, 280, palette) +
    plant(490, 510, palette.accent),
  (palette: Palette) =>
    windowAt(590, palette) + bunk(70, palette) + desk(560, palette) + plant(890, 540, palette.cloth),
];

export function drawRoom(random: Random) {
  const palette = pickPalette(random);
  const shell =
    box(0, 0, WIDTH, HEIGHT, palette.wall) +
    (random.chance(0.5)
      ? box(0, 340, WIDTH, 130, SHADE)
      : repeat(12, (stripe) => box(stripe * 80, 0, 40, FLOOR, LIGHT))) +
    box(0, FLOOR, WIDTH, HEIGHT, palette.floor) +
    repeat(4, (board) => box(0, FLOOR + 24 + board * 40, WIDTH, 2, SHADE)) +
    box(0, FLOOR - 12, WIDTH, 12, LINEN) +
    oval(480, 596, 200, 28, `${palette.accent}88`);
  return toSvg(shell + random.pick(LAYOUTS)(palette), random.chance(0.5));
}
