import { CITIES, cityById, type City } from '@pg-booking/shared/places/cities';
import type { Context } from '../context';
import { newId } from '../db/ids';
import type { Caller } from '../features/accounts/caller';
import { hashPassword } from '../features/accounts/hashing';
import { bookingsJobs } from '../features/bookings/jobs';
import { duesJobs } from '../features/dues/jobs';
import { addVerifiedOwner, ALL_STORIES, openingDay, runPg, type Stage } from './business';
import { copyPgs } from './copies';
import { SAMPLE_OWNER_PHONE, SAMPLE_SEEKER_PHONE, samplePeople } from './people';
import { storePictures } from './pictures/stored';
import { seededRandom, type Random } from './random';
import { reviewPastStays } from './reviews';
import { daysAgo } from './stays';

const HOME_CITY = cityById('pune')!;
const PGS_PER_OWNER = 2;
/** Living through a PG's stays by the rules is slow, so a large sample repeats this many under other names. */
const ORIGINALS = 28;

interface SampleOptions {
  pgs: number;
  seed: number;
  /** Lets people sign in to the sample accounts. Only the demo gives one. */
  password?: string;
  onProgress(done: number): void;
}

/** Each city gets one owner, and the rest favour the big cities. */
function cityChooser(random: Random) {
  let owners = 0;
  return (): City => CITIES[owners++] ?? random.pickEarly(CITIES);
}

async function settle({ ctx, random }: Stage, reviewers: [string, Caller][]) {
  for (const job of [...bookingsJobs, ...duesJobs]) while (await job.runBatch(ctx));
  await reviewPastStays(ctx, random, new Map(reviewers));
  await ctx.db
    .updateTable('notifications')
    .set({ readAt: ctx.now })
    .where('createdAt', '<', daysAgo(ctx, 3).now)
    .execute();
}

/** The sample seeker lives one story at each of the sample owner's PGs. */
async function runHomePgs(stage: Stage, count: number, onPg: () => void) {
  const seeker = await stage.people.add(openingDay(stage.ctx), 'seeker', SAMPLE_SEEKER_PHONE);
  const owner = await addVerifiedOwner(stage, SAMPLE_OWNER_PHONE);
  const reviewers = [];
  for (const story of ALL_STORIES.slice(0, count)) {
    reviewers.push(...(await runPg(stage, { owner, city: HOME_CITY, stays: 5, lead: { seeker, story } })));
    onPg();
  }
  await settle(stage, reviewers);
}

async function runOtherPgs(stage: Stage, count: number, nextCity: () => City, onPg: () => void) {
  const reviewers = [];
  for (let first = 0; first < count; first += PGS_PER_OWNER) {
    const [owner, city] = [await addVerifiedOwner(stage), nextCity()];
    for (let at = first; at < Math.min(count, first + PGS_PER_OWNER); at++) {
      reviewers.push(...(await runPg(stage, { owner, city, stays: 4 + (at % 4) })));
      onPg();
    }
  }
  await settle(stage, reviewers);
}

/** Fills an empty database, through the API's own handlers. Call it inside a transaction. */
export async function fillSample(ctx: Context, { pgs, seed, password, onProgress }: SampleOptions) {
  const random = seededRandom(String(seed));
  const people = samplePeople(random, password ? await hashPassword(password) : null);
  const operator = await people.add(openingDay(ctx), 'admin');
  const stage = { ctx, random, people, operator, choosePhotos: await storePictures(ctx, random, pgs) };
  const nextCity = cityChooser(random);
  let done = 0;
  const onPg = () => onProgress(++done);

  await runHomePgs(stage, pgs, onPg);
  const since = newId();
  await runOtherPgs(stage, Math.min(ORIGINALS, pgs - done), nextCity, onPg);
  await copyPgs(stage, { since, count: pgs - done, nextCity, onPg });
}
