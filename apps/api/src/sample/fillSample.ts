import { CITIES, cityById, type City } from '@pg-booking/shared/places/cities';
import { sql } from 'kysely';
import sharp from 'sharp';
import type { Context } from '../context';
import type { Caller } from '../features/accounts/caller';
import { hashPassword } from '../features/accounts/passwords';
import { bookingsJobs } from '../features/bookings/jobs';
import { encodeImage } from '../features/uploads/encode';
import { recordUpload } from '../features/uploads/records';
import { storeImage } from '../features/uploads/store';
import { inventListing } from './listing';
import { SAMPLE_OWNER_PHONE, SAMPLE_SEEKER_PHONE, samplePeople, type People } from './people';
import { perform } from './perform';
import { drawBuilding } from './pictures/building';
import { drawRoom } from './pictures/room';
import { seededRandom, type Random } from './random';
import { reviewPastStays } from './reviews';
import { daysAgo, STORIES, type Story } from './stays';

const HOME_CITY = 'pune';
const DAYS_IN_BUSINESS = 400;
const ALL_STORIES = Object.keys(STORIES) as Story[];
const COMMON_STORIES: Story[] = [
  'resident',
  'resident',
  'formerGuest',
  'formerGuest',
  'formerGuest',
  'formerResident',
];

interface SampleOptions {
  pgs: number;
  seed: number;
  /** Lets people sign in to the sample accounts. Only the demo gives one. */
  password?: string;
  onProgress(done: number): void;
}

const render = (svg: string) => sharp(Buffer.from(svg)).jpeg({ quality: 95 }).toBuffer();

function storePictures(ctx: Context, count: number, draw: () => string) {
  return Promise.all(
    Array.from({ length: count }, async () => (await storeImage(ctx, await render(draw()))).url),
  );
}

async function addVerifiedOwner(ctx: Context, random: Random, people: People, operator: Caller, city: City) {
  const owner = await people.add(ctx, 'owner', city.id === HOME_CITY ? SAMPLE_OWNER_PHONE : undefined);
  const picture = await encodeImage(
    await sharp(Buffer.from(drawBuilding(random)))
      .resize(360)
      .jpeg()
      .toBuffer(),
    true,
  );
  const documents = [];
  for (const kind of ['id', 'address'])
    documents.push({ kind, url: (await recordUpload(ctx, owner.id, picture)).url });
  await perform(ctx, owner, '/owner/verification', {
    body: { legalName: owner.name, noBrokerage: true, documents },
  });
  await perform(ctx, operator, '/admin/owners/:id/verify', { id: owner.id });
  return { ...owner, ownerVerified: true };
}

/** The first PGs are in the home city, then each city gets one, and the rest favour the big cities. */
function cityOfPg(at: number, random: Random) {
  return (
    (at < ALL_STORIES.length ? cityById(HOME_CITY) : CITIES[at - ALL_STORIES.length]) ??
    random.pickEarly(CITIES)
  );
}

/** Fills an empty database, through the API's own handlers. Call it inside a transaction. */
export async function fillSample(ctx: Context, { pgs, seed, password, onProgress }: SampleOptions) {
  const random = seededRandom(String(seed));
  const people = samplePeople(random, password ? await hashPassword(password) : null);
  const opening = daysAgo(ctx, DAYS_IN_BUSINESS);
  const buildings = await storePictures(ctx, Math.min(pgs, 20), () => drawBuilding(random));
  const interiors = await storePictures(ctx, Math.min(pgs * 2, 40), () => drawRoom(random));
  const operator = await people.add(opening, 'admin');
  const homeSeeker = await people.add(opening, 'seeker', SAMPLE_SEEKER_PHONE);
  const owners = new Map<string, Caller>();
  const reviewers = new Map<string, Caller>();

  for (let at = 0; at < pgs; at++) {
    const city = cityOfPg(at, random);
    const owner = owners.get(city.id) ?? (await addVerifiedOwner(opening, random, people, operator, city));
    owners.set(city.id, owner);

    const listing = inventListing(random, city, city.id === HOME_CITY);
    const { id } = await perform(opening, owner, '/owner/pgs', {
      body: { ...listing.pg, phone: people.newPhone() },
    });
    const pictures = [random.pick(interiors), random.pick(interiors), random.pick(buildings)];
    const photoUrls = [...new Set(random.chance(0.3) ? pictures.reverse() : pictures)];
    await ctx.db.updateTable('pgs').set({ isSample: true, photoUrls }).where('id', '=', id).execute();
    const rooms = [];
    for (const body of listing.rooms)
      rooms.push({ ...body, ...(await perform(opening, owner, '/owner/pgs/:id/rooms', { id, body })) });
    await perform(opening, owner, '/owner/pgs/:id/wardens', {
      id,
      body: { name: people.newName(), phone: people.newPhone() },
    });
    await perform(opening, owner, '/owner/pgs/:id/publish', { id });
    await perform(opening, operator, '/admin/pgs/:id/check-address', { id });

    // The sample seeker lives one story at each of the first PGs.
    for (const [door, room] of rooms.slice(0, random.between(1, 4)).entries()) {
      const ownStory = door === 0 ? ALL_STORIES[at] : undefined;
      const seeker = ownStory ? homeSeeker : await people.add(opening, 'seeker');
      const story = ownStory ?? random.pick(random.chance(0.15) ? ALL_STORIES : COMMON_STORIES);
      const bookingId = await STORIES[story]({
        ctx,
        random,
        pgId: id,
        allowsDay: listing.pg.allowsDay,
        room,
        owner,
        seeker,
      });
      if (!ownStory) reviewers.set(bookingId, seeker);
    }
    await perform(daysAgo(ctx, random.between(1, 4)), owner, '/owner/pgs/:id/beds/confirm', { id });
    // Plans made while the tables were nearly empty would scan them whole.
    if (at % 500 === 50) await sql`ANALYZE`.execute(ctx.db);
    onProgress(at + 1);
  }

  for (const job of bookingsJobs) while (await job.runBatch(ctx));
  await reviewPastStays(ctx, random, reviewers);
  await ctx.db
    .updateTable('notifications')
    .set({ readAt: ctx.now })
    .where('createdAt', '<', daysAgo(ctx, 3).now)
    .execute();
}
