import type { Random } from '../random';

export const WIDTH = 960;
export const HEIGHT = 640;

export const box = (x: number, y: number, width: number, height: number, fill: string, radius = 0) =>
  `<rect x="${x}" y="${y}" width="${width}" height="${height}" rx="${radius}" fill="${fill}"/>`;

export const oval = (x: number, y: number, across: number, down: number, fill: string, turn = 0) =>
  `<ellipse cx="${x}" cy="${y}" rx="${across}" ry="${down}" fill="${fill}" transform="rotate(${turn} ${x} ${y})"/>`;

export const shape = (points: number[], fill: string) =>
  `<polygon points="${points.join(' ')}" fill="${fill}"/>`;

export const repeat = (count: number, draw: (at: number) => string) =>
  Array.from({ length: count }, (_, at) => draw(at)).join('');

export const SHADE = '#00000018';
export const LIGHT = '#ffffff38';

const PALETTES = [
  { wall: '#EFE3D0', accent: '#C8664A', cloth: '#3F6F68', wood: '#9A6B47', floor: '#D2B48F' },
  { wall: '#D7E5DE', accent: '#E2A93B', cloth: '#35566F', wood: '#7C5639', floor: '#C9AE8A' },
  { wall: '#F3DCD3', accent: '#7A9A7E', cloth: '#A8485A', wood: '#8A5D41', floor: '#DCC7AB' },
  { wall: '#D9E3EE', accent: '#D9825B', cloth: '#4A5C8C', wood: '#B08558', floor: '#BFA588' },
  { wall: '#F5E9BF', accent: '#4C8C8A', cloth: '#C4673F', wood: '#6F4E37', floor: '#CDB591' },
  { wall: '#E4DDEB', accent: '#D6A05A', cloth: '#6B5385', wood: '#94704F', floor: '#D6C4AE' },
  { wall: '#C3D6CF', accent: '#B9553F', cloth: '#DDA643', wood: '#83593B', floor: '#E0D0B8' },
];
export type Palette = (typeof PALETTES)[number];
export const pickPalette = (random: Random) => random.pick(PALETTES);

export const plant = (x: number, ground: number, pot: string) =>
  repeat(5, (leaf) =>
    oval(
      x + (leaf - 2) * 17,
      ground - 98 + Math.abs(leaf - 2) * 12,
      12,
      46,
      leaf % 2 ? '#5E9468' : '#3F7553',
      (leaf - 2) * 24,
    ),
  ) + shape([x - 30, ground - 56, x + 30, ground - 56, x + 22, ground, x - 22, ground], pot);

export function toSvg(content: string, mirrored: boolean) {
  const flip = mirrored ? `translate(${WIDTH}) scale(-1 1)` : '';
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${WIDTH}" height="${HEIGHT}"><g transform="${flip}">${content}</g></svg>`;
}
