import type { Context } from '../../context';
import { storeImage } from '../../features/uploads/store';
import type { Random } from '../random';
import { drawBuilding } from './building';
import { drawRoom } from './room';

export async function renderPicture(svg: string, width?: number) {
  // Loaded only here, so that a real server's memory is spared the image library.
  const { default: sharp } = await import('sharp');
  return sharp(Buffer.from(svg)).resize(width).jpeg({ quality: 95 }).toBuffer();
}

/** Stores a few drawings for the sample PGs to share, and returns how to choose one PG's. */
export async function storePictures(ctx: Context, random: Random, pgs: number) {
  const store = (count: number, draw: (random: Random) => string) =>
    Promise.all(
      Array.from({ length: count }, async () => {
        const drawing = await renderPicture(draw(random));
        return (await storeImage(ctx, drawing)).url;
      }),
    );
  const buildings = await store(Math.min(pgs, 20), drawBuilding);
  const interiors = await store(Math.min(pgs * 2, 40), drawRoom);
  return () => {
    const urls = [random.pick(interiors), random.pick(interiors), random.pick(buildings)];
    return [...new Set(random.chance(0.3) ? urls.reverse() : urls)];
  };
}
